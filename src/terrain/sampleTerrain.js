import { projectPosition } from '../geo/mercator.js';
import { wrapColumn } from '../geo/tiles.js';
import { computeSlopes, SLOPE_TILE_ZOOM } from './computeSlopeGrid.js';
import { TILE_SIZE } from './decodeElevationTile.js';
import { getMinElevationM } from './depressions.js';

// `loadGrid(tile)` resolves with a tile's elevations, or with null when they are unknown.

const MAX_ELEVATION_TILE_COUNT = 64;
const MAX_SLOPE_TILE_COUNT = 256;

function toWorldPixel(position, z) {
  const { x, y } = projectPosition(position);
  return { column: x * TILE_SIZE * 2 ** z, row: y * TILE_SIZE * 2 ** z };
}

const getTileId = (column, row, z) =>
  Math.floor(row / TILE_SIZE) * 2 ** z + wrapColumn(Math.floor(column / TILE_SIZE), z);

function countTouchedTiles(positions, z) {
  const pixels = positions.map((position) => toWorldPixel(position, z));
  return new Set(pixels.map(({ column, row }) => getTileId(column, row, z))).size;
}

/**
 * Returns, for each `{ column, row, minElevationM }` in `origins`, the `size` × `size` heights above
 * `minElevationM` that start there, with NaN for an unknown pixel and 0 for one under water. Each
 * tile is loaded once.
 */
async function readWindows(origins, size, z, loadGrid) {
  const values = new Float32Array(origins.length * size * size).fill(NaN);
  const readsByTileId = new Map();
  for (let valueIndex = 0; valueIndex < values.length; valueIndex += 1) {
    const origin = origins[Math.floor(valueIndex / (size * size))];
    const column = origin.column + (valueIndex % size);
    const row = origin.row + (Math.floor(valueIndex / size) % size);
    if (row < 0 || row >= TILE_SIZE * 2 ** z) continue;
    const tileId = getTileId(column, row, z);
    if (!readsByTileId.has(tileId)) readsByTileId.set(tileId, []);
    const gridIndex = (row % TILE_SIZE) * TILE_SIZE + ((column + TILE_SIZE) % TILE_SIZE);
    readsByTileId.get(tileId).push({ valueIndex, gridIndex, origin });
  }

  async function readTile([tileId, reads]) {
    const grid = await loadGrid({ z, x: tileId % 2 ** z, y: Math.floor(tileId / 2 ** z) });
    if (!grid) return;
    for (const { valueIndex, gridIndex, origin } of reads) {
      values[valueIndex] = Math.max(0, grid[gridIndex] - origin.minElevationM);
    }
  }

  await Promise.all([...readsByTileId].map(readTile));
  return origins.map((_, index) => values.subarray(index * size * size, (index + 1) * size * size));
}

const interpolateValue = (from, to, fraction) => from + (to - from) * fraction;

/**
 * Returns the bilinear elevation at each position in metres, or null. Positions that touch more
 * than 64 tiles are read from the highest zoom, down to `minZoom`, at which they do not.
 */
export async function sampleElevations(positions, { minZoom, maxZoom }, loadGrid) {
  let z = Math.min(maxZoom, SLOPE_TILE_ZOOM);
  while (z > minZoom && countTouchedTiles(positions, z) > MAX_ELEVATION_TILE_COUNT) z -= 1;
  const origins = positions.map((position) => {
    // A pixel's value belongs to its centre.
    const pixel = toWorldPixel(position, z);
    const [x, y] = [pixel.column - 0.5, pixel.row - 0.5];
    const [column, row] = [Math.floor(x), Math.floor(y)];
    const minElevationM = getMinElevationM(position);
    return { column, row, minElevationM, eastFraction: x - column, southFraction: y - row };
  });
  const windows = await readWindows(origins, 2, z, loadGrid);
  return windows.map(([northWest, northEast, southWest, southEast], index) => {
    const { minElevationM, eastFraction, southFraction } = origins[index];
    const heightM = interpolateValue(
      interpolateValue(northWest, northEast, eastFraction),
      interpolateValue(southWest, southEast, eastFraction),
      southFraction,
    );
    return Number.isNaN(heightM) ? null : minElevationM + heightM;
  });
}

/**
 * Returns the slope of the pixel at each position in degrees, or null. Every slope is null when
 * the positions touch more than 256 tiles.
 */
export async function sampleSlopes(positions, loadGrid) {
  const z = SLOPE_TILE_ZOOM;
  if (countTouchedTiles(positions, z) > MAX_SLOPE_TILE_COUNT) return positions.map(() => null);
  const origins = positions.map((position) => {
    const { column, row } = toWorldPixel(position, z);
    const minElevationM = getMinElevationM(position);
    return { column: Math.floor(column) - 1, row: Math.floor(row) - 1, minElevationM };
  });
  const windows = await readWindows(origins, 3, z, loadGrid);
  return windows.map((heightsM, index) =>
    heightsM.some(Number.isNaN) ? null : computeSlopes(heightsM, 1, origins[index].row + 1, z)[0],
  );
}
