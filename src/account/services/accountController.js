import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signOut,
  updateProfile,
} from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { callFunction } from '../../core/firebase.js';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { selectHasRecording } from '../../recording/recordingSlice.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../accountSchemas.js';
import {
  observeLiveSession,
  selectIsDeletionRequested,
  selectUser,
  setIsDeletionRequested,
  setUser,
} from '../accountSlice.js';
import { createDeviceEraser } from './deviceEraser.js';

const SIGN_OUT_HANDLER_TIMEOUT_MS = 6000;

async function runSignOutHandler(handler) {
  try {
    await pTimeout(Promise.resolve(handler()), SIGN_OUT_HANDLER_TIMEOUT_MS);
  } catch (error) {
    console.warn('Sign-out handler failed or timed out', error);
  }
}

function subscribeToDeletionMarker(firestore, userId, onMarker) {
  return onSnapshot(
    doc(firestore, 'deletedUsers', userId),
    { includeMetadataChanges: true },
    (snapshot) => !snapshot.metadata.fromCache && onMarker(userId, snapshot.data()),
    (error) => console.warn(`Listener on deletedUsers/${userId} failed`, error),
  );
}

/** Mirrors the Auth SDK's session in the store, and ends it by sign-out or account deletion. */
export function createAccountController(runtime) {
  const { firebase, store } = runtime;
  const signOutHandlers = [];
  const eraser = createDeviceEraser(store);
  // The SDK reports a new user before it has a display name.
  let newDisplayName = null;
  let isSigningOut = false;
  let isDeleting = false;

  function describeUser({ uid, email, displayName }) {
    const storedUser = selectUser(store.getState());
    if (storedUser?.uid === uid) return { ...storedUser, email };
    const defaultName = email.split('@')[0].slice(0, MAX_DISPLAY_NAME_LENGTH);
    return { uid, email, displayName: displayName ?? newDisplayName ?? defaultName };
  }

  function handleAuthState(authUser) {
    const previousUser = selectUser(store.getState());
    const isDeletionRequested = selectIsDeletionRequested(store.getState());
    store.dispatch(setUser(authUser && describeUser(authUser)));
    if (authUser || !previousUser || isSigningOut) return;
    if (isDeletionRequested) eraser.eraseUserData(previousUser.uid).catch(console.error);
    else store.dispatch(showErrorNotice('You were signed out. Sign in again to see your tracks.'));
  }

  async function endSession() {
    isSigningOut = true;
    try {
      await signOut(firebase.auth);
      store.dispatch(setUser(null));
    } finally {
      isSigningOut = false;
    }
  }

  async function completeDeletion(userId) {
    if (isSigningOut || selectUser(store.getState())?.uid !== userId) return;
    await endSession();
    await eraser.eraseUserData(userId);
  }

  function handleDeletionMarker(userId, marker) {
    if (marker?.completedAt) completeDeletion(userId).catch(console.error);
    // A request that left no marker must not erase this device when the session ends later.
    else if (!marker && !isDeleting) store.dispatch(setIsDeletionRequested(false));
  }

  async function requestDeletion() {
    isDeleting = true;
    try {
      store.dispatch(setIsDeletionRequested(true));
      await runtime.flushState();
      await callFunction(firebase, 'deleteAccount');
    } finally {
      isDeleting = false;
    }
  }

  /** Waits for the other controllers, which erase the previous user's state when the user changes. */
  async function observeSession() {
    await runtime.ready;
    onAuthStateChanged(firebase.auth, handleAuthState);
    await eraser.resumeErasure();
  }

  function assertNoRecording() {
    if (selectHasRecording(store.getState())) throw new Error('recording.status must be "none"');
  }

  return {
    start() {
      if (!firebase) return;
      observeSession().catch(console.error);
      observeLiveSession(store, (userId) =>
        subscribeToDeletionMarker(firebase.firestore, userId, handleDeletionMarker),
      );
    },

    /** `handler` is awaited, for a limited time, while the user is still signed in. */
    addSignOutHandler(handler) {
      signOutHandlers.push(handler);
    },

    /** `handler(userId)` erases a deleted account's data on this device, after sign-out. */
    addDeletionHandler: eraser.addHandler,

    async createAccount({ displayName, email, password }) {
      newDisplayName = displayName;
      try {
        const { user } = await createUserWithEmailAndPassword(firebase.auth, email, password);
        // The profile document holds the name; this copy only shows until that has loaded.
        await updateProfile(user, { displayName }).catch(console.warn);
      } finally {
        newDisplayName = null;
      }
    },

    async signOut() {
      assertNoRecording();
      await Promise.all(signOutHandlers.map(runSignOutHandler));
      await endSession();
    },

    async deleteAccount(password) {
      assertNoRecording();
      const user = firebase.auth.currentUser;
      await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
      await Promise.all(signOutHandlers.map(runSignOutHandler));
      await requestDeletion();
      await completeDeletion(user.uid);
    },
  };
}
