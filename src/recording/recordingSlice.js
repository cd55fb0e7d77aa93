import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // 'none', 'recording' or 'paused'.
  status: 'none',
  // While paused: 'user', 'background', 'interrupted' or 'location'.
  pauseReason: null,
  wasRecovered: false,
  hasWriteFailure: false,
  pointCount: 0,
  distanceM: 0,
  gainM: 0,
  speedMps: null,
  lastFixAtMs: null,
  // The duration of the ended segments, and the start of the open one.
  endedDurationS: 0,
  segmentStartMs: null,
};

/** A summary of the recorder's state. The points stay in the recorder. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    updateRecording(state, { payload }) {
      Object.assign(state, payload);
    },
    resetRecording: () => initialState,
  },
  selectors: {
    selectRecording: (state) => state,
    selectRecordingStatus: (state) => state.status,
    selectHasRecording: (state) => state.status !== 'none',
    selectPointCount: (state) => state.pointCount,
  },
});

export const { updateRecording, resetRecording } = recordingSlice.actions;
export const { selectRecording, selectRecordingStatus, selectHasRecording, selectPointCount } =
  recordingSlice.selectors;

export function getElapsedS({ endedDurationS, segmentStartMs }, nowMs) {
  return (
    endedDurationS + (segmentStartMs === null ? 0 : Math.max(0, nowMs - segmentStartMs) / 1000)
  );
}
