import {
  getDistanceM,
  interpolatePosition,
  offsetPosition,
  RADIANS_PER_DEGREE,
} from '../../geo/distance.js';
import { getSampleWeight } from './smoothing.js';

const POSITION_TIME_CONSTANT_S = 45;
const VELOCITY_TIME_CONSTANT_S = 15;
const MAX_PREDICTION_S = 15;
const MAX_ERROR_PER_ACCURACY = 3;
const MIN_MOVING_SPEED_MPS = 0.45;

function readVelocity({ speed, course }) {
  if (speed === null) return null;
  // iOS reports no course while the phone is at rest.
  if (course === null) return speed < MIN_MOVING_SPEED_MPS ? { east: 0, north: 0 } : null;
  const angle = course * RADIANS_PER_DEGREE;
  return { east: speed * Math.sin(angle), north: speed * Math.cos(angle) };
}

function predictPosition(previous, velocity, elapsedS) {
  return offsetPosition(
    previous.estimate,
    ((previous.velocity.east + velocity.east) / 2) * elapsedS,
    ((previous.velocity.north + velocity.north) / 2) * elapsedS,
  );
}

function correctPosition(predicted, position, elapsedS) {
  const errorM = getDistanceM(predicted, position);
  const maxErrorM = MAX_ERROR_PER_ACCURACY * position.accuracy;
  const minWeight = errorM > maxErrorM ? 1 - maxErrorM / errorM : 0;
  const weight = Math.max(minWeight, getSampleWeight(elapsedS, POSITION_TIME_CONSTANT_S));
  return interpolatePosition(predicted, position, weight);
}

function averageVelocity(mean, velocity, elapsedS) {
  const weight = getSampleWeight(elapsedS, VELOCITY_TIME_CONSTANT_S);
  return {
    east: mean.east + (velocity.east - mean.east) * weight,
    north: mean.north + (velocity.north - mean.north) * weight,
  };
}

/**
 * Returns `filterPosition(position)`, which gives `{ lat, lon, motion }`. The Doppler velocity of a
 * fix drifts far less than its position, so the estimate follows the velocity and is only pulled
 * toward the position. `motion` is 'moving', 'stationary', or 'unknown' with the raw position.
 */
export function createPositionFilter() {
  let previous = null;

  return function filterPosition(position) {
    const { lat, lon, t } = position;
    const velocity = readVelocity(position);
    const elapsedS = previous ? (t - previous.t) / 1000 : Infinity;
    if (!velocity || elapsedS > MAX_PREDICTION_S) {
      previous = velocity && { t, estimate: position, velocity, meanVelocity: velocity };
      return { lat, lon, motion: 'unknown' };
    }
    const estimate = correctPosition(
      predictPosition(previous, velocity, elapsedS),
      position,
      elapsedS,
    );
    const meanVelocity = averageVelocity(previous.meanVelocity, velocity, elapsedS);
    previous = { t, estimate, velocity, meanVelocity };
    const isMoving = Math.hypot(meanVelocity.east, meanVelocity.north) >= MIN_MOVING_SPEED_MPS;
    return { lat: estimate.lat, lon: estimate.lon, motion: isMoving ? 'moving' : 'stationary' };
  };
}
