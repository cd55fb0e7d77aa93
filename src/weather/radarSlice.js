import { createSlice } from '@reduxjs/toolkit';

export const radarSlice = createSlice({
  name: 'radar',
  // `selectedTimeMs` is the time of the frame on the map, or null for the newest frame.
  // `hasOpenedHistory` defers loading the tiles of older frames until one is first selected.
  initialState: { selectedTimeMs: null, hasOpenedHistory: false },
  reducers: {
    showRadarFrame(state, { payload: timeMs }) {
      state.selectedTimeMs = timeMs;
      state.hasOpenedHistory = true;
    },
    resetRadarFrame: () => radarSlice.getInitialState(),
  },
  selectors: {
    selectRadarTimeMs: (state) => state.selectedTimeMs,
    selectHasOpenedRadarHistory: (state) => state.hasOpenedHistory,
  },
});

export const { showRadarFrame, resetRadarFrame } = radarSlice.actions;
export const { selectRadarTimeMs, selectHasOpenedRadarHistory } = radarSlice.selectors;
