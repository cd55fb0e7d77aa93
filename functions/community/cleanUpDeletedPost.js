import { onDocumentDeleted } from 'firebase-functions/firestore';
import { firestore } from '../common/admin.js';
import { deletePostDependents } from './postData.js';

export const cleanUpDeletedPost = onDocumentDeleted(
  { document: 'posts/{postId}', retry: true },
  async ({ params: { postId } }) => {
    // An event can arrive after a retried upload has created the same postId again.
    const post = await firestore.doc(`posts/${postId}`).get();
    if (!post.exists) await deletePostDependents(postId);
  },
);
