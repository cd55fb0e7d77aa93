import { createSelector, createSlice } from '@reduxjs/toolkit';

/** The offline areas on this device, oldest first. Their fields are listed in docs/offline.md. */
export const offlineSlice = createSlice({
  name: 'offline',
  initialState: { areas: [], unreadableAreaIds: [] },
  reducers: {
    setStoredAreas: (state, { payload }) => payload,
    addArea(state, { payload: area }) {
      state.areas.push(area);
    },
    updateArea(state, { payload: { id, ...changes } }) {
      const area = state.areas.find((candidate) => candidate.id === id);
      if (area) Object.assign(area, changes);
    },
    removeArea(state, { payload: areaId }) {
      state.areas = state.areas.filter(({ id }) => id !== areaId);
      state.unreadableAreaIds = state.unreadableAreaIds.filter((id) => id !== areaId);
    },
  },
  selectors: {
    selectAreas: (state) => state.areas,
    selectArea: (state, areaId) => state.areas.find(({ id }) => id === areaId) ?? null,
    selectUnreadableAreaIds: (state) => state.unreadableAreaIds,
  },
});

export const { setStoredAreas, addArea, updateArea, removeArea } = offlineSlice.actions;
export const { selectAreas, selectArea, selectUnreadableAreaIds } = offlineSlice.selectors;

export const selectReadyAreas = createSelector([selectAreas], (areas) =>
  areas.filter(({ state }) => state === 'ready'),
);
