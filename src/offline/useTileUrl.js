import { useRuntime } from '../ui/runtimeContext.js';

/** Returns the URL template of a tile source for a map at `camera`. */
export function useTileUrl(sourceId) {
  return useRuntime().tileSources[sourceId].url;
}
