import { formatTimestamp } from '../ui/formatTime.js';
import { formatCount } from '../ui/formatUnits.js';
import { describeRecords } from './describeRecords.js';

const createWarning = (icon, title, detail) => ({ tone: 'warning', icon, title, detail });

function describeFailure({ hasConnectionFailure, refusedIds, failedDownloadCount }) {
  if (hasConnectionFailure) return 'Can’t reach your account';
  if (refusedIds.length > 0) return `${formatCount(refusedIds.length, 'change')} not synced`;
  if (failedDownloadCount > 0) return `${formatCount(failedDownloadCount, 'item')} not downloaded`;
  return null;
}

/** Returns `{ tone, icon, title, detail }` for the sync row in Settings. */
export function describeSyncStatus({
  isOnline,
  isSyncing,
  result,
  pendingRecords,
  syncedAtMs,
  nowMs,
}) {
  const pendingText = pendingRecords.length > 0 && `${describeRecords(pendingRecords)} to upload`;
  const syncedText = syncedAtMs
    ? `Last synced at ${formatTimestamp(syncedAtMs, nowMs)}`
    : 'Not synced yet';
  const detail = pendingText || syncedText;
  const failureTitle = describeFailure(result);
  if (!isOnline) return createWarning('cloud-off-outline', 'Offline', detail);
  if (!isSyncing && failureTitle) {
    return createWarning('cloud-alert-outline', failureTitle, 'Headland keeps trying');
  }
  if (isSyncing || pendingText || !syncedAtMs) {
    return { tone: 'info', icon: 'cloud-sync-outline', title: 'Syncing…', detail };
  }
  return { tone: 'success', icon: 'cloud-check-outline', title: 'Up to date', detail };
}
