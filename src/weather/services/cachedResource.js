import { lru } from 'tiny-lru';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { createEntryFiles } from './entryFiles.js';

export const RETRY_DELAY_MS = 30_000;
const MAX_MEMORY_ENTRY_COUNT = 40;
const TOO_MANY_REQUESTS_STATUS = 429;

/** `value` is undefined until one is read or fetched. `failure` is `{ error, failedAtMs }`. */
export const EMPTY_ENTRY = {
  value: undefined,
  updatedAtMs: null,
  failure: null,
  isRestored: false,
};

/**
 * A keyed cache of one kind of provider data, in memory and in `directory`. `fetchValue(key)` runs
 * when a value is missing or older than `maxAgeMs`; a failure keeps the last value.
 */
export function createCachedResource(
  { store, platform: { clock, files } },
  { directory, maxFileCount, findEvictionIndex, maxAgeMs, fetchValue },
) {
  const entryFiles = createEntryFiles({ files, directory, maxFileCount, findEvictionIndex });
  const entries = lru(MAX_MEMORY_ENTRY_COUNT);
  const fetchesByKey = new Map();
  const listeners = new Set();
  // A rate limit applies to every key.
  let rateLimitFailure = null;

  const getEntry = (key) => entries.get(key) ?? EMPTY_ENTRY;
  // A time in the future means that the phone's clock was changed.
  const isWithin = (timeMs, durationMs) =>
    timeMs <= clock.now() && clock.now() - timeMs < durationMs;
  const isRecentFailure = (failure) => failure && isWithin(failure.failedAtMs, RETRY_DELAY_MS);

  function updateEntry(key, fields) {
    entries.set(key, { ...getEntry(key), ...fields });
    listeners.forEach((listener) => listener());
  }

  async function restoreEntry(key) {
    if (getEntry(key).isRestored) return;
    const storedEntry = await entryFiles
      .readEntry(key)
      .catch((error) => console.warn(`Entry ${key} in ${directory} is unreadable`, error));
    if (!getEntry(key).isRestored) updateEntry(key, { ...storedEntry, isRestored: true });
  }

  async function fetchAndStore(key) {
    try {
      const fields = { value: await fetchValue(key), updatedAtMs: clock.now() };
      await entryFiles
        .writeEntry(key, fields)
        .catch((error) => console.warn(`Writing entry ${key} to ${directory} failed`, error));
      updateEntry(key, { ...fields, failure: null, isRestored: true });
    } catch (error) {
      console.warn(`Fetching entry ${key} of ${directory} failed`, error);
      const failure = { error, failedAtMs: clock.now() };
      if (error.status === TOO_MANY_REQUESTS_STATUS) rateLimitFailure = failure;
      updateEntry(key, { failure });
    }
  }

  async function fetchEntry(key) {
    if (isRecentFailure(rateLimitFailure)) {
      updateEntry(key, { failure: rateLimitFailure });
      return;
    }
    if (!fetchesByKey.has(key)) {
      fetchesByKey.set(
        key,
        fetchAndStore(key).finally(() => fetchesByKey.delete(key)),
      );
    }
    await fetchesByKey.get(key);
  }

  async function refreshEntry(key) {
    const { updatedAtMs, failure } = getEntry(key);
    if (!selectIsOnline(store.getState())) {
      // Without its failure, the entry is fetched as soon as the connection returns.
      if (failure) updateEntry(key, { failure: null });
      return;
    }
    const isDue = failure
      ? !isRecentFailure(failure)
      : updatedAtMs === null || !isWithin(updatedAtMs, maxAgeMs);
    if (isDue) await fetchEntry(key);
  }

  return {
    getEntry,
    loadIndex: entryFiles.loadIndex,
    listStoredKeys: entryFiles.listKeys,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Reads the stored values, then fetches those that are due, one at a time, until a failure. */
    async refreshEntries(keys, signal) {
      await Promise.all(keys.map(restoreEntry));
      for (const key of keys) {
        if (signal.aborted) return;
        await refreshEntry(key);
        if (getEntry(key).failure) return;
      }
    },

    /** Fetches `key` now, whatever its age. */
    async reloadEntry(key) {
      updateEntry(key, { failure: null });
      await fetchEntry(key);
    },
  };
}
