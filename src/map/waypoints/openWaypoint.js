import { moveCamera, openSheet } from '../mapSlice.js';

const WAYPOINT_ZOOM = 14;

/** Centres the main map on a waypoint and opens its sheet above any open ones. */
export function openWaypoint({ store: { dispatch } }, { id, lat, lon }) {
  dispatch(moveCamera({ center: { lat, lon }, zoom: WAYPOINT_ZOOM }));
  dispatch(openSheet({ name: 'waypoint', params: { waypointId: id } }));
}
