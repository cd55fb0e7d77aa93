import { RADIANS_PER_DEGREE } from '../geo/distance.js';
import { getMetresPerPixel, unprojectPoint, WORLD_SIZE_PX } from '../geo/mercator.js';
import { TILE_SIZE } from './decodeElevationTile.js';

/** Slope is always computed at this zoom, because coarser tiles understate it. */
export const SLOPE_TILE_ZOOM = 13;

/** Returns the ground size of a pixel in `worldRow`, counted from the north edge of the world. */
function getPixelSizeM(worldRow, z) {
  const { lat } = unprojectPoint({ x: 0, y: (worldRow + 0.5) / (TILE_SIZE * 2 ** z) });
  return getMetresPerPixel(lat, z) * (WORLD_SIZE_PX / TILE_SIZE);
}

/**
 * Returns `size` × `size` slopes in degrees by Horn's method, from elevations with a border of one
 * pixel. `firstWorldRow` is the world pixel row of the first result. The sea (elevation 0 or
 * lower) has slope 0.
 */
export function computeSlopes(padded, size, firstWorldRow, z) {
  const { atan, sqrt } = Math;
  const slopes = new Float32Array(size * size);
  const stride = size + 2;
  for (let row = 0; row < size; row += 1) {
    const runM = 8 * getPixelSizeM(firstWorldRow + row, z);
    for (let column = 0; column < size; column += 1) {
      const center = (row + 1) * stride + column + 1;
      if (padded[center] <= 0) continue;
      const north = center - stride;
      const south = center + stride;
      const southEastRise = padded[south + 1] - padded[north - 1];
      const northEastRise = padded[north + 1] - padded[south - 1];
      const eastRise =
        southEastRise + northEastRise + 2 * (padded[center + 1] - padded[center - 1]);
      const southRise = southEastRise - northEastRise + 2 * (padded[south] - padded[north]);
      const gradient = sqrt(eastRise * eastRise + southRise * southRise) / runM;
      slopes[row * size + column] = atan(gradient) / RADIANS_PER_DEGREE;
    }
  }
  return slopes;
}

/** Returns a tile's 256 × 256 slopes in degrees from its 258 × 258 `paddedElevations`. */
export function computeSlopeGrid(paddedElevations, { z, y }) {
  return computeSlopes(paddedElevations, TILE_SIZE, y * TILE_SIZE, z);
}
