import { onDocumentWritten } from 'firebase-functions/firestore';
import { firestore } from '../common/admin.js';
import { deleteMatches } from '../common/deleteMatches.js';

/** Deletes the chunks of earlier versions of a line, and the chunks and share of a deleted one. */
async function cleanUpLine({ data: { before, after } }) {
  // deleteAccount removes documents, and deletes their chunks and shares itself.
  if (!after.exists) return;
  const chunks = after.ref.collection('chunks');
  if (after.get('isDeleted')) {
    await deleteMatches(chunks);
    await deleteMatches(firestore.collection('shares').where('recordPath', '==', after.ref.path));
    return;
  }
  const editedAt = after.get('editedAt.geometry');
  if (editedAt !== before.get('editedAt.geometry')) {
    await deleteMatches(chunks.where('editedAt', '<', editedAt));
  }
}

export const cleanUpTrack = onDocumentWritten(
  { document: 'tracks/{id}', retry: true },
  cleanUpLine,
);
export const cleanUpRoute = onDocumentWritten(
  { document: 'routes/{id}', retry: true },
  cleanUpLine,
);
