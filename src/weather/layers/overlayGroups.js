import { createGeoJsonSource, createLineFeatures, createPointFeature } from '../../geo/geoJson.js';
import { FONTS } from '../../map/catalog/layerCatalog.js';
import { colors } from '../../ui/theme.js';
import { MIN_ROAD_MAP_ZOOM } from '../roadTiles.js';

/** The conventional reflectivity scale, from light to heavy precipitation. */
export const RADAR_COLORS = ['#04E9E7', '#019FF4', '#01C501', '#FDF802', '#FD9500', '#FD0000'];

/** The bands lie between posted values in both km/h and mph. */
export const SPEED_BANDS = [
  { minKmh: 0, color: '#0E7490' },
  { minKmh: 42, color: '#15803D' },
  { minKmh: 75, color: '#B45309' },
  { minKmh: 95, color: '#BE123C' },
];

const KMH_BY_UNIT = { 'km/h': 1, mph: 1.609344, knots: 1.852 };
const STATION_COLOR = '#0369A1';
const STALE_RADAR_OPACITY_RATIO = 0.6;

const interpolateByZoom = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops];

/** A frame that is not live is drawn in grey. */
export function createRadarGroup({ timeMs, tileUrl, maxZoom }, { opacity, isLive }) {
  return {
    id: `radar-${timeMs}`,
    source: { type: 'raster', tiles: [tileUrl], tileSize: 256, maxzoom: maxZoom },
    layers: [
      {
        id: 'raster',
        level: 'radar',
        type: 'raster',
        paint: {
          'raster-opacity': isLive ? opacity : opacity * STALE_RADAR_OPACITY_RATIO,
          'raster-saturation': isLive ? 0 : -1,
          'raster-fade-duration': 0,
        },
      },
    ],
  };
}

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
        'circle-radius': interpolateByZoom(3, 3, 9, 11),
        'circle-color': STATION_COLOR,
        'circle-opacity': opacity,
        'circle-stroke-color': colors.text,
        'circle-stroke-width': interpolateByZoom(3, 1, 9, 2.5),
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

export function createRoadSource(roads) {
  return createGeoJsonSource(
    roads.flatMap(({ points, limit: { value, unit } }) => {
      const { color } = SPEED_BANDS.filter(({ minKmh }) => minKmh <= value * KMH_BY_UNIT[unit]).at(
        -1,
      );
      return createLineFeatures(points, { label: `${value} ${unit}`, color });
    }),
  );
}

function createRoadLayers(opacity) {
  const createLineLayer = (id, color, width) => ({
    id,
    level: 'area',
    type: 'line',
    minzoom: MIN_ROAD_MAP_ZOOM,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(12, width, 16, width + 3),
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

/** Labels get their own source, because a failed glyph request can leave a whole source undrawn. */
function splitLabelLayers(id, source, layers) {
  const isLabel = ({ type }) => type === 'symbol';
  return {
    shapes: { id, source, layers: layers.filter((layer) => !isLabel(layer)) },
    labels: { id: `${id}-labels`, source, layers: layers.filter(isLabel) },
  };
}

/** Returns the groups `{ shapes, labels }` for a source from createStationSource. */
export function createStationGroups(source, opacity) {
  return splitLabelLayers('tide-stations', source, createStationLayers(opacity));
}

/** Returns the groups `{ shapes, labels }` for a source from createRoadSource. */
export function createRoadGroups(source, opacity) {
  return splitLabelLayers('speed-limits', source, createRoadLayers(opacity));
}
