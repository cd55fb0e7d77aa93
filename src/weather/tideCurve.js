import { MINUTE_MS } from './zonedTime.js';

export const MAX_STATION_DISTANCE_M = 50_000;
export const CURVE_STEP_MS = 15 * MINUTE_MS;

// `extremes` is a station's highs and lows in time order: `{ timeMs, heightM, isHigh }`.

/**
 * Returns `{ heightM, isRising, nextExtreme }` by cosine interpolation between the two extremes
 * around `timeMs`, or null outside them.
 */
export function getTideAt(extremes, timeMs) {
  const nextIndex = extremes.findIndex((extreme) => extreme.timeMs > timeMs);
  if (nextIndex < 1) return null;
  const previousExtreme = extremes[nextIndex - 1];
  const nextExtreme = extremes[nextIndex];
  const phase = (timeMs - previousExtreme.timeMs) / (nextExtreme.timeMs - previousExtreme.timeMs);
  const rangeM = nextExtreme.heightM - previousExtreme.heightM;
  return {
    heightM: previousExtreme.heightM + (rangeM * (1 - Math.cos(Math.PI * phase))) / 2,
    isRising: rangeM > 0,
    nextExtreme,
  };
}

/** Returns a height every CURVE_STEP_MS, both ends included; null unless `extremes` cover the range. */
export function createTideCurve(extremes, startMs, endMs) {
  if (!getTideAt(extremes, startMs) || !getTideAt(extremes, endMs)) return null;
  return Array.from(
    { length: (endMs - startMs) / CURVE_STEP_MS + 1 },
    (_, index) => getTideAt(extremes, startMs + index * CURVE_STEP_MS).heightM,
  );
}
