import fc from 'fast-check';
import { createHttpStub, NO_REPLY } from '../../../test/helpers/httpStub.js';
import { createOverpassSpeedLimitService, parseMaxSpeed } from './overpassSpeedLimitService.js';

const BOUNDS = [-123.5, 47.7, -123.4, 47.8];
const GEOMETRY = [
  { lat: 47.71, lon: -123.42 },
  { lat: 47.72, lon: -123.41 },
];
const WAY = { type: 'way', id: 7, geometry: GEOMETRY, tags: { maxspeed: '35 mph' } };

function createService(...replies) {
  const { requests, requestHttp } = createHttpStub(...replies);
  return { requests, ...createOverpassSpeedLimitService({ baseUrl: 'test://osm', requestHttp }) };
}

test.each([
  ['50', { value: 50, unit: 'km/h' }],
  ['55 mph', { value: 55, unit: 'mph' }],
  ['55mph', { value: 55, unit: 'mph' }],
  ['10 knots', { value: 10, unit: 'knots' }],
  ...['none', 'walk', 'signals', 'RU:urban', '50;70', '0', undefined].map((tag) => [tag, null]),
])('parses the maxspeed tag %s', (tag, expectedLimit) => {
  expect(parseMaxSpeed(tag)).toEqual(expectedLimit);
});

test('a parsed limit is always the number that starts its tag', () => {
  const tags = fc.string({ unit: fc.constantFrom('0', '5', '12', '.', ';', ' ', 'mph', '-') });
  fc.assert(
    fc.property(tags, (tag) => [undefined, parseFloat(tag)].includes(parseMaxSpeed(tag)?.value)),
    { seed: 1 },
  );
});

test('returns only the ways whose limit is a number', async () => {
  const elements = [WAY, { ...WAY, id: 8, tags: { maxspeed: 'signals' } }];

  expect(await createService({ body: { elements } }).getRoads(BOUNDS)).toEqual([
    {
      id: 7,
      limit: { value: 35, unit: 'mph' },
      bounds: [-123.42, 47.71, -123.41, 47.72],
      points: GEOMETRY,
    },
  ]);
});

test('posts a query whose box starts with the latitude', async () => {
  const service = createService({ body: { elements: [] } });

  await service.getRoads(BOUNDS);

  expect(service.requests[0]).toMatchObject({ url: 'test://osm/api/interpreter', method: 'POST' });
  expect(new URLSearchParams(service.requests[0].body).get('data')).toBe(
    '[out:json][timeout:25];way["highway"]["maxspeed"](47.70000,-123.50000,47.80000,-123.40000);out geom;',
  );
});

test('returns no roads for an empty reply', async () => {
  expect(await createService({ body: { elements: [] } }).getRoads(BOUNDS)).toEqual([]);
});

test('sends one request at a time', async () => {
  const requestHttp = jest.fn(() => new Promise(() => {}));
  const service = createOverpassSpeedLimitService({ baseUrl: 'test://osm', requestHttp });

  service.getRoads(BOUNDS);
  service.getRoads(BOUNDS);
  await new Promise(setImmediate);

  expect(requestHttp).toHaveBeenCalledTimes(1);
});

test.each([
  ['a rate limit', { status: 429, body: '<html>' }, 'status'],
  ['an error inside HTTP 200', { body: { elements: [], remark: 'runtime error: x' } }, 'status'],
  ['HTML', { body: '<html>' }, 'malformed'],
  ['a way without geometry', { body: { elements: [{ ...WAY, geometry: null }] } }, 'malformed'],
  ['no reply', NO_REPLY, 'timeout'],
])('rejects %s', async (name, reply, reason) => {
  await expect(createService(reply).getRoads(BOUNDS)).rejects.toMatchObject({ reason });
});
