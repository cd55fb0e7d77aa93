import { getCumulativeDistancesM, getDistanceM } from '../geo/distance.js';
import { createLeg } from './draft.js';

// A stored coordinate has six decimals.
const MAX_STOP_OFFSET_M = 0.5;
const MIN_IMPORTED_LEG_LENGTH_M = 1000;
const MAX_IMPORTED_LEG_COUNT = 8;

/** Returns the legs as one line. A gap inside an imported leg stays a gap. */
export function joinLegs(legs) {
  const line = [];
  let segment = 0;
  for (const { points } of legs) {
    for (let index = line.length === 0 ? 0 : 1; index < points.length; index += 1) {
      if (index > 0 && points[index].segment !== points[index - 1].segment) segment += 1;
      line.push({ ...points[index], segment });
    }
  }
  return line;
}

/** Returns the `waypoints` of a route record. A stop's `mode` is that of the leg that reaches it. */
export function listWaypoints({ stops, legs }) {
  return stops.map((stop, index) => {
    const leg = legs[index - 1];
    const mode = leg?.failure ? 'straight' : leg?.mode;
    return { ...stop, ...(mode && { mode }) };
  });
}

/** Returns the index in `points` of each waypoint, or null when one is not on the line. */
function findWaypointIndexes(points, waypoints) {
  const indexes = [0];
  let index = 0;
  for (const waypoint of waypoints.slice(1, -1)) {
    do index += 1;
    while (index < points.length - 1 && getDistanceM(points[index], waypoint) > MAX_STOP_OFFSET_M);
    if (index >= points.length - 1) return null;
    indexes.push(index);
  }
  return [...indexes, points.length - 1];
}

/** Spreads stops along a line that has none, so that an edit changes only part of it. */
function spreadStopIndexes(points) {
  const distancesM = getCumulativeDistancesM(points);
  const lastIndex = points.length - 1;
  const legLengthM = Math.max(
    MIN_IMPORTED_LEG_LENGTH_M,
    distancesM[lastIndex] / MAX_IMPORTED_LEG_COUNT,
  );
  const indexes = [0];
  for (let index = 1; distancesM[lastIndex] - distancesM[index] > legLengthM / 2; index += 1) {
    if (distancesM[index] - distancesM[indexes.at(-1)] >= legLengthM) indexes.push(index);
  }
  return [...indexes, lastIndex];
}

/** Returns the `{ stops, legs }` of an existing line of two or more points, with its geometry. */
export function splitLine(linePoints, waypoints = []) {
  const points = linePoints.map(({ t, speed, ...point }) => point);
  const hasOwnStops = waypoints.length > 2 || waypoints.some(({ mode }) => mode);
  const waypointIndexes = hasOwnStops ? findWaypointIndexes(points, waypoints) : null;
  const indexes = waypointIndexes ?? spreadStopIndexes(points);
  const getWaypoint = (stopIndex) => (waypointIndexes ? waypoints[stopIndex] : {});
  return {
    stops: indexes.map((index, stopIndex) => {
      const { label } = getWaypoint(stopIndex);
      return { lat: points[index].lat, lon: points[index].lon, ...(label && { label }) };
    }),
    legs: indexes
      .slice(1)
      .map((endIndex, legIndex) =>
        createLeg(
          getWaypoint(legIndex + 1).mode ?? null,
          points.slice(indexes[legIndex], endIndex + 1),
        ),
      ),
  };
}
