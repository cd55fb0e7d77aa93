import { firestore } from '../shared/admin.js';

const PAGE_SIZE = 100;

export const ATTACHMENT_COLLECTIONS = ['photos', 'lines'];

/** Deletes the results of `query` page by page. `deleteDependents(id)` runs before each deletion. */
export async function deleteQueryResults(query, deleteDependents) {
  let page;
  do {
    page = await query.select().limit(PAGE_SIZE).get();
    await Promise.all(
      page.docs.map(async ({ id, ref }) => {
        await deleteDependents?.(id);
        await ref.delete();
      }),
    );
  } while (page.size === PAGE_SIZE);
}

/** Deletes the photos, lines and reports of `postId`. */
export async function deletePostDependents(postId) {
  const queries = [
    ...ATTACHMENT_COLLECTIONS.map((name) => firestore.collection(`posts/${postId}/${name}`)),
    firestore.collection('reports').where('postId', '==', postId),
  ];
  await Promise.all(queries.map((query) => deleteQueryResults(query)));
}
