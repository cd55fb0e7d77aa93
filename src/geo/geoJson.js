import { getSegmentCoordinates } from './line.js';

export function createPointFeature({ lat, lon }, properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

/** Returns one LineString feature per segment that has at least two points. */
export function createLineFeatures(points, properties = {}) {
  return getSegmentCoordinates(points)
    .filter((coordinates) => coordinates.length >= 2)
    .map((coordinates) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'LineString', coordinates },
    }));
}

export function createGeoJsonSource(features) {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}
