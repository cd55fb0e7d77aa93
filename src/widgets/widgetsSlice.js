import { createSlice } from '@reduxjs/toolkit';

export const widgetsSlice = createSlice({
  name: 'widgets',
  // `choice` is 'recording' or 'circle'.
  initialState: { choice: 'recording' },
  reducers: {
    setWidgetChoice(state, { payload }) {
      state.choice = payload;
    },
  },
  selectors: { selectWidgetChoice: (state) => state.choice },
});

export const { setWidgetChoice } = widgetsSlice.actions;
export const { selectWidgetChoice } = widgetsSlice.selectors;
