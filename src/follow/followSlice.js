import { createSlice } from '@reduxjs/toolkit';
import { INITIAL_CHECKPOINT } from './routeFollower.js';

const CHECKPOINT_INTERVAL_M = 25;
const CHECKPOINT_FIELDS = [...Object.keys(INITIAL_CHECKPOINT), 'paceRatio'];

const createCheckpoint = (status) =>
  Object.fromEntries(CHECKPOINT_FIELDS.map((field) => [field, status[field]]));

function isOutdated(checkpoint, status) {
  return (
    Math.abs(status.progressM - checkpoint.progressM) >= CHECKPOINT_INTERVAL_M ||
    ['offRouteSinceMs', 'isOffRoute', 'hasArrived'].some(
      (field) => status[field] !== checkpoint[field],
    )
  );
}

/** The Follow session. Its points stay in the controller. */
export const followSlice = createSlice({
  name: 'follow',
  initialState: {
    // { id, name, activity, lengthM, startedAtMs }
    session: null,
    // The follower's status and the arrival estimate.
    status: null,
    // The stored part of `status`. It changes less often, so that a fix is not a write.
    checkpoint: null,
    isMuted: false,
    canNotify: true,
  },
  reducers: {
    startSession(state, { payload: { session, status } }) {
      Object.assign(state, { session, status, checkpoint: createCheckpoint(status) });
    },
    setStatus(state, { payload: status }) {
      state.status = status;
      if (isOutdated(state.checkpoint, status)) state.checkpoint = createCheckpoint(status);
    },
    endSession(state) {
      Object.assign(state, { session: null, status: null, checkpoint: null });
    },
    setIsMuted(state, { payload }) {
      state.isMuted = payload;
    },
    setCanNotify(state, { payload }) {
      state.canNotify = payload;
    },
  },
  selectors: {
    selectSession: (state) => state.session,
    selectFollowStatus: (state) => state.status,
    selectCheckpoint: (state) => state.checkpoint,
    selectIsFollowing: (state) => state.status !== null,
    selectIsGuiding: (state) => state.status !== null && !state.status.hasArrived,
    selectIsMuted: (state) => state.isMuted,
    selectCanNotify: (state) => state.canNotify,
  },
});

export const { startSession, setStatus, endSession, setIsMuted, setCanNotify } =
  followSlice.actions;
export const {
  selectSession,
  selectFollowStatus,
  selectCheckpoint,
  selectIsFollowing,
  selectIsGuiding,
  selectIsMuted,
  selectCanNotify,
} = followSlice.selectors;
