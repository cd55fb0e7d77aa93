import { truncateText } from '../../core/truncateText.js';
import { createGeoJsonSource, createPointFeature } from '../../geo/geoJson.js';
import { colors } from '../../ui/theme.js';
import { FONTS } from '../catalog/layerCatalog.js';
import { splitLabelLayers } from '../layers/splitLabelLayers.js';

const MIN_LABEL_ZOOM = 11;
const MAX_LABEL_LENGTH = 32;

function shortenName(name) {
  return name.length > MAX_LABEL_LENGTH ? `${truncateText(name, MAX_LABEL_LENGTH - 1)}…` : name;
}

const createCircleLayer = (id, paint) => ({ id, level: 'point', type: 'circle', paint });

const DOT_LAYERS = [
  createCircleLayer('touch-target', { 'circle-radius': 22, 'circle-opacity': 0 }),
  createCircleLayer('dot', {
    'circle-radius': 7,
    'circle-color': colors.warning,
    'circle-stroke-color': colors.text,
    'circle-stroke-width': 2.5,
  }),
  createCircleLayer('center', { 'circle-radius': 2.5, 'circle-color': colors.darkText }),
];

const LABEL_LAYER = {
  id: 'label',
  level: 'point',
  type: 'symbol',
  minzoom: MIN_LABEL_ZOOM,
  layout: {
    'text-field': ['get', 'name'],
    'text-font': [FONTS.bold],
    'text-size': 13,
    'text-anchor': 'top',
    'text-offset': [0, 0.9],
  },
  paint: { 'text-color': colors.darkText, 'text-halo-color': colors.text, 'text-halo-width': 1.6 },
};

/** Returns the groups `{ shapes, labels }`. */
export function createWaypointGroups(waypoints) {
  const source = createGeoJsonSource(
    waypoints.map((waypoint) =>
      createPointFeature(waypoint, { waypointId: waypoint.id, name: shortenName(waypoint.name) }),
    ),
  );
  return splitLabelLayers('waypoints', source, [...DOT_LAYERS, LABEL_LAYER]);
}
