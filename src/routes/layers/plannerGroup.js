import { createGeoJsonSource, createLineFeatures } from '../../geo/geoJson.js';
import { reduceLine } from '../../geo/line.js';
import { createLineLayers } from '../../map/layers/lineGroup.js';
import { colors } from '../../ui/theme.js';
import { cacheByPoints } from '../cacheByPoints.js';

const MAX_LEG_POINT_COUNT = 2000;

const reduceLeg = cacheByPoints((points) => reduceLine(points, MAX_LEG_POINT_COUNT));

const [CASING_LAYER, LINE_LAYER] = createLineLayers({ color: colors.primary, level: 'track' });

const LAYERS = [
  CASING_LAYER,
  { ...LINE_LAYER, filter: ['!', ['get', 'isDashed']] },
  {
    id: 'dashed',
    level: 'track',
    type: 'line',
    filter: ['get', 'isDashed'],
    paint: { ...LINE_LAYER.paint, 'line-dasharray': [1.5, 1.25] },
  },
];

/** A leg is dashed while it waits for the routing service, and after routing has failed. */
export function createPlannerGroup(legs) {
  const features = legs.flatMap(({ points, status, failure }) =>
    createLineFeatures(reduceLeg(points), {
      isDashed: status === 'routing' || failure !== null,
    }),
  );
  return { id: 'planner', source: createGeoJsonSource(features), layers: LAYERS };
}
