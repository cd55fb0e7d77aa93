import { formatDirection, formatDistance } from '../ui/formatUnits.js';

const SPOKEN_UNITS = { m: 'metres', km: 'kilometres', ft: 'feet', mi: 'miles' };

/** Returns "The route is 120 m to the south-west"; `isSpoken` spells the unit out. */
export function describeRouteDirection(status, units, { isSpoken } = {}) {
  const [figure, unit] = formatDistance(status.distanceFromRouteM, units).split(' ');
  const direction = formatDirection(status.bearingToRouteDegrees);
  return `The route is ${figure} ${isSpoken ? SPOKEN_UNITS[unit] : unit} to the ${direction}`;
}
