import polyline from '@mapbox/polyline';
import { createHttpRequester } from '../../core/requestHttp.js';
import { createValhallaRoutingService } from './valhallaRoutingService.js';

const FROM = { lat: 47.749956, lon: -123.415965 };
const TO = { lat: 47.782003, lon: -123.421221 };

function createService(responseText, status = 200) {
  const fetch = jest.fn(async () => new Response(responseText, { status }));
  const requestHttp = createHttpRequester({ fetch, userAgent: 'Headland/test' });
  const service = createValhallaRoutingService({ baseUrl: 'test://routing', requestHttp });
  return { fetch, findPath: (mode) => service.findPath({ from: FROM, to: TO, mode }) };
}

const TRIP_TEXT = JSON.stringify({
  trip: {
    summary: { length: 3.6, time: 2590 },
    legs: [
      {
        shape: polyline.encode(
          [FROM, TO].map(({ lat, lon }) => [lat, lon]),
          6,
        ),
      },
    ],
  },
});

test('decodes the shape with six decimals', async () => {
  const path = await createService(TRIP_TEXT).findPath('trails');

  expect(path).toEqual({ points: [FROM, TO], durationS: 2590 });
});

test.each([
  ['trails', 500, 'pedestrian', { max_hiking_difficulty: 6 }],
  ['roads', 2000, 'auto', { use_tracks: 0.5 }],
])('requests %s within %d m as %s', async (mode, cutoffM, costing, options) => {
  const { fetch, findPath } = createService(TRIP_TEXT);

  await findPath(mode);

  const [url, { method, body }] = fetch.mock.calls[0];
  expect([method, url]).toEqual(['POST', 'test://routing/route']);
  expect(JSON.parse(body)).toEqual({
    locations: [FROM, TO].map((position) => ({ ...position, search_cutoff: cutoffM })),
    costing,
    costing_options: { [costing]: options },
    units: 'kilometers',
    directions_type: 'none',
  });
});

test.each([
  [400, '{"error_code":171}', 'noWayNearby'],
  [400, '{"error_code":170}', 'noPath'],
  [400, '{"error_code": 442}', 'noPath'],
  [400, '{"error_code":154}', 'tooLong'],
  [429, '<html>Too many requests</html>', 'unreachable'],
  [200, '<html>Sign in to this network</html>', 'unreachable'],
  [200, '{"trip":{"legs":[]}}', 'unreachable'],
])('HTTP %d with %s rejects as %s', async (status, responseText, reason) => {
  await expect(createService(responseText, status).findPath('trails')).rejects.toMatchObject({
    reason,
  });
});
