import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showNotice } from '../../core/noticeSlice.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { IconButton } from '../../ui/IconButton.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';
import { DELETE_FAILURE_MESSAGE } from '../failureMessages.js';

export function AuthorActions({ post }) {
  const { navigator, posts } = useRuntime();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deletePost, isDeleting] = useAction(async () => {
    await posts.deletePost(post.id);
    dispatch(showNotice('Post deleted'));
    navigator.openScreen('Community');
  }, DELETE_FAILURE_MESSAGE);

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit post"
        onPress={() => navigator.openScreen('PostEditor', { editedPost: post })}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete post"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete “${post.title}”?`}
          message="The post, its photos and its attached line are removed for everyone. Your own tracks and routes stay."
          confirmLabel="Delete"
          isLoading={isDeleting}
          onConfirm={deletePost}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
