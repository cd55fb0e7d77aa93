/** Caches `compute(points)` per array. Legs are immutable, so an edit recomputes only new ones. */
export function cacheByPoints(compute) {
  const resultsByPoints = new WeakMap();
  return (points) => {
    if (!resultsByPoints.has(points)) resultsByPoints.set(points, compute(points));
    return resultsByPoints.get(points);
  };
}
