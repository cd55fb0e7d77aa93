import polyline from '@mapbox/polyline';
import { splitSegments } from './line.js';

const FORMAT_VERSION = 1;
const COORDINATE_DIGIT_COUNT = 6;

// Stored integers per unit: decimetres, milliseconds and decimetres per second.
const COLUMN_SCALES = { ele: 10, t: 1, speed: 10 };

/** Returns the differences between consecutive known values, with null for an unknown value. */
function encodeColumn(points, field, scale) {
  if (points.every((point) => point[field] === undefined)) return undefined;
  let previousValue = 0;
  return points.map((point) => {
    if (point[field] === undefined) return null;
    const delta = Math.round(point[field] * scale) - previousValue;
    previousValue += delta;
    return delta;
  });
}

function decodeColumn(points, field, scale, deltas) {
  if (deltas.length !== points.length) {
    throw new Error(`column ${field} has ${deltas.length} values for ${points.length} points`);
  }
  let value = 0;
  deltas.forEach((delta, index) => {
    if (delta === null) return;
    value += delta;
    points[index][field] = value / scale;
  });
}

/** Encodes `{ lat, lon, ele?, t?, speed?, segment }` points as ASCII text. */
export function encodePoints(points) {
  const encoded = {
    formatVersion: FORMAT_VERSION,
    segmentLengths: splitSegments(points).map((segment) => segment.length),
    line: polyline.encode(
      points.map(({ lat, lon }) => [lat, lon]),
      COORDINATE_DIGIT_COUNT,
    ),
  };
  for (const [field, scale] of Object.entries(COLUMN_SCALES)) {
    encoded[field] = encodeColumn(points, field, scale);
  }
  return JSON.stringify(encoded);
}

/** Reverses encodePoints, numbering segments from 0. Throws when `text` is damaged. */
export function decodePoints(text) {
  const encoded = JSON.parse(text);
  if (encoded.formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion is ${encoded.formatVersion}, expected ${FORMAT_VERSION}`);
  }
  const coordinates = polyline.decode(encoded.line, COORDINATE_DIGIT_COUNT);
  const pointCount = encoded.segmentLengths.reduce((sum, length) => sum + length, 0);
  if (pointCount !== coordinates.length) {
    throw new Error(`line has ${coordinates.length} positions, expected ${pointCount}`);
  }
  const points = [];
  encoded.segmentLengths.forEach((length, segment) => {
    for (const [lat, lon] of coordinates.slice(points.length, points.length + length)) {
      points.push({ lat, lon, segment });
    }
  });
  for (const [field, scale] of Object.entries(COLUMN_SCALES)) {
    if (encoded[field]) decodeColumn(points, field, scale, encoded[field]);
  }
  return points;
}
