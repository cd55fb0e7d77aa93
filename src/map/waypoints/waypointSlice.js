import { createSlice } from '@reduxjs/toolkit';

export const waypointSlice = createSlice({
  name: 'waypointEditor',
  // Typed `{ name, note }` that is not saved yet, by waypoint id or NEW_WAYPOINT_ID. It outlives
  // the sheet, which unmounts when another sheet or waypoint opens.
  initialState: { editsById: {} },
  reducers: {
    setEdits(state, { payload: { id, values } }) {
      state.editsById[id] = values;
    },
    clearEdits(state, { payload: id }) {
      delete state.editsById[id];
    },
    clearAllEdits(state) {
      state.editsById = {};
    },
  },
  selectors: { selectEdits: (state, id) => state.editsById[id] },
});

export const NEW_WAYPOINT_ID = 'new';
export const { setEdits, clearEdits, clearAllEdits } = waypointSlice.actions;
export const { selectEdits } = waypointSlice.selectors;
