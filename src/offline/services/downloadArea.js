import pLimit from 'p-limit';
import { countTiles, expandTileUrl, listTiles } from '../../geo/tiles.js';
import { resolveTileSource } from '../../map/catalog/layerCatalog.js';
import { DownloadError } from '../downloadFailures.js';
import { MAX_AREA_BYTES, RESERVED_DISK_BYTES } from '../downloadPlan.js';
import { getTilePath } from '../offlinePaths.js';
import { fetchResource } from './fetchResource.js';
import { listGlyphResources, writeEmptyGlyphRanges } from './glyphFiles.js';

// The vector tile provider's terms allow four parallel requests.
const MAX_CONCURRENT_REQUEST_COUNT = 4;
// Progress is saved after each batch, so an interruption repeats at most this many requests.
const BATCH_SIZE = 32;

export const INITIAL_PROGRESS = { completedCount: 0, sizeBytes: 0, bytesBySource: {} };

export function countAreaTiles(levels) {
  return levels.reduce((sum, { bounds, z }) => sum + countTiles(bounds, z), 0);
}

/** Yields the resources of the area's tiles in batches, omitting the first `completedCount`. */
function* listTileBatches({ id, levels, completedCount }, tileSources) {
  let skippedCount = completedCount;
  for (const { sourceId, z, bounds } of levels) {
    const { url, type } = resolveTileSource(tileSources, sourceId);
    const tiles = listTiles(bounds, z);
    for (let index = skippedCount; index < tiles.length; index += BATCH_SIZE) {
      yield tiles.slice(index, index + BATCH_SIZE).map((tile) => ({
        sourceId,
        type,
        url: expandTileUrl(url, tile),
        path: getTilePath(id, sourceId, tile),
      }));
    }
    skippedCount = Math.max(0, skippedCount - tiles.length);
  }
}

function addTileBytes(progress, sourceId, byteCount, tileSources) {
  const sizeBytes = progress.sizeBytes + byteCount;
  const sourceBytes = (progress.bytesBySource[sourceId] ?? 0) + byteCount;
  const { maxBytes = Infinity } = resolveTileSource(tileSources, sourceId).offline;
  if (sizeBytes > MAX_AREA_BYTES) {
    throw new DownloadError('areaLimit', `sizeBytes ${sizeBytes} exceeds ${MAX_AREA_BYTES}`);
  }
  if (sourceBytes > maxBytes) {
    throw new DownloadError('providerLimit', `${sourceId} exceeds maxBytes ${maxBytes}`);
  }
  const bytesBySource = { ...progress.bytesBySource, [sourceId]: sourceBytes };
  return { ...progress, sizeBytes, bytesBySource };
}

/**
 * Stores the glyphs and the remaining tiles of `area`, and awaits `onProgress` with the fields of
 * INITIAL_PROGRESS after each batch. No write is pending once the promise has settled.
 */
export async function downloadArea(runtime, area, { signal, onProgress }) {
  const { requestHttp, tileSources } = runtime;
  const { files } = runtime.platform;
  const { completedCount, sizeBytes, bytesBySource } = area;
  let progress = { completedCount, sizeBytes, bytesBySource };

  async function storeResource(resource) {
    const bytes = await fetchResource(requestHttp, resource, signal);
    if (!bytes) return;
    // Glyphs are shared by all areas and are not part of an area's size.
    if (resource.type !== 'glyphs') {
      progress = addTileBytes(progress, resource.sourceId, bytes.length, tileSources);
    }
    await files.writeFile(resource.path, bytes);
  }

  async function storeBatch(resources) {
    const freeBytes = await files.getFreeBytes();
    if (freeBytes < RESERVED_DISK_BYTES) {
      throw new DownloadError('storage', `freeBytes ${freeBytes} is below ${RESERVED_DISK_BYTES}`);
    }
    const errors = [];
    const limitRequests = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
    const storeUnlessFailed = (resource) =>
      errors.length === 0 && storeResource(resource).catch((error) => errors.push(error));
    await Promise.all(resources.map((resource) => limitRequests(storeUnlessFailed, resource)));
    if (errors.length > 0) throw errors[0];
  }

  if (completedCount === 0 && tileSources.glyphs.url) {
    await storeBatch(listGlyphResources(tileSources.glyphs.url));
    await writeEmptyGlyphRanges(files);
  }
  for (const resources of listTileBatches(area, tileSources)) {
    await storeBatch(resources);
    progress = { ...progress, completedCount: progress.completedCount + resources.length };
    await onProgress(progress);
  }
  if (progress.sizeBytes === 0) {
    throw new DownloadError('noData', `Every tile of area ${area.id} is absent`);
  }
}
