import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatReading } from '../readings.js';

function useReadingStore(key, getSnapshot) {
  const { readings } = useRuntime().vehicle;
  const subscribe = useCallback((listener) => readings.subscribe(key, listener), [readings, key]);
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
