import { getDistanceM } from '../geo/distance.js';

const MATCH_DISTANCE_M = 100;
// Comparing costs routes × track points. A file with more routes is a collection, not one trip.
const MAX_COMPARED_ROUTE_COUNT = 10;

const hasLength = ({ points }) => points.length >= 2;
const isNear = (from, to) => getDistanceM(from, to) <= MATCH_DISTANCE_M;

/** Returns true when the track has the route's ends and passes each of its points in order. */
function isSameTrip(routePoints, trackPoints) {
  if (!isNear(routePoints[0], trackPoints[0]) || !isNear(routePoints.at(-1), trackPoints.at(-1))) {
    return false;
  }
  let trackIndex = 0;
  return routePoints.every((routePoint) => {
    while (trackIndex < trackPoints.length && !isNear(routePoint, trackPoints[trackIndex])) {
      trackIndex += 1;
    }
    return trackIndex < trackPoints.length;
  });
}

function hasElapsedTime(points) {
  const firstTimeMs = points.find(({ t }) => t !== undefined)?.t;
  return points.some(({ t }) => t > firstTimeMs);
}

function toRoute(line) {
  return { ...line, kind: 'route', points: line.points.map(({ t, speed, ...point }) => point) };
}

/**
 * Returns the importable lines of a parseGpx result, each with a `kind`: 'track' for a `trk` whose
 * time advances, otherwise 'route'. Planners store a trip as a `trk` and its stops as an `rte`;
 * such a route is left out.
 */
export function listLines(gpx) {
  const tracks = gpx.tracks.filter(hasLength);
  const routes = gpx.routes.filter(hasLength);
  const isRepeated = (route) =>
    routes.length <= MAX_COMPARED_ROUTE_COUNT &&
    tracks.some((track) => isSameTrip(route.points, track.points));
  return [
    ...tracks.map((line) =>
      hasElapsedTime(line.points) ? { ...line, kind: 'track' } : toRoute(line),
    ),
    ...routes.filter((route) => !isRepeated(route)).map(toRoute),
  ];
}
