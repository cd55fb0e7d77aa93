import { ORIGIN, START_MS } from '../../test/helpers/fixtures.js';
import { getLineLengthM, offsetPosition } from '../geo/distance.js';
import { listLines } from './listLines.js';

function createLine(offsetsM, getTimeMs = () => undefined) {
  return {
    name: null,
    points: offsetsM.map(([eastM, northM], index) => ({
      ...offsetPosition(ORIGIN, eastM, northM),
      t: getTimeMs(index),
      segment: 0,
    })),
  };
}

const START = [0, 0];
const CORNER = [0, 3000];
const END = [2500, 3000];
const listKinds = (gpx) => listLines({ tracks: [], routes: [], ...gpx }).map(({ kind }) => kind);
const getAdvancingTimeMs = (index) => START_MS + index * 1000;

test('a trk whose time advances is a track', () => {
  expect(listKinds({ tracks: [createLine([START, END], getAdvancingTimeMs)] })).toEqual(['track']);
});

test.each([
  ['no times', () => undefined],
  ['identical times', () => START_MS],
])('a trk with %s is a route', (_, getTimeMs) => {
  expect(listKinds({ tracks: [createLine([START, END], getTimeMs)] })).toEqual(['route']);
});

test('an rte is a route, and loses its times', () => {
  const [line] = listLines({ tracks: [], routes: [createLine([START, END], getAdvancingTimeMs)] });

  expect(line.kind).toBe('route');
  expect(line.points[0]).not.toHaveProperty('t');
});

test('a single point is not a line', () => {
  expect(listKinds({ tracks: [createLine([START])], routes: [createLine([])] })).toEqual([]);
});

test('a trip stored as a track and as its stops has the length of the track', () => {
  const lines = listLines({
    tracks: [createLine([START, CORNER, END])],
    routes: [createLine([START, END]), createLine([START, END])],
  });

  expect(lines.map(({ points }) => getLineLengthM(points))).toEqual([expect.closeTo(5500, -1)]);
});

test('a different way between the same ends is kept', () => {
  const tracks = [createLine([START, CORNER, END])];

  expect(listKinds({ tracks, routes: [createLine([START, [2500, 0], END])] })).toHaveLength(2);
});
