import { offsetPosition, RADIANS_PER_DEGREE } from '../../src/geo/distance.js';
import { createGaussMarkov, createRandom } from './random.js';

// The 68% radius of a circular bivariate normal distribution, in standard deviations.
const ACCURACY_PER_SIGMA = 1.51;

/**
 * Returns `addNoise({ lat, lon, ele, speed, course, t })`, which turns a true state into a
 * LocationObject with correlated errors. Call it once every `intervalS`.
 */
export function createGpsNoise({
  seed,
  intervalS,
  horizontalSigmaM = 3,
  verticalSigmaM = 5,
  velocitySigmaMps = 0.12,
}) {
  const random = createRandom(String(seed));
  const createError = (sigma, correlationTimeS) =>
    createGaussMarkov(random, { sigma, correlationTimeS, intervalS });
  const getEastErrorM = createError(horizontalSigmaM, 60);
  const getNorthErrorM = createError(horizontalSigmaM, 60);
  const getVerticalErrorM = createError(verticalSigmaM, 60);
  const getEastErrorMps = createError(velocitySigmaMps, 5);
  const getNorthErrorMps = createError(velocitySigmaMps, 5);
  const getAccuracyError = createError(0.2, 60);

  return function addNoise(state) {
    const { lat, lon } = offsetPosition(state, getEastErrorM(), getNorthErrorM());
    const eastMps = state.speed * Math.sin(state.course * RADIANS_PER_DEGREE) + getEastErrorMps();
    const northMps = state.speed * Math.cos(state.course * RADIANS_PER_DEGREE) + getNorthErrorMps();
    const accuracyScale = Math.exp(getAccuracyError());
    return {
      timestamp: state.t,
      coords: {
        latitude: lat,
        longitude: lon,
        altitude: state.ele + getVerticalErrorM(),
        accuracy: ACCURACY_PER_SIGMA * horizontalSigmaM * accuracyScale,
        altitudeAccuracy: verticalSigmaM * accuracyScale,
        heading: (Math.atan2(eastMps, northMps) / RADIANS_PER_DEGREE + 360) % 360,
        speed: Math.hypot(eastMps, northMps),
      },
    };
  };
}
