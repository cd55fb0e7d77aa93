import { View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { formatPercent } from '../../ui/formatPercent.js';
import { formatTimestamp } from '../../ui/formatTime.js';
import { formatSpeed, formatTemperature } from '../../ui/formatUnits.js';
import { Icon } from '../../ui/Icon.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { useUnits } from '../../ui/useUnits.js';
import { getConditionIcon } from '../conditionIcons.js';
import { listNextSunEvents } from '../forecast.js';
import { formatDegrees, formatWindLabel } from '../formatWeather.js';
import { formatZonedTime } from '../zonedTime.js';

export function CurrentHeader({ forecast, hour, position, nowMs }) {
  const units = useUnits();
  const updatedAt = formatTimestamp(forecast.updatedAtMs, nowMs);
  return (
    <Row>
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="sheetTitle" numberOfLines={2}>
          {forecast.value.placeName ?? 'Weather & tides'}
        </AppText>
        {hour.summary && <AppText numberOfLines={2}>{hour.summary}</AppText>}
        <AppText variant="secondary">
          {forecast.status === 'ready' ? `Map centre · updated ${updatedAt}` : 'Map centre'}
        </AppText>
      </View>
      <Icon size={44} {...getConditionIcon(hour, position)} />
      <AppText
        variant="display"
        maxFontSizeMultiplier={1.1}
        aria-label={`Now ${formatTemperature(hour.temperatureC, units)}`}
      >
        {formatDegrees(hour.temperatureC, units)}
      </AppText>
    </Row>
  );
}

export function CurrentStats({ hour, timeZone, position, nowMs }) {
  const units = useUnits();
  return (
    <StatRow>
      <Stat
        isSmall
        label={formatWindLabel(hour.windDirectionDegrees)}
        value={formatSpeed(hour.windSpeedMps, units, 0)}
      />
      <Stat
        isSmall
        label={hour.condition === 'snow' ? 'Snow chance' : 'Rain chance'}
        value={formatPercent(hour.precipitationPercent)}
      />
      {listNextSunEvents(position, nowMs).map(({ name, timeMs }) => (
        <Stat key={timeMs} isSmall label={name} value={formatZonedTime(timeMs, timeZone)} />
      ))}
    </StatRow>
  );
}
