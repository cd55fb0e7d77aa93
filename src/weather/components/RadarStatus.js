import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isInsideRegion, UNITED_STATES } from '../../map/catalog/coverage.js';
import { selectMapCenter } from '../../map/mapSlice.js';
import { formatAge, formatTimestamp } from '../../ui/formatTime.js';
import { spacing } from '../../ui/theme.js';
import { useRadar } from '../hooks/useRadar.js';
import { RADAR_COLORS } from '../layers/radarGroup.js';
import { ColorScale } from './ColorScale.js';
import { OverlayStatus } from './OverlayStatus.js';

const selectIsAbroad = (state) => !isInsideRegion(UNITED_STATES, selectMapCenter(state));

export function RadarLegend() {
  return (
    <ColorScale
      label="Radar legend: blue is light precipitation and red is heavy"
      bandColors={RADAR_COLORS}
      startLabel="Light"
      endLabel="Heavy"
    />
  );
}

function getProblemHint({ hasCoverage, isLive, frames, nowMs }, isAbroad) {
  if (!hasCoverage) return 'No radar here. It covers the United States.';
  if (frames.length > 0 && !isLive) {
    return `Not live — last image ${formatTimestamp(frames.at(-1).timeMs, nowMs)}`;
  }
  // A mosaic extends far beyond the range of its radars, where it is blank whatever the weather.
  return isAbroad ? 'Radar fades out beyond the US border' : null;
}

/** Says why `radar` is missing or not live; otherwise shows `defaultHint`, if any. */
export function RadarStatus({ radar, defaultHint, isFloating }) {
  const hint = getProblemHint(radar, useSelector(selectIsAbroad)) ?? defaultHint;
  return <OverlayStatus data={radar.data} subject="radar" hint={hint} isFloating={isFloating} />;
}

export function RadarDetails() {
  const radar = useRadar();
  const newestFrame = radar.frames.at(-1);
  const age = newestFrame && formatAge(newestFrame.timeMs, radar.nowMs).toLowerCase();
  return (
    <View style={styles.details}>
      <RadarLegend />
      <RadarStatus radar={radar} defaultHint={age && `Updated ${age}`} />
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm } });
