import { getSampleWeight } from './smoothing.js';

const DEFAULT_ACCURACY_M = 10;
const ACCURACY_TIME_CONSTANT_S = 120;
const TIME_CONSTANT_S_PER_M = 6;
const MAX_TIME_CONSTANT_S = 35;
const MAX_STEP_S = 30;
const DISTANCE_CONSTANT_M = 700;

const MAX_JUMP_M = 50;
const MAX_VERTICAL_SPEED_MPS = 10;
const CONFIRMATION_COUNT = 3;

/** Returns `{ altitudeM, accuracyM }`, or null when the fix has no altitude. */
export function readAltitude({ altitude, altitudeAccuracy }) {
  // Android reports an unknown altitude as 0 with accuracy 0; iOS gives it a negative accuracy.
  const isUnknown =
    !Number.isFinite(altitude) ||
    altitudeAccuracy < 0 ||
    (altitude === 0 && altitudeAccuracy === 0);
  return isUnknown
    ? null
    : { altitudeM: altitude, accuracyM: altitudeAccuracy || DEFAULT_ACCURACY_M };
}

/**
 * Returns `smoothAltitude(altitude, timestampMs, stepM)`, called once per stored point. It gives
 * null for an outlier, otherwise `{ elevationM, isRestart }`. Several outliers in a row restart
 * the filter at the new level, and that jump must not count as gain.
 */
export function createAltitudeFilter() {
  let state = null;
  let outlierCount = 0;

  function restartFilter({ altitudeM, accuracyM }, t) {
    state = { t, rawM: altitudeM, firstStageM: altitudeM, secondStageM: altitudeM, accuracyM };
    outlierCount = 0;
    return { elevationM: altitudeM, isRestart: true };
  }

  return function smoothAltitude(altitude, t, stepM) {
    if (!state) return restartFilter(altitude, t);
    const elapsedS = (t - state.t) / 1000;
    if (
      Math.abs(altitude.altitudeM - state.rawM) >
      MAX_JUMP_M + MAX_VERTICAL_SPEED_MPS * elapsedS
    ) {
      outlierCount += 1;
      return outlierCount < CONFIRMATION_COUNT ? null : restartFilter(altitude, t);
    }
    outlierCount = 0;
    state.accuracyM +=
      (altitude.accuracyM - state.accuracyM) * getSampleWeight(elapsedS, ACCURACY_TIME_CONSTANT_S);
    const timeConstantS = Math.min(MAX_TIME_CONSTANT_S, TIME_CONSTANT_S_PER_M * state.accuracyM);
    const weight =
      1 - Math.exp(-Math.min(elapsedS, MAX_STEP_S) / timeConstantS - stepM / DISTANCE_CONSTANT_M);
    state.firstStageM += (altitude.altitudeM - state.firstStageM) * weight;
    state.secondStageM += (state.firstStageM - state.secondStageM) * weight;
    state.rawM = altitude.altitudeM;
    state.t = t;
    return { elevationM: state.secondStageM, isRestart: false };
  };
}
