import { getDistanceM } from '../geo/distance.js';

/** Returns the `{ item, distanceM }` nearest to `position`, or null when `items` is empty. */
export function findNearest(items, position) {
  let nearest = null;
  for (const item of items) {
    const distanceM = getDistanceM(item, position);
    if (nearest === null || distanceM < nearest.distanceM) nearest = { item, distanceM };
  }
  return nearest;
}
