import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { showOnMap } from '../map/showOnMap.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { ListCard } from '../ui/Card.js';
import { formatDate } from '../ui/formatTime.js';
import { ListRow } from '../ui/ListRow.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { useUnits } from '../ui/useUnits.js';
import { AreaActions } from './components/AreaActions.js';
import { AreaPreview } from './components/AreaPreview.js';
import { AreaStatus } from './components/AreaStatus.js';
import { formatDimensions, formatLayerTitles } from './formatArea.js';
import { selectArea } from './offlineSlice.js';

/** Params: `{ areaId }`. The screen closes when its area is deleted. */
export function AreaDetailScreen({ navigation, route: { params } }) {
  const runtime = useRuntime();
  const units = useUnits();
  const area = useSelector((state) => selectArea(state, params.areaId));
  const isDeleted = area === null;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return <Screen title="Offline area" />;
  return (
    <Screen title="Offline area">
      <AreaPreview bbox={area.bbox} height={230} />
      <AppText variant="sheetTitle">{area.name}</AppText>
      <AreaStatus area={area} />
      <ListCard>
        <ListRow
          icon="layers-outline"
          title="Layers"
          subtitle={`${formatLayerTitles(area.layers)}, with labels and elevation`}
        />
        <ListRow
          icon="crop"
          title="Coverage"
          subtitle={`${formatDimensions(area.bbox, units)} in ${area.detail} detail`}
        />
        <ListRow
          icon="calendar-outline"
          title="Added"
          subtitle={formatDate(area.createdAt, runtime.platform.clock.now())}
        />
      </ListCard>
      <Button
        icon="map-outline"
        label="Show on map"
        onPress={() => showOnMap(runtime, { target: { bounds: area.bbox } })}
      />
      <AreaActions area={area} />
    </Screen>
  );
}
