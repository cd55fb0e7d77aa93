import { selectIsOnline } from '../core/deviceSlice.js';
import { containsPosition, padBounds } from '../geo/bounds.js';
import { getMetresPerPixel } from '../geo/mercator.js';
import { selectReadyAreas } from './offlineSlice.js';

/** The lowest tile zoom that an area stores. */
export const MIN_STORED_ZOOM = 6;

const VIEW_RADIUS_PX = 500;
// A change of the glyph URL reloads the native style, so it happens only far from every area.
const STORED_GLYPHS_RADIUS_M = 500_000;

const isNearArea = (area, position, distanceM) =>
  containsPosition(padBounds(area.bbox, distanceM), position);

/**
 * Returns the most detailed ready area that holds `sourceId` and contains the camera's centre.
 * With no connection, an area that is only in view also qualifies. Returns null if there is none.
 */
export function selectAreaInUse(state, sourceId, { center, zoom }) {
  if (zoom < MIN_STORED_ZOOM) return null;
  const areas = selectReadyAreas(state)
    .filter(({ maxZoomBySource }) => sourceId in maxZoomBySource)
    .sort((a, b) => b.maxZoomBySource[sourceId] - a.maxZoomBySource[sourceId]);
  const containingArea = areas.find(({ bbox }) => containsPosition(bbox, center));
  if (containingArea || selectIsOnline(state)) return containingArea ?? null;
  const viewRadiusM = VIEW_RADIUS_PX * getMetresPerPixel(center.lat, zoom);
  return areas.find((area) => isNearArea(area, center, viewRadiusM)) ?? null;
}

export function selectUsesStoredGlyphs(state, { center }) {
  return selectReadyAreas(state).some((area) => isNearArea(area, center, STORED_GLYPHS_RADIUS_M));
}
