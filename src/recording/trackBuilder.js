import { MAX_ACCURACY_M, readPosition } from '../geo/fix.js';
import { readAltitude } from './filters/altitudeFilter.js';
import { createOutlierGate } from './filters/outlierGate.js';
import { createSegmentBuilder } from './segmentBuilder.js';

/**
 * Turns fixes into track points and statistics, with constant work per fix. The result depends only
 * on the sequence of calls, so replaying the journal restores it exactly.
 */
export function createTrackBuilder() {
  const points = [];
  // The recorded time ranges. A late fix can belong to one that has already ended.
  const intervals = [];
  const endedTotals = { distanceM: 0, gainM: 0, durationS: 0 };
  let currentInterval = null;
  let admitPosition = null;
  let segmentBuilder = createSegmentBuilder(points);
  let lastFixAtMs = null;

  const getOpenInterval = () => (intervals.at(-1)?.endMs === Infinity ? intervals.at(-1) : null);

  function replaceSegmentBuilder() {
    const { distanceM, gainM } = segmentBuilder.getStats();
    endedTotals.distanceM += distanceM;
    endedTotals.gainM += gainM;
    segmentBuilder.removeIsolatedPoint();
    segmentBuilder = createSegmentBuilder(points);
  }

  function findInterval(timestampMs) {
    if (lastFixAtMs !== null && timestampMs <= lastFixAtMs) return null;
    const interval = intervals.findLast(({ startMs }) => startMs <= timestampMs);
    return timestampMs <= interval?.endMs ? interval : null;
  }

  /** Returns false when the fix is invalid, inaccurate, out of order or outside every segment. */
  function addFix(fix) {
    const position = readPosition(fix);
    const interval = position?.accuracy <= MAX_ACCURACY_M ? findInterval(position.t) : null;
    if (!interval) return false;
    lastFixAtMs = position.t;
    if (interval !== currentInterval) {
      currentInterval = interval;
      admitPosition = createOutlierGate();
      replaceSegmentBuilder();
    }
    position.altitude = readAltitude(fix.coords);
    const { positions, isDiscontinuous } = admitPosition(position);
    if (isDiscontinuous) replaceSegmentBuilder();
    positions.forEach(segmentBuilder.addPosition);
    return true;
  }

  function getStats() {
    const { distanceM, gainM, speedMps } = segmentBuilder.getStats();
    const openInterval = getOpenInterval();
    const openDurationS = openInterval ? Math.max(0, lastFixAtMs - openInterval.startMs) / 1000 : 0;
    return {
      distanceM: endedTotals.distanceM + distanceM,
      gainM: endedTotals.gainM + gainM,
      durationS: endedTotals.durationS + openDurationS,
      endedDurationS: endedTotals.durationS,
      segmentStartMs: openInterval ? openInterval.startMs : null,
      speedMps: openInterval === currentInterval ? speedMps : null,
      pointCount: points.length,
      lastFixAtMs,
    };
  }

  return {
    startSegment(timestampMs) {
      if (!getOpenInterval()) intervals.push({ startMs: timestampMs, endMs: Infinity });
    },
    endSegment(timestampMs) {
      const interval = getOpenInterval();
      if (!interval) return;
      interval.endMs = Math.max(interval.startMs, timestampMs);
      endedTotals.durationS += (interval.endMs - interval.startMs) / 1000;
    },
    addFix,
    /** Returns the builder's own array, which later fixes extend. */
    getPoints: () => points,
    getStats,
  };
}
