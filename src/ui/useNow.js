import { useEffect, useState } from 'react';
import { useRuntime } from './runtimeContext.js';

/** Returns the clock's time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs) {
  const { clock } = useRuntime().platform;
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return nowMs;
}
