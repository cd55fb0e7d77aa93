import { closeSheet, moveCamera, openSheet } from '../mapSlice.js';

/** Centres the map on a position, which the sheet would otherwise cover, and opens the sheet. */
export function openWaypointSheet({ dispatch }, { lat, lon }, params) {
  dispatch(closeSheet('place'));
  dispatch(moveCamera({ center: { lat, lon } }));
  dispatch(openSheet({ name: 'waypoint', params }));
}
