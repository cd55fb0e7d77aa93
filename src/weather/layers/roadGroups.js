import { createGeoJsonSource, createLineFeatures } from '../../geo/geoJson.js';
import { FONTS } from '../../map/catalog/layerCatalog.js';
import { interpolateZoom, ROUND_LINE } from '../../map/catalog/styles/expressions.js';
import { splitLabelLayers } from '../../map/layers/splitLabelLayers.js';
import { colors } from '../../ui/theme.js';
import { MIN_ROAD_MAP_ZOOM } from '../roadTiles.js';

/** The bands lie between posted values in both km/h and mph. */
export const SPEED_BANDS = [
  { minKmh: 0, color: '#0E7490' },
  { minKmh: 42, color: '#15803D' },
  { minKmh: 75, color: '#B45309' },
  { minKmh: 95, color: '#BE123C' },
];

const KMH_BY_UNIT = { 'km/h': 1, mph: 1.609344, knots: 1.852 };

function getBandColor({ value, unit }) {
  return SPEED_BANDS.findLast(({ minKmh }) => minKmh <= value * KMH_BY_UNIT[unit]).color;
}

export function createRoadSource(roads) {
  return createGeoJsonSource(
    roads.flatMap(({ points, limit }) =>
      createLineFeatures(points, {
        label: `${limit.value} ${limit.unit}`,
        color: getBandColor(limit),
      }),
    ),
  );
}

function createRoadLayers(opacity) {
  const createLineLayer = (id, color, width) => ({
    id,
    level: 'area',
    type: 'line',
    minzoom: MIN_ROAD_MAP_ZOOM,
    layout: ROUND_LINE,
    paint: {
      'line-color': color,
      'line-width': interpolateZoom([12, width], [16, width + 3]),
      'line-opacity': opacity,
    },
  });
  return [
    createLineLayer('casing', colors.text, 6),
    createLineLayer('line', ['get', 'color'], 3),
    {
      id: 'label',
      level: 'area',
      type: 'symbol',
      minzoom: MIN_ROAD_MAP_ZOOM,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 180,
        'text-field': ['get', 'label'],
        'text-font': [FONTS.bold],
        'text-size': 15,
        'text-rotation-alignment': 'viewport',
        'text-max-angle': 360,
        'text-padding': 12,
      },
      paint: {
        'text-color': ['get', 'color'],
        'text-halo-color': colors.text,
        'text-halo-width': 2.5,
        'text-opacity': opacity,
      },
    },
  ];
}

/** Returns the groups `{ shapes, labels }` for a source from createRoadSource. */
export function createRoadGroups(source, opacity) {
  return splitLabelLayers('speed-limits', source, createRoadLayers(opacity));
}
