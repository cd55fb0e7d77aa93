import { isValidPosition } from './distance.js';

export const MAX_ACCURACY_M = 50;

const readNonNegative = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

/**
 * Converts a LocationObject to `{ lat, lon, accuracy, speed, course, t }`, with null for an
 * unknown speed or course. Returns null for an invalid position: one that is out of range, exactly
 * (0, 0), or has a null or negative accuracy, which marks an invalid fix on iOS.
 */
export function readPosition({ coords, timestamp }) {
  const position = {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracy: readNonNegative(coords.accuracy),
    speed: readNonNegative(coords.speed),
    course: readNonNegative(coords.heading),
    t: timestamp,
  };
  const isOrigin = position.lat === 0 && position.lon === 0;
  return isValidPosition(position) && !isOrigin && position.accuracy !== null ? position : null;
}
