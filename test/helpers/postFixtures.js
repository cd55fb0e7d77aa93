import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import {
  createPostContent,
  createPostId,
  FORMAT_VERSION,
  getLinePath,
  getPhotoPath,
} from '../../src/community/services/postDocuments.js';
import { encodePoints } from '../../src/geo/pointCodec.js';
import { ORIGIN } from './fixtures.js';

export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

/**
 * Returns `{ postId, documents }`: a published post and its attachments as `[path, data]` pairs for
 * the Admin SDK. Other fields override those of the post document.
 */
function createPostDocuments({
  author,
  location = ORIGIN,
  createdAtMs = Date.now(),
  jpegs = [],
  points,
  ...overrides
}) {
  const postId = createPostId(author.uid, randomUUID());
  const photos = jpegs.map((jpeg) => ({ id: randomUUID(), jpeg }));
  const line = points ? { id: randomUUID(), publishedPoints: points } : null;
  const draft = { type: 'tip', title: 'Spring', body: '', photos, line, location };
  const ownership = { formatVersion: FORMAT_VERSION, authorId: author.uid };
  const post = {
    ...ownership,
    ...createPostContent(postId, draft),
    authorName: author.displayName,
    thumbnail: jpegs[0] ?? null,
    createdAt: new Date(createdAtMs),
    updatedAt: new Date(createdAtMs),
    reportCount: 0,
    hidden: false,
    ...overrides,
  };
  const attachments = [
    ...photos.map(({ id, jpeg }) => [getPhotoPath(postId, id), { jpeg, thumbnail: jpeg }]),
    ...(line ? [[getLinePath(postId, line.id), { points: encodePoints(points) }]] : []),
  ].map(([path, content]) => [path, { ...ownership, ...content, expiresAt: null }]);
  return { postId, documents: [...attachments, [`posts/${postId}`, post]] };
}

/** Writes one post per element of `fieldsList` with the Admin SDK, and returns their ids. */
export async function storePosts(firestore, fieldsList) {
  const posts = fieldsList.map(createPostDocuments);
  const batch = firestore.batch();
  for (const [path, data] of posts.flatMap(({ documents }) => documents)) {
    batch.set(firestore.doc(path), data);
  }
  await batch.commit();
  return posts.map(({ postId }) => postId);
}

export async function storePost(firestore, fields) {
  const [postId] = await storePosts(firestore, [fields]);
  return postId;
}
