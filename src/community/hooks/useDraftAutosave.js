import { useCallback, useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useRuntime } from '../../ui/runtimeContext.js';

const DEBOUNCE_MS = 500;
const MAX_DEBOUNCE_MS = 5000;

/** Stores `draft` shortly after each change, and deletes the stored draft when `draft` is null. */
export function useDraftAutosave(postId, draft) {
  const { postDrafts } = useRuntime();
  const scheduleWrite = useDebouncedCallback(postDrafts.writeDraft, DEBOUNCE_MS, {
    maxWait: MAX_DEBOUNCE_MS,
  });

  const discardDraft = useCallback(() => {
    scheduleWrite.cancel();
    postDrafts.deleteDraft(postId);
  }, [postDrafts, postId, scheduleWrite]);

  useEffect(() => {
    if (draft) scheduleWrite(postId, draft);
    else discardDraft();
  }, [discardDraft, draft, postId, scheduleWrite]);

  return { flushDraft: scheduleWrite.flush, discardDraft };
}
