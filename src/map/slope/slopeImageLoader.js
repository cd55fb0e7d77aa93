import { getTileKey, wrapColumn } from '../../geo/tiles.js';
import { createSlopeImage } from '../../terrain/createSlopeImage.js';
import { colors } from '../../ui/theme.js';

// The number is the format version: increase it when the bands or their colours change.
const CACHE_DIRECTORY = 'cache/slope-1';
// An image takes 33 KB.
export const MAX_CACHED_IMAGE_COUNT = 1000;

const OFFSETS = [-1, 0, 1];

const getImagePath = ({ x, y }, isComplete) =>
  `${CACHE_DIRECTORY}/${x}-${y}${isComplete ? '' : '-partial'}.png`;

/**
 * Returns `loadImage(tile, loadGrid, signal)`, which resolves with `{ path, isComplete }`, or with null
 * when the tile's elevations are unavailable or `signal` aborts. An image is incomplete when an
 * adjacent tile was unavailable; only complete images are reused.
 */
export function createSlopeImageLoader(files, runTask) {
  const writesByKey = new Map();
  let cacheCleanup;

  async function clearFullCache() {
    const fileNames = await files.listDirectory(CACHE_DIRECTORY);
    if (fileNames.length > MAX_CACHED_IMAGE_COUNT) await files.deleteDirectory(CACHE_DIRECTORY);
  }

  function loadSurroundingGrids({ z, x, y }, loadGrid, signal) {
    const tiles = OFFSETS.flatMap((rowOffset) =>
      OFFSETS.map((columnOffset) => ({ z, x: wrapColumn(x + columnOffset, z), y: y + rowOffset })),
    );
    return Promise.all(tiles.map((tile) => loadGrid(tile, signal)));
  }

  async function writeImage(tile, grids) {
    const isComplete = grids.every(Boolean);
    const path = getImagePath(tile, isComplete);
    const bytes = await runTask(() => createSlopeImage(grids, tile, colors.slopeBands));
    await files.writeFile(path, bytes);
    return { path, isComplete };
  }

  return async function loadImage(tile, loadGrid, signal) {
    cacheCleanup ??= clearFullCache().catch((error) =>
      console.warn(`Clearing ${CACHE_DIRECTORY} failed`, error),
    );
    await cacheCleanup;
    const key = getTileKey(tile);
    if (writesByKey.has(key)) return writesByKey.get(key);
    const path = getImagePath(tile, true);
    if (await files.hasFile(path)) return { path, isComplete: true };
    if (!(await loadGrid(tile, signal))) return null;
    const grids = await loadSurroundingGrids(tile, loadGrid, signal);
    if (signal.aborted) return null;
    const write = writeImage(tile, grids).finally(() => writesByKey.delete(key));
    writesByKey.set(key, write);
    return write;
  };
}
