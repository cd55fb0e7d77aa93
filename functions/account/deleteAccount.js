import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { removeUserFromCircles } from '../circle/removeUserFromCircles.js';
import { deleteUserPosts } from '../community/deleteUserPosts.js';
import { auth, firestore } from '../common/admin.js';
import { createRefusal } from '../common/callable.js';
import { deleteMatches } from '../common/deleteMatches.js';

const MAX_SIGN_IN_AGE_S = 5 * 60;

// Shares follow their records: createShare requires the record, so no share can appear afterwards.
const OWNED_COLLECTIONS = ['tracks', 'routes', 'waypoints', 'shares'];

async function deleteLibrary(userId) {
  for (const name of OWNED_COLLECTIONS) {
    await deleteMatches(firestore.collection(name).where('ownerId', '==', userId));
  }
  // The collection group includes the chunks of an upload that never wrote its record.
  await deleteMatches(firestore.collectionGroup('chunks').where('ownerId', '==', userId));
  await firestore.doc(`syncHeads/${userId}`).delete();
}

async function deleteAuthUser(userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/**
 * Deletes everything of the caller's, then the auth user. Every step is idempotent, and a caller
 * who already has the deletion marker is accepted, so it can run again after a failure.
 */
export const deleteAccount = onCall({ timeoutSeconds: 540 }, async (request) => {
  if (!request.auth) throw new HttpsError('unauthenticated', 'request.auth is required');
  const { uid: userId, token } = request.auth;
  if (!(Date.now() / 1000 - token.auth_time <= MAX_SIGN_IN_AGE_S)) {
    const message = `auth_time must be within the last ${MAX_SIGN_IN_AGE_S} s`;
    throw createRefusal('failed-precondition', 'signInTooOld', message);
  }
  // The marker comes first: from here on the rules refuse every write of this user.
  const markerRef = firestore.doc(`deletedUsers/${userId}`);
  await markerRef.set({ requestedAt: FieldValue.serverTimestamp() }, { merge: true });
  await removeUserFromCircles(userId);
  await deleteUserPosts(userId);
  await deleteLibrary(userId);
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await deleteAuthUser(userId);
  await markerRef.update({ completedAt: FieldValue.serverTimestamp() });
});
