import { updateProfile } from 'firebase/auth';
import { doc, onSnapshot, serverTimestamp } from 'firebase/firestore';
import { commitTransaction } from '../../core/firestoreRequests.js';
import { observeStore } from '../../core/observeStore.js';
import { selectUnits } from '../../core/settingsSlice.js';
import {
  observeLiveSession,
  selectSessionUserId,
  selectUser,
  setDisplayName,
} from '../accountSlice.js';

const WRITE_TIMEOUT_MS = 20_000;

/** Creates `users/{uid}` when it is missing, and keeps the display name equal on every device. */
export function createProfileController({ firebase, store }) {
  const getProfileRef = (userId) => doc(firebase.firestore, 'users', userId);

  function writeProfile(changes) {
    const { uid, displayName } = selectUser(store.getState());
    const units = selectUnits(store.getState());

    async function mergeChanges(transaction) {
      const snapshot = await transaction.get(getProfileRef(uid));
      const profile = snapshot.data() ?? { displayName, units, createdAt: serverTimestamp() };
      transaction.set(snapshot.ref, { ...profile, ...changes });
    }

    return commitTransaction(firebase.firestore, mergeChanges, WRITE_TIMEOUT_MS);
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
      // The name is saved; this copy only shows on a new device until the profile has loaded.
      await updateProfile(user, { displayName }).catch(console.warn);
    },
  };
}
