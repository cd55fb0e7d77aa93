import { closeSheet, moveCamera, openSheet } from '../mapSlice.js';
import { openWaypoint } from '../waypoints/openWaypoint.js';
import { describePlaceKind } from './placeKinds.js';
import { addRecentPlace } from './searchSlice.js';

export function openPlace({ store: { dispatch } }, place) {
  const { lat, lon, bounds, kind } = place;
  dispatch(addRecentPlace(place));
  dispatch(closeSheet('search'));
  dispatch(
    moveCamera(bounds ? { bounds } : { center: { lat, lon }, zoom: describePlaceKind(kind).zoom }),
  );
  dispatch(openSheet({ name: 'place', params: { place } }));
}

export function openRecordResult(runtime, record) {
  runtime.store.dispatch(closeSheet('search'));
  if (record.kind === 'waypoint') {
    openWaypoint(runtime, record);
  } else {
    runtime.store.dispatch(moveCamera({ bounds: record.bounds }));
    runtime.navigator.openScreen('TrackDetail', { recordId: record.id });
  }
}
