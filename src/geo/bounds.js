import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from './distance.js';

// Bounds are [west, south, east, north] with west <= east. Bounds that cross the antimeridian
// have a longitude beyond ±180.

export function getBounds(points) {
  let previousLon = points[0].lon;
  const bounds = [previousLon, points[0].lat, previousLon, points[0].lat];
  for (const { lat, lon } of points) {
    previousLon += wrapLongitude(lon - previousLon);
    if (previousLon < bounds[0]) bounds[0] = previousLon;
    if (previousLon > bounds[2]) bounds[2] = previousLon;
    if (lat < bounds[1]) bounds[1] = lat;
    if (lat > bounds[3]) bounds[3] = lat;
  }
  return bounds;
}

export function padBounds([west, south, east, north], paddingM) {
  const latPadding = paddingM / METRES_PER_DEGREE;
  const lonPadding = latPadding / Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  return [west - lonPadding, south - latPadding, east + lonPadding, north + latPadding];
}

export function containsPosition([west, south, east, north], { lat, lon }) {
  const lonFromCenter = wrapLongitude(lon - (west + east) / 2);
  return lat >= south && lat <= north && Math.abs(lonFromCenter) <= (east - west) / 2;
}
