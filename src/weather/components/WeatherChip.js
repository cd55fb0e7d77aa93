import { useDispatch, useSelector } from 'react-redux';
import { openSheet, selectCamera } from '../../map/mapSlice.js';
import { Chip } from '../../ui/Chip.js';
import { formatCount, formatTemperature, UNKNOWN_VALUE } from '../../ui/formatUnits.js';
import { colors } from '../../ui/theme.js';
import { useNow } from '../../ui/useNow.js';
import { useUnits } from '../../ui/useUnits.js';
import { getConditionIcon } from '../conditionIcons.js';
import { findCurrentHour, listActiveAlerts } from '../forecast.js';
import { formatDegrees, formatWindFigure } from '../formatWeather.js';
import { useCenterWeather } from '../hooks/useCenterWeather.js';

// One temperature says nothing about a view that spans several states.
const MIN_FORECAST_ZOOM = 6;
const DEFAULT_ICON = { name: 'weather-partly-cloudy', color: colors.text };
const OFFLINE_ICON = { name: 'cloud-off-outline', color: colors.mutedText };
const ALERT_ICON = { name: 'alert', color: colors.warning };

function getIcon({ hour, alertLabel, status, position }) {
  if (alertLabel) return ALERT_ICON;
  if (status === 'offline') return OFFLINE_ICON;
  return hour ? getConditionIcon(hour, position) : DEFAULT_ICON;
}

/** While loading, the label keeps about its final width, so that the other chips stay in place. */
function formatMissingLabel(status, hasPanel) {
  if (status !== 'loading') return 'Weather';
  return hasPanel ? `${UNKNOWN_VALUE}°` : `${UNKNOWN_VALUE}° · Wind ${UNKNOWN_VALUE}`;
}

function formatLabel({ hour, alertLabel, status, hasPanel, units }) {
  if (!hour) return alertLabel ?? formatMissingLabel(status, hasPanel);
  const hasWind = !hasPanel && hour.windSpeedMps !== null;
  const windLabel = hasWind ? `Wind ${formatWindFigure(hour.windSpeedMps, units)}` : null;
  return [formatDegrees(hour.temperatureC, units), alertLabel ?? windLabel]
    .filter(Boolean)
    .join(' · ');
}

export function WeatherChip({ hasPanel }) {
  const dispatch = useDispatch();
  const units = useUnits();
  const nowMs = useNow(60_000);
  const isEnabled = useSelector((state) => selectCamera(state).zoom >= MIN_FORECAST_ZOOM);
  const { position, forecast, alerts } = useCenterWeather({ isEnabled });
  const hour = forecast.value && findCurrentHour(forecast.value, nowMs);
  const alertCount = listActiveAlerts(alerts.value ?? [], nowMs).length;
  const alertLabel = alertCount > 0 ? formatCount(alertCount, 'alert') : null;
  const icon = getIcon({ hour, alertLabel, status: forecast.status, position });
  const spokenTemperature = hour && formatTemperature(hour.temperatureC, units);

  return (
    <Chip
      isFloating
      icon={icon.name}
      iconColor={icon.color}
      label={formatLabel({ hour, alertLabel, status: forecast.status, hasPanel, units })}
      aria-label={['Weather & tides', spokenTemperature, alertLabel].filter(Boolean).join(', ')}
      onPress={() => dispatch(openSheet({ name: 'weather' }))}
    />
  );
}
