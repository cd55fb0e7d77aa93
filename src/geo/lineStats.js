import { getCumulativeDistancesM } from './distance.js';
import { getCumulativeGainsM } from './gain.js';

/** Returns `{ distanceM, gainM, maxEleM }`; the last two are null when no point has `ele`. */
export function getLineStats(points) {
  const distancesM = getCumulativeDistancesM(points);
  const lastIndex = points.length - 1;
  let maxEleM = null;
  for (const { ele } of points) {
    if (ele !== undefined && (maxEleM === null || ele > maxEleM)) maxEleM = ele;
  }
  return {
    distanceM: distancesM[lastIndex] ?? 0,
    gainM: maxEleM === null ? null : getCumulativeGainsM(points, distancesM)[lastIndex],
    maxEleM,
  };
}
