import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { Icon } from '../../ui/Icon.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors, spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatTideHeight } from '../formatWeather.js';
import { formatZonedTime } from '../zonedTime.js';

function ExtremeRow({ extreme: { timeMs, heightM, isHigh }, timeZone, isPast }) {
  const time = formatZonedTime(timeMs, timeZone);
  const height = formatTideHeight(heightM, useUnits());
  const color = isPast ? colors.mutedText : colors.text;
  return (
    <Row
      accessible
      aria-label={`${isHigh ? 'High' : 'Low'} at ${time}, ${height}`}
      gap={spacing.xs}
    >
      <Icon
        name={isHigh ? 'arrow-up' : 'arrow-down'}
        size={14}
        color={isHigh ? colors.primaryText : colors.mutedText}
      />
      <AppText variant="secondary" color={color} style={layoutStyles.fill}>
        {time}
      </AppText>
      <AppText variant="secondary" color={color} style={styles.height}>
        {height}
      </AppText>
    </Row>
  );
}

/** The highs and lows from `startMs` until `endMs`, as a column under that half of the chart. */
export function TideDay({ title, extremes, startMs, endMs, timeZone, nowMs }) {
  return (
    <View style={styles.day}>
      <AppText role="heading" variant="caption" style={layoutStyles.centeredText}>
        {title}
      </AppText>
      {extremes
        .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs)
        .map((extreme) => (
          <ExtremeRow
            key={extreme.timeMs}
            extreme={extreme}
            timeZone={timeZone}
            isPast={extreme.timeMs <= nowMs}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, gap: spacing.xs },
  height: { fontVariant: ['tabular-nums'] },
});
