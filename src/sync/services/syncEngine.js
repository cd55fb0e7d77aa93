import pLimit from 'p-limit';
import {
  observeLiveSession,
  selectOnlineUserId,
  selectSessionUserId,
} from '../../account/accountSlice.js';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { finishPass, removeOwner, resetPass, selectSyncResult, startPass } from '../syncSlice.js';
import { createRecordTransfer } from './recordTransfer.js';
import { runSyncPass } from './syncPass.js';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

const hasFailure = ({ hasConnectionFailure, refusedIds, failedDownloadCount }) =>
  hasConnectionFailure || refusedIds.length > 0 || failedDownloadCount > 0;

/**
 * Runs one sync pass at a time: at sign-in and launch, on reconnect, on return to the foreground,
 * after a local change, after a change in the account, and with exponential backoff after a failure.
 */
export function createSyncEngine({ store, library, account, platform: { clock } }, remote) {
  const transfer = createRecordTransfer({ store, library, remote });
  const enqueuePass = pLimit(1);
  let nextPass = null;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function scheduleRetry() {
    retryTimer = setTimeout(requestSync, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function reportNewRefusals({ refusedIds }) {
    const reportedIds = new Set(selectSyncResult(store.getState()).refusedIds);
    if (refusedIds.every((id) => reportedIds.has(id))) return;
    store.dispatch(showErrorNotice('A change could not be synced. It is safe on this phone.'));
  }

  async function runPass() {
    clearTimeout(retryTimer);
    const ownerId = selectOnlineUserId(store.getState());
    if (!ownerId) return;
    store.dispatch(startPass());
    const result = await runSyncPass({ store, remote, transfer }, ownerId);
    if (selectSessionUserId(store.getState()) !== ownerId) return;
    reportNewRefusals(result);
    store.dispatch(finishPass({ ownerId, result, nowMs: clock.now() }));
    if (hasFailure(result)) scheduleRetry();
    else retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  /** Resolves after a pass that started after this call. Requests that wait share one pass. */
  function requestSync() {
    if (enqueuePass.pendingCount === 0) nextPass = enqueuePass(runPass);
    return nextPass;
  }

  function restartSync() {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    requestSync();
  }

  async function eraseOwner(ownerId) {
    await library.eraseOwnerRecords(ownerId);
    store.dispatch(removeOwner(ownerId));
  }

  return {
    requestSync,
    start() {
      library.addLocalChangeListener(requestSync);
      account.addDeletionHandler(eraseOwner);
      observeStore(store, selectSessionUserId, () => store.dispatch(resetPass()));
      observeStore(store, selectOnlineUserId, restartSync);
      observeLiveSession(store, (ownerId) => {
        restartSync();
        return remote.subscribeToChanges(ownerId, requestSync);
      });
      requestSync();
    },
  };
}
