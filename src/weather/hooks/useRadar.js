import { useSelector } from 'react-redux';
import { selectMapCenter } from '../../map/mapSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useNow } from '../../ui/useNow.js';
import { findRadarRegion, hasRecentFrame } from '../radarFrames.js';
import { selectRadarTimeMs } from '../radarSlice.js';
import { useCachedValue } from './useCachedData.js';

const selectRadarRegion = (state) => findRadarRegion(selectMapCenter(state));

/** Returns the radar at the map centre. `frameIndex` is the frame on the map. */
export function useRadar() {
  const region = useSelector(selectRadarRegion);
  const selectedTimeMs = useSelector(selectRadarTimeMs);
  const nowMs = useNow(20_000);
  const data = useCachedValue(useRuntime().weatherCache.radarFrames, region);
  const frames = data.value ?? [];
  const selectedIndex = frames.findIndex(({ timeMs }) => timeMs === selectedTimeMs);
  return {
    data,
    frames,
    nowMs,
    hasCoverage: region !== null,
    frameIndex: selectedIndex === -1 ? frames.length - 1 : selectedIndex,
    isLive: data.status !== 'offline' && hasRecentFrame(frames, nowMs),
  };
}
