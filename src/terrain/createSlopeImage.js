import { computeSlopeGrid } from './computeSlopeGrid.js';
import { TILE_SIZE } from './decodeElevationTile.js';
import { padElevationGrid } from './padElevationGrid.js';
import { encodeIndexedPng } from './png.js';
import { getSlopeBandIndex } from './slopeBands.js';

const parseRgb = (hexColor) =>
  [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));

/**
 * Returns the PNG of a tile's slope bands, transparent below 27°. `grids` is as for
 * padElevationGrid; `bandColors` has one `#rrggbb` for each of SLOPE_BANDS.
 */
export function createSlopeImage(grids, tile, bandColors) {
  const slopes = computeSlopeGrid(padElevationGrid(grids), tile);
  const paletteIndexes = new Uint8Array(TILE_SIZE * TILE_SIZE);
  for (let index = 0; index < TILE_SIZE * TILE_SIZE; index += 1) {
    paletteIndexes[index] = getSlopeBandIndex(slopes[index]) + 1;
  }
  const palette = [[0, 0, 0, 0], ...bandColors.map((color) => [...parseRgb(color), 255])];
  return encodeIndexedPng(paletteIndexes, TILE_SIZE, palette);
}
