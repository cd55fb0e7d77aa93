import { firestore } from './admin.js';

const PAGE_SIZE = 200;

/** Deletes every document that `query` matches, a page at a time, without their subcollections. */
export async function deleteMatches(query) {
  const pageQuery = query.select().limit(PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = firestore.batch();
    page.docs.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
