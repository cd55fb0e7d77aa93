import { useCallback } from 'react';
import { selectRecord } from '../tracks/librarySlice.js';
import { ErrorState } from '../ui/EmptyState.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { Skeleton } from '../ui/Skeleton.js';
import { useAsyncValue } from '../ui/useAsyncValue.js';
import { PostForm } from './components/PostForm.js';
import { SignedInGate } from './components/SignedInGate.js';
import { createDraftLine, createEditDraft, createRecordDraft, EMPTY_DRAFT } from './postDraft.js';

async function loadDraft({ library, platform, posts, store }, { recordId, editedPost }) {
  if (editedPost) {
    const { id, photoUrls, trackId } = editedPost;
    const [photos, points] = await Promise.all([
      Promise.all(photoUrls.map(posts.readPhoto)),
      trackId && posts.readLine(id, trackId),
    ]);
    return createEditDraft(editedPost, photos, points);
  }
  // A guest's track is not visible to the account that signed in unless it was moved there.
  const record = selectRecord(store.getState(), recordId);
  if (!record) return EMPTY_DRAFT;
  const points = await library.readPoints(record);
  return createRecordDraft(createDraftLine({ id: platform.createId(), record, points }));
}

function PostEditor({ title, recordId, editedPost }) {
  const runtime = useRuntime();
  const { value, error, retryLoad } = useAsyncValue(
    useCallback(
      () => loadDraft(runtime, { recordId, editedPost }),
      [runtime, recordId, editedPost],
    ),
  );
  if (value) return <PostForm title={title} initialDraft={value} editedPost={editedPost} />;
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
