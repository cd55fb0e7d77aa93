import { projectPosition, unprojectPoint, WORLD_SIZE_PX } from '../geo/mercator.js';

// A frame is `{ width, height }` in pixels, centred on a north-up camera.

export function getFrameBounds({ center, zoom }, { width, height }) {
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const { x, y } = projectPosition(center);
  const lonRadius = Math.min(180, (180 * width) / worldSizePx);
  const getLat = (offsetPx) => unprojectPoint({ x, y: y + offsetPx / worldSizePx }).lat;
  return [center.lon - lonRadius, getLat(height / 2), center.lon + lonRadius, getLat(-height / 2)];
}

export function getBoundsFrame([west, south, east, north], zoom) {
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const topLeft = projectPosition({ lat: north, lon: west });
  const bottomRight = projectPosition({ lat: south, lon: east });
  return {
    width: (bottomRight.x - topLeft.x) * worldSizePx,
    height: (bottomRight.y - topLeft.y) * worldSizePx,
  };
}
