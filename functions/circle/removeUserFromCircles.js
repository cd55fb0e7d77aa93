import { firestore } from '../common/admin.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { deleteMembership, findUserCircle } from './membership.js';

/** Deletes the membership, share and invite attempts of `userId`. Safe to repeat. */
export function removeUserFromCircles(userId) {
  return runContendedTransaction(async (transaction) => {
    const circle = await findUserCircle(transaction, userId);
    if (circle) deleteMembership(transaction, circle, userId);
    transaction.delete(firestore.doc(`inviteAttempts/${userId}`));
  });
}
