import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectSessionUserId } from '../../account/accountSlice.js';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { selectFeed, selectFeedPost } from '../communitySlice.js';

/**
 * Observes one post, starting from the feed's copy. Returns `{ status, post, receivedAtMs,
 * retryLoad }`; `status` is 'loading' or one that `observePost` reports.
 */
export function usePost(postId) {
  const { posts } = useRuntime();
  const store = useStore();
  const isOnline = useSelector(selectIsOnline);
  const hasSession = useSelector(selectSessionUserId) !== null;
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState(() => {
    const post = selectFeedPost(store.getState(), postId);
    const receivedAtMs = post ? selectFeed(store.getState()).updatedAtMs : null;
    return { status: 'loading', post, receivedAtMs };
  });

  useEffect(() => {
    if (!isOnline || !hasSession) return undefined;
    return posts.observePost(postId, (update) =>
      setResult((current) => ({ ...current, ...update })),
    );
  }, [posts, postId, isOnline, hasSession, attemptIndex]);

  return {
    ...result,
    status: isOnline || result.status === 'removed' ? result.status : 'unreachable',
    retryLoad: () => setAttemptIndex(attemptIndex + 1),
  };
}
