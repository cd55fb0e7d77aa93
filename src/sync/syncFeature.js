import { enterAsGuest } from '../account/accountSlice.js';
import { GuestRecordsOffer } from './components/GuestRecordsOffer.js';
import { SyncBanner } from './components/SyncBanner.js';
import { createFirestoreRemote } from './services/firestoreRemote.js';
import { createSyncEngine } from './services/syncEngine.js';
import { SharedLineScreen } from './sharing/SharedLineScreen.js';
import { ShareLinkButton } from './sharing/ShareLinkButton.js';
import { PERSISTED_SYNC_STATE, syncSlice } from './syncSlice.js';

function openSharedLine({ store, navigator }, shareId) {
  // On a first launch the link is not held back by the welcome screen.
  store.dispatch(enterAsGuest());
  navigator.openScreen('SharedLine', { shareId });
}

export const syncFeature = {
  slices: [syncSlice],
  persistedState: [PERSISTED_SYNC_STATE],
  createControllers: (runtime) =>
    runtime.firebase && {
      sync: createSyncEngine(runtime, createFirestoreRemote(runtime.firebase.firestore)),
    },
  screens: { SharedLine: { component: SharedLineScreen } },
  links: { share: openSharedLine },
  slots: {
    appOverlays: [GuestRecordsOffer],
    lineActions: [ShareLinkButton],
    tracksBanners: [SyncBanner],
  },
};
