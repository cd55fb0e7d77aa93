import { BackToStartButton } from './components/BackToStartButton.js';
import { FollowBar } from './components/FollowBar.js';
import { FollowPanel } from './components/FollowPanel.js';
import { MuteButton } from './components/MuteButton.js';
import { OffRouteBanner } from './components/OffRouteBanner.js';
import { RecordFollowButton } from './components/RecordFollowButton.js';
import { followSlice, selectIsFollowing } from './followSlice.js';
import { FollowLayer } from './layers/FollowLayer.js';
import { createFollowController } from './services/followController.js';

export const followFeature = {
  slices: [followSlice],
  persistedState: [
    { slice: followSlice, formatVersion: 1, fields: ['session', 'checkpoint', 'isMuted'] },
  ],
  createControllers: (runtime) => ({ follow: createFollowController(runtime) }),
  mapPanels: [{ name: 'follow', selectIsActive: selectIsFollowing, Component: FollowPanel }],
  slots: {
    linePrimaryAction: [RecordFollowButton],
    mapAlerts: [OffRouteBanner],
    mapButtons: [MuteButton],
    mapLayers: [FollowLayer],
    recordingActions: [BackToStartButton],
    tabBarAccessories: [FollowBar],
  },
};
