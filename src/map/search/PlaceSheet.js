import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { showNotice } from '../../core/noticeSlice.js';
import { truncateText } from '../../core/truncateText.js';
import { addStopToRoute } from '../../routes/addStopToRoute.js';
import { MAX_NAME_LENGTH } from '../../tracks/recordSchema.js';
import { Button } from '../../ui/Button.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { SheetHeader } from '../../ui/Sheet.js';
import { useAction } from '../../ui/useAction.js';
import { MapSheet } from '../components/MapSheet.js';
import { PositionDetails } from '../waypoints/components/PositionDetails.js';
import { useTerrainAt } from '../waypoints/useTerrainAt.js';
import { describeSaveFailure } from '../waypoints/waypointSchema.js';
import { describePlaceKind, formatPlaceSubtitle } from './placeKinds.js';

/** A search result on the map. Params: `{ place }`. */
export function PlaceSheet({ place, onClose }) {
  const runtime = useRuntime();
  const dispatch = useDispatch();
  const terrain = useTerrainAt(place);
  const { lat, lon } = place;
  const name = truncateText(place.name, MAX_NAME_LENGTH);

  const [saveWaypoint, isSaving] = useAction(async () => {
    await runtime.library.createRecord({
      kind: 'waypoint',
      name,
      lat,
      lon,
      ele: terrain.elevationM,
      note: '',
    });
    onClose();
    dispatch(showNotice('Waypoint saved'));
  }, describeSaveFailure);

  const addToRoute = () => addStopToRoute(runtime, { lat, lon, label: name });

  return (
    <MapSheet onClose={onClose}>
      <View>
        <SheetHeader title={place.name} actionLabel="Close" onAction={onClose} />
        <IconLabel icon={describePlaceKind(place.kind).icon} label={formatPlaceSubtitle(place)} />
      </View>
      <PositionDetails position={place} terrain={terrain} />
      <Row>
        <Button
          variant="secondary"
          label="Save waypoint"
          style={layoutStyles.fill}
          isLoading={isSaving}
          onPress={saveWaypoint}
        />
        <Button label="Add to route" style={layoutStyles.fill} onPress={addToRoute} />
      </Row>
    </MapSheet>
  );
}
