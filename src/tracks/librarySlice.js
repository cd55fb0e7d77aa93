import { createSelector, createSlice } from '@reduxjs/toolkit';
import { GUEST_OWNER_ID, selectOwnerId } from '../account/accountSlice.js';

/** The records of every owner on this device, including deletions that are not synced yet. */
export const librarySlice = createSlice({
  name: 'library',
  initialState: { recordsById: {}, unreadableCount: 0 },
  reducers: {
    setLibrary: (state, { payload }) => payload,
    putRecord(state, { payload: record }) {
      state.recordsById[record.id] = record;
    },
    removeRecord(state, { payload: recordId }) {
      delete state.recordsById[recordId];
    },
  },
  selectors: {
    selectRecordsById: (state) => state.recordsById,
    selectUnreadableCount: (state) => state.unreadableCount,
  },
});

export const { setLibrary, putRecord, removeRecord } = librarySlice.actions;
export const { selectRecordsById, selectUnreadableCount } = librarySlice.selectors;

const isVisible = (record, ownerId) => record?.ownerId === ownerId && !record.isDeleted;

/** Returns the current owner's tracks, routes and waypoints, newest first. */
export const selectRecords = createSelector(
  [selectRecordsById, selectOwnerId],
  (recordsById, ownerId) =>
    Object.values(recordsById)
      .filter((record) => isVisible(record, ownerId))
      .sort((a, b) => b.createdAt - a.createdAt),
);

export function selectRecord(state, recordId) {
  const record = selectRecordsById(state)[recordId];
  return isVisible(record, selectOwnerId(state)) ? record : null;
}

/** Returns the current owner's records and deletions that the account has not received yet. */
export const selectPendingRecords = createSelector(
  [selectRecordsById, selectOwnerId],
  (recordsById, ownerId) =>
    Object.values(recordsById).filter(
      (record) => record.ownerId === ownerId && record.syncState === 'pending',
    ),
);

export const selectGuestRecords = createSelector([selectRecordsById], (recordsById) =>
  Object.values(recordsById).filter((record) => record.ownerId === GUEST_OWNER_ID),
);
