import { createSelector } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { selectIsForeground, selectIsOnline } from '../../core/deviceSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { projectPosition } from '../../geo/mercator.js';
import { getTileKey, listTiles } from '../../geo/tiles.js';
import { selectReadyAreas } from '../../offline/offlineSlice.js';
import { SLOPE_TILE_ZOOM } from '../../terrain/computeSlopeGrid.js';
import { getLayer } from '../catalog/layerCatalog.js';
import { selectOverlayOpacity } from '../catalog/layersSlice.js';
import { selectCamera, selectVisibleBounds } from '../mapSlice.js';
import {
  finishSlopeTile,
  selectSlopeEntries,
  selectSlopeRetryCount,
  setVisibleSlopeTiles,
} from './slopeSlice.js';

const MAX_CONCURRENT_TILE_COUNT = 2;

const selectIsSlopeDrawn = (state) =>
  selectOverlayOpacity(state, 'slope') !== null &&
  selectCamera(state).zoom >= getLayer('slope').minMapZoom;

const selectVisibleTiles = createSelector(
  [selectIsSlopeDrawn, selectVisibleBounds],
  (isDrawn, bounds) => (isDrawn && bounds ? listTiles(bounds, SLOPE_TILE_ZOOM) : []),
);

/** Returns a text that changes when other tiles are needed, or a failed tile may now load. */
const selectLoadKey = createSelector(
  [selectVisibleTiles, selectIsForeground, selectIsOnline, selectSlopeRetryCount, selectReadyAreas],
  (tiles, isForeground, isOnline, retryCount, areas) =>
    [...tiles.map(getTileKey), isForeground, isOnline, retryCount, areas.length].join(),
);

function sortByDistance(tiles, position) {
  const center = projectPosition(position);
  const getDistance = ({ z, x, y }) =>
    Math.hypot((x + 0.5) / 2 ** z - center.x, (y + 0.5) / 2 ** z - center.y);
  return [...tiles].sort((a, b) => getDistance(a) - getDistance(b));
}

/** Loads the slope images of the main map's view, from the centre outward, while the overlay is on. */
export function createSlopeController(runtime) {
  const { store } = runtime;
  let abortController = new AbortController();

  /** Calls `loadImage` for each of `tiles` that has no complete image, and `onLoad` with the result. */
  function loadImages(tiles, loadImage, signal, onLoad) {
    const completeKeys = selectSlopeEntries(store.getState())
      .filter(({ isComplete }) => isComplete)
      .map(({ key }) => key);
    const limitLoads = pLimit(MAX_CONCURRENT_TILE_COUNT);

    async function loadTile(tile) {
      const key = getTileKey(tile);
      if (signal.aborted || completeKeys.includes(key)) return;
      const image = await loadImage(tile, signal).catch((error) => {
        console.warn(`Slope image ${key} could not be stored`, error);
        return null;
      });
      if (!signal.aborted) onLoad({ key, image });
    }

    return Promise.all(tiles.map((tile) => limitLoads(loadTile, tile)));
  }

  async function restartLoading() {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    const state = store.getState();
    const tiles = sortByDistance(selectVisibleTiles(state), selectCamera(state).center);
    if (!selectIsForeground(state) || tiles.length + selectSlopeEntries(state).length === 0) return;
    store.dispatch(setVisibleSlopeTiles(tiles));
    const { loadSlopeImage, loadStoredSlopeImage } = runtime.terrain;
    const finishTile = (result) => store.dispatch(finishSlopeTile(result));
    // Everything on the phone is drawn first, so that a poor signal cannot delay it.
    await loadImages(tiles, loadStoredSlopeImage, signal, (result) => {
      if (result.image) finishTile(result);
    });
    await loadImages(tiles, loadSlopeImage, signal, finishTile);
  }

  return {
    start() {
      observeStore(store, selectLoadKey, restartLoading);
    },
  };
}
