const SAMPLE_INTERVAL_S = 5;
const SAMPLE_DISTANCE_M = 10;
const MIN_STEP_M = 2;
const MAX_DRIFT_M = 50;

// Without evidence of movement, a step must exceed the drift that the fix's accuracy allows.
const DRIFT_PER_ACCURACY = { stationary: 4, unknown: 2 };

/** Decides whether a position `stepM` and `elapsedS` after the last stored point is stored. */
export function shouldStorePoint({ motion, accuracy, stepM, elapsedS }) {
  if (motion === 'moving') {
    return stepM >= SAMPLE_DISTANCE_M || (elapsedS >= SAMPLE_INTERVAL_S && stepM >= MIN_STEP_M);
  }
  const driftM = Math.min(MAX_DRIFT_M, DRIFT_PER_ACCURACY[motion] * accuracy);
  return stepM >= Math.max(SAMPLE_DISTANCE_M, driftM);
}
