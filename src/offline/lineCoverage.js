import { containsPosition } from '../geo/bounds.js';
import { getCumulativeDistancesM, getPositionAlong } from '../geo/distance.js';

const SAMPLE_COUNT = 1000;

/** Returns evenly spaced positions along the line, both ends included. */
export function sampleLine(points) {
  const distancesM = getCumulativeDistancesM(points);
  const stepM = distancesM[points.length - 1] / (SAMPLE_COUNT - 1);
  return Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    getPositionAlong(points, distancesM, index * stepM),
  );
}

/** Returns the fraction of `positions` that lie inside at least one of `areas`. */
export function getCoveredFraction(positions, areas) {
  const isCovered = (position) => areas.some(({ bbox }) => containsPosition(bbox, position));
  return positions.filter(isCovered).length / positions.length;
}
