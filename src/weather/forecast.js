import { getSunTimes } from '../geo/sunTimes.js';
import { findNearest } from './findNearest.js';
import { DAY_MS, getTwoDayRange, HOUR_MS } from './zonedTime.js';

// Less than the 2.5 km spacing of the National Weather Service's grid.
const MAX_REUSE_DISTANCE_M = 1500;
const SEVERITY_ORDER = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'];

export function parsePositionKey(positionKey) {
  const [lat, lon] = positionKey.split('_').map(Number);
  return { lat, lon };
}

/** Returns the cache key for the weather at `position`: a stored key nearby, or its 0.01° cell. */
export function getPositionKey(position, storedKeys) {
  const nearest = findNearest(storedKeys.map(parsePositionKey), position);
  const { lat, lon } = nearest?.distanceM <= MAX_REUSE_DISTANCE_M ? nearest.item : position;
  return [lat, lon].map((degrees) => Math.round(degrees * 100) / 100).join('_');
}

export function findCurrentHour({ hours }, nowMs) {
  return hours.find(({ startMs }) => startMs <= nowMs && nowMs < startMs + HOUR_MS);
}

/** Returns the hours from the current one to the end of tomorrow at the forecast's place. */
export function listUpcomingHours({ hours, timeZone }, nowMs) {
  const { endMs } = getTwoDayRange(nowMs, timeZone);
  return hours.filter(({ startMs }) => startMs + HOUR_MS > nowMs && startMs < endMs);
}

/** Returns the next sunrise and sunset as `{ name, timeMs }`, in order; none in polar day or night. */
export function listNextSunEvents(position, nowMs) {
  return [nowMs, nowMs + DAY_MS]
    .map((timestampMs) => getSunTimes(timestampMs, position))
    .filter(Boolean)
    .flatMap(({ sunriseMs, sunsetMs }) => [
      { name: 'Sunrise', timeMs: sunriseMs },
      { name: 'Sunset', timeMs: sunsetMs },
    ])
    .filter(({ timeMs }) => timeMs > nowMs)
    .slice(0, 2);
}

/** Returns the alerts that have not ended, most severe first. */
export function listActiveAlerts(alerts, nowMs) {
  return alerts
    .filter(({ endsMs }) => endsMs > nowMs)
    .sort((a, b) => SEVERITY_ORDER.indexOf(a.severity) - SEVERITY_ORDER.indexOf(b.severity));
}
