import { createSlice } from '@reduxjs/toolkit';
import { getTileKey } from '../../geo/tiles.js';

// Images just outside the view stay on the map, so that a short pan back shows no gap.
const MAX_HIDDEN_IMAGE_COUNT = 12;

/** The tiles of the slope overlay on the main map. */
export const slopeSlice = createSlice({
  name: 'slope',
  initialState: {
    // { key, tile, status, path?, isComplete? }; `status` is 'loading', 'ready' or 'failed'.
    entries: [],
    retryCount: 0,
  },
  reducers: {
    /** Tiles that have no image become 'loading'. An empty list removes every entry. */
    setVisibleSlopeTiles(state, { payload: tiles }) {
      const keys = tiles.map(getTileKey);
      const readyEntries = state.entries.filter(({ status }) => status === 'ready');
      const visibleEntries = keys.map(
        (key, index) =>
          readyEntries.find((entry) => entry.key === key) ?? {
            key,
            tile: tiles[index],
            status: 'loading',
          },
      );
      const hiddenEntries = readyEntries
        .filter(({ key }) => !keys.includes(key))
        .slice(0, tiles.length === 0 ? 0 : MAX_HIDDEN_IMAGE_COUNT);
      state.entries = [...visibleEntries, ...hiddenEntries];
    },
    /** `image` is null when the load failed; a tile that already has an image keeps it. */
    finishSlopeTile(state, { payload: { key, image } }) {
      const entry = state.entries.find((candidate) => candidate.key === key);
      if (image) Object.assign(entry, image, { status: 'ready' });
      else if (entry.status === 'loading') entry.status = 'failed';
    },
    retrySlopeTiles(state) {
      state.retryCount += 1;
    },
  },
  selectors: {
    selectSlopeEntries: (state) => state.entries,
    selectSlopeRetryCount: (state) => state.retryCount,
    selectHasSlopeStatus: (state, status) => state.entries.some((entry) => entry.status === status),
  },
});

export const { setVisibleSlopeTiles, finishSlopeTile, retrySlopeTiles } = slopeSlice.actions;
export const { selectSlopeEntries, selectSlopeRetryCount, selectHasSlopeStatus } =
  slopeSlice.selectors;
