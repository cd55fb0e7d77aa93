import { selectLocationProblem } from '../map/location/locationSlice.js';

const STALE_AGE_MS = 60 * 60_000;

/** How often a view re-evaluates the age of a share when no snapshot arrives. */
export const AGE_REFRESH_INTERVAL_MS = 10_000;

const NO_SHARE = {
  isPaused: false,
  position: null,
  speedMps: null,
  batteryPercent: null,
  seenAtMs: null,
};

/**
 * Returns `{ userId, name, isOwner, colorIndex }` and the share fields of each member except
 * `ownUserId`, in joining order.
 */
export function listOtherMembers(circle, sharesByUserId, ownUserId) {
  if (!circle) return [];
  const { memberIds, memberNames, ownerId } = circle;
  const otherIds = memberIds.filter((userId) => userId !== ownUserId);
  return otherIds.map((userId, colorIndex) => ({
    userId,
    colorIndex,
    name: memberNames[userId],
    isOwner: userId === ownerId,
    ...(sharesByUserId[userId] ?? NO_SHARE),
  }));
}

/** Returns true for a member who was never seen, or not for more than an hour. */
export function isMemberStale({ seenAtMs }, nowMs) {
  return seenAtMs === null || nowMs - seenAtMs > STALE_AGE_MS;
}

/** A refused location permission disables the circle. */
export const selectIsCircleDisabled = (state) => selectLocationProblem(state) === 'denied';
