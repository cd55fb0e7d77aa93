import { CircleScreen } from './CircleScreen.js';
import { PERSISTED_CIRCLE_STATE, circleSlice } from './circleSlice.js';
import { InviteScreen } from './InviteScreen.js';
import { CircleLayer } from './layers/CircleLayer.js';
import { MemberScreen } from './MemberScreen.js';
import { createCircleBackend } from './services/circleBackend.js';
import { createCircleObserver } from './services/circleObserver.js';
import { createSharingController } from './services/sharingController.js';

function createControllers(runtime) {
  if (!runtime.firebase) return {};
  const backend = createCircleBackend(runtime.firebase);
  return {
    circleObserver: createCircleObserver(runtime, backend),
    circleSharing: createSharingController(runtime, backend),
  };
}

export const circleFeature = {
  slices: [circleSlice],
  persistedState: [PERSISTED_CIRCLE_STATE],
  createControllers,
  screens: {
    Circle: { component: CircleScreen, tab: 'Circle' },
    Invite: { component: InviteScreen, tab: 'Circle' },
    // It opens from the map too, and Back returns there.
    Member: { component: MemberScreen },
  },
  slots: { mapLayers: [CircleLayer] },
  links: {
    circle: ({ navigator }, userId) =>
      userId ? navigator.openScreen('Member', { userId }) : navigator.openScreen('Circle'),
  },
};
