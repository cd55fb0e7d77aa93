import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { useIsScreenVisible } from '../../ui/useIsScreenVisible.js';
import { getCombinedStatus } from '../dataStatus.js';

const PAN_DEBOUNCE_MS = 1000;
const MAX_DEBOUNCE_MS = 5000;
const REFRESH_INTERVAL_MS = 20_000;

// Returns the same array for the same entries, which useSyncExternalStore requires.
const collectEntries = weakMapMemoize((...entries) => entries);
const subscribeToNothing = () => () => {};

/** Keeps `keys` fresh while the screen is visible. Keys that change in quick succession are skipped. */
function useRefresh(resource, keys, isOnline) {
  const joinedKeys = useIsScreenVisible() ? keys.join(' ') : '';
  const requestRefresh = useDebouncedCallback(
    (requestedKeys, signal) => resource.refreshEntries(requestedKeys, signal),
    PAN_DEBOUNCE_MS,
    { leading: true, maxWait: MAX_DEBOUNCE_MS },
  );

  useEffect(() => {
    if (joinedKeys === '') return undefined;
    const controller = new AbortController();
    const refreshKeys = () => requestRefresh(joinedKeys.split(' '), controller.signal);
    refreshKeys();
    const timer = setInterval(refreshKeys, REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, [joinedKeys, isOnline, requestRefresh]);

  useEffect(() => () => requestRefresh.cancel(), [requestRefresh]);
}

/**
 * Returns `{ entries, status, updatedAtMs, retryLoad }` for the `keys` of a cached resource.
 * `status` is 'notConfigured' for a null `resource`; `updatedAtMs` is that of the oldest value.
 */
export function useCachedEntries(resource, keys) {
  const isOnline = useSelector(selectIsOnline);
  const activeKeys = resource ? keys : [];
  useRefresh(resource, activeKeys, isOnline);
  // `keys` is in request order, which changes with the camera; `entries` must not.
  const sortedKeys = [...activeKeys].sort();
  const entries = useSyncExternalStore(resource?.subscribe ?? subscribeToNothing, () =>
    collectEntries(...sortedKeys.map((key) => resource.getEntry(key))),
  );
  const updateTimesMs = entries.map(({ updatedAtMs }) => updatedAtMs).filter(Boolean);

  return {
    entries,
    status: resource ? getCombinedStatus(entries, isOnline) : 'notConfigured',
    updatedAtMs: updateTimesMs.length > 0 ? Math.min(...updateTimesMs) : null,
    retryLoad: () =>
      activeKeys
        .filter((key) => resource.getEntry(key).failure)
        .forEach((key) => resource.reloadEntry(key)),
  };
}

/** As useCachedEntries, for one `key` and its `value`. A null `key` loads nothing. */
export function useCachedValue(resource, key) {
  const { entries, ...data } = useCachedEntries(resource, key === null ? [] : [key]);
  return { ...data, value: entries[0]?.value };
}
