import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useIsScreenVisible } from '../../ui/useIsScreenVisible.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatReading } from '../readings.js';

/** A hidden screen does not subscribe, because readings arrive several times a second. */
function useReadingStore(key, getSnapshot) {
  const { readings } = useRuntime().vehicle;
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (listener) => (isVisible ? readings.subscribe(key, listener) : () => {}),
    [readings, key, isVisible],
  );
  return useSyncExternalStore(subscribe, () => getSnapshot(readings));
}

/** Returns the live `value`, or null, with the fields of formatReading. */
export function useReading(key) {
  const units = useUnits();
  const value = useReadingStore(key, (readings) => readings.getValue(key));
  return { value, ...formatReading(key, value, units) };
}

export function useReadingHistory(key) {
  return useReadingStore(key, (readings) => readings.getHistory(key));
}
