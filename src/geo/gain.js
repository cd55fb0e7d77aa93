import { getCumulativeDistancesM } from './distance.js';

const MIN_RISE_M = 3;
const SMOOTHING_DISTANCE_M = 25;

/** Sums the rises greater than 3 m. A rise runs from a trough to the next peak. */
export function createGainAccumulator() {
  let completedGainM = 0;
  let troughM = null;
  let peakM = null;

  function getCurrentRiseM() {
    return peakM - troughM > MIN_RISE_M ? peakM - troughM : 0;
  }

  function restartAt(elevationM) {
    completedGainM += getCurrentRiseM();
    troughM = elevationM;
    peakM = elevationM;
  }

  return {
    addElevation(elevationM) {
      const isPastPeak = peakM - elevationM > MIN_RISE_M;
      if (troughM === null || elevationM < troughM || isPastPeak) restartAt(elevationM);
      else peakM = Math.max(peakM, elevationM);
    },
    endSegment: () => restartAt(null),
    getGainM: () => completedGainM + getCurrentRiseM(),
  };
}

/**
 * Returns the gain up to each point of a line whose elevations come from the terrain grid or a
 * file. Those need only light smoothing; the track builder smooths GPS altitude.
 */
export function getCumulativeGainsM(points, distancesM = getCumulativeDistancesM(points)) {
  const accumulator = createGainAccumulator();
  const gainsM = new Float64Array(points.length);
  let smoothed = null;
  points.forEach(({ ele, segment }, index) => {
    if (smoothed && segment !== smoothed.segment) {
      accumulator.endSegment();
      smoothed = null;
    }
    if (ele !== undefined) {
      const distanceM = distancesM[index];
      smoothed ??= { ele, segment, distanceM };
      const weight = 1 - Math.exp((smoothed.distanceM - distanceM) / SMOOTHING_DISTANCE_M);
      smoothed.ele += (ele - smoothed.ele) * weight;
      smoothed.distanceM = distanceM;
      accumulator.addElevation(smoothed.ele);
    }
    gainsM[index] = accumulator.getGainM();
  });
  return gainsM;
}
