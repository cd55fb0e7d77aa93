import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../firebaseProject.js';
import { readIsland } from '../servers/readIsland.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';
import { seedCircle } from './seedCircle.mjs';
import { seedCommunity } from './seedCommunity.mjs';
import { seedTracks } from './seedTracks.mjs';

/** Fills the emulators named by the environment. A seed that keeps writing stops on `signal`. */
export async function seedEmulators({ signal }) {
  const app = initializeApp({ projectId: PROJECT_ID }, 'seed');
  signal.addEventListener('abort', () => deleteApp(app));
  const firestore = getFirestore(app);
  for (const login of TEST_LOGINS) {
    await getAuth(app).createUser({ ...login, password: TEST_PASSWORD });
    await firestore
      .doc(`users/${login.uid}`)
      .set({ displayName: login.displayName, units: 'metric', createdAt: Timestamp.now() });
  }
  const context = { firestore, island: readIsland(), signal };
  await Promise.all([seedTracks(context), seedCircle(context), seedCommunity(context)]);
}
