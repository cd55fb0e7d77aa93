import { firestore } from '../shared/admin.js';
import { ATTACHMENT_COLLECTIONS, deletePostDependents, deleteQueryResults } from './postData.js';

/**
 * Deletes the posts of `userId` with their photos, lines and reports, the user's unpublished
 * uploads, and the user's own reports. Idempotent: a post is deleted after its dependents.
 */
export async function deleteUserPosts(userId) {
  await deleteQueryResults(
    firestore.collection('posts').where('authorId', '==', userId),
    deletePostDependents,
  );
  for (const name of ATTACHMENT_COLLECTIONS) {
    await deleteQueryResults(firestore.collectionGroup(name).where('authorId', '==', userId));
  }
  await deleteQueryResults(firestore.collection('reports').where('reporterId', '==', userId));
}
