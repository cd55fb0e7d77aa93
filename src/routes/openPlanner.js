import { getBounds } from '../geo/bounds.js';
import { showOnMap } from '../map/showOnMap.js';
import { selectDraft, setSelectedStopIndex } from './plannerSlice.js';

export const PLANNER_SHEET_NAME = 'planner';

/** Returns the camera target that shows all of `draft`, or undefined for an empty one. */
export function getDraftTarget({ stops, legs }) {
  if (legs.length > 0) return { bounds: getBounds(legs.flatMap(({ points }) => points)) };
  return stops[0] && { center: { lat: stops[0].lat, lon: stops[0].lon } };
}

export function openPlanner(runtime) {
  const { store } = runtime;
  store.dispatch(setSelectedStopIndex(null));
  showOnMap(runtime, {
    target: getDraftTarget(selectDraft(store.getState())),
    sheet: { name: PLANNER_SHEET_NAME },
  });
}
