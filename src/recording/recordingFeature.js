import { recordingSlice } from './recordingSlice.js';

export const recordingFeature = { slices: [recordingSlice] };
