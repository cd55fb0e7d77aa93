import { MapSheet } from '../map/components/MapSheet.js';
import { AppText } from '../ui/AppText.js';
import { SLIDER_SHEET_PROPS } from '../ui/Slider.js';
import { useNow } from '../ui/useNow.js';
import { ForecastCredit } from './components/ForecastCredit.js';
import { ForecastSection } from './components/ForecastSection.js';
import { TideSection } from './components/TideSection.js';
import { listActiveAlerts } from './forecast.js';
import { useCenterWeather } from './hooks/useCenterWeather.js';
import { MINUTE_MS } from './zonedTime.js';

// Twice the refresh interval of alerts.
const MAX_ALERT_CHECK_AGE_MS = 10 * MINUTE_MS;

function describeAlertCheck({ status, value, updatedAtMs }, nowMs) {
  if (value === null) return 'Weather alerts are not available for this place.';
  if (status === 'offline') return 'New weather alerts need a connection.';
  if (status !== 'ready') return null;
  if (nowMs - updatedAtMs > MAX_ALERT_CHECK_AGE_MS) return 'Checking for weather alerts…';
  return listActiveAlerts(value, nowMs).length === 0 ? 'No active weather alerts.' : null;
}

export function WeatherSheet({ onClose }) {
  const weather = useCenterWeather();
  const nowMs = useNow(60_000);
  const alertNote = describeAlertCheck(weather.alerts, nowMs);
  return (
    <MapSheet {...SLIDER_SHEET_PROPS} maxHeightRatio={0.72} onClose={onClose}>
      <ForecastSection {...weather} nowMs={nowMs} />
      <TideSection />
      {alertNote && <AppText variant="caption">{alertNote}</AppText>}
      {weather.forecast.value && <ForecastCredit forecast={weather.forecast.value} />}
    </MapSheet>
  );
}
