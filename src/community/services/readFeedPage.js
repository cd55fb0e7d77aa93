import { documentId, limit, orderBy, startAfter, Timestamp, where } from 'firebase/firestore/lite';
import { queryDocuments } from '../../core/firestoreRequests.js';
import { matchesCriteria } from '../feedFilter.js';
import { listCoveringCells } from '../geohashCells.js';
import { parsePost } from './postDocuments.js';

export const QUERY_LIMIT = 20;
const MAX_QUERY_COUNT = 4;
const MIN_PAGE_SIZE = 8;
const QUERY_TIMEOUT_MS = 20_000;

function createQuery({ authorId, type, radiusM }, center, cursor) {
  const constraints = [
    authorId === null ? where('hidden', '==', false) : where('authorId', '==', authorId),
    type && where('type', '==', type),
    radiusM && where('geohashPrefixes', 'array-contains-any', listCoveringCells(center, radiusM)),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    cursor && startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.postId),
    limit(QUERY_LIMIT),
  ];
  return { collectionName: 'posts', constraints: constraints.filter(Boolean) };
}

function createCursor(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('createdAt');
  return { seconds, nanoseconds, postId: snapshot.id };
}

/**
 * Returns `{ posts, cursor }`, newest first; `cursor` is null after the last page. Cells
 * extend beyond the radius and the query count is capped, so an earlier page can be short or empty.
 */
export async function readFeedPage(firestore, { criteria, center, cursor = null }) {
  const page = { posts: [], cursor };
  for (let queryIndex = 0; queryIndex < MAX_QUERY_COUNT; queryIndex += 1) {
    const pageQuery = createQuery(criteria, center, page.cursor);
    const snapshots = await queryDocuments(firestore, pageQuery, QUERY_TIMEOUT_MS);
    page.posts.push(
      ...snapshots.map(parsePost).filter((post) => matchesCriteria(post, criteria, center)),
    );
    page.cursor = snapshots.length === QUERY_LIMIT ? createCursor(snapshots.at(-1)) : null;
    if (page.cursor === null || page.posts.length >= MIN_PAGE_SIZE) break;
  }
  return page;
}
