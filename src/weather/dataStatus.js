/**
 * Returns 'loading', 'ready', 'offline' or 'failed' for a cache entry. An entry that is offline or
 * has failed can still hold its last value.
 */
function getEntryStatus({ value, failure, isRestored }, isOnline) {
  if (!isRestored) return 'loading';
  if (!isOnline || failure?.error.reason === 'network') return 'offline';
  if (failure) return 'failed';
  return value === undefined ? 'loading' : 'ready';
}

/** Returns the most significant status among `entries`. */
export function getCombinedStatus(entries, isOnline) {
  const statuses = entries.map((entry) => getEntryStatus(entry, isOnline));
  return ['offline', 'failed', 'loading'].find((status) => statuses.includes(status)) ?? 'ready';
}
