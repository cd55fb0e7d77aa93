import { FONTS } from '../layerCatalog.js';
import {
  interpolateZoom,
  matchClass,
  matchGeometry,
  matchProperty,
  selectByClass,
} from './expressions.js';

// Latin names come first because an offline area stores only the Latin glyph ranges.
const NAME = ['coalesce', ['get', 'name:en'], ['get', 'name:latin'], ['get', 'name'], ''];
const HAS_NAME = ['has', 'name'];
const RANK = ['coalesce', ['get', 'rank'], 0];
// The icon files have two pixels per point.
const ICON_SIZE = 0.5;

/** Each key is also the name of an icon. */
const POI_KINDS = {
  campsite: { minzoom: 11.5, filter: matchClass('campsite') },
  hut: { minzoom: 11.5, filter: matchProperty('subclass', 'alpine_hut', 'wilderness_hut') },
  harbor: { minzoom: 12, filter: matchClass('harbor') },
  hospital: { minzoom: 13, filter: matchProperty('subclass', 'hospital') },
  fuel: { minzoom: 13, filter: matchProperty('subclass', 'fuel') },
  parking: { minzoom: 12, filter: ['all', matchClass('parking'), HAS_NAME] },
  viewpoint: { minzoom: 13, filter: matchProperty('subclass', 'viewpoint') },
  water: { minzoom: 14.5, filter: matchProperty('subclass', 'drinking_water') },
  grocery: { minzoom: 15, filter: matchClass('grocery') },
  lodging: { minzoom: 15.5, filter: matchClass('lodging') },
  food: { minzoom: 16, filter: matchClass('restaurant', 'fast_food', 'cafe') },
};

function createLabelLayer(id, sourceLayer, palette, { color, font, layout, paint, ...fields }) {
  return {
    id,
    level: 'baseLabel',
    type: 'symbol',
    'source-layer': sourceLayer,
    ...fields,
    layout: { 'text-field': NAME, 'text-font': [font], ...layout },
    paint: {
      'text-color': color,
      'text-halo-color': palette.text.halo,
      'text-halo-width': 1.4,
      'text-halo-blur': 0.4,
      ...paint,
    },
  };
}

function createWaterLabels(palette) {
  const style = { color: palette.text.water, font: FONTS.italic };
  return [
    createLabelLayer('waterway-label', 'waterway', palette, {
      ...style,
      minzoom: 11.5,
      filter: HAS_NAME,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 350,
        'text-size': 12,
        'text-offset': [0, -0.7],
        'text-letter-spacing': 0.06,
        'text-max-angle': 35,
      },
    }),
    createLabelLayer('water-label', 'water_name', palette, {
      ...style,
      filter: matchGeometry('Point'),
      layout: { 'text-size': 13, 'text-max-width': 5 },
    }),
    createLabelLayer('lake-label', 'water_name', palette, {
      ...style,
      filter: matchGeometry('LineString'),
      layout: { 'symbol-placement': 'line-center', 'text-size': 13 },
    }),
  ];
}

function createWayLabels(palette) {
  const alongLine = { 'symbol-placement': 'line', 'symbol-spacing': 240, 'text-max-angle': 38 };
  return [
    createLabelLayer('trail-label', 'transportation_name', palette, {
      color: selectByClass({ path: palette.text.trail }, palette.text.road),
      font: FONTS.bold,
      minzoom: 12,
      filter: matchClass('path', 'track'),
      layout: { ...alongLine, 'text-size': 11, 'text-offset': [0, -0.85] },
    }),
    createLabelLayer('road-label', 'transportation_name', palette, {
      color: palette.text.road,
      font: FONTS.regular,
      minzoom: 12,
      filter: matchClass('trunk', 'primary', 'secondary', 'tertiary', 'minor', 'service'),
      layout: { ...alongLine, 'text-size': interpolateZoom([13, 11], [17, 14]) },
    }),
    createLabelLayer('road-number', 'transportation_name', palette, {
      color: palette.text.road,
      font: FONTS.bold,
      minzoom: 7,
      filter: [
        'all',
        matchGeometry('LineString'),
        matchClass('motorway', 'trunk', 'primary'),
        ['<=', ['coalesce', ['get', 'ref_length'], 99], 6],
      ],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 420,
        'text-field': ['get', 'ref'],
        'text-rotation-alignment': 'viewport',
        'text-size': 11,
        'text-padding': 16,
      },
      paint: { 'text-halo-width': 2.4 },
    }),
  ];
}

