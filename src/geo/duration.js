import { getDistanceM } from './distance.js';

/** A slower step includes a rest. */
export const MIN_MOVING_SPEED_MPS = 0.25;

/** Sums the time between consecutive points of a segment for which `isCounted` is true. */
function sumStepDurationsS(points, isCounted) {
  let totalS = 0;
  let previous = null;
  for (const point of points) {
    if (point.t === undefined) continue;
    const stepS =
      previous && previous.segment === point.segment ? (point.t - previous.t) / 1000 : 0;
    if (stepS > 0 && isCounted(previous, point, stepS)) totalS += stepS;
    previous = point;
  }
  return totalS;
}

/** Returns the time that the points span, without the pauses between segments. */
export function getDurationS(points) {
  return sumStepDurationsS(points, () => true);
}

/** Returns the duration without stops. */
export function getMovingDurationS(points) {
  return sumStepDurationsS(
    points,
    (from, to, stepS) => getDistanceM(from, to) / stepS >= MIN_MOVING_SPEED_MPS,
  );
}
