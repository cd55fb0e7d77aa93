import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { AreaChart } from '../../ui/AreaChart.js';
import { colors, radii } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatTideHeight } from '../formatWeather.js';
import { CURVE_STEP_MS, getTideAt } from '../tideCurve.js';
import { formatZonedTime } from '../zonedTime.js';

const CHART_HEIGHT = 152;
const LABEL_WIDTH = 60;
const LABEL_HEIGHT = 16;
const LABEL_GAP = 6;
// Shares of the curve's range that are left free for labels, and above them for the tooltip.
const TOP_MARGIN_RATIO = 0.42;
const BOTTOM_MARGIN_RATIO = 0.25;
const MIN_RANGE_M = 0.1;

/** `heightsM` is the curve over `range`, which is today and tomorrow at the station. */
export function TideChart({ heightsM, extremes, range, timeZone, nowMs }) {
  const units = useUnits();
  const lowestM = Math.min(...heightsM);
  const highestM = Math.max(...heightsM);
  const heightRangeM = Math.max(MIN_RANGE_M, highestM - lowestM);

  function renderOverlay({ getX, getY, width }) {
    const getTimeX = (timeMs) => getX((timeMs - range.startMs) / CURVE_STEP_MS);
    const getLabelPosition = ({ timeMs, heightM, isHigh }) => ({
      left: Math.min(width - LABEL_WIDTH, Math.max(0, getTimeX(timeMs) - LABEL_WIDTH / 2)),
      top: getY(heightM) + (isHigh ? -LABEL_HEIGHT - LABEL_GAP : LABEL_GAP),
    });
    const nowY = getY(getTideAt(extremes, nowMs).heightM);
    return (
      <>
        <View style={[styles.midnight, { left: getTimeX(range.tomorrowMs) }]} />
        {extremes
          .filter(({ timeMs }) => timeMs >= range.startMs && timeMs < range.endMs)
          .map((extreme) => (
            <AppText
              key={extreme.timeMs}
              variant="caption"
              allowFontScaling={false}
              color={extreme.timeMs > nowMs ? colors.text : colors.mutedText}
              style={[styles.label, getLabelPosition(extreme)]}
            >
              {formatZonedTime(extreme.timeMs, timeZone)}
            </AppText>
          ))}
        <View style={[styles.nowDot, { left: getTimeX(nowMs), top: nowY }]} />
      </>
    );
  }

  function formatCursor(index) {
    const time = formatZonedTime(range.startMs + index * CURVE_STEP_MS, timeZone, 'ddd h:mm A');
    return `${time} · ${formatTideHeight(heightsM[index], units)}`;
  }

  return (
    <AreaChart
      label="Tide curve for today and tomorrow"
      values={heightsM}
      minValue={lowestM - heightRangeM * BOTTOM_MARGIN_RATIO}
      maxValue={highestM + heightRangeM * TOP_MARGIN_RATIO}
      height={CHART_HEIGHT}
      color={colors.primaryText}
      formatCursor={formatCursor}
      renderOverlay={renderOverlay}
    />
  );
}

const styles = StyleSheet.create({
  midnight: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.raised },
  label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' },
  nowDot: {
    position: 'absolute',
    width: 14,
    height: 14,
    margin: -7,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
