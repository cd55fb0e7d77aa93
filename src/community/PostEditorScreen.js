import { useCallback } from 'react';
import { ErrorState } from '../ui/EmptyState.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { Skeleton } from '../ui/Skeleton.js';
import { useAsyncValue } from '../ui/useAsyncValue.js';
import { PostForm } from './components/PostForm.js';
import { SignedInGate } from './components/SignedInGate.js';
import { loadPostForm } from './services/loadPostForm.js';

function PostEditor({ title, recordId, editedPost }) {
  const runtime = useRuntime();
  const { value, error, retryLoad } = useAsyncValue(
    useCallback(
      () => loadPostForm(runtime, { recordId, editedPost }),
      [runtime, recordId, editedPost],
    ),
  );
  if (value) return <PostForm title={title} editedPost={editedPost} {...value} />;
  const failureMessage = editedPost
    ? 'The post’s photos or line could not be loaded. Check your connection.'
    : 'The line could not be read from this phone.';
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState message={failureMessage} onRetry={retryLoad} />
      ) : (
        [44, 76, 140, 100, 200].map((height) => <Skeleton key={height} height={height} />)
      )}
    </Screen>
  );
}

/** Route params: none, `{ recordId }` to attach a track or route, or `{ editedPost }`. */
export function PostEditorScreen({ route }) {
  const title = route.params?.editedPost ? 'Edit post' : 'New post';
  return (
    <SignedInGate title={title}>
      <PostEditor title={title} {...route.params} />
    </SignedInGate>
  );
}
