import { doc, onSnapshot, serverTimestamp } from 'firebase/firestore';
import { lru } from 'tiny-lru';
import { selectOnlineUserId, selectUserId } from '../../account/accountSlice.js';
import { observeSignOut } from '../../account/observeSignOut.js';
import { ConnectionError } from '../../core/ConnectionError.js';
import { commitTransaction, fetchDocument } from '../../core/firestoreRequests.js';
import { closeSheet } from '../../map/mapSlice.js';
import {
  addReportId,
  invalidateFeed,
  POST_SHEET_NAME,
  removePost,
  removeUserReportIds,
  replacePost,
} from '../communitySlice.js';
import {
  FORMAT_VERSION,
  getLinePath,
  getReportId,
  parsePost,
  parsePublishedLine,
} from './postDocuments.js';
import { WRITE_TIMEOUT_MS, writePost } from './writePost.js';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const CACHED_ATTACHMENT_COUNT = 15;

/** Reads and changes single posts, and keeps the loaded feed consistent with them. */
export function createPostService({ store, firebase, account, platform: { clock } }) {
  const attachmentCache = lru(CACHED_ATTACHMENT_COUNT);
  const commitWrite = (runOperations) =>
    commitTransaction(firebase.firestore, runOperations, WRITE_TIMEOUT_MS);

  function requireOnlineUserId() {
    const userId = selectOnlineUserId(store.getState());
    if (userId === null) throw new ConnectionError('The request needs a connection and a session');
    return userId;
  }

  async function readAttachment(path, parseSnapshot) {
    const cacheKey = `${selectUserId(store.getState())}/${path}`;
    if (attachmentCache.has(cacheKey)) return attachmentCache.get(cacheKey);
    requireOnlineUserId();
    const snapshot = await fetchDocument(firebase.firestore, path, DOWNLOAD_TIMEOUT_MS);
    const attachment = parseSnapshot(snapshot);
    attachmentCache.set(cacheKey, attachment);
    return attachment;
  }

  return {
    start() {
      observeSignOut(store, () => {
        attachmentCache.clear();
        store.dispatch(closeSheet(POST_SHEET_NAME));
      });
      account.addDeletionHandler((userId) => store.dispatch(removeUserReportIds(userId)));
    },

    /**
     * Calls `listener({ status, post? })` and returns the function that unsubscribes. `status` is
     * 'current', 'unreachable', 'failed', or 'removed' for a post that is deleted or hidden.
     */
    observePost(postId, listener) {
      function handleRemoval() {
        store.dispatch(removePost(postId));
        listener({ status: 'removed' });
      }

      function handleSnapshot(snapshot) {
        if (snapshot.metadata.fromCache) {
          listener({ status: 'unreachable' });
        } else if (snapshot.exists()) {
          const post = parsePost(snapshot);
          store.dispatch(replacePost(post));
          listener({ status: 'current', post, receivedAtMs: clock.now() });
        } else {
          handleRemoval();
        }
      }

      function handleError(error) {
        console.warn(`Listener of postId ${postId} ended`, error);
        if (error.code === 'permission-denied') handleRemoval();
        else listener({ status: 'failed' });
      }

      const reference = doc(firebase.firestore, 'posts', postId);
      return onSnapshot(reference, { includeMetadataChanges: true }, handleSnapshot, handleError);
    },

    /** Resolves with `{ id, jpeg, thumbnail }`; both images are base64 JPEGs. */
    readPhoto: (photoUrl) =>
      readAttachment(photoUrl, (snapshot) => ({
        id: snapshot.id,
        jpeg: snapshot.get('jpeg').toBase64(),
        thumbnail: snapshot.get('thumbnail').toBase64(),
      })),

    /** Resolves with the points of the attached line, or null when its text is damaged. */
    readLine: (postId, trackId) =>
      readAttachment(getLinePath(postId, trackId), (snapshot) =>
        parsePublishedLine(snapshot.get('points')),
      ),

    /** `request` is `{ postId, draft, editedPost?, onProgress }`; see writePost. */
    async savePost(request) {
      const authorId = requireOnlineUserId();
      await writePost(firebase.firestore, { ...request, authorId, nowMs: clock.now() });
      store.dispatch(invalidateFeed());
    },

    /** A Cloud Function then deletes the attachments, which others can no longer read. */
    async deletePost(postId) {
      requireOnlineUserId();
      await commitWrite(async (transaction) => {
        transaction.delete(doc(firebase.firestore, 'posts', postId));
      });
      store.dispatch(removePost(postId));
    },

    async reportPost(postId, reason) {
      const reporterId = requireOnlineUserId();
      const reportId = getReportId(postId, reporterId);
      await commitWrite(async (transaction) => {
        transaction.set(doc(firebase.firestore, 'reports', reportId), {
          formatVersion: FORMAT_VERSION,
          postId,
          reporterId,
          reason,
          createdAt: serverTimestamp(),
        });
      });
      store.dispatch(addReportId(reportId));
    },
  };
}
