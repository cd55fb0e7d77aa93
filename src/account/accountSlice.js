import { createSlice } from '@reduxjs/toolkit';
import { selectIsForeground, selectIsOnline } from '../core/deviceSlice.js';
import { observeStore } from '../core/observeStore.js';

export const GUEST_OWNER_ID = 'guest';

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    // { uid, email, displayName }, kept on the device so that the app opens offline.
    user: null,
    // True once the Auth SDK has restored or created the session of `user`.
    isSessionReady: false,
    hasEntered: false,
    // True from sign-in until the user answers the offer to add the guest's records.
    isGuestOfferOpen: false,
    // True once deletion of `user` was requested; the response can be lost.
    isDeletionRequested: false,
  },
  reducers: {
    setUser(state, { payload }) {
      if (payload?.uid !== state.user?.uid) {
        state.isGuestOfferOpen = payload !== null;
        state.isDeletionRequested = false;
      }
      state.user = payload;
      state.isSessionReady = payload !== null;
      state.hasEntered ||= payload !== null;
    },
    setDisplayName(state, { payload: { uid, displayName } }) {
      if (state.user?.uid === uid) state.user.displayName = displayName;
    },
    enterAsGuest(state) {
      state.hasEntered = true;
    },
    setIsGuestOfferOpen(state, { payload }) {
      state.isGuestOfferOpen = payload;
    },
    setIsDeletionRequested(state, { payload }) {
      state.isDeletionRequested = payload;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectOwnerId: (state) => state.user?.uid ?? GUEST_OWNER_ID,
    /** Returns the uid while Firebase requests carry that user's token, otherwise null. */
    selectSessionUserId: (state) => (state.isSessionReady ? state.user.uid : null),
    selectHasEntered: (state) => state.hasEntered,
    selectIsGuestOfferOpen: (state) => state.isGuestOfferOpen,
    selectIsDeletionRequested: (state) => state.isDeletionRequested,
  },
});

export const PERSISTED_ACCOUNT_STATE = {
  slice: accountSlice,
  formatVersion: 1,
  fields: ['user', 'hasEntered', 'isGuestOfferOpen', 'isDeletionRequested'],
};

export const {
  setUser,
  setDisplayName,
  enterAsGuest,
  setIsGuestOfferOpen,
  setIsDeletionRequested,
} = accountSlice.actions;
export const {
  selectUser,
  selectOwnerId,
  selectSessionUserId,
  selectHasEntered,
  selectIsGuestOfferOpen,
  selectIsDeletionRequested,
} = accountSlice.selectors;

const selectLiveUserId = (state) =>
  selectIsOnline(state) && selectIsForeground(state) ? selectSessionUserId(state) : null;

/**
 * Keeps a subscription open while a user is signed in, online and in the foreground.
 * `subscribe(userId)` returns the function that ends it.
 */
export function observeLiveSession(store, subscribe) {
  let unsubscribe = null;
  function updateSubscription(userId) {
    unsubscribe?.();
    unsubscribe = userId ? subscribe(userId) : null;
  }
  observeStore(store, selectLiveUserId, updateSubscription);
  updateSubscription(selectLiveUserId(store.getState()));
}
