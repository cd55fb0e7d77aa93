import { WaypointLayer } from './components/WaypointLayer.js';
import { openWaypointSheet } from './openWaypointSheet.js';
import { WaypointSheet } from './WaypointSheet.js';
import { waypointSlice } from './waypointSlice.js';

function dropWaypoint({ store, platform }, position) {
  platform.haptics.playImpact();
  openWaypointSheet(store, position, { position });
}

export const waypointsFeature = {
  slices: [waypointSlice],
  mapSheets: { waypoint: { Component: WaypointSheet } },
  onMapLongPress: dropWaypoint,
  slots: { mapLayers: [WaypointLayer] },
};
