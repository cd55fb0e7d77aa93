import { getMovingDurationS } from '../../geo/duration.js';

export const MIN_POINT_COUNT = 2;

/** Returns the library fields of a finished recording. Its statistics are the builder's. */
export function createTrackFields(session, { name, activity }) {
  const points = session.getPoints();
  if (points.length < MIN_POINT_COUNT) {
    throw new Error(`pointCount is ${points.length}, expected at least ${MIN_POINT_COUNT}`);
  }
  const { distanceM, gainM, durationS } = session.getStats();
  return {
    id: session.trackId,
    kind: 'track',
    createdAt: session.startMs,
    name,
    activity,
    distanceM,
    gainM: points.some(({ ele }) => ele !== undefined) ? gainM : null,
    durationS,
    movingS: Math.min(durationS, getMovingDurationS(points)),
  };
}
