import { randomUUID } from 'node:crypto';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../../dev/firebaseProject.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';

function getAdminApp() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('FIRESTORE_EMULATOR_HOST is not set');
  return (
    getApps().find(({ name }) => name === 'tests') ??
    initializeApp({ projectId: PROJECT_ID }, 'tests')
  );
}

export const getAdminFirestore = () => getFirestore(getAdminApp());
export const getAdminAuth = () => getAuth(getAdminApp());

/** Creates a new account with a profile, and returns `{ uid, email, displayName }`. */
export async function createAccount(displayName = 'Test user') {
  const uid = randomUUID().replaceAll('-', '').slice(0, 28);
  const account = { uid, email: `${uid}@headland.test`, displayName };
  await getAdminAuth().createUser({ ...account, password: TEST_PASSWORD });
  await getAdminFirestore()
    .doc(`users/${uid}`)
    .set({ displayName, units: 'metric', createdAt: Timestamp.now() });
  return account;
}
