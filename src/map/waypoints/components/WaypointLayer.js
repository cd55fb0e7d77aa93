import { useCallback, useMemo } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { selectRecord } from '../../../tracks/librarySlice.js';
import { useRuntime } from '../../../ui/runtimeContext.js';
import { colors } from '../../../ui/theme.js';
import { LayerGroup } from '../../layers/LayerGroup.js';
import { selectTopSheet } from '../../mapSlice.js';
import { openWaypointSheet } from '../openWaypointSheet.js';
import { createWaypointGroups } from '../waypointGroups.js';
import { selectWaypoints } from '../waypointSelectors.js';
import { PinMarker } from './PinMarker.js';

function selectOpenPosition(state) {
  const sheet = selectTopSheet(state);
  if (sheet?.name !== 'waypoint') return null;
  return sheet.params.position ?? selectRecord(state, sheet.params.waypointId);
}

export function WaypointLayer() {
  const store = useStore();
  const hasGlyphs = Boolean(useRuntime().tileSources.glyphs.url);
  const waypoints = useSelector(selectWaypoints, shallowEqual);
  const openPosition = useSelector(selectOpenPosition);
  const { shapes, labels } = useMemo(() => createWaypointGroups(waypoints), [waypoints]);

  const handlePress = useCallback(
    ({ waypointId }) => {
      const waypoint = selectRecord(store.getState(), waypointId);
      if (waypoint) openWaypointSheet(store, waypoint, { waypointId });
    },
    [store],
  );

  return (
    <>
      {waypoints.length > 0 && <LayerGroup group={shapes} onPress={handlePress} />}
      {waypoints.length > 0 && hasGlyphs && <LayerGroup group={labels} />}
      {openPosition && <PinMarker position={openPosition} color={colors.warning} />}
    </>
  );
}
