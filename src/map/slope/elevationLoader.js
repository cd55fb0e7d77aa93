import pLimit from 'p-limit';
import { lru } from 'tiny-lru';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { expandTileUrl, getTileKey } from '../../geo/tiles.js';
import { decodeElevationTile } from '../../terrain/decodeElevationTile.js';
import { resolveTileSource } from '../catalog/layerCatalog.js';

// A decoded tile takes 256 KB.
const MAX_CACHED_GRID_COUNT = 64;
const MAX_CONCURRENT_LOAD_COUNT = 4;

/**
 * Returns `loadGrid(tile, signal)`, which resolves with a tile's elevations from memory, an offline
 * area or the network, in that order. It resolves with null when the tile is unavailable, or when
 * `signal` aborts before the load starts. `runTask` schedules the decoding.
 */
export function createElevationLoader(runtime, runTask) {
  const gridsByKey = lru(MAX_CACHED_GRID_COUNT);
  const loadsByKey = new Map();
  const limitLoads = pLimit(MAX_CONCURRENT_LOAD_COUNT);

  async function downloadTile(tile) {
    const { url } = resolveTileSource(runtime.tileSources, 'elevation');
    if (!url || !selectIsOnline(runtime.store.getState())) return null;
    const { body } = await runtime.requestHttp(expandTileUrl(url, tile), { responseType: 'bytes' });
    return body;
  }

  async function readGrid(tile, key) {
    try {
      const bytes =
        (await runtime.offlineTiles.readTile('elevation', tile)) ?? (await downloadTile(tile));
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
