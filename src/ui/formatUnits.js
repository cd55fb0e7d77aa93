export const UNKNOWN_VALUE = '—';
export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

// Each function takes SI input and `units` ('metric' or 'imperial'), and returns UNKNOWN_VALUE
// for null, undefined or NaN.

export function formatNumber(value, fractionDigitCount = 0) {
  if (!Number.isFinite(value)) return UNKNOWN_VALUE;
  const [integerPart, fractionPart] = Math.abs(value).toFixed(fractionDigitCount).split('.');
  const sign = Number(value.toFixed(fractionDigitCount)) < 0 ? '-' : '';
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${sign}${groupedPart}${fractionPart ? `.${fractionPart}` : ''}`;
}

export function formatElevation(elevationM, units, fractionDigitCount = 0) {
  if (!Number.isFinite(elevationM)) return UNKNOWN_VALUE;
  return units === 'imperial'
    ? `${formatNumber(elevationM / METRES_PER_FOOT, fractionDigitCount)} ft`
    : `${formatNumber(elevationM, fractionDigitCount)} m`;
}

/** Uses metres below 1 km and feet below 0.1 mi. */
export function formatDistance(distanceM, units, fractionDigitCount = 1) {
  if (!Number.isFinite(distanceM)) return UNKNOWN_VALUE;
  const isImperial = units === 'imperial';
  if (distanceM < (isImperial ? METRES_PER_MILE / 10 : 999.5))
    return formatElevation(distanceM, units);
  const value = distanceM / (isImperial ? METRES_PER_MILE : 1000);
  return `${formatNumber(value, value >= 100 ? 0 : fractionDigitCount)} ${isImperial ? 'mi' : 'km'}`;
}

export function formatSpeed(speedMps, units, fractionDigitCount = 1) {
  if (!Number.isFinite(speedMps)) return UNKNOWN_VALUE;
  return units === 'imperial'
    ? `${formatNumber((speedMps * 3600) / METRES_PER_MILE, fractionDigitCount)} mph`
    : `${formatNumber(speedMps * 3.6, fractionDigitCount)} km/h`;
}

export function formatTemperature(temperatureC, units) {
  if (!Number.isFinite(temperatureC)) return UNKNOWN_VALUE;
  return units === 'imperial'
    ? `${formatNumber(temperatureC * 1.8 + 32)} °F`
    : `${formatNumber(temperatureC)} °C`;
}

/** Returns one of eight directions, such as "south-west". */
export function formatDirection(bearingDegrees) {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
}

export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Returns "1 track" or "3 tracks". */
export function formatCount(count, singularNoun) {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
