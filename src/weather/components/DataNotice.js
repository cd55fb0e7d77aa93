import { Banner } from '../../ui/Banner.js';
import { formatTimestamp } from '../../ui/formatTime.js';
import { OfflineLine } from '../../ui/OfflineLine.js';
import { useNow } from '../../ui/useNow.js';

function FailureBanner({ data: { updatedAtMs, retryLoad }, subject }) {
  const nowMs = useNow(60_000);
  return (
    <Banner
      title={`Could not ${updatedAtMs ? 'update' : 'load'} ${subject}`}
      message={updatedAtMs && `Last updated at ${formatTimestamp(updatedAtMs, nowMs)}`}
      actionLabel="Retry"
      onAction={retryLoad}
    />
  );
}

/** Explains why cached `data` is old or missing. `subject` is a noun, such as "the forecast". */
export function DataNotice({ data, subject }) {
  if (data.status === 'notConfigured') {
    const message = `This version of the app has no source for ${subject}.`;
    return (
      <Banner tone="info" icon="information-outline" title="Not available" message={message} />
    );
  }
  if (data.status === 'failed') return <FailureBanner data={data} subject={subject} />;
  if (data.status !== 'offline') return null;
  if (data.updatedAtMs) return <OfflineLine updatedAtMs={data.updatedAtMs} />;
  const message = `Connect to load ${subject} for this place.`;
  return <Banner icon="cloud-off-outline" title="Offline" message={message} />;
}
