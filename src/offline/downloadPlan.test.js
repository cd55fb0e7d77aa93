import { padBounds } from '../geo/bounds.js';
import { listTiles } from '../geo/tiles.js';
import { getLayer } from '../map/catalog/layerCatalog.js';
import { isLayerAvailable, planDownload } from './downloadPlan.js';
import { getFrameBounds } from './selectionFrame.js';

const SOURCE_IDS = ['topo', 'satellite', 'nautical', 'vector', 'elevation'];
const TILE_SOURCES = Object.fromEntries(SOURCE_IDS.map((id) => [id, { url: `test://${id}` }]));
const RAINIER = { lat: 46.85, lon: -121.76 };
const ZERMATT = { lat: 46.02, lon: 7.75 };

const createSquare = ({ lat, lon }, sideM) => padBounds([lon, lat, lon, lat], sideM / 2);

function createPlan({ freeBytes = 50e9, ...fields }) {
  const area = { bbox: createSquare(RAINIER, 10_000), layers: ['topo'], detail: 'high', ...fields };
  return planDownload(area, { tileSources: TILE_SOURCES, freeBytes });
}

test('always includes elevation', () => {
  expect(createPlan({}).maxZoomBySource).toEqual({ topo: 16, elevation: 13 });
});

test('includes the vector tiles that a base map draws with its own', () => {
  expect(createPlan({ layers: ['nautical'] }).maxZoomBySource).toHaveProperty('vector');
});

test('keeps every trail and the slope resolution at standard detail', () => {
  const { maxZoomBySource } = createPlan({ layers: ['topo', 'outdoor'], detail: 'standard' });

  expect(maxZoomBySource).toEqual({ topo: 14, vector: 14, elevation: 13 });
});

test('stores the whole screen of a map centred on a corner of the area', () => {
  const bbox = createSquare(RAINIER, 10_000);
  const camera = { center: { lat: bbox[3], lon: bbox[0] }, zoom: 12 };
  const visibleTiles = listTiles(getFrameBounds(camera, { width: 430, height: 932 }), 13);

  const level = createPlan({ bbox }).levels.find(
    ({ sourceId, z }) => sourceId === 'topo' && z === 13,
  );

  expect(listTiles(level.bounds, 13)).toEqual(expect.arrayContaining(visibleTiles));
});

test('stores both sides of the antimeridian', () => {
  const { levels } = createPlan({ bbox: [179.9, -17, 180.1, -16.9], layers: ['street'] });

  const columns = listTiles(levels[0].bounds, levels[0].z).map(({ x }) => x);

  expect([...new Set(columns)]).toEqual([62, 63, 0, 1]);
});

test.each([
  [null, { bbox: createSquare(RAINIER, 60_000) }],
  ['areaLimit', { bbox: createSquare(RAINIER, 150_000) }],
  ['areaLimit', { bbox: [-180, -85, 180, 85], layers: ['outdoor'] }],
  ['providerLimit', { bbox: createSquare(RAINIER, 90_000), layers: ['street'] }],
  ['storage', { freeBytes: 220e6 }],
])('gives the refusal %s for %j', (refusal, fields) => {
  expect(createPlan(fields).refusal).toBe(refusal);
});

test.each([
  ['topo', RAINIER, true],
  ['topo', ZERMATT, false],
  ['outdoor', ZERMATT, true],
  ['streams', RAINIER, false],
])('availability of %s at %j is %s', (layerId, position, expected) => {
  const bbox = createSquare(position, 5000);

  expect(isLayerAvailable(TILE_SOURCES, getLayer(layerId), bbox)).toBe(expected);
});
