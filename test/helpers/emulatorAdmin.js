import { randomInt, randomUUID } from 'node:crypto';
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

/** The address appears in screenshots: "jo@example.com" or, when that exists, "jo417@example.com". */
async function createAuthUser(uid, displayName, sequenceNumber = 1) {
  const [firstName] = displayName.toLowerCase().match(/[a-z]+/) ?? ['user'];
  const email = `${firstName}${sequenceNumber > 1 ? sequenceNumber : ''}@example.com`;
  try {
    await getAdminAuth().createUser({ uid, email, displayName, password: TEST_PASSWORD });
    return { uid, email, displayName };
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error;
    return createAuthUser(uid, displayName, sequenceNumber + randomInt(1, 1000));
  }
}

/** Creates a new account with a profile, and returns `{ uid, email, displayName }`. */
export async function createAccount(displayName = 'Test user') {
  const uid = randomUUID().replaceAll('-', '').slice(0, 28);
  const account = await createAuthUser(uid, displayName);
  await getAdminFirestore()
    .doc(`users/${uid}`)
    .set({ displayName, units: 'metric', createdAt: Timestamp.now() });
  return account;
}
