import { closeSheet, moveCamera, openSheet } from '../mapSlice.js';
import { describePlaceKind } from './placeKinds.js';
import { addRecentPlace } from './searchSlice.js';

const WAYPOINT_ZOOM = 14;

export function openPlace({ store: { dispatch } }, place) {
  const { lat, lon, bounds, kind } = place;
  dispatch(addRecentPlace(place));
  dispatch(closeSheet('search'));
  dispatch(
    moveCamera(bounds ? { bounds } : { center: { lat, lon }, zoom: describePlaceKind(kind).zoom }),
  );
  dispatch(openSheet({ name: 'place', params: { place } }));
}

export function openRecord({ store: { dispatch }, navigator }, { id, kind, lat, lon, bounds }) {
  dispatch(closeSheet('search'));
  if (kind === 'waypoint') {
    dispatch(moveCamera({ center: { lat, lon }, zoom: WAYPOINT_ZOOM }));
    dispatch(openSheet({ name: 'waypoint', params: { waypointId: id } }));
  } else {
    dispatch(moveCamera({ bounds }));
    navigator.openScreen('TrackDetail', { recordId: id });
  }
}
