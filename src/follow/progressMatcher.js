import { getDistanceM } from '../geo/distance.js';

// Costs accumulate once per step rather than per fix, so standing still adds none.
const STEP_DISTANCE_M = 10;
// Two passes of a recorded line over one trail lie this far apart through GPS error alone.
const POSITION_TOLERANCE_M = 12;
const MISMATCH_SCALE_M = 40;
const MAX_HYPOTHESIS_COUNT = 8;

/**
 * The cost of advancing `advanceM` along the line while moving `displacementM` on the ground. It
 * is concave, so one jump (a shortcut, a gap in fixes) costs less than a lasting mismatch.
 */
function getTransitionCost(advanceM, displacementM) {
  return MISMATCH_SCALE_M * Math.log1p(Math.abs(advanceM - displacementM) / MISMATCH_SCALE_M);
}

/**
 * Decides which pass of a line a position belongs to, where the line overlaps or crosses itself.
 * It runs the Viterbi algorithm online, starting from `initialProgressM` at `initialPosition`.
 */
export function createProgressMatcher(initialProgressM, initialPosition) {
  let hypotheses = [{ progressM: initialProgressM, cost: 0 }];
  let stepPosition = initialPosition;

  function scoreCandidate({ progressM, distanceM }, displacementM) {
    let pathCost = Infinity;
    for (const previous of hypotheses) {
      const transitionCost = getTransitionCost(progressM - previous.progressM, displacementM);
      pathCost = Math.min(pathCost, previous.cost + transitionCost);
    }
    return { progressM, cost: pathCost + Math.max(0, distanceM - POSITION_TOLERANCE_M) };
  }

  return {
    /** Returns the `progressM` of the most likely of one or more `candidates`. */
    matchPosition(position, candidates) {
      const displacementM = getDistanceM(stepPosition, position);
      const scoredCandidates = candidates
        .map((candidate) => scoreCandidate(candidate, displacementM))
        .sort((a, b) => a.cost - b.cost);
      if (displacementM >= STEP_DISTANCE_M) {
        hypotheses = scoredCandidates.slice(0, MAX_HYPOTHESIS_COUNT);
        stepPosition = position;
      }
      return scoredCandidates[0].progressM;
    },
  };
}
