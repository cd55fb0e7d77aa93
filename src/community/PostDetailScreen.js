import { useSelector } from 'react-redux';
import { selectUserId } from '../account/accountSlice.js';
import { Button } from '../ui/Button.js';
import { EmptyState, ErrorState } from '../ui/EmptyState.js';
import { OfflineLine } from '../ui/OfflineLine.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { Skeleton } from '../ui/Skeleton.js';
import { AuthorActions } from './components/AuthorActions.js';
import { PostContent } from './components/PostContent.js';
import { ReportButton } from './components/ReportButton.js';
import { SignedInGate } from './components/SignedInGate.js';
import { usePost } from './hooks/usePost.js';

const TITLE = 'Post';

function PostPlaceholder({ status, onRetry }) {
  const { navigator } = useRuntime();
  if (status === 'removed') {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="Post unavailable"
        message="It was deleted by its author, or hidden after reports."
      >
        <Button
          variant="secondary"
          label="Back to the feed"
          onPress={() => navigator.openScreen('Community')}
        />
      </EmptyState>
    );
  }
  if (status === 'failed') {
    return <ErrorState message="The post could not be loaded." onRetry={onRetry} />;
  }
  if (status === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Offline"
        message="This post loads when you have a connection again."
      />
    );
  }
  return (
    <>
      <Skeleton height={220} />
      <Skeleton height={28} width="70%" />
      <Skeleton height={36} width="45%" />
      <Skeleton height={160} />
    </>
  );
}

function PostDetail({ postId }) {
  const userId = useSelector(selectUserId);
  const { status, post, receivedAtMs, retryLoad } = usePost(postId);
  if (!post || status === 'removed' || status === 'failed') {
    return (
      <Screen title={TITLE}>
        <PostPlaceholder status={status} onRetry={retryLoad} />
      </Screen>
    );
  }
  const actions =
    post.authorId === userId ? <AuthorActions post={post} /> : <ReportButton postId={postId} />;
  return (
    <Screen title={TITLE} headerAction={actions}>
      {status === 'unreachable' && <OfflineLine updatedAtMs={receivedAtMs} />}
      <PostContent post={post} />
    </Screen>
  );
}

/** Route params: `{ postId }`. */
export function PostDetailScreen({ route }) {
  const { postId } = route.params;
  return (
    <SignedInGate title={TITLE}>
      <PostDetail key={postId} postId={postId} />
    </SignedInGate>
  );
}
