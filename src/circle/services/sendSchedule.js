import { getDistanceM } from '../../geo/distance.js';

const MOVING_INTERVAL_MS = 30_000;
const STILL_INTERVAL_MS = 5 * 60_000;
const MIN_MOVEMENT_M = 25;
const MAX_POSITION_AGE_MS = 2 * 60_000;

// The absolute difference keeps sharing alive after the device clock is set back.
const hasElapsed = (intervalMs, sinceMs, nowMs) => Math.abs(nowMs - sinceMs) >= intervalMs;

/**
 * Returns true when `position` should be sent. `lastSent` is `{ lat, lon, sentAtMs }` or null;
 * `lastAttemptAtMs` also counts writes that failed or are in flight.
 */
export function isSendDue({ position, lastSent, lastAttemptAtMs, nowMs }) {
  if (!position || nowMs - position.t > MAX_POSITION_AGE_MS) return false;
  if (!hasElapsed(MOVING_INTERVAL_MS, lastAttemptAtMs, nowMs)) return false;
  if (!lastSent) return true;
  const isMoving = getDistanceM(lastSent, position) > Math.max(MIN_MOVEMENT_M, position.accuracy);
  return hasElapsed(isMoving ? MOVING_INTERVAL_MS : STILL_INTERVAL_MS, lastSent.sentAtMs, nowMs);
}
