import { offsetPosition, RADIANS_PER_DEGREE } from '../../src/geo/distance.js';
import { ORIGIN, START_MS } from './fixtures.js';
import { createGpsNoise } from './gpsNoise.js';

const INTERVAL_S = 5;

/** Returns noisy fixes, 5 s apart, of a winding walk whose true length is `speedMps * durationS`. */
export function simulateWalk({ seed, durationS, speedMps, gradient = 0 }) {
  const addNoise = createGpsNoise({
    seed,
    intervalS: INTERVAL_S,
    horizontalSigmaM: 5,
    verticalSigmaM: 7,
    velocitySigmaMps: 0.2,
  });
  const stepM = speedMps * INTERVAL_S;
  let position = ORIGIN;
  return Array.from({ length: durationS / INTERVAL_S + 1 }, (_, index) => {
    const distanceM = index * stepM;
    const angle = 0.8 * Math.sin(distanceM / 110);
    const state = {
      ...position,
      ele: 900 + gradient * distanceM,
      speed: speedMps,
      course: angle / RADIANS_PER_DEGREE,
      t: START_MS + index * INTERVAL_S * 1000,
    };
    position = offsetPosition(position, stepM * Math.sin(angle), stepM * Math.cos(angle));
    return addNoise(state);
  });
}
