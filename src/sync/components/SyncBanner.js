import { useSelector } from 'react-redux';
import { selectUser } from '../../account/accountSlice.js';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { Banner } from '../../ui/Banner.js';
import { formatCount } from '../../ui/formatUnits.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { describeRecords } from '../describeRecords.js';
import { selectRefusedRecords, selectSyncedAtMs, selectSyncResult } from '../syncSlice.js';

function FailureBanner(props) {
  const { sync } = useRuntime();
  const isOnline = useSelector(selectIsOnline);
  return (
    <Banner
      icon="cloud-alert-outline"
      actionLabel="Retry"
      onAction={isOnline ? () => sync.requestSync() : undefined}
      {...props}
    />
  );
}

function FirstSyncBanner() {
  const isOnline = useSelector(selectIsOnline);
  const { hasConnectionFailure } = useSelector(selectSyncResult);
  if (isOnline && !hasConnectionFailure) {
    return <Banner tone="info" icon="cloud-sync-outline" title="Getting your tracks…" />;
  }
  return (
    <FailureBanner
      title="Can’t reach your account"
      message="Tracks from your other phones will appear once you’re connected."
    />
  );
}

/** Explains on the Tracks screen why the list may differ from the account. */
export function SyncBanner() {
  const user = useSelector(selectUser);
  const refusedRecords = useSelector(selectRefusedRecords);
  const { failedDownloadCount } = useSelector(selectSyncResult);
  const syncedAtMs = useSelector(selectSyncedAtMs);
  if (!user) return null;
  if (refusedRecords.length > 0) {
    const [{ name }] = refusedRecords;
    const subject =
      refusedRecords.length === 1 && name ? `“${name}”` : describeRecords(refusedRecords);
    return (
      <FailureBanner
        title={`${subject} could not be synced`}
        message="Nothing is lost on this phone, and Headland keeps trying."
      />
    );
  }
  if (failedDownloadCount > 0) {
    return (
      <FailureBanner
        title={`${formatCount(failedDownloadCount, 'item')} could not be downloaded`}
        message="Check that this phone has free space and the latest Headland."
      />
    );
  }
  return syncedAtMs === null ? <FirstSyncBanner /> : null;
}
