import { findEdge, getCumulativeDistancesM, getDistanceM } from '../geo/distance.js';
import { MIN_MOVING_SPEED_MPS } from '../geo/duration.js';
import { getCumulativeGainsM } from '../geo/gain.js';
import { estimateDurationS } from '../routes/travelTime.js';

const SAMPLE_DISTANCE_M = 50;
// A sample whose progress exceeds its displacement by this factor skipped part of the line.
const MAX_DETOUR_RATIO = 3;
const INITIAL_WEIGHT_S = 240;
const DECAY_TIME_S = 900;

function interpolateValue(distancesM, values, distanceM) {
  const { index, fraction } = findEdge(distancesM, distanceM);
  return values[index] + (values[index + 1] - values[index]) * fraction;
}

/**
 * Estimates the climb and time that remain on `points`. The travel model of `activity` is scaled
 * by `paceRatio`, the ratio of measured to modelled moving time, which follows recent progress.
 */
export function createArrivalEstimator(points, activity, initialPaceRatio = 1) {
  const distancesM = getCumulativeDistancesM(points);
  const gainsM = getCumulativeGainsM(points, distancesM);
  const lengthM = distancesM[points.length - 1];
  const hasElevation = points.some(({ ele }) => ele !== undefined);
  let measuredS = INITIAL_WEIGHT_S * initialPaceRatio;
  let modelledS = INITIAL_WEIGHT_S;
  let sampleStart = null;

  function measureStretch(fromM, toM) {
    const gainM =
      interpolateValue(distancesM, gainsM, toM) - interpolateValue(distancesM, gainsM, fromM);
    return { gainM, durationS: estimateDurationS({ distanceM: toM - fromM, gainM }, activity) };
  }

  function addSample(start, end) {
    const advanceM = end.progressM - start.progressM;
    const durationS = (end.position.t - start.position.t) / 1000;
    const isMovingForward = durationS > 0 && advanceM / durationS >= MIN_MOVING_SPEED_MPS;
    const isJump = advanceM > MAX_DETOUR_RATIO * getDistanceM(start.position, end.position);
    if (!isMovingForward || isJump) return;
    const decay = Math.exp(-durationS / DECAY_TIME_S);
    measuredS = measuredS * decay + durationS;
    modelledS = modelledS * decay + measureStretch(start.progressM, end.progressM).durationS;
  }

  return {
    /** Takes a follower's status; returns `{ remainingGainM, remainingDurationS, paceRatio }`. */
    updateEstimate({ progressM, position, offRouteSinceMs }) {
      const sampleEnd = position && offRouteSinceMs === null ? { progressM, position } : null;
      if (!sampleStart || !sampleEnd) {
        sampleStart = sampleEnd;
      } else if (Math.abs(progressM - sampleStart.progressM) >= SAMPLE_DISTANCE_M) {
        addSample(sampleStart, sampleEnd);
        sampleStart = sampleEnd;
      }
      const paceRatio = measuredS / modelledS;
      const { gainM, durationS } = measureStretch(progressM, lengthM);
      return {
        remainingGainM: hasElevation ? gainM : null,
        remainingDurationS: durationS * paceRatio,
        paceRatio,
      };
    },
  };
}
