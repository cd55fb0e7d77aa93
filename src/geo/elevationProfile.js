import { getCumulativeDistancesM, getPositionAlong } from './distance.js';

/**
 * Resamples a line to `sampleCount` evenly spaced `{ distanceM, ele, position }` samples. The
 * samples nearest to the highest and lowest points take their elevations, so both extremes
 * survive. Returns [] when the line has no length or fewer than two elevations.
 */
export function createElevationProfile(points, sampleCount) {
  const distancesM = getCumulativeDistancesM(points);
  const lengthM = distancesM[points.length - 1];
  const knownIndexes = [];
  points.forEach(({ ele }, index) => ele !== undefined && knownIndexes.push(index));
  if (knownIndexes.length < 2 || !(lengthM > 0)) return [];

  let cursor = 1;
  const samples = Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const distanceM = (lengthM * sampleIndex) / (sampleCount - 1);
    while (cursor < knownIndexes.length - 1 && distancesM[knownIndexes[cursor]] < distanceM) {
      cursor += 1;
    }
    const [fromIndex, toIndex] = [knownIndexes[cursor - 1], knownIndexes[cursor]];
    const stepM = distancesM[toIndex] - distancesM[fromIndex];
    const fraction = stepM > 0 ? (distanceM - distancesM[fromIndex]) / stepM : 0;
    const riseM = points[toIndex].ele - points[fromIndex].ele;
    return {
      distanceM,
      ele: points[fromIndex].ele + riseM * Math.min(1, Math.max(0, fraction)),
      position: getPositionAlong(points, distancesM, distanceM),
    };
  });

  const lowestIndex = knownIndexes.reduce((a, b) => (points[b].ele < points[a].ele ? b : a));
  const highestIndex = knownIndexes.reduce((a, b) => (points[b].ele > points[a].ele ? b : a));
  for (const index of [lowestIndex, highestIndex]) {
    samples[Math.round((distancesM[index] / lengthM) * (sampleCount - 1))].ele = points[index].ele;
  }
  return samples;
}
