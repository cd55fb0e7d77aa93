import { RADIANS_PER_DEGREE } from '../geo/distance.js';
import { projectPosition, unprojectPoint, WORLD_SIZE_PX } from '../geo/mercator.js';

// Padding is applied here rather than by MapLibre, whose platforms differ in whether it persists.

const MAX_FIT_ZOOM = 15;
const FIT_MARGIN_PX = 36;
const MIN_FIT_SIZE_PX = 40;

/** Returns the position drawn `offsetPx` below the camera's centre. */
export function getPositionBelowCenter({ center, zoom, bearing }, offsetPx) {
  const { x, y } = projectPosition(center);
  const offset = offsetPx / (WORLD_SIZE_PX * 2 ** zoom);
  const angle = bearing * RADIANS_PER_DEGREE;
  return unprojectPoint({ x: x - offset * Math.sin(angle), y: y + offset * Math.cos(angle) });
}

function fitBounds([west, south, east, north], width, height) {
  const topLeft = projectPosition({ lat: north, lon: west });
  const bottomRight = projectPosition({ lat: south, lon: east });
  const getScale = (sizePx, extent) =>
    Math.max(MIN_FIT_SIZE_PX, sizePx - 2 * FIT_MARGIN_PX) / (WORLD_SIZE_PX * extent);
  const scale = Math.min(
    getScale(width, bottomRight.x - topLeft.x),
    getScale(height, bottomRight.y - topLeft.y),
  );
  return {
    center: unprojectPoint({
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    }),
    zoom: Math.max(0, Math.min(MAX_FIT_ZOOM, Math.log2(scale))),
    bearing: 0,
  };
}

/**
 * Returns the `{ center, zoom, bearing }` that shows `target` in the part of `viewport`
 * (`{ width, height, topPadding, bottomPadding }`) between its paddings. Fields that `target`
 * omits come from `currentCamera`.
 */
export function resolveTarget(target, currentCamera, { width, height, topPadding, bottomPadding }) {
  return target.bounds
    ? fitBounds(target.bounds, width, height - topPadding - bottomPadding)
    : { ...currentCamera, ...target };
}
