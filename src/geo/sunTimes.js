import { getPosition, getTimes } from 'suncalc';

// The altitude of the sun's centre at sunrise and sunset: its radius below the apparent horizon.
const SUNRISE_ALTITUDE_DEGREES = -0.27;

/**
 * Returns `{ sunriseMs, sunsetMs }` for the solar day at `position` that contains `timestampMs`.
 * Returns null when that day lacks either event, as in polar day and polar night.
 */
export function getSunTimes(timestampMs, { lat, lon }) {
  const { sunrise, sunset } = getTimes(new Date(timestampMs), lat, lon);
  return sunrise && sunset ? { sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() } : null;
}

export function isSunUp(timestampMs, { lat, lon }) {
  return getPosition(new Date(timestampMs), lat, lon).altitude > SUNRISE_ALTITUDE_DEGREES;
}
