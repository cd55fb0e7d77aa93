import { selectSessionUserId } from '../../account/accountSlice.js';
import { ConnectionError } from '../../core/ConnectionError.js';
import { selectPendingRecords, selectRecordsById } from '../../tracks/librarySlice.js';
import { RECORD_KINDS } from '../recordMerge.js';
import { selectCursor, setCursor } from '../syncSlice.js';

const PAGE_SIZE = 100;

const compareSize = (a, b) => (a.pointCount ?? 0) - (b.pointCount ?? 0);

/**
 * Uploads the pending records of `ownerId`, then downloads the account's changes. A failure of one
 * record does not stop the others. Resolves with the `result` of the sync slice; never rejects.
 */
export async function runSyncPass({ store, remote, transfer }, ownerId) {
  const result = { hasConnectionFailure: false, refusedIds: [], failedDownloadCount: 0 };

  const getRecord = (recordId) => selectRecordsById(store.getState())[recordId];
  const isSessionActive = () => selectSessionUserId(store.getState()) === ownerId;

  /** Resolves with false when `transferRecord` fails for a reason other than the connection. */
  async function attemptTransfer(transferRecord, record) {
    try {
      await transferRecord(record);
      return true;
    } catch (error) {
      if (error instanceof ConnectionError) throw error;
      console.warn(`Transfer of ${record.kind} ${record.id} failed`, error);
      return false;
    }
  }

  async function uploadPendingRecords() {
    // Small records go first, so a long track on a weak connection delays nothing else.
    for (const { id } of [...selectPendingRecords(store.getState())].sort(compareSize)) {
      if (!isSessionActive()) return;
      const record = getRecord(id);
      const isSent = await attemptTransfer(transfer.sendRecord, record);
      // An edit during the upload can delete the points file; that edit requests another pass.
      if (!isSent && getRecord(id)?.revision === record.revision) result.refusedIds.push(id);
    }
  }

  async function downloadChanges(kind) {
    let pageCursor = selectCursor(store.getState(), ownerId, kind);
    // The stored cursor stops before the first failed record, so the next pass requests it again.
    let hasFailure = false;
    let changes;
    do {
      changes = await remote.listChanges({ ownerId, kind, cursor: pageCursor, limit: PAGE_SIZE });
      for (const { record, cursor } of changes) {
        const isStored = record && (await attemptTransfer(transfer.receiveRecord, record));
        if (!isSessionActive()) return;
        if (!isStored) result.failedDownloadCount += 1;
        hasFailure ||= !isStored;
        if (!hasFailure) store.dispatch(setCursor({ ownerId, kind, cursor }));
        pageCursor = cursor;
      }
    } while (changes.length === PAGE_SIZE);
  }

  async function downloadAllChanges() {
    for (const kind of RECORD_KINDS) {
      if (isSessionActive()) await downloadChanges(kind);
    }
  }

  for (const runPhase of [uploadPendingRecords, downloadAllChanges]) {
    try {
      await runPhase();
    } catch (error) {
      console.warn('Sync pass did not reach the account', error);
      result.hasConnectionFailure = true;
    }
  }
  // A write that raced with a deletion on another device is refused, and the download resolves it.
  const refusedIds = result.refusedIds.filter((id) => getRecord(id)?.syncState === 'pending');
  return { ...result, refusedIds };
}
