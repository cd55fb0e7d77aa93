import {
  createLineLayer,
  interpolateZoom,
  matchClass,
  matchGeometry,
  matchProperty,
  ROUND_LINE,
} from './expressions.js';

// Least important first. `widths` are the fill widths at WIDTH_ZOOMS.
const WIDTH_ZOOMS = [6, 9, 12, 15, 18];
const ROAD_KINDS = [
  { id: 'service', classNames: ['service'], minzoom: 13, widths: [0, 0, 0.3, 1.8, 8] },
  { id: 'minor', classNames: ['minor'], minzoom: 11, widths: [0, 0, 0.9, 3.8, 15] },
  {
    id: 'secondary',
    classNames: ['secondary', 'tertiary'],
    minzoom: 8,
    widths: [0, 0.8, 2.2, 6, 19],
  },
  { id: 'primary', classNames: ['primary', 'trunk'], minzoom: 6, widths: [0.4, 1.3, 2.8, 7, 22] },
  { id: 'motorway', classNames: ['motorway'], minzoom: 4, widths: [0.9, 1.8, 3.2, 7.5, 24] },
];
const CASING_WIDTHS = [0.4, 0.8, 1.2, 1.8, 2.4];
const RAMP_WIDTH_FACTOR = 0.55;

const IS_RAMP = ['==', ['get', 'ramp'], 1];
const TUNNEL_OPACITY = ['case', ['==', ['get', 'brunnel'], 'tunnel'], 0.3, 1];

const createWayLayer = (id, condition, fields) =>
  createLineLayer(id, 'transportation', {
    filter: ['all', matchGeometry('LineString'), condition],
    ...fields,
  });

function createRoadLayer({ id, classNames, minzoom, widths }, palette, isCasing) {
  const stops = WIDTH_ZOOMS.map((zoom, index) => {
    const fillWidth = widths[index] * palette.roadWidthFactor;
    const casingWidth = isCasing ? CASING_WIDTHS[index] : 0;
    const rampWidth = fillWidth * RAMP_WIDTH_FACTOR + casingWidth;
    return [zoom, ['case', IS_RAMP, rampWidth, fillWidth + casingWidth]];
  });
  const [fillColor, casingColor] = palette.roads[id];
  return createWayLayer(isCasing ? `${id}-casing` : id, matchClass(...classNames), {
    minzoom,
    layout: ROUND_LINE,
    paint: {
      'line-color': isCasing ? casingColor : fillColor,
      'line-width': interpolateZoom(...stops),
      'line-opacity': TUNNEL_OPACITY,
    },
  });
}

function createTrackLayers({ track: [fillColor, casingColor] }) {
  return [
    createWayLayer('track-casing', matchClass('track'), {
      layout: ROUND_LINE,
      paint: {
        'line-color': casingColor,
        'line-width': interpolateZoom([10, 0.8], [14, 3], [18, 7]),
      },
    }),
    createWayLayer('track', matchClass('track'), {
      paint: {
        'line-color': fillColor,
        'line-width': interpolateZoom([10, 0.3], [14, 1.7], [18, 5]),
        'line-dasharray': [4, 1],
      },
    }),
  ];
}

function createPathLayers({ trail: [lineColor, casingColor], roads }) {
  // Sidewalks are paths too; in trail colours they would cover every town.
  const isUrban = [
    'any',
    matchProperty('subclass', 'pedestrian', 'platform', 'corridor', 'steps', 'cycleway'),
    ['==', ['get', 'surface'], 'paved'],
  ];
  const isTrail = ['all', matchClass('path'), ['!', isUrban]];
  return [
    createWayLayer('walkway', ['all', matchClass('path'), isUrban], {
      minzoom: 13.5,
      paint: {
        'line-color': roads.minor[1],
        'line-width': interpolateZoom([13.5, 0.6], [18, 2]),
        'line-dasharray': [2, 1.5],
      },
    }),
    createWayLayer('trail-casing', isTrail, {
      minzoom: 11,
      layout: ROUND_LINE,
      paint: {
        'line-color': casingColor,
        'line-opacity': 0.55,
        'line-width': interpolateZoom([11, 2], [14, 3.6], [18, 6]),
      },
    }),
    createWayLayer('trail', isTrail, {
      minzoom: 10,
      paint: {
        'line-color': lineColor,
        'line-width': interpolateZoom([10, 0.7], [12, 1.2], [15, 1.9], [18, 3]),
        'line-dasharray': [3, 1.5],
      },
    }),
  ];
}

export function createRoadLayers(palette) {
  return [
    createWayLayer('ferry', matchClass('ferry'), {
      paint: { 'line-color': palette.text.water, 'line-opacity': 0.6, 'line-dasharray': [4, 3] },
    }),
    ...createTrackLayers(palette),
    ...createPathLayers(palette),
    createWayLayer('rail', ['all', matchClass('rail', 'aerialway'), ['!', ['has', 'service']]], {
      minzoom: 9,
      paint: {
        'line-color': palette.rail,
        'line-width': interpolateZoom([9, 0.6], [16, 1.8]),
        'line-opacity': TUNNEL_OPACITY,
      },
    }),
    ...ROAD_KINDS.map((kind) => createRoadLayer(kind, palette, true)),
    ...ROAD_KINDS.map((kind) => createRoadLayer(kind, palette, false)),
  ];
}
