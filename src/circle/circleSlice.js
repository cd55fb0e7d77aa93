import { createSelector, createSlice } from '@reduxjs/toolkit';
import { listOtherMembers } from './members.js';

const NO_SHARING = {
  // The choice on this phone. Sharing never starts without an action on it.
  isSharing: false,
  // `{ lat, lon, sentAtMs }` of the last confirmed write since sharing started.
  lastSent: null,
  hasSendFailure: false,
};

const NO_ACCOUNT = {
  ...NO_SHARING,
  userId: null,
  // { id, name, ownerId, memberIds, memberNames, inviteCode, inviteExpiresAtMs }
  circle: null,
  // { isPaused, position, speedMps, batteryPercent, seenAtMs } for each member who has written one.
  sharesByUserId: {},
  // The time of the last server snapshot, or null before the first one.
  updatedAtMs: null,
  isDisconnected: false,
  // A circle that the user has created or joined, and whose snapshot has not arrived yet.
  awaitedCircleId: null,
};

function enableSharing(state) {
  Object.assign(state, NO_SHARING, { isSharing: true, awaitedCircleId: null });
  delete state.pendingPausesByUserId[state.userId];
}

function disableSharing(state) {
  Object.assign(state, NO_SHARING);
  state.pendingPausesByUserId[state.userId] = state.circle.id;
}

export const circleSlice = createSlice({
  name: 'circle',
  initialState: {
    ...NO_ACCOUNT,
    // The circle id of each pause that the server has not confirmed. It survives sign-out.
    pendingPausesByUserId: {},
    showsAvatars: true,
  },
  reducers: {
    switchUser(state, { payload: userId }) {
      if (state.userId === userId) return;
      if (state.isSharing) disableSharing(state);
      Object.assign(state, NO_ACCOUNT, { userId });
    },
    receiveCircle(state, { payload: { circle, nowMs } }) {
      const circleId = circle?.id;
      if (circleId !== state.circle?.id) Object.assign(state, NO_SHARING, { sharesByUserId: {} });
      // Leaving a circle deletes the share, so no pause is left to write.
      if (circleId !== state.pendingPausesByUserId[state.userId]) {
        delete state.pendingPausesByUserId[state.userId];
      }
      Object.assign(state, { circle, updatedAtMs: nowMs, isDisconnected: false });
      if (circleId === state.awaitedCircleId) enableSharing(state);
    },
    receiveShares(state, { payload: { sharesByUserId, nowMs } }) {
      Object.assign(state, { sharesByUserId, updatedAtMs: nowMs, isDisconnected: false });
    },
    setIsDisconnected(state, { payload }) {
      state.isDisconnected = payload;
    },
    startSharing(state, { payload: circleId }) {
      if (circleId === state.circle?.id) enableSharing(state);
      else state.awaitedCircleId = circleId;
    },
    pauseSharing(state) {
      state.awaitedCircleId = null;
      if (state.circle) disableSharing(state);
    },
    clearPendingPause(state, { payload: userId }) {
      delete state.pendingPausesByUserId[userId];
      // The listener may still hold the share from before the pause.
      if (state.sharesByUserId[userId]?.position) delete state.sharesByUserId[userId];
    },
    /** The user paused sharing on another phone. */
    adoptRemotePause(state) {
      Object.assign(state, NO_SHARING);
    },
    confirmSend(state, { payload: lastSent }) {
      Object.assign(state, { lastSent, hasSendFailure: false });
    },
    reportSendFailure(state) {
      state.hasSendFailure = true;
    },
    setShowsAvatars(state, { payload }) {
      state.showsAvatars = payload;
    },
  },
  selectors: {
    selectCircleUserId: (state) => state.userId,
    selectCircle: (state) => state.circle,
    selectCircleUpdatedAtMs: (state) => state.updatedAtMs,
    selectIsDisconnected: (state) => state.isDisconnected,
    selectIsSharing: (state) => state.isSharing,
    selectLastSent: (state) => state.lastSent,
    selectHasSendFailure: (state) => state.hasSendFailure,
    selectPendingPauseCircleId: (state) => state.pendingPausesByUserId[state.userId] ?? null,
    selectOwnShare: (state) => state.sharesByUserId[state.userId] ?? null,
    selectIsOwner: (state) => state.circle?.ownerId === state.userId,
    selectShowsAvatars: (state) => state.showsAvatars,
    selectOtherMembers: createSelector(
      [(state) => state.circle, (state) => state.sharesByUserId, (state) => state.userId],
      listOtherMembers,
    ),
  },
});

export const {
  switchUser,
  receiveCircle,
  receiveShares,
  setIsDisconnected,
  startSharing,
  pauseSharing,
  clearPendingPause,
  adoptRemotePause,
  confirmSend,
  reportSendFailure,
  setShowsAvatars,
} = circleSlice.actions;
export const {
  selectCircleUserId,
  selectCircle,
  selectCircleUpdatedAtMs,
  selectIsDisconnected,
  selectIsSharing,
  selectLastSent,
  selectHasSendFailure,
  selectPendingPauseCircleId,
  selectOwnShare,
  selectIsOwner,
  selectShowsAvatars,
  selectOtherMembers,
} = circleSlice.selectors;

export const PERSISTED_CIRCLE_STATE = {
  slice: circleSlice,
  formatVersion: 1,
  fields: [
    'userId',
    'circle',
    'sharesByUserId',
    'updatedAtMs',
    'isSharing',
    'lastSent',
    'pendingPausesByUserId',
    'showsAvatars',
  ],
};
