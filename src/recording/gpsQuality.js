import { MAX_ACCURACY_M } from '../geo/fix.js';

const MAX_FIX_AGE_MS = 20_000;
const GOOD_ACCURACY_M = 15;

/** Returns 'waiting', 'weak' (fixes are being dropped), 'fair' or 'good'. */
export function getGpsQuality(position, nowMs) {
  if (!position || nowMs - position.t > MAX_FIX_AGE_MS) return 'waiting';
  if (position.accuracy > MAX_ACCURACY_M) return 'weak';
  return position.accuracy > GOOD_ACCURACY_M ? 'fair' : 'good';
}
