import simplify from 'simplify-js';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from './distance.js';

// Douglas-Peucker is quadratic in the worst case; a fixed block size keeps the total cost linear.
const SIMPLIFY_BLOCK_SIZE = 250;
// A line with more points than this per kept point is thinned before it is simplified.
const MAX_CANDIDATES_PER_POINT = 4;
const MIN_CANDIDATE_COUNT = 1000;

/** Groups consecutive points with the same `segment`. */
export function splitSegments(points) {
  const segments = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index += 1) {
    if (index === points.length || points[index].segment !== points[startIndex].segment) {
      segments.push(points.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
}

function simplifyBlock(points, toleranceM) {
  const origin = points[0];
  const lonScale = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const planarPoints = points.map((point) => ({
    x: wrapLongitude(point.lon - origin.lon) * lonScale,
    y: (point.lat - origin.lat) * METRES_PER_DEGREE,
    point,
  }));
  return simplify(planarPoints, toleranceM).map(({ point }) => point);
}

/** Returns a subset of `points` that keeps both ends of every segment. */
export function simplifyLine(points, toleranceM) {
  const keptPoints = [];
  for (const segment of splitSegments(points)) {
    keptPoints.push(segment[0]);
    for (let index = 0; index < segment.length - 1; index += SIMPLIFY_BLOCK_SIZE) {
      const block = segment.slice(index, index + SIMPLIFY_BLOCK_SIZE + 1);
      keptPoints.push(...simplifyBlock(block, toleranceM).slice(1));
    }
  }
  return keptPoints;
}

/** Keeps evenly spaced points, about `maxPointCount` of them, and both ends of every segment. */
function thinLine(points, maxPointCount) {
  const stride = Math.ceil(points.length / maxPointCount);
  if (stride <= 1) return points;
  return splitSegments(points).flatMap((segment) =>
    segment.filter((_, index) => index % stride === 0 || index === segment.length - 1),
  );
}

/** Simplifies until `maxPointCount` points remain, or only the ends of segments and blocks do. */
export function reduceLine(points, maxPointCount) {
  const candidateCount = Math.max(MIN_CANDIDATE_COUNT, maxPointCount * MAX_CANDIDATES_PER_POINT);
  let reducedPoints = thinLine(points, candidateCount);
  for (
    let toleranceM = 2;
    reducedPoints.length > maxPointCount && toleranceM < METRES_PER_DEGREE * 10;
    toleranceM *= 2
  ) {
    reducedPoints = simplifyLine(reducedPoints, toleranceM);
  }
  return reducedPoints;
}

/** Returns GeoJSON coordinates per segment, continuous across the antimeridian. */
export function getSegmentCoordinates(points) {
  let previousLon = points[0]?.lon;
  return splitSegments(points).map((segment) =>
    segment.map(({ lat, lon }) => {
      previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
      return [previousLon, lat];
    }),
  );
}

/** Returns the first and last `{ lat, lon }` of `points`. */
export function getEndPositions(points) {
  return [points[0], points.at(-1)].map(({ lat, lon }) => ({ lat, lon }));
}
