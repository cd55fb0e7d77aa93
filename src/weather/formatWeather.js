import { formatElevation, formatSpeed, formatTemperature } from '../ui/formatUnits.js';
import { MINUTE_MS } from './zonedTime.js';

const COMPASS_ABBREVIATIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Returns "12°" in the user's units. */
export function formatDegrees(temperatureC, units) {
  return formatTemperature(temperatureC, units).replace(/ °[CF]$/, '°');
}

/** Returns the wind speed in the user's units, without the unit. */
export function formatWindFigure(windSpeedMps, units) {
  return formatSpeed(windSpeedMps, units, 0).split(' ')[0];
}

/** Returns "SW wind", or "Wind" for an unknown direction. */
export function formatWindLabel(directionDegrees) {
  if (directionDegrees === null) return 'Wind';
  return `${COMPASS_ABBREVIATIONS[Math.round(directionDegrees / 45) % 8]} wind`;
}

/** Returns "50 min", "2 h" or "1 h 50 min". */
export function formatCountdown(durationMs) {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export function formatTideHeight(heightM, units) {
  return formatElevation(heightM, units, 1);
}
