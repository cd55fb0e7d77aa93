import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  // `units` is 'metric' or 'imperial'; the first launch sets it from the phone's region.
  initialState: { units: null },
  reducers: {
    setUnits(state, { payload }) {
      state.units = payload;
    },
  },
  selectors: { selectUnits: (state) => state.units },
});

export const { setUnits } = settingsSlice.actions;
export const { selectUnits } = settingsSlice.selectors;
