import { createSlice } from '@reduxjs/toolkit';

/** The results of the tile server probe. */
export const tileServerSlice = createSlice({
  name: 'tileServers',
  initialState: { isFailingBySourceId: {}, retryCountBySourceId: {} },
  reducers: {
    setIsServerFailing(state, { payload: { sourceId, isFailing } }) {
      state.isFailingBySourceId[sourceId] = isFailing;
    },
    /** Repeats the probe and makes the map request the source's tiles again. */
    retryTileSource(state, { payload: sourceId }) {
      state.isFailingBySourceId[sourceId] = false;
      state.retryCountBySourceId[sourceId] = (state.retryCountBySourceId[sourceId] ?? 0) + 1;
    },
  },
  selectors: {
    selectIsServerFailing: (state, sourceId) => state.isFailingBySourceId[sourceId] ?? false,
    selectSourceRetryCount: (state, sourceId) => state.retryCountBySourceId[sourceId] ?? 0,
    selectRetryCounts: (state) => state.retryCountBySourceId,
  },
});

export const { setIsServerFailing, retryTileSource } = tileServerSlice.actions;
export const { selectIsServerFailing, selectSourceRetryCount, selectRetryCounts } =
  tileServerSlice.selectors;
