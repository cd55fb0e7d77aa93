import { ORIGIN } from '../../test/helpers/fixtures.js';
import { getBounds } from '../geo/bounds.js';
import { offsetPosition } from '../geo/distance.js';
import { matchRoad } from './roadMatching.js';

function createRoad(...offsetsM) {
  const points = offsetsM.map(([eastM, northM]) => offsetPosition(ORIGIN, eastM, northM));
  return { points, bounds: getBounds(points) };
}

const NORTH_ROAD = createRoad([0, -500], [0, 500]);
const EAST_ROAD = createRoad([-500, 0], [500, 0]);
const ROADS = [NORTH_ROAD, EAST_ROAD];
const PREVIOUS_MATCH = { road: NORTH_ROAD, drivenAtMs: 0 };

function createPosition({ eastM = 8, northM = 100, ...fields } = {}) {
  const position = offsetPosition(ORIGIN, eastM, northM);
  return { ...position, accuracy: 5, speed: 15, course: 0, t: 1000, ...fields };
}

test.each([0, 180])('at a crossing, course %d matches the road along it', (course) => {
  expect(matchRoad(null, ROADS, createPosition({ northM: 0, course })).road).toBe(NORTH_ROAD);
});

test.each([
  ['40 m from the road', { eastM: 40 }],
  ['across the road', { course: 90 }],
  ['with a poor fix', { accuracy: 80 }],
  ['after a stop of over 2 minutes', { speed: 0, t: 121_000 }],
  ['stopped away from the road', { speed: 0, eastM: 40 }],
])('loses the road %s', (name, fields) => {
  expect(matchRoad(PREVIOUS_MATCH, ROADS, createPosition(fields))).toBeNull();
});

test('matches nothing while walking', () => {
  expect(matchRoad(null, ROADS, createPosition({ speed: 1.4 }))).toBeNull();
});

test('keeps the road during a short stop, whatever the course', () => {
  const position = createPosition({ northM: 0, speed: 0, course: 90, t: 60_000 });

  expect(matchRoad(PREVIOUS_MATCH, ROADS, position).road).toBe(NORTH_ROAD);
});
