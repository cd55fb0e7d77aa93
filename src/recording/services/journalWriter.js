import { showErrorNotice } from '../../core/noticeSlice.js';
import { selectRecording, updateRecording } from '../recordingSlice.js';

const RETRY_DELAY_MS = 5000;

/**
 * Returns `writeJournal()`, which never rejects: a failure is shown to the user, and the lines stay
 * queued. Every fix retries the write; the timer covers a paused recording, which has no fixes.
 */
export function createJournalWriter(journal, store) {
  let retryTimer;

  return async function writeJournal() {
    try {
      await journal.flushLines();
      clearTimeout(retryTimer);
      store.dispatch(updateRecording({ hasWriteFailure: false }));
    } catch (error) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(writeJournal, RETRY_DELAY_MS);
      if (selectRecording(store.getState()).hasWriteFailure) return;
      console.warn('Writing the journal failed', error);
      store.dispatch(updateRecording({ hasWriteFailure: true }));
      store.dispatch(showErrorNotice('The recording could not be stored. Headland keeps trying.'));
    }
  };
}
