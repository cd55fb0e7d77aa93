import { Bytes, doc, serverTimestamp, Timestamp } from 'firebase/firestore';
import { commitTransaction } from '../../core/firestoreRequests.js';
import { encodePoints } from '../../geo/pointCodec.js';
import {
  createPostContent,
  FORMAT_VERSION,
  getLinePath,
  getPhotoPath,
  listAttachmentPaths,
} from './postDocuments.js';

const UPLOAD_TIMEOUT_MS = 90_000;
export const WRITE_TIMEOUT_MS = 20_000;
const UNPUBLISHED_LIFETIME_MS = 7 * 24 * 3600_000;

function listAttachments(postId, { photos, line }) {
  const attachments = photos.map(({ id, jpeg, thumbnail }) => ({
    path: getPhotoPath(postId, id),
    content: { jpeg: Bytes.fromBase64String(jpeg), thumbnail: Bytes.fromBase64String(thumbnail) },
  }));
  if (line) {
    const content = { points: encodePoints(line.publishedPoints) };
    attachments.push({ path: getLinePath(postId, line.id), content });
  }
  return attachments;
}

function uploadAttachment(firestore, path, fields) {
  const reference = doc(firestore, path);
  return commitTransaction(
    firestore,
    async (transaction) => {
      if (!(await transaction.get(reference)).exists()) transaction.set(reference, fields);
    },
    UPLOAD_TIMEOUT_MS,
  );
}

async function publishPost(transaction, firestore, { postId, authorId, draft, editedPost }) {
  const reference = doc(firestore, 'posts', postId);
  const [storedPost, profile] = await Promise.all([
    transaction.get(reference),
    transaction.get(doc(firestore, 'users', authorId)),
  ]);
  const content = {
    ...createPostContent(postId, draft),
    thumbnail: draft.photos.length > 0 ? Bytes.fromBase64String(draft.photos[0].thumbnail) : null,
    authorName: profile.get('displayName'),
    updatedAt: serverTimestamp(),
  };
  const paths = listAttachmentPaths(postId, content);
  paths.forEach((path) => transaction.update(doc(firestore, path), { expiresAt: null }));

  if (storedPost.exists()) {
    transaction.update(reference, content);
    listAttachmentPaths(postId, storedPost.data())
      .filter((path) => !paths.includes(path))
      .forEach((path) => transaction.delete(doc(firestore, path)));
    return;
  }
  if (editedPost) {
    throw Object.assign(new Error(`postId ${postId} was deleted`), { code: 'not-found' });
  }
  transaction.set(reference, {
    ...content,
    formatVersion: FORMAT_VERSION,
    authorId,
    createdAt: serverTimestamp(),
    reportCount: 0,
    hidden: false,
  });
}

/**
 * Uploads the attachments that `editedPost` lacks, one at a time, and then writes the post. A call
 * with the same `postId` resumes a failed one. `onProgress` receives `{ completedCount, stepCount }`.
 */
export async function writePost(firestore, { onProgress, nowMs, ...request }) {
  const { postId, authorId, draft, editedPost } = request;
  const publishedPaths = editedPost ? listAttachmentPaths(postId, editedPost) : [];
  const uploads = listAttachments(postId, draft).filter(
    ({ path }) => !publishedPaths.includes(path),
  );
  const stepCount = uploads.length + 1;
  const expiresAt = Timestamp.fromMillis(nowMs + UNPUBLISHED_LIFETIME_MS);

  for (const [index, { path, content }] of uploads.entries()) {
    onProgress({ completedCount: index, stepCount });
    const fields = { ...content, formatVersion: FORMAT_VERSION, authorId, expiresAt };
    await uploadAttachment(firestore, path, fields);
  }
  onProgress({ completedCount: uploads.length, stepCount });
  await commitTransaction(
    firestore,
    (transaction) => publishPost(transaction, firestore, request),
    WRITE_TIMEOUT_MS,
  );
}
