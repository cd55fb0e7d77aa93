import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../map/location/locationSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useNow } from '../../ui/useNow.js';
import { isDriving, matchRoad } from '../roadMatching.js';
import { listDrivingTileKeys, mergeRoads } from '../roadTiles.js';
import { useCachedEntries } from './useCachedData.js';

const MAX_FIX_AGE_MS = 15_000;

/** Returns the road being driven, or null when there is none or it has no known limit. */
export function useCurrentRoad() {
  const position = useSelector(selectPosition);
  const nowMs = useNow(5000);
  const tileKeys = position && isDriving(position) ? listDrivingTileKeys(position) : [];
  const { entries } = useCachedEntries(useRuntime().weatherCache.roads, tileKeys);
  const roads = useMemo(() => mergeRoads(entries), [entries]);
  const [last, setLast] = useState({ position: null, roads: null, match: null });

  if (position && (position !== last.position || roads !== last.roads)) {
    setLast({ position, roads, match: matchRoad(last.match, roads, position) });
  }
  return last.match && nowMs - last.position.t <= MAX_FIX_AGE_MS ? last.match.road : null;
}
