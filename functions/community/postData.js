import { firestore } from '../common/admin.js';
import { deleteMatches } from '../common/deleteMatches.js';

const PAGE_SIZE = 50;

export const ATTACHMENT_COLLECTIONS = ['photos', 'lines'];

/** Awaits `handlePage(postReferences)` for each page of the posts of `authorId`. */
export async function visitPostPages(authorId, handlePage) {
  const query = firestore
    .collection('posts')
    .where('authorId', '==', authorId)
    .select()
    .limit(PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    await handlePage(page.docs.map(({ ref }) => ref));
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

/** Deletes the photos, lines and reports of `postId`. */
export async function deletePostDependents(postId) {
  const queries = [
    ...ATTACHMENT_COLLECTIONS.map((name) => firestore.collection(`posts/${postId}/${name}`)),
    firestore.collection('reports').where('postId', '==', postId),
  ];
  await Promise.all(queries.map(deleteMatches));
}
