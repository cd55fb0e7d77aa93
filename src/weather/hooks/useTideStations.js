import { useRuntime } from '../../ui/runtimeContext.js';
import { useCachedValue } from './useCachedData.js';

export function useTideStations() {
  return useCachedValue(useRuntime().weatherCache.tideStations, 'all');
}
