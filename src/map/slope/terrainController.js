import pLimit from 'p-limit';
import { waitForNextTask } from '../../core/waitForNextTask.js';
import { sampleElevations, sampleSlopes } from '../../terrain/sampleTerrain.js';
import { resolveTileSource } from '../catalog/layerCatalog.js';
import { createElevationLoader } from './elevationLoader.js';
import { createSlopeImageLoader } from './slopeImageLoader.js';

/** Returns `runTask(compute)`, which runs one computation at a time and lets events in between. */
function createTaskRunner() {
  const enqueueTask = pLimit(1);
  return (compute) =>
    enqueueTask(async () => {
      await waitForNextTask();
      return compute();
    });
}

/**
 * Reads the terrain from elevation tiles. Results have null where the terrain is unknown, which
 * includes the tiles that were skipped because `signal` aborted.
 */
export function createTerrainController(runtime) {
  const runTask = createTaskRunner();
  const { loadGrid, loadStoredGrid } = createElevationLoader(runtime, runTask);
  const loadImage = createSlopeImageLoader(runtime.platform.files, runTask);
  const source = resolveTileSource(runtime.tileSources, 'elevation');

  return {
    /** Resolves with metres above sea level for each position; the sea reads as 0. */
    readElevations: (positions, { signal } = {}) =>
      sampleElevations(positions, source, (tile) => loadGrid(tile, signal)),

    /** Resolves with degrees for each position. */
    readSlopes: (positions, { signal } = {}) =>
      sampleSlopes(positions, (tile) => loadGrid(tile, signal)),

    loadSlopeImage: (tile, signal) => loadImage(tile, loadGrid, signal),

    /** As loadSlopeImage, but never waits for the network. */
    loadStoredSlopeImage: (tile, signal) => loadImage(tile, loadStoredGrid, signal),
  };
}
