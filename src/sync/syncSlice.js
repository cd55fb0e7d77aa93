import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectOwnerId } from '../account/accountSlice.js';
import { selectPendingRecords } from '../tracks/librarySlice.js';

const EMPTY_RESULT = {
  hasConnectionFailure: false,
  // Records that the account refused, or whose points could not be read.
  refusedIds: [],
  // Records of the account that could not be stored on this device.
  failedDownloadCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // { [ownerId]: { [kind]: cursor } }: the last change of each kind that this device has stored.
    cursorsByOwner: {},
    // { [ownerId]: epoch milliseconds } of the last pass that reached the account.
    syncedAtByOwner: {},
    isSyncing: false,
    result: EMPTY_RESULT,
  },
  reducers: {
    startPass(state) {
      state.isSyncing = true;
    },
    finishPass(state, { payload: { ownerId, result, nowMs } }) {
      state.isSyncing = false;
      state.result = result;
      if (!result.hasConnectionFailure) state.syncedAtByOwner[ownerId] = nowMs;
    },
    resetPass(state) {
      state.isSyncing = false;
      state.result = EMPTY_RESULT;
    },
    setCursor(state, { payload: { ownerId, kind, cursor } }) {
      state.cursorsByOwner[ownerId] = { ...state.cursorsByOwner[ownerId], [kind]: cursor };
    },
    removeOwner(state, { payload: ownerId }) {
      delete state.cursorsByOwner[ownerId];
      delete state.syncedAtByOwner[ownerId];
    },
  },
  selectors: {
    selectIsSyncing: (state) => state.isSyncing,
    selectSyncResult: (state) => state.result,
    selectCursor: (state, ownerId, kind) => state.cursorsByOwner[ownerId]?.[kind] ?? null,
  },
});

export const PERSISTED_SYNC_STATE = {
  slice: syncSlice,
  formatVersion: 1,
  fields: ['cursorsByOwner', 'syncedAtByOwner'],
};

export const { startPass, finishPass, resetPass, setCursor, removeOwner } = syncSlice.actions;
export const { selectIsSyncing, selectSyncResult, selectCursor } = syncSlice.selectors;

/** Returns null until a pass of the current owner has reached the account. */
export const selectSyncedAtMs = (state) => state.sync.syncedAtByOwner[selectOwnerId(state)] ?? null;

export const selectRefusedRecords = createSelector(
  [selectPendingRecords, selectSyncResult],
  (pendingRecords, { refusedIds }) => {
    const refusedIdSet = new Set(refusedIds);
    return pendingRecords.filter(({ id }) => refusedIdSet.has(id));
  },
);
