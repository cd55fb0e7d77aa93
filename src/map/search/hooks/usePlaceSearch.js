import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { selectIsOnline } from '../../../core/deviceSlice.js';
import { useRuntime } from '../../../ui/runtimeContext.js';
import { useAsyncValue } from '../../../ui/useAsyncValue.js';

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;
const NO_PLACES = [];

function getUnavailableStatus(service, isOnline) {
  if (!service) return 'unconfigured';
  return isOnline ? null : 'offline';
}

/**
 * Searches the SearchService as `query` changes and returns `{ status, places, retrySearch }`.
 * `status` is 'unconfigured', 'offline', 'idle', 'loading', 'failed' or 'done'. While loading,
 * `places` is the previous result, so that the list does not flash on each keystroke.
 */
export function usePlaceSearch(query, near) {
  const service = useRuntime().services.search;
  const unavailableStatus = getUnavailableStatus(service, useSelector(selectIsOnline));
  const isEnabled = !unavailableStatus && query.length >= MIN_QUERY_LENGTH;
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  // A keystroke sets this to null, which cancels the request in flight at once.
  const requestQuery = isEnabled && debouncedQuery === query ? query : null;

  const loadPlaces = useCallback(
    async (signal) => requestQuery && service.searchPlaces(requestQuery, { near, signal }),
    [service, requestQuery, near],
  );
  const { value, error, retryLoad } = useAsyncValue(loadPlaces);

  const [previousPlaces, setPreviousPlaces] = useState(NO_PLACES);
  const places = isEnabled && !error ? (value ?? previousPlaces) : NO_PLACES;
  if (places !== previousPlaces) setPreviousPlaces(places);

  function getStatus() {
    if (!isEnabled) return unavailableStatus ?? 'idle';
    if (error) return 'failed';
    return value ? 'done' : 'loading';
  }

  return { status: getStatus(), places, retrySearch: retryLoad };
}
