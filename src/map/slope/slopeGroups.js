import { createGeoJsonSource } from '../../geo/geoJson.js';
import { getTileBounds } from '../../geo/tiles.js';

const HATCH_LINE_COUNT = 10;

/** Returns a tile's corners as `[lon, lat]`, clockwise from the north-west. */
function getCorners(tile) {
  const [west, south, east, north] = getTileBounds(tile);
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function createSlopeImageGroup({ tile, url, opacity }) {
  return {
    id: `slope-${tile.x}-${tile.y}`,
    source: { type: 'image', url, coordinates: getCorners(tile) },
    layers: [
      {
        id: 'raster',
        level: 'slope',
        type: 'raster',
        paint: { 'raster-opacity': opacity, 'raster-fade-duration': 0 },
      },
    ],
  };
}

/** Returns diagonal lines that continue across adjacent tiles. */
function createHatchLines(tile) {
  const [west, south, east, north] = getTileBounds(tile);
  const getPoint = (x, y) => [west + x * (east - west), north + y * (south - north)];
  return Array.from({ length: 2 * HATCH_LINE_COUNT - 1 }, (_, index) => {
    const sum = (index + 1) / HATCH_LINE_COUNT;
    const [low, high] = [Math.max(0, sum - 1), Math.min(1, sum)];
    return [getPoint(low, high), getPoint(high, low)];
  });
}

function createGapFeatures({ tile, status }) {
  const corners = getCorners(tile);
  const geometries = [
    { type: 'Polygon', coordinates: [[...corners, corners[0]]] },
    ...(status === 'failed' ? createHatchLines(tile) : []).map((coordinates) => ({
      type: 'LineString',
      coordinates,
    })),
  ];
  return geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry }));
}

const GAP_LAYERS = [
  {
    id: 'fill',
    level: 'slope',
    type: 'fill',
    filter: ['==', ['geometry-type'], 'Polygon'],
    paint: { 'fill-color': '#8A8F9C', 'fill-opacity': 0.4, 'fill-antialias': false },
  },
  {
    id: 'hatch',
    level: 'slope',
    type: 'line',
    filter: ['==', ['geometry-type'], 'LineString'],
    paint: { 'line-color': '#2B2E38', 'line-opacity': 0.55, 'line-width': 1.5 },
  },
];

/** Greys out the tiles that have no image, and hatches the failed ones, so that none reads as gentle. */
export function createSlopeGapGroup(entries) {
  const gaps = entries.filter(({ status }) => status !== 'ready');
  return {
    id: 'slope-gaps',
    source: createGeoJsonSource(gaps.flatMap(createGapFeatures)),
    layers: GAP_LAYERS,
  };
}
