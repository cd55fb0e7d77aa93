import { createLocationController } from './location/locationController.js';
import { locationSlice } from './location/locationSlice.js';
import { MapScreen } from './MapScreen.js';
import { mapSlice } from './mapSlice.js';
import { showOnMap } from './showOnMap.js';

export const mapFeature = {
  slices: [mapSlice, locationSlice],
  persistedState: [{ slice: mapSlice, formatVersion: 1, fields: ['camera', 'isFollowingUser'] }],
  createControllers: (runtime) => ({ location: createLocationController(runtime) }),
  screens: { Map: { component: MapScreen, tab: 'Map' } },
  links: { map: (runtime) => showOnMap(runtime) },
};
