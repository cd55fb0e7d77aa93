import {
  findEdge,
  getBearingDegrees,
  getCumulativeDistancesM,
  getPositionAlong,
  offsetPosition,
  RADIANS_PER_DEGREE,
} from '../src/geo/distance.js';
import { findIslandPath } from '../test/fakes/wayGraph.js';
import { createGpsNoise } from '../test/helpers/gpsNoise.js';

export const SIMULATED_PATHS = {
  trail: {
    label: 'Osprey Peak trail',
    speedMps: 1.1,
    places: ['Kestrel Trailhead', 'Osprey Peak'],
  },
  road: { label: 'Coast road', speedMps: 15, places: ['Port Alder', 'Salal Harbor', ['road']] },
  water: {
    label: 'Boat to Salal Harbor',
    speedMps: 4,
    places: ['Port Alder', 'Salal Harbor', ['water']],
  },
};

const OFF_ROUTE_DISTANCE_M = 120;
const OFF_ROUTE_SPEED_MPS = 3;
const WEAK_SIGNAL_ACCURACY_M = 85;

function createPathModel(points) {
  const distancesM = getCumulativeDistancesM(points);
  const lengthM = distancesM.at(-1);

  /** The path is travelled out and back, so any `travelledM` is valid. */
  return function getState(travelledM) {
    const distanceM = lengthM - Math.abs((travelledM % (2 * lengthM)) - lengthM);
    const { index, fraction } = findEdge(distancesM, distanceM);
    const [fromEle, toEle] = [points[index].ele ?? 0, points[index + 1].ele ?? 0];
    return {
      ...getPositionAlong(points, distancesM, distanceM),
      ele: fromEle + (toEle - fromEle) * fraction,
    };
  };
}

/**
 * Produces one noisy fix per simulated second. `progress` is `{ travelledM, offRouteM }`, which a
 * caller may store and pass back to continue in a new process.
 */
export function createGpsSimulator(island, progress = { travelledM: 0, offRouteM: 0 }) {
  const addNoise = createGpsNoise({ seed: progress.travelledM, intervalS: 1 });
  const modelsByPath = {};

  function getTrueState(path) {
    modelsByPath[path] ??= createPathModel(findIslandPath(island, ...SIMULATED_PATHS[path].places));
    const state = modelsByPath[path](progress.travelledM);
    const courseAhead = getBearingDegrees(state, modelsByPath[path](progress.travelledM + 150));
    const angle = (courseAhead + 90) * RADIANS_PER_DEGREE;
    const { offRouteM } = progress;
    return {
      ...state,
      ...offsetPosition(state, offRouteM * Math.sin(angle), offRouteM * Math.cos(angle)),
    };
  }

  /** Advances one second and returns the speed. Leaving the route pauses progress along it. */
  function advanceProgress({ path, isStill, isOffRoute }) {
    if (isStill) return 0;
    if (isOffRoute || progress.offRouteM > 0) {
      const remainingM = (isOffRoute ? OFF_ROUTE_DISTANCE_M : 0) - progress.offRouteM;
      const stepM = Math.max(-OFF_ROUTE_SPEED_MPS, Math.min(OFF_ROUTE_SPEED_MPS, remainingM));
      progress.offRouteM += stepM;
      return Math.abs(stepM);
    }
    progress.travelledM += SIMULATED_PATHS[path].speedMps;
    return SIMULATED_PATHS[path].speedMps;
  }

  return {
    progress,
    /** `controls` is `{ path, isStill, isOffRoute, hasWeakSignal }`. */
    createNextFix(timestampMs, controls) {
      const previousState = getTrueState(controls.path);
      const speed = advanceProgress(controls);
      const state = getTrueState(controls.path);
      const fix = addNoise({
        ...state,
        speed,
        course: getBearingDegrees(previousState, state),
        t: timestampMs,
      });
      if (controls.hasWeakSignal) fix.coords.accuracy = WEAK_SIGNAL_ACCURACY_M;
      return fix;
    },
  };
}
