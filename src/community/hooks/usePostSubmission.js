import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUserId } from '../../account/accountSlice.js';
import { showNotice } from '../../core/noticeSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { describeSaveFailure } from '../failureMessages.js';
import { createPostId } from '../services/postDocuments.js';

/**
 * Saves a draft and then opens the post. Every attempt uses the same post id, so a retry cannot
 * create a duplicate. Returns `{ submitDraft, progress, failureMessage, isSaved }`.
 */
export function usePostSubmission(editedPost) {
  const { navigator, platform, posts } = useRuntime();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const [postId] = useState(() => editedPost?.id ?? createPostId(userId, platform.createId()));
  const [state, setState] = useState({});

  async function submitDraft(draft) {
    try {
      const onProgress = (progress) => setState({ progress });
      await posts.savePost({ postId, draft, editedPost, onProgress });
      dispatch(showNotice(editedPost ? 'Changes saved' : 'Posted to the community'));
      setState({ isSaved: true });
    } catch (error) {
      console.warn(`Saving postId ${postId} failed`, error);
      setState({ failureMessage: describeSaveFailure(error) });
    }
  }

  // Navigation waits for the render in which `isSaved` has disabled the form's DiscardGuard.
  useEffect(() => {
    if (state.isSaved) navigator.openScreen('PostDetail', { postId });
  }, [navigator, postId, state.isSaved]);

  return { ...state, submitDraft };
}
