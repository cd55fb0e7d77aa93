import { reduceLine } from './line.js';
import { encodePoints } from './pointCodec.js';

const PREVIEW_POINT_COUNT = 48;
const MAX_CANDIDATE_COUNT = 1000;

/** Returns a short encoded line for thumbnails: positions only, as one segment. */
export function createLinePreview(points) {
  const stride = Math.ceil(points.length / MAX_CANDIDATE_COUNT);
  const candidates = points
    .filter((_, index) => index % stride === 0 || index === points.length - 1)
    .map(({ lat, lon }) => ({ lat, lon }));
  return encodePoints(reduceLine(candidates, PREVIEW_POINT_COUNT));
}
