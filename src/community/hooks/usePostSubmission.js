import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showNotice } from '../../core/noticeSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { describeSaveFailure } from '../failureMessages.js';

/**
 * Saves a draft and then opens the post. Every attempt uses the same `postId`, so a retry cannot
 * create a duplicate. Returns `{ submitDraft, progress, failureMessage, isSaved }`.
 */
export function usePostSubmission({ postId, editedPost }) {
  const { navigator, postDrafts, posts } = useRuntime();
  const dispatch = useDispatch();
  const [state, setState] = useState({});

  async function submitDraft(draft) {
    try {
      const onProgress = (progress) => setState({ progress });
      await posts.savePost({ postId, draft, editedPost, onProgress });
      // The form may have closed during the request.
      await postDrafts.deleteDraft(postId);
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
