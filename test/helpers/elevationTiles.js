import UPNG from '@pdf-lib/upng';
import { RADIANS_PER_DEGREE } from '../../src/geo/distance.js';
import { getMetresPerPixel, unprojectPoint } from '../../src/geo/mercator.js';
import { TILE_SIZE } from '../../src/terrain/decodeElevationTile.js';

/** A zoom-13 tile at about 47.8° N. */
export const SAMPLE_TILE = { z: 13, x: 1287, y: 2854 };

/** Returns the position of a point in SAMPLE_TILE; a pixel's centre has the fraction 0.5. */
export function getPixelPosition(column, row) {
  const { z, x, y } = SAMPLE_TILE;
  return unprojectPoint({
    x: (x + column / TILE_SIZE) / 2 ** z,
    y: (y + row / TILE_SIZE) / 2 ** z,
  });
}

/** Returns `getElevationM(column, row)` for a plane that rises eastward at `degrees`. */
export function createPlane(degrees) {
  const pixelSizeM = 2 * getMetresPerPixel(getPixelPosition(128, 128).lat, SAMPLE_TILE.z);
  return (column) => 12_000 + column * pixelSizeM * Math.tan(degrees * RADIANS_PER_DEGREE);
}

/** Returns the elevations of `tile`; `getElevationM` counts pixels from SAMPLE_TILE's corner. */
export function createGrid(getElevationM, tile = SAMPLE_TILE) {
  const firstColumn = (tile.x - SAMPLE_TILE.x) * TILE_SIZE;
  const firstRow = (tile.y - SAMPLE_TILE.y) * TILE_SIZE;
  return new Float32Array(TILE_SIZE ** 2).map((_, index) =>
    getElevationM(firstColumn + (index % TILE_SIZE), firstRow + (index >> 8)),
  );
}

export function encodeTerrariumPng(grid) {
  const rgba = new Uint8Array(grid.length * 4);
  grid.forEach((elevationM, index) => {
    const value = Math.round((elevationM + 32768) * 256);
    rgba.set([value >> 16, (value >> 8) & 255, value & 255, 255], index * 4);
  });
  return new Uint8Array(UPNG.encode([rgba.buffer], TILE_SIZE, TILE_SIZE, 0));
}
