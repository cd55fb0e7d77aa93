import { offlineSlice } from './offlineSlice.js';
import { createOfflineTiles } from './services/offlineTiles.js';

export const offlineFeature = {
  slices: [offlineSlice],
  createControllers: (runtime) => ({ offlineTiles: createOfflineTiles(runtime) }),
};
