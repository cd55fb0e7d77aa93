import { formatTimestamp } from './formatTime.js';
import { IconLabel } from './IconLabel.js';
import { colors } from './theme.js';
import { useNow } from './useNow.js';

/** `updatedAtMs` is null when no data was ever received. */
export function OfflineLine({ updatedAtMs }) {
  const nowMs = useNow(60_000);
  const label = updatedAtMs
    ? `Offline — last updated at ${formatTimestamp(updatedAtMs, nowMs)}`
    : 'Offline';
  return <IconLabel icon="cloud-off-outline" color={colors.warning} label={label} />;
}
