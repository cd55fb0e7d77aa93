import { accountFeature } from '../account/accountFeature.js';
import { circleFeature } from '../circle/circleFeature.js';
import { communityFeature } from '../community/communityFeature.js';
import { followFeature } from '../follow/followFeature.js';
import { layersFeature } from '../map/catalog/layersFeature.js';
import { mapFeature } from '../map/mapFeature.js';
import { searchFeature } from '../map/search/searchFeature.js';
import { waypointsFeature } from '../map/waypoints/waypointsFeature.js';
import { offlineFeature } from '../offline/offlineFeature.js';
import { recordingFeature } from '../recording/recordingFeature.js';
import { gpxImportFeature } from '../routes/import/gpxImportFeature.js';
import { routesFeature } from '../routes/routesFeature.js';
import { settingsFeature } from '../settings/settingsFeature.js';
import { syncFeature } from '../sync/syncFeature.js';
import { tracksFeature } from '../tracks/tracksFeature.js';
import { vehicleFeature } from '../vehicle/vehicleFeature.js';
import { weatherFeature } from '../weather/weatherFeature.js';
import { widgetsFeature } from '../widgets/widgetsFeature.js';

/**
 * Controllers are created and started in this order, so a feature may use the controllers of
 * those above it. Slots render their components in this order too.
 */
export const FEATURES = [
  accountFeature,
  settingsFeature,
  mapFeature,
  tracksFeature,
  offlineFeature,
  layersFeature,
  searchFeature,
  waypointsFeature,
  recordingFeature,
  followFeature,
  syncFeature,
  weatherFeature,
  routesFeature,
  gpxImportFeature,
  circleFeature,
  communityFeature,
  vehicleFeature,
  widgetsFeature,
];
