import { reduceLine, simplifyLine } from '../../geo/line.js';

const MAX_TAIL_LENGTH = 100;
// The builder can still remove its last point, so the last two always stay in the tail.
const MIN_TAIL_LENGTH = 2;
const TOLERANCE_M = 1.5;
const MAX_PREFIX_LENGTH = 5000;

/**
 * Returns `splitLine(points)`, which divides a growing track into a simplified `prefix`, whose
 * identity rarely changes, and a short `tail`. A fix then sends only the tail to the native map.
 */
export function createLineSplitter() {
  let prefix = [];
  let tailStartIndex = 0;

  return function splitLine(points) {
    if (points.length - tailStartIndex > MAX_TAIL_LENGTH) {
      const nextStartIndex = points.length - MIN_TAIL_LENGTH;
      const block = simplifyLine(points.slice(tailStartIndex, nextStartIndex + 1), TOLERANCE_M);
      prefix = [...prefix.slice(0, -1), ...block];
      if (prefix.length > MAX_PREFIX_LENGTH) prefix = reduceLine(prefix, MAX_PREFIX_LENGTH * 0.8);
      tailStartIndex = nextStartIndex;
    }
    return { prefix, tail: points.slice(tailStartIndex) };
  };
}
