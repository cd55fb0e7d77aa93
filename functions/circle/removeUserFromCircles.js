import { firestore } from '../common/admin.js';
import { deleteMembership, findUserCircle } from './membership.js';

/** Deletes the membership, share and invite attempts of `userId`. Safe to repeat. */
export function removeUserFromCircles(userId) {
  return firestore.runTransaction(async (transaction) => {
    const circle = await findUserCircle(transaction, userId);
    if (circle) deleteMembership(transaction, circle, userId);
    transaction.delete(firestore.doc(`inviteAttempts/${userId}`));
  });
}
