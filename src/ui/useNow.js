import { useEffect, useState } from 'react';
import { selectIsForeground } from '../core/deviceSlice.js';
import { observeStore } from '../core/observeStore.js';
import { useRuntime } from './runtimeContext.js';

/**
 * Returns the clock's time in epoch milliseconds. It is refreshed every `intervalMs` in the
 * foreground, and on each return to it, so that old data never looks current.
 */
export function useNow(intervalMs) {
  const { platform, store } = useRuntime();
  const { clock } = platform;
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(() => {
    function refreshTime() {
      if (selectIsForeground(store.getState())) setNowMs(clock.now());
    }
    const timer = setInterval(refreshTime, intervalMs);
    const stopObserving = observeStore(store, selectIsForeground, refreshTime);
    return () => {
      clearInterval(timer);
      stopObserving();
    };
  }, [clock, store, intervalMs]);
  return nowMs;
}
