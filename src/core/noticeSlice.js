import { createSlice } from '@reduxjs/toolkit';

/** The one transient message shown above every screen. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: { current: null },
  reducers: {
    showNotice(state, { payload: message }) {
      state.current = { message, tone: 'success' };
    },
    showErrorNotice(state, { payload: message }) {
      state.current = { message, tone: 'warning' };
    },
    dismissNotice(state) {
      state.current = null;
    },
  },
  selectors: { selectNotice: (state) => state.current },
});

export const { showNotice, showErrorNotice, dismissNotice } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;
