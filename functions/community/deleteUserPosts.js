import { firestore } from '../common/admin.js';
import { deleteMatches } from '../common/deleteMatches.js';
import { ATTACHMENT_COLLECTIONS, deletePostDependents, visitPostPages } from './postData.js';

async function deletePost(postReference) {
  await deletePostDependents(postReference.id);
  await postReference.delete();
}

/**
 * Deletes the posts of `userId` with their photos, lines and reports, the user's unpublished
 * uploads, and the user's own reports. Idempotent: a post is deleted after its dependents.
 */
export async function deleteUserPosts(userId) {
  await visitPostPages(userId, (postReferences) => Promise.all(postReferences.map(deletePost)));
  for (const name of ATTACHMENT_COLLECTIONS) {
    await deleteMatches(firestore.collectionGroup(name).where('authorId', '==', userId));
  }
  await deleteMatches(firestore.collection('reports').where('reporterId', '==', userId));
}
