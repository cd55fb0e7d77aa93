import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { AppText } from '../../ui/AppText.js';
import { Card } from '../../ui/Card.js';
import { formatSpeed, formatTemperature } from '../../ui/formatUnits.js';
import { Icon } from '../../ui/Icon.js';
import { Row } from '../../ui/Row.js';
import { colors, spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { getConditionIcon } from '../conditionIcons.js';
import { listUpcomingHours } from '../forecast.js';
import { formatDegrees, formatWindFigure, formatWindLabel } from '../formatWeather.js';
import { formatZonedTime, getTwoDayRange, HOUR_MS } from '../zonedTime.js';
import { ZoneNote } from './ZoneNote.js';

const MIN_SHOWN_PRECIPITATION_PERCENT = 10;

function describeHour(hour, label, units) {
  return [
    label,
    hour.summary,
    formatTemperature(hour.temperatureC, units),
    `${formatWindLabel(hour.windDirectionDegrees)} ${formatSpeed(hour.windSpeedMps, units, 0)}`,
    hour.precipitationPercent !== null && `${hour.precipitationPercent}% chance of precipitation`,
  ]
    .filter(Boolean)
    .join(', ');
}

function HourColumn({ hour, label, position, startsDay }) {
  const units = useUnits();
  const { precipitationPercent, windDirectionDegrees } = hour;
  const isWet = precipitationPercent >= MIN_SHOWN_PRECIPITATION_PERCENT;
  return (
    <View
      accessible
      aria-label={describeHour(hour, label, units)}
      style={[styles.column, startsDay && styles.dayStart]}
    >
      <AppText variant="caption" color={startsDay ? colors.text : undefined}>
        {label}
      </AppText>
      <Icon size={26} {...getConditionIcon(hour, position)} />
      <AppText variant="rowTitle">{formatDegrees(hour.temperatureC, units)}</AppText>
      <Row gap={2}>
        {windDirectionDegrees !== null && (
          // The direction is where the wind comes from, so north wind points down.
          <View style={{ transform: [{ rotate: `${windDirectionDegrees}deg` }] }}>
            <Icon name="arrow-down" size={12} color={colors.mutedText} />
          </View>
        )}
        <AppText variant="caption">{formatWindFigure(hour.windSpeedMps, units)}</AppText>
      </Row>
      {isWet && (
        <AppText variant="caption" color={colors.primaryText}>
          {`${Math.round(precipitationPercent)}%`}
        </AppText>
      )}
    </View>
  );
}

export const HourlyForecast = memo(function HourlyForecast({ forecast, position, nowMs }) {
  const { timeZone } = forecast;
  const { tomorrowMs, endMs } = getTwoDayRange(nowMs, timeZone);
  return (
    <>
      <Card style={styles.card}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.hours}
        >
          {listUpcomingHours(forecast, nowMs).map((hour, index) => {
            const startsDay = hour.startMs >= tomorrowMs && hour.startMs < tomorrowMs + HOUR_MS;
            const time = formatZonedTime(hour.startMs, timeZone, startsDay ? 'ddd' : 'h A');
            return (
              <HourColumn
                key={hour.startMs}
                label={index === 0 ? 'Now' : time}
                {...{ hour, position, startsDay }}
              />
            );
          })}
        </ScrollView>
      </Card>
      <ZoneNote timeZone={timeZone} startMs={nowMs} endMs={endMs} />
    </>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  hours: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  column: { minWidth: 54, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs },
  dayStart: { borderLeftWidth: 1, borderLeftColor: colors.inactive },
});
