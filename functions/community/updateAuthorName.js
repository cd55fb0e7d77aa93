import { onDocumentUpdated } from 'firebase-functions/firestore';
import { firestore } from '../common/admin.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { visitPostPages } from './postData.js';

/** Reads the current profile instead of the event's, because events can arrive out of order. */
async function copyDisplayName(transaction, userId, postReferences) {
  const profile = await transaction.get(firestore.doc(`users/${userId}`));
  if (!profile.exists) return;
  for (const postReference of postReferences) {
    transaction.update(postReference, { authorName: profile.get('displayName') });
  }
}

export const updateAuthorName = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ params: { userId }, data: { before, after } }) => {
    if (before.get('displayName') === after.get('displayName')) return;
    await visitPostPages(userId, (postReferences) =>
      runContendedTransaction((transaction) =>
        copyDisplayName(transaction, userId, postReferences),
      ),
    );
  },
);
