import { selectIsForeground } from '../../core/deviceSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { selectCanUseBackground, selectLocationProblem } from '../../map/location/locationSlice.js';

const MAX_RECOVERY_GAP_MS = 5 * 60_000;

/** Returns why a recording found at launch cannot continue, or null. */
export function getRecoveryPauseReason(state, gapMs) {
  if (selectLocationProblem(state)) return 'location';
  if (gapMs > MAX_RECOVERY_GAP_MS) return 'interrupted';
  return selectIsForeground(state) || selectCanUseBackground(state) ? null : 'background';
}

/**
 * Pauses when fixes stop being available. A permission change is noticed only on return from the
 * system settings, so those pauses are dated back to the last fix.
 */
export function observePauseConditions(store, { pauseNow, pauseAtLastFix }) {
  observeStore(store, selectIsForeground, (isForeground) => {
    if (!isForeground && !selectCanUseBackground(store.getState())) pauseNow('background');
  });
  observeStore(store, selectLocationProblem, (problem) => {
    if (problem) pauseAtLastFix('location');
  });
  observeStore(store, selectCanUseBackground, (canUseBackground) => {
    if (!canUseBackground) pauseAtLastFix('background');
  });
}
