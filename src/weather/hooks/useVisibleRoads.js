import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCamera, selectVisibleBounds } from '../../map/mapSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { listVisibleTileKeys, mergeRoads, MIN_ROAD_MAP_ZOOM } from '../roadTiles.js';
import { useCachedEntries } from './useCachedData.js';

/** Returns the roads with a speed limit in the main map's view. */
export function useVisibleRoads() {
  const camera = useSelector(selectCamera);
  const tileKeys = listVisibleTileKeys(camera, useSelector(selectVisibleBounds));
  const { entries, ...data } = useCachedEntries(useRuntime().weatherCache.roads, tileKeys);
  const roads = useMemo(() => mergeRoads(entries), [entries]);
  return { data, roads, isZoomedOut: camera.zoom < MIN_ROAD_MAP_ZOOM };
}
