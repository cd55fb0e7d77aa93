import { containsPosition } from '../geo/bounds.js';
import { HOUR_MS, MINUTE_MS } from './zonedTime.js';

const FRAME_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_LIVE_AGE_MS = 15 * MINUTE_MS;

/** NOAA's mosaics. Where two overlap, the first applies. */
const BOUNDS_BY_REGION = {
  conus: [-130, 20, -60, 55],
  alaska: [-176, 50, -126, 72],
  hawaii: [-164, 15, -151, 26],
  carib: [-90, 10, -60, 25],
  guam: [140, 9, 150, 18],
};

/** Returns the name of the mosaic that covers `position`, or null. */
export function findRadarRegion(position) {
  const regions = Object.keys(BOUNDS_BY_REGION);
  return regions.find((region) => containsPosition(BOUNDS_BY_REGION[region], position)) ?? null;
}

/**
 * Returns the newest scan and the first of every 10 minutes in the hour before it. The intervals
 * are fixed to the clock, so a refresh keeps the frames whose tiles are already loaded.
 */
export function pickFrameTimes(scanTimesMs) {
  const sortedTimesMs = [...new Set(scanTimesMs)].sort((a, b) => a - b);
  const newestMs = sortedTimesMs.at(-1);
  const getIntervalIndex = (timeMs) => Math.floor(timeMs / FRAME_INTERVAL_MS);
  const startsInterval = (timeMs, index) =>
    index === 0 || getIntervalIndex(timeMs) > getIntervalIndex(sortedTimesMs[index - 1]);
  return sortedTimesMs
    .filter((timeMs, index) => timeMs === newestMs || startsInterval(timeMs, index))
    .filter((timeMs) => timeMs >= newestMs - HOUR_MS);
}

export function hasRecentFrame(frames, nowMs) {
  return frames.length > 0 && nowMs - frames.at(-1).timeMs <= MAX_LIVE_AGE_MS;
}
