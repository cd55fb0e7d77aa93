import { getBearingDegrees, getDistanceM, getPositionAlong } from '../geo/distance.js';
import { MAX_ACCURACY_M } from '../geo/fix.js';
import { createProgressMatcher } from './progressMatcher.js';
import { createRouteIndex } from './routeIndex.js';

export const OFF_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_DURATION_MS = 30_000;
const CANDIDATE_MARGIN_M = 40;
const ARRIVAL_DISTANCE_M = 20;
const MAX_LOOP_GAP_M = 100;
const LOOP_END_FRACTION = 0.1;

/** The fields of a status that a new follower needs to continue. */
export const INITIAL_CHECKPOINT = {
  progressM: 0,
  hasReachedMiddle: false,
  offRouteSinceMs: null,
  isOffRoute: false,
  hasArrived: false,
};

/**
 * Tracks progress along `points`, from `checkpoint`. A status has the checkpoint's fields,
 * `remainingDistanceM` and, null before the first usable position, `position`, `nearestPosition`,
 * `distanceFromRouteM` and `bearingToRouteDegrees`. Progress does not change away from the line.
 */
export function createRouteFollower(points, checkpoint = INITIAL_CHECKPOINT) {
  const { distancesM, lengthM, findNearest, listCandidates } = createRouteIndex(points);
  const isLoop = getDistanceM(points[0], points.at(-1)) <= MAX_LOOP_GAP_M;
  const arrivalProgressM = lengthM - Math.min(ARRIVAL_DISTANCE_M, lengthM * LOOP_END_FRACTION);
  const createMatcher = (progressM) =>
    createProgressMatcher(progressM, getPositionAlong(points, distancesM, progressM));

  let matcher = createMatcher(checkpoint.progressM);
  let status = {
    ...checkpoint,
    remainingDistanceM: lengthM - checkpoint.progressM,
    position: null,
    nearestPosition: null,
    distanceFromRouteM: null,
    bearingToRouteDegrees: null,
  };

  function matchProgress(position, distanceFromRouteM) {
    const candidates = listCandidates(position, distanceFromRouteM + CANDIDATE_MARGIN_M);
    let progressM = matcher.matchPosition(position, candidates);
    // The end of a loop is its start for a user who has not been around it.
    if (isLoop && !status.hasReachedMiddle && progressM >= arrivalProgressM) {
      progressM = 0;
      matcher = createMatcher(0);
    }
    const isInMiddle = Math.min(progressM, lengthM - progressM) > lengthM * LOOP_END_FRACTION;
    return {
      progressM,
      remainingDistanceM: lengthM - progressM,
      hasReachedMiddle: status.hasReachedMiddle || isInMiddle,
      hasArrived: progressM >= arrivalProgressM,
      offRouteSinceMs: null,
      isOffRoute: false,
    };
  }

  function advanceWarningTimer({ t }) {
    const offRouteSinceMs = status.offRouteSinceMs ?? t;
    return { offRouteSinceMs, isOffRoute: t - offRouteSinceMs >= OFF_ROUTE_DURATION_MS };
  }

  function isUsable({ t, accuracy }) {
    const isAccurate = Number.isFinite(accuracy) && accuracy >= 0 && accuracy <= MAX_ACCURACY_M;
    return isAccurate && (status.position === null || t >= status.position.t);
  }

  return {
    getStatus: () => status,

    /** `position` is `{ lat, lon, t, accuracy }`. An inaccurate or late one changes nothing. */
    updatePosition(position) {
      if (status.hasArrived || !isUsable(position)) return status;
      const nearest = findNearest(position);
      // Rounding to decimetres keeps floating-point error from deciding the case of exactly 50 m.
      const distanceFromRouteM = Math.round(nearest.distanceM * 10) / 10;
      status = {
        ...status,
        position,
        nearestPosition: nearest.position,
        distanceFromRouteM,
        bearingToRouteDegrees: getBearingDegrees(position, nearest.position),
        ...(distanceFromRouteM > OFF_ROUTE_DISTANCE_M
          ? advanceWarningTimer(position)
          : matchProgress(position, distanceFromRouteM)),
      };
      return status;
    },
  };
}
