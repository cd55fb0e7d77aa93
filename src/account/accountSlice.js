import { createSlice } from '@reduxjs/toolkit';

export const GUEST_OWNER_ID = 'guest';

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    // { uid, email, displayName }, kept on the device so that the app opens offline.
    user: null,
    // True once the Auth SDK has restored or created the session of `user`.
    isSessionReady: false,
    hasEntered: false,
  },
  reducers: {
    setUser(state, { payload }) {
      state.user = payload;
      state.isSessionReady = payload !== null;
      state.hasEntered ||= payload !== null;
    },
    enterAsGuest(state) {
      state.hasEntered = true;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectOwnerId: (state) => state.user?.uid ?? GUEST_OWNER_ID,
    /** Returns the uid while Firebase requests carry that user's token, otherwise null. */
    selectSessionUserId: (state) => (state.isSessionReady ? state.user.uid : null),
    selectHasEntered: (state) => state.hasEntered,
  },
});

export const { setUser, enterAsGuest } = accountSlice.actions;
export const { selectUser, selectOwnerId, selectSessionUserId, selectHasEntered } =
  accountSlice.selectors;
