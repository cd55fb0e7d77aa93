import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { useCurrentRoad } from '../hooks/useCurrentRoad.js';
import { useVisibleRoads } from '../hooks/useVisibleRoads.js';
import { SPEED_BANDS } from '../layers/roadGroups.js';
import { ColorScale } from './ColorScale.js';
import { OverlayStatus } from './OverlayStatus.js';
import { RoadSign } from './RoadSign.js';

function SpeedLimitStatus({ isFloating }) {
  const { data, roads, isZoomedOut } = useVisibleRoads();
  // A map that already shows limits has room only for a failure; the Layers sheet tells the rest.
  if (isFloating && roads.length > 0 && data.status !== 'failed') return null;
  const emptyHint = isZoomedOut ? 'Zoom in to see speed limits' : 'No known speed limits here';
  const hint = roads.length === 0 ? emptyHint : null;
  return <OverlayStatus data={data} subject="speed limits" hint={hint} isFloating={isFloating} />;
}

function CurrentRoadSign() {
  const road = useCurrentRoad();
  return road && <RoadSign limit={road.limit} />;
}

export function SpeedLimitBanner() {
  return (
    <>
      <CurrentRoadSign />
      <SpeedLimitStatus isFloating />
    </>
  );
}

export function SpeedLimitDetails() {
  const [startLabel, endLabel] =
    useUnits() === 'imperial' ? ['25 mph', '60+'] : ['40 km/h', '100+'];
  return (
    <View style={styles.details}>
      <ColorScale
        label="Speed limit legend: blue is slow and red is fast"
        bandColors={SPEED_BANDS.map(({ color }) => color)}
        startLabel={startLabel}
        endLabel={endLabel}
      />
      <SpeedLimitStatus />
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm } });
