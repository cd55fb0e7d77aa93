import pLimit from 'p-limit';
import { parseVersioned, serializeVersioned } from '../../core/versionedJson.js';
import { QUERY_LIMIT } from './readFeedPage.js';

const FORMAT_VERSION = 1;
// A file, because the thumbnails would use much of AsyncStorage's 6 MB.
const CACHE_PATH = 'cache/community/feed.json';

/** Keeps the newest posts of the last feed for offline use. A failure costs only that copy. */
export function createFeedCache(files) {
  const enqueueOperation = pLimit(1);

  function runOperation(operation) {
    return enqueueOperation(operation).catch((error) => {
      console.warn(`Access to ${CACHE_PATH} failed`, error);
      return null;
    });
  }

  return {
    /** Resolves with the stored feed of `userId`, or null. */
    readFeed: (userId) =>
      runOperation(async () => {
        if (!(await files.hasFile(CACHE_PATH))) return null;
        const stored = parseVersioned(FORMAT_VERSION, await files.readText(CACHE_PATH));
        return stored.userId === userId ? stored.feed : null;
      }),

    writeFeed: (userId, { posts, ...fields }) =>
      runOperation(() => {
        const feed = { ...fields, posts: posts.slice(0, QUERY_LIMIT), cursor: null, isStale: true };
        return files.writeFile(CACHE_PATH, serializeVersioned(FORMAT_VERSION, { userId, feed }));
      }),

    deleteFeed: () => runOperation(() => files.deleteFile(CACHE_PATH)),
  };
}
