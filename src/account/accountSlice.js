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
    // A deleted account whose data on this device is not completely erased yet.
    unerasedUserId: null,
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
    setUnerasedUserId(state, { payload }) {
      state.unerasedUserId = payload;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.uid ?? null,
    selectOwnerId: (state) => state.user?.uid ?? GUEST_OWNER_ID,
    /** Returns the uid while Firebase requests carry that user's token, otherwise null. */
    selectSessionUserId: (state) => (state.isSessionReady ? state.user.uid : null),
    selectHasEntered: (state) => state.hasEntered,
    selectIsGuestOfferOpen: (state) => state.isGuestOfferOpen,
    selectIsDeletionRequested: (state) => state.isDeletionRequested,
    selectUnerasedUserId: (state) => state.unerasedUserId,
  },
});

export const PERSISTED_ACCOUNT_STATE = {
  slice: accountSlice,
  formatVersion: 1,
  fields: ['user', 'hasEntered', 'isGuestOfferOpen', 'isDeletionRequested', 'unerasedUserId'],
};

export const {
  setUser,
  setDisplayName,
  enterAsGuest,
  setIsGuestOfferOpen,
  setIsDeletionRequested,
  setUnerasedUserId,
} = accountSlice.actions;
export const {
  selectUser,
  selectUserId,
  selectOwnerId,
  selectSessionUserId,
  selectHasEntered,
  selectIsGuestOfferOpen,
  selectIsDeletionRequested,
  selectUnerasedUserId,
} = accountSlice.selectors;

/** Returns the uid while a request can be made for that user, otherwise null. */
export const selectOnlineUserId = (state) =>
  selectIsOnline(state) ? selectSessionUserId(state) : null;

const selectLiveUserId = (state) => (selectIsForeground(state) ? selectOnlineUserId(state) : null);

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
