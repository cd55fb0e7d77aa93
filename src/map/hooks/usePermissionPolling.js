import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../../core/deviceSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { selectPosition } from '../location/locationSlice.js';

const POLL_INTERVAL_MS = 5000;

/**
 * Reads the permission again while no fixes arrive. Android's quick settings switch location
 * services without moving the app to the background, and no event reports that.
 */
export function usePermissionPolling() {
  const { location, platform, store } = useRuntime();
  const isForeground = useSelector(selectIsForeground);
  useEffect(() => {
    if (!isForeground) return undefined;
    const timer = setInterval(() => {
      const hasRecentFix =
        platform.clock.now() - selectPosition(store.getState())?.t < POLL_INTERVAL_MS;
      if (!hasRecentFix) location.refreshPermission().catch(console.warn);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, location, platform, store]);
}
