import { decodePng } from './png.js';

export const TILE_SIZE = 256;

/** Returns the 256 × 256 elevations of a Terrarium PNG in metres, row-major. */
export function decodeElevationTile(pngBytes) {
  const rgba = decodePng(pngBytes, TILE_SIZE);
  const elevations = new Float32Array(TILE_SIZE * TILE_SIZE);
  for (let index = 0, offset = 0; offset < rgba.length; index += 1, offset += 4) {
    elevations[index] = rgba[offset] * 256 + rgba[offset + 1] + rgba[offset + 2] / 256 - 32768;
  }
  return elevations;
}
