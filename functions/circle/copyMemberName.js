import { onDocumentUpdated } from 'firebase-functions/firestore';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { findUserCircle, getDisplayName, getNameField } from './membership.js';

/** Copies a changed display name into the user's circle. */
export const copyMemberName = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ data, params }) => {
    if (data.before.get('displayName') === data.after.get('displayName')) return;
    await runContendedTransaction(async (transaction) => {
      const circle = await findUserCircle(transaction, params.userId);
      if (!circle) return;
      // Events can arrive out of order, so the name comes from the profile, not from the event.
      const displayName = await getDisplayName(transaction, params.userId);
      transaction.update(circle.ref, getNameField(params.userId), displayName);
    });
  },
);
