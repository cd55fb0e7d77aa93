import { createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_COUNT = 10;

const isSamePlace = (a, b) => a.name === b.name && a.lat === b.lat && a.lon === b.lon;

export const searchSlice = createSlice({
  name: 'search',
  initialState: { recentPlaces: [] },
  reducers: {
    addRecentPlace(state, { payload: place }) {
      const otherPlaces = state.recentPlaces.filter((other) => !isSamePlace(other, place));
      state.recentPlaces = [place, ...otherPlaces].slice(0, MAX_RECENT_COUNT);
    },
    clearRecentPlaces(state) {
      state.recentPlaces = [];
    },
  },
  selectors: { selectRecentPlaces: (state) => state.recentPlaces },
});

export const { addRecentPlace, clearRecentPlaces } = searchSlice.actions;
export const { selectRecentPlaces } = searchSlice.selectors;
