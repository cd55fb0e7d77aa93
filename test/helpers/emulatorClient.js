import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { FIREBASE_OPTIONS } from '../../dev/firebaseProject.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { createFirebase } from '../../src/core/firebase.js';

/** Returns a separate Firebase client on the emulators, signed in when `account` is given. */
export async function createClient(account) {
  const firebase = createFirebase({
    options: FIREBASE_OPTIONS,
    persistence: inMemoryPersistence,
    emulators: JSON.parse(process.env.HEADLAND_EMULATORS),
    appName: randomUUID(),
  });
  if (account) await signInWithEmailAndPassword(firebase.auth, account.email, TEST_PASSWORD);
  return firebase;
}

export const deleteClients = () => Promise.all(getApps().map(deleteApp));
