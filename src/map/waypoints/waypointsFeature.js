import { observeSignOut } from '../../account/observeSignOut.js';
import { closeSheet } from '../mapSlice.js';
import { WaypointLayer } from './components/WaypointLayer.js';
import { openWaypointSheet } from './openWaypointSheet.js';
import { WaypointSheet } from './WaypointSheet.js';
import { clearAllEdits, waypointSlice } from './waypointSlice.js';

function dropWaypoint({ store, platform }, position) {
  platform.haptics.playImpact();
  openWaypointSheet(store, position, { position });
}

function discardEditor({ dispatch }) {
  dispatch(closeSheet('waypoint'));
  dispatch(clearAllEdits());
}

export const waypointsFeature = {
  slices: [waypointSlice],
  createControllers: ({ store }) => ({
    waypointCleanup: { start: () => observeSignOut(store, () => discardEditor(store)) },
  }),
  mapSheets: { waypoint: { Component: WaypointSheet } },
  onMapLongPress: dropWaypoint,
  slots: { mapLayers: [WaypointLayer] },
};
