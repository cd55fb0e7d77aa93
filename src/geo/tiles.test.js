import fc from 'fast-check';
import { containsPosition } from './bounds.js';
import { countTiles, expandTileUrl, getTileBounds, listTiles } from './tiles.js';

test('expands the indexes of a template in any order', () => {
  expect(expandTileUrl('tile/{z}/{y}/{x}', { z: 13, x: 1287, y: 2854 })).toBe('tile/13/2854/1287');
});

test('expands a bounding box as west, south, east and north in Mercator metres', () => {
  const box = expandTileUrl('{bbox-epsg-3857}', { z: 1, x: 1, y: 0 });

  expect(box.split(',').map((text) => Math.round(text))).toEqual([0, 0, 20037508, 20037508]);
});

test('lists the tiles on both sides of the antimeridian', () => {
  expect(listTiles([179, 1, 181, 2], 3)).toEqual([
    { z: 3, x: 7, y: 3 },
    { z: 3, x: 0, y: 3 },
  ]);
});

test('counts each tile once for bounds wider than the world', () => {
  expect(countTiles([-400, -90, 400, 90], 2)).toBe(16);
});

test('the listed tiles match the count and cover the corners of the bounds', () => {
  const degrees = (max) => fc.integer({ min: -max * 100, max: max * 100 }).map((n) => n / 100);
  fc.assert(
    fc.property(degrees(178), degrees(80), fc.integer({ min: 0, max: 10 }), (lon, lat, z) => {
      const bounds = [lon + 0.001, lat + 0.001, lon + 1.001, lat + 1.001];
      const tiles = listTiles(bounds, z);
      const isCovered = (position) =>
        tiles.some((tile) => containsPosition(getTileBounds(tile), position));

      expect(tiles).toHaveLength(countTiles(bounds, z));
      expect(isCovered({ lon: bounds[0], lat: bounds[1] })).toBe(true);
      expect(isCovered({ lon: bounds[2], lat: bounds[3] })).toBe(true);
    }),
    { seed: 1 },
  );
});
