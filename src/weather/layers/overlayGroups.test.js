import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { createPoints, ORIGIN } from '../../../test/helpers/fixtures.js';
import { createRadarGroup } from './radarGroup.js';
import { createRoadGroups, createRoadSource } from './roadGroups.js';
import { createStationGroups, createStationSource } from './stationGroups.js';

const FRAME = { timeMs: 0, tileUrl: 'test://radar/{z}/{x}/{y}', maxZoom: 7 };
const createRoad = (value, unit) => ({ points: createPoints(2), limit: { value, unit } });

const STATION_SOURCE = createStationSource([{ id: '1', name: 'Port Alder', ...ORIGIN }]);

test.each([
  createRadarGroup(FRAME, { opacity: 0.5, isLive: false }),
  ...Object.values(createStationGroups(STATION_SOURCE, 0.5)),
  ...Object.values(createRoadGroups(createRoadSource([createRoad(35, 'mph')]), 0.5)),
])('the group $id is a valid style', ({ source, layers }) => {
  const style = {
    version: 8,
    glyphs: 'test://glyphs/{fontstack}/{range}',
    sources: { source },
    layers: layers.map(({ level, ...layer }) => ({ ...layer, source: 'source' })),
  };

  expect(validateStyleMin(style)).toEqual([]);
});

test('a limit is labelled in its posted unit and coloured by its speed', () => {
  const source = createRoadSource([createRoad(60, 'mph'), createRoad(100, 'km/h')]);
  const [mphRoad, kmhRoad] = source.data.features.map(({ properties }) => properties);

  expect([mphRoad.label, kmhRoad.label]).toEqual(['60 mph', '100 km/h']);
  expect(mphRoad.color).toBe(kmhRoad.color);
});
