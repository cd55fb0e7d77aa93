import { RecordFollowButton } from './components/RecordFollowButton.js';
import { followSlice } from './followSlice.js';
import { createFollowController } from './services/followController.js';

export const followFeature = {
  slices: [followSlice],
  persistedState: [
    { slice: followSlice, formatVersion: 1, fields: ['session', 'checkpoint', 'isMuted'] },
  ],
  createControllers: (runtime) => ({ follow: createFollowController(runtime) }),
  slots: { linePrimaryAction: [RecordFollowButton] },
};
