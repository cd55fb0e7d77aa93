import {
  createFillLayer,
  createLineLayer,
  interpolateZoom,
  matchClass,
  matchGeometry,
  ROUND_LINE,
  selectByClass,
} from './expressions.js';

const IS_INTERMITTENT = ['==', ['get', 'intermittent'], 1];
const IS_ON_SURFACE = ['!=', ['get', 'brunnel'], 'tunnel'];

export const createBackgroundLayer = (palette) => ({
  id: 'background',
  level: 'background',
  type: 'background',
  paint: { 'background-color': palette.background },
});

export function createLandLayers(palette) {
  return [
    createFillLayer('settlement', 'landuse', {
      filter: matchClass('residential', 'suburb', 'neighbourhood', 'commercial', 'retail'),
      paint: { 'fill-color': palette.settlement },
    }),
    createFillLayer('industry', 'landuse', {
      filter: matchClass('industrial', 'railway', 'quarry', 'military'),
      paint: { 'fill-color': palette.industry },
    }),
    createFillLayer('landcover', 'landcover', {
      paint: {
        'fill-color': selectByClass(palette.landcover, palette.background),
        'fill-antialias': false,
      },
    }),
    createFillLayer('park', 'park', {
      filter: matchGeometry('Polygon'),
      paint: {
        'fill-color': palette.park,
        'fill-opacity': interpolateZoom([6, 0.2], [12, 0.04]),
        'fill-antialias': false,
      },
    }),
    createLineLayer('park-outline', 'park', {
      level: 'base',
      minzoom: 9,
      filter: matchGeometry('Polygon'),
      paint: {
        'line-color': palette.park,
        'line-opacity': 0.35,
        'line-width': interpolateZoom([9, 0.8], [14, 2.5]),
      },
    }),
    createLineLayer('ice-outline', 'landcover', {
      level: 'base',
      minzoom: 11,
      filter: matchClass('ice'),
      paint: { 'line-color': '#8fbfdc', 'line-width': 0.7, 'line-opacity': 0.7 },
    }),
    createFillLayer('airfield', 'aeroway', {
      minzoom: 11,
      filter: matchGeometry('Polygon'),
      paint: { 'fill-color': palette.industry, 'fill-opacity': 0.7 },
    }),
    createLineLayer('runway', 'aeroway', {
      level: 'base',
      minzoom: 10,
      filter: ['all', matchGeometry('LineString'), matchClass('runway')],
      paint: {
        'line-color': palette.buildingOutline,
        'line-width': interpolateZoom([10, 1.5], [13, 7], [16, 40]),
      },
    }),
    createFillLayer('building', 'building', {
      minzoom: 13,
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': palette.buildingOutline,
        'fill-opacity': interpolateZoom([13, 0.3], [14.5, 1]),
      },
    }),
  ];
}

/** Water lies above the relief, which would otherwise shade the sea floor. */
export function createWaterLayers(palette) {
  const selectWidth = (riverWidth, streamWidth) =>
    selectByClass({ river: riverWidth }, streamWidth);
  return [
    createLineLayer('waterway', 'waterway', {
      filter: ['all', ['!', IS_INTERMITTENT], IS_ON_SURFACE],
      layout: ROUND_LINE,
      paint: {
        'line-color': palette.waterway,
        'line-width': interpolateZoom(
          [9, selectWidth(0.9, 0.4)],
          [13, selectWidth(2.2, 1.1)],
          [16, selectWidth(5, 2)],
        ),
      },
    }),
    createLineLayer('waterway-intermittent', 'waterway', {
      filter: ['all', IS_INTERMITTENT, IS_ON_SURFACE],
      paint: {
        'line-color': palette.waterway,
        'line-width': 0.8,
        'line-opacity': 0.85,
        'line-dasharray': [6, 2, 1, 2],
      },
    }),
    // Half of the shoreline is under the fill, which hides the edges between adjacent polygons.
    createLineLayer('shoreline', 'water', {
      minzoom: 8,
      filter: IS_ON_SURFACE,
      paint: { 'line-color': palette.shoreline, 'line-width': interpolateZoom([9, 1], [14, 2.2]) },
    }),
    createFillLayer('water', 'water', {
      level: 'baseDetail',
      filter: IS_ON_SURFACE,
      paint: { 'fill-color': palette.water },
    }),
  ];
}

export function createBoundaryLayers(palette) {
  const matchAdminLevel = (level) => [
    'all',
    ['==', ['get', 'admin_level'], level],
    ['!=', ['get', 'maritime'], 1],
  ];
  return [
    createLineLayer('state-boundary', 'boundary', {
      filter: matchAdminLevel(4),
      paint: {
        'line-color': palette.boundary,
        'line-opacity': 0.7,
        'line-width': interpolateZoom([3, 0.6], [12, 1.6]),
        'line-dasharray': [4, 2, 1, 2],
      },
    }),
    createLineLayer('country-boundary', 'boundary', {
      filter: matchAdminLevel(2),
      layout: ROUND_LINE,
      paint: { 'line-color': palette.boundary, 'line-width': interpolateZoom([2, 0.8], [12, 2.2]) },
    }),
  ];
}