function createPoiLabel(kind, palette) {
  return createLabelLayer(`poi-${kind}`, 'poi', palette, {
    color: palette.text.poi,
    font: FONTS.bold,
    ...POI_KINDS[kind],
    layout: {
      'icon-image': kind,
      'icon-size': ICON_SIZE,
      'symbol-sort-key': RANK,
      'text-size': 11,
      'text-anchor': 'top',
      'text-offset': [0, 1],
      'text-max-width': 7,
      'text-padding': 6,
      'text-optional': true,
    },
  });
}

function createPeakLabel(palette, units) {
  const [property, unit] = units === 'imperial' ? ['ele_ft', ' ft'] : ['ele', ' m'];
  const height = ['concat', '\n', ['to-string', ['get', property]], unit];
  return createLabelLayer('peak', 'mountain_peak', palette, {
    color: palette.text.peak,
    font: FONTS.bold,
    minzoom: palette.peakMinZoom,
    filter: ['all', matchGeometry('Point'), HAS_NAME, ['!=', ['get', 'class'], 'saddle']],
    layout: {
      'icon-image': 'peak',
      'icon-size': ICON_SIZE,
      'symbol-sort-key': ['-', 0, ['coalesce', ['get', 'ele'], 0]],
      'text-field': [
        'format',
        NAME,
        { 'font-scale': 1 },
        ['case', ['has', property], height, ''],
        { 'font-scale': 0.84 },
      ],
      'text-size': interpolateZoom([9, 11], [13, 13]),
      'text-anchor': 'top',
      'text-offset': [0, 0.55],
      'text-max-width': 8,
      'text-padding': 10,
    },
  });
}

function createPlaceLabels(palette) {
  const createPlaceLabel = (id, classNames, { layout, ...fields }) =>
    createLabelLayer(id, 'place', palette, {
      color: palette.text.place,
      font: FONTS.bold,
      filter: matchClass(...classNames),
      layout: { 'symbol-sort-key': RANK, 'text-max-width': 7, 'text-padding': 6, ...layout },
      paint: { 'text-halo-width': 1.7 },
      ...fields,
    });
  const capitals = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.1 };
  return [
    createPlaceLabel('locality', ['hamlet', 'suburb', 'neighbourhood', 'island'], {
      font: FONTS.regular,
      minzoom: 11.5,
      layout: { 'text-size': interpolateZoom([12, 11.5], [15, 14]) },
    }),
    createPlaceLabel('village', ['village'], {
      minzoom: 9,
      layout: { 'text-size': interpolateZoom([9, 11], [13, 15]) },
    }),
    createPlaceLabel('town', ['town'], {
      layout: { 'text-size': interpolateZoom([8, 11], [13, 18]) },
    }),
    createPlaceLabel('state', ['state', 'province'], {
      color: palette.text.region,
      font: FONTS.regular,
      minzoom: 3,
      maxzoom: 8,
      layout: { ...capitals, 'text-size': interpolateZoom([3, 10], [7, 14]) },
    }),
    createPlaceLabel('city', ['city'], {
      maxzoom: 15,
      layout: { 'text-size': interpolateZoom([4, 11], [8, 15], [13, 21]) },
    }),
    createPlaceLabel('country', ['country'], {
      color: palette.text.region,
      maxzoom: 7,
      layout: { ...capitals, 'text-size': interpolateZoom([1, 10], [6, 16]) },
    }),
  ];
}

/** Returns the label layers, least important first: where two labels collide, the later one wins. */
export function createLabelLayers(palette, units) {
  return [
    ...createWaterLabels(palette),
    ...createWayLabels(palette),
    createLabelLayer('park-label', 'park', palette, {
      color: palette.text.poi,
      font: FONTS.italic,
      minzoom: 7,
      filter: ['all', matchGeometry('Point'), HAS_NAME],
      layout: { 'symbol-sort-key': RANK, 'text-size': 12, 'text-max-width': 7, 'text-padding': 12 },
    }),
    ...[...palette.poiKinds].reverse().map((kind) => createPoiLabel(kind, palette)),
    createPeakLabel(palette, units),
    ...createPlaceLabels(palette),
  ];
}
