import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: false },
  reducers: {
    setIsOnline(state, { payload }) {
      state.isOnline = payload;
    },
    setIsForeground(state, { payload }) {
      state.isForeground = payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { setIsOnline, setIsForeground } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground } = deviceSlice.selectors;
