import { createGeoJsonSource, createPointFeature } from '../../geo/geoJson.js';
import { FONTS } from '../../map/catalog/layerCatalog.js';
import { interpolateZoom } from '../../map/catalog/styles/expressions.js';
import { splitLabelLayers } from '../../map/layers/splitLabelLayers.js';
import { colors } from '../../ui/theme.js';

const STATION_COLOR = '#0369A1';

export function createStationSource(stations) {
  return createGeoJsonSource(
    stations.map((station) => createPointFeature(station, { id: station.id, name: station.name })),
  );
}

function createStationLayers(opacity) {
  const createTextLayout = (text, size) => ({
    'text-field': text,
    'text-font': [FONTS.bold],
    'text-size': size,
  });
  return [
    {
      id: 'target',
      level: 'area',
      type: 'circle',
      minzoom: 7,
      paint: {
        'circle-radius': 22,
        'circle-color': STATION_COLOR,
        'circle-opacity': opacity * 0.18,
      },
    },
    {
      id: 'dot',
      level: 'area',
      type: 'circle',
      paint: {
        'circle-radius': interpolateZoom([3, 3], [9, 11]),
        'circle-color': STATION_COLOR,
        'circle-opacity': opacity,
        'circle-stroke-color': colors.text,
        'circle-stroke-width': interpolateZoom([3, 1], [9, 2.5]),
        'circle-stroke-opacity': opacity,
      },
    },
    {
      id: 'wave',
      level: 'area',
      type: 'symbol',
      minzoom: 8,
      layout: { ...createTextLayout('~', 26), 'text-allow-overlap': true },
      paint: { 'text-color': colors.text, 'text-opacity': opacity },
    },
    {
      id: 'name',
      level: 'area',
      type: 'symbol',
      minzoom: 9,
      layout: {
        ...createTextLayout(['get', 'name'], 13),
        'text-anchor': 'top',
        'text-offset': [0, 1.7],
      },
      paint: {
        'text-color': STATION_COLOR,
        'text-halo-color': colors.text,
        'text-halo-width': 2,
        'text-opacity': opacity,
      },
    },
  ];
}

/** Returns the groups `{ shapes, labels }` for a source from createStationSource. */
export function createStationGroups(source, opacity) {
  return splitLabelLayers('tide-stations', source, createStationLayers(opacity));
}
