import { getCumulativeDistancesM, getPositionAlong } from './distance.js';
import { reduceLine } from './line.js';

export const HIDDEN_END_LENGTH_M = 200;
const MAX_PUBLISHED_POINT_COUNT = 5000;

function trimEnds(points) {
  const distancesM = getCumulativeDistancesM(points);
  const startM = HIDDEN_END_LENGTH_M;
  const endM = distancesM[points.length - 1] - HIDDEN_END_LENGTH_M;
  if (endM <= startM) return [];
  const firstIndex = distancesM.findIndex((distanceM) => distanceM > startM);
  const endIndex = distancesM.findIndex((distanceM) => distanceM >= endM);
  return [
    { ...points[firstIndex], ...getPositionAlong(points, distancesM, startM) },
    ...points.slice(firstIndex, endIndex),
    { ...points[endIndex - 1], ...getPositionAlong(points, distancesM, endM) },
  ];
}

/**
 * Returns the copy of a line that other people may see: simplified, without times or speeds and,
 * with `hidesEnds`, without its first and last 200 m. Returns [] when nothing remains.
 */
export function createPublishedLine(points, { hidesEnds }) {
  return reduceLine(hidesEnds ? trimEnds(points) : points, MAX_PUBLISHED_POINT_COUNT).map(
    ({ t, speed, ...point }) => point,
  );
}
