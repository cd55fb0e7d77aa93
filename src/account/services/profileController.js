import { updateProfile } from 'firebase/auth';
import { doc, onSnapshot, runTransaction, serverTimestamp } from 'firebase/firestore';
import { observeStore } from '../../core/observeStore.js';
import { selectUnits } from '../../core/settingsSlice.js';
import {
  observeLiveSession,
  selectSessionUserId,
  selectUser,
  setDisplayName,
} from '../accountSlice.js';

/** Creates `users/{uid}` when it is missing, and keeps the display name equal on every device. */
export function createProfileController({ firebase, store }) {
  const getProfileRef = (userId) => doc(firebase.firestore, 'users', userId);

  /** Uses a transaction, which fails offline instead of staying queued. */
  function writeProfile(changes) {
    const { uid, displayName } = selectUser(store.getState());
    const units = selectUnits(store.getState());
    return runTransaction(firebase.firestore, async (transaction) => {
      const snapshot = await transaction.get(getProfileRef(uid));
      const profile = snapshot.data() ?? { displayName, units, createdAt: serverTimestamp() };
      transaction.set(snapshot.ref, { ...profile, ...changes });
    });
  }

  function writeProfileInBackground(changes) {
    writeProfile(changes).catch((error) => console.warn('Writing the profile failed', error));
  }

  function subscribeToProfile(uid) {
    return onSnapshot(
      getProfileRef(uid),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        if (!snapshot.exists()) writeProfileInBackground({});
        else store.dispatch(setDisplayName({ uid, displayName: snapshot.get('displayName') }));
      },
      (error) => console.warn(`Listener on users/${uid} failed`, error),
    );
  }

  return {
    start() {
      if (!firebase) return;
      observeLiveSession(store, subscribeToProfile);
      observeStore(store, selectUnits, (units) => {
        if (selectSessionUserId(store.getState())) writeProfileInBackground({ units });
      });
    },

    async changeDisplayName(displayName) {
      const user = firebase.auth.currentUser;
      await writeProfile({ displayName });
      store.dispatch(setDisplayName({ uid: user.uid, displayName }));
      await updateProfile(user, { displayName });
    },
  };
}
