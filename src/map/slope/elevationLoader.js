import pLimit from 'p-limit';
import { lru } from 'tiny-lru';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { expandTileUrl, getTileKey } from '../../geo/tiles.js';
import { decodeElevationTile } from '../../terrain/decodeElevationTile.js';
import { resolveTileSource } from '../catalog/layerCatalog.js';

// A decoded tile takes 256 KB.
const MAX_CACHED_GRID_COUNT = 48;
const MAX_CONCURRENT_LOAD_COUNT = 4;

/** Returns a cached `loadGrid(tile, signal)` over `readBytes(tile)`, which may resolve with null. */
function createGridLoader(readBytes, runTask) {
  const gridsByKey = lru(MAX_CACHED_GRID_COUNT);
  const loadsByKey = new Map();
  const limitLoads = pLimit(MAX_CONCURRENT_LOAD_COUNT);

  async function readGrid(tile, key) {
    try {
      const bytes = await readBytes(tile);
      if (!bytes) return null;
      const grid = await runTask(() => decodeElevationTile(bytes));
      gridsByKey.set(key, grid);
      return grid;
    } catch (error) {
      if (error.status !== 404) console.warn(`Elevation tile ${key} is unavailable: ${error}`);
      return null;
    }
  }

  function startLoad(tile, key) {
    const load = readGrid(tile, key).finally(() => loadsByKey.delete(key));
    loadsByKey.set(key, load);
    return load;
  }

  return async function loadGrid(tile, signal) {
    const key = getTileKey(tile);
    const findGrid = () => gridsByKey.get(key) ?? loadsByKey.get(key);
    return (
      findGrid() ?? limitLoads(() => findGrid() ?? (signal?.aborted ? null : startLoad(tile, key)))
    );
  };
}

/**
 * Returns `loadStoredGrid(tile, signal)`, which reads offline areas, and `loadGrid(tile, signal)`,
 * which then tries the network. Both resolve with a tile's elevations, or with null when the tile
 * is unavailable or `signal` aborts before the load starts. `runTask` schedules the decoding.
 */
export function createElevationLoader(runtime, runTask) {
  async function downloadTile(tile) {
    const { url } = resolveTileSource(runtime.tileSources, 'elevation');
    if (!url || !selectIsOnline(runtime.store.getState())) return null;
    const { body } = await runtime.requestHttp(expandTileUrl(url, tile), { responseType: 'bytes' });
    return body;
  }

  // Separate loaders, so that a stored tile never queues behind a slow request.
  const readStoredTile = (tile) => runtime.offlineTiles.readTile('elevation', tile);
  const loadStoredGrid = createGridLoader(readStoredTile, runTask);
  const loadRemoteGrid = createGridLoader(downloadTile, runTask);
  return {
    loadStoredGrid,
    loadGrid: async (tile, signal) =>
      (await loadStoredGrid(tile, signal)) ?? loadRemoteGrid(tile, signal),
  };
}
