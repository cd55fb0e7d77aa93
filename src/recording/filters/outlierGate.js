import { getDistanceM } from '../../geo/distance.js';

const MAX_ACCELERATION_MPS2 = 5;
const MAX_SPEED_INCREASE_MPS = 60;
const CONFIRMATION_COUNT = 3;

/**
 * Withholds positions that cannot be reached from the last accepted one. The limit follows the
 * current speed, because the activity is unknown until the recording stops.
 */
export function createOutlierGate() {
  let lastPosition = null;
  let lastSpeedMps = 0;
  let withheldPositions = [];

  function isReachable(position, accelerationMps2) {
    const elapsedS = (position.t - lastPosition.t) / 1000;
    const speedIncreaseMps = Math.min(MAX_SPEED_INCREASE_MPS, accelerationMps2 * elapsedS);
    const speedMps = Math.max(lastSpeedMps, position.speed ?? 0) + speedIncreaseMps;
    const errorM = 2 * (lastPosition.accuracy + position.accuracy);
    return getDistanceM(lastPosition, position) <= speedMps * elapsedS + errorM;
  }

  function acceptPositions(positions, isDiscontinuous) {
    const previous = positions.at(-2) ?? lastPosition;
    lastPosition = positions.at(-1);
    const impliedSpeedMps = previous
      ? (1000 * getDistanceM(previous, lastPosition)) / (lastPosition.t - previous.t)
      : 0;
    lastSpeedMps = lastPosition.speed || impliedSpeedMps;
    withheldPositions = [];
    return { positions, isDiscontinuous };
  }

  /**
   * Returns `{ positions, isDiscontinuous }`: the positions that are now accepted, and whether
   * they follow a jump that no acceleration explains, which must not count as distance.
   */
  return function admitPosition(position) {
    if (!lastPosition || isReachable(position, MAX_ACCELERATION_MPS2))
      return acceptPositions([position], false);
    withheldPositions.push(position);
    if (withheldPositions.length < CONFIRMATION_COUNT)
      return { positions: [], isDiscontinuous: false };
    // The withheld positions may disagree with each other, so after a jump only the last is kept.
    const isContinuous = withheldPositions.every((withheld) => isReachable(withheld, Infinity));
    const positions = isContinuous ? withheldPositions : [position];
    if (!isContinuous) lastPosition = withheldPositions.at(-2);
    return acceptPositions(positions, !isContinuous);
  };
}
