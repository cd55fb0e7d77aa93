import { createGeoJsonSource, createLineFeatures, createPointFeature } from '../../geo/geoJson.js';
import { colors } from '../../ui/theme.js';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };
const IS_LINE = ['==', ['geometry-type'], 'LineString'];
const IS_POINT = ['==', ['geometry-type'], 'Point'];

/** Returns a coloured line above a white casing. */
export function createLineLayers({ color, level, casingLevel = level }) {
  const createLayer = (id, layerLevel, lineColor, lineWidth) => ({
    id,
    level: layerLevel,
    type: 'line',
    filter: IS_LINE,
    layout: ROUND_LINE,
    paint: { 'line-color': lineColor, 'line-width': lineWidth },
  });
  return [
    createLayer('casing', casingLevel, colors.text, 8),
    createLayer('line', level, color, 4.5),
  ];
}

/** Draws each Point feature as a dot in its `color` property. */
export const DOT_LAYER = {
  id: 'dot',
  level: 'point',
  type: 'circle',
  filter: IS_POINT,
  paint: {
    'circle-radius': 5.5,
    'circle-color': ['get', 'color'],
    'circle-stroke-color': colors.text,
    'circle-stroke-width': 2.5,
  },
};

/** Returns the group for a complete line, with a start dot and an end dot. */
export function createLineGroup({ id, points, color, level = 'track' }) {
  const endFeatures =
    points.length === 0
      ? []
      : [
          createPointFeature(points.at(-1), { color: colors.darkText }),
          createPointFeature(points[0], { color: colors.success }),
        ];
  return {
    id,
    source: createGeoJsonSource([...createLineFeatures(points), ...endFeatures]),
    layers: [...createLineLayers({ color, level }), DOT_LAYER],
  };
}
