import { geohashForLocation } from 'geofire-common';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geo/distance.js';

const MAX_PRECISION = 5;
// Firestore accepts at most 30 values in `array-contains-any`.
const MAX_CELL_COUNT = 30;
// A position exactly on a cell border belongs to only one of the two cells.
const BORDER_MARGIN_M = 1;

/** Returns the geohashes of `position` at precisions 1 to 5. */
export function listGeohashPrefixes({ lat, lon }) {
  const geohash = geohashForLocation([lat, lon], MAX_PRECISION);
  return [...geohash].map((_, index) => geohash.slice(0, index + 1));
}

/** Returns half the height and width, in degrees, of the box around a circle. */
function getHalfExtents(centerLat, radiusM) {
  const angle = radiusM / EARTH_RADIUS_M;
  const latDegrees = angle / RADIANS_PER_DEGREE;
  const containsPole = Math.abs(centerLat) + latDegrees >= 90;
  const lonDegrees = containsPole
    ? 180
    : Math.asin(Math.sin(angle) / Math.cos(centerLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { latDegrees, lonDegrees };
}

/** Returns the cell centres that cover `minimum` to `maximum` on an axis of ±`limit` that wraps. */
function listAxisCenters(minimum, maximum, limit, bitCount) {
  const axisCellCount = 2 ** bitCount;
  const cellSize = (2 * limit) / axisCellCount;
  const firstIndex = Math.floor((minimum + limit) / cellSize);
  const endIndex = Math.ceil((maximum + limit) / cellSize);
  return Array.from(
    { length: Math.min(axisCellCount, endIndex - firstIndex) },
    (_, offset) =>
      (((firstIndex + offset + axisCellCount) % axisCellCount) + 0.5) * cellSize - limit,
  );
}

/** Returns the finest geohash cells, at most 30, that contain everything within `radiusM`. */
export function listCoveringCells({ lat, lon }, radiusM) {
  const { latDegrees, lonDegrees } = getHalfExtents(lat, radiusM + BORDER_MARGIN_M);
  const south = Math.max(-90, lat - latDegrees);
  const north = Math.min(90, lat + latDegrees);
  for (let precision = MAX_PRECISION; precision >= 1; precision -= 1) {
    // Each character has 5 bits, which alternate between the axes, longitude first.
    const axisBitCount = (precision * 5) / 2;
    const lats = listAxisCenters(south, north, 90, Math.floor(axisBitCount));
    const lons = listAxisCenters(lon - lonDegrees, lon + lonDegrees, 180, Math.ceil(axisBitCount));
    if (lats.length * lons.length <= MAX_CELL_COUNT) {
      return lats.flatMap((cellLat) =>
        lons.map((cellLon) => geohashForLocation([cellLat, cellLon], precision)),
      );
    }
  }
  throw new Error(`radiusM ${radiusM} needs more than ${MAX_CELL_COUNT} geohash cells`);
}
