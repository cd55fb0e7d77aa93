import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createElevationProfile } from '../geo/elevationProfile.js';
import { AppText } from './AppText.js';
import { AreaChart } from './AreaChart.js';
import { formatDistance, formatElevation } from './formatUnits.js';
import { IconLabel } from './IconLabel.js';
import { layoutStyles, Row } from './Row.js';
import { colors, spacing } from './theme.js';
import { useUnits } from './useUnits.js';

const SAMPLE_COUNT = 120;
const MIN_RANGE_M = 50;
const BOTTOM_MARGIN_RATIO = 0.12;
const LABEL_HEIGHT = 18;
const MIN_HEIGHT_FOR_MIDDLE_LINE = 72;

/** Returns the chart's vertical range: at least 50 m, with a margin below the lowest value. */
export function getElevationRange(elevationsM) {
  const lowestM = Math.min(...elevationsM);
  const rangeM = Math.max(MIN_RANGE_M, Math.max(...elevationsM) - lowestM);
  return { minValue: lowestM - rangeM * BOTTOM_MARGIN_RATIO, maxValue: lowestM + rangeM };
}

/** The profile of a line. Dragging calls `onCursorChange(position)`. */
export function ElevationProfile({
  points,
  color,
  height = 88,
  hasDistanceAxis = true,
  onCursorChange,
}) {
  const units = useUnits();
  const samples = useMemo(() => createElevationProfile(points, SAMPLE_COUNT), [points]);
  const values = useMemo(() => samples.map(({ ele }) => ele), [samples]);
  if (samples.length === 0) {
    return <IconLabel icon="chart-areaspline-variant" label="Elevation is unknown for this line" />;
  }
  const { minValue, maxValue } = getElevationRange(values);
  const lengthM = samples.at(-1).distanceM;

  const gridElevationsM =
    height < MIN_HEIGHT_FOR_MIDDLE_LINE ? [maxValue] : [maxValue, (minValue + maxValue) / 2];

  const renderGridLines = ({ getY }) =>
    gridElevationsM.map((elevationM) => (
      <View key={elevationM} style={[styles.gridLine, { top: getY(elevationM) - LABEL_HEIGHT }]}>
        <AppText variant="caption" allowFontScaling={false}>
          {formatElevation(elevationM, units)}
        </AppText>
      </View>
    ));

  return (
    <View style={styles.profile}>
      <AreaChart
        label={`Elevation profile, highest point ${formatElevation(Math.max(...values), units)}`}
        {...{ values, minValue, maxValue, height, color }}
        renderOverlay={renderGridLines}
        formatCursor={(index) =>
          `${formatDistance(samples[index].distanceM, units)} · ${formatElevation(values[index], units)}`
        }
        onCursorChange={(index) => onCursorChange?.(samples[index].position)}
      />
      {hasDistanceAxis && (
        <Row style={layoutStyles.spread}>
          <AppText variant="caption">0</AppText>
          <AppText variant="caption">{formatDistance(lengthM / 2, units)}</AppText>
          <AppText variant="caption">{formatDistance(lengthM, units)}</AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.xs, paddingTop: LABEL_HEIGHT },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
