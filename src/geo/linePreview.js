import { reduceLine } from './line.js';
import { encodePoints } from './pointCodec.js';

const PREVIEW_POINT_COUNT = 48;

/** Returns a short encoded line for thumbnails: positions only, as one segment. */
export function createLinePreview(points) {
  const positions = points.map(({ lat, lon }) => ({ lat, lon }));
  return encodePoints(reduceLine(positions, PREVIEW_POINT_COUNT));
}
