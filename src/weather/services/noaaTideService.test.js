import { START_MS } from '../../../test/helpers/fixtures.js';
import { createHttpStub, NO_REPLY } from '../../../test/helpers/httpStub.js';
import { createNoaaTideService } from './noaaTideService.js';

const STATION = { id: 'TEC0001', name: 'Port Alder', lat: 47.7, lng: -123.4, timezonecorr: -8 };
const LOW = { t: '2027-01-09 03:40', v: '-0.211', type: 'L' };
const HIGH = { t: '2027-01-09 10:02', v: '2.9', type: 'H' };

const COMMON_FAILURES = [
  ['a server error', { status: 504, body: '' }, 'status'],
  ['an error inside HTTP 200', { body: { error: { message: 'No data was found.' } } }, 'status'],
  ['HTML', { body: '<html>' }, 'malformed'],
  ['no reply', NO_REPLY, 'timeout'],
];

function createService(reply) {
  const { requests, requestHttp } = createHttpStub(reply);
  return { requests, ...createNoaaTideService({ baseUrl: 'test://tides', requestHttp }) };
}

describe('stations', () => {
  const getStations = (...stations) => createService({ body: { stations } }).getStations();

  test('omit an entry without a position', async () => {
    expect(await getStations(STATION, { ...STATION, id: '2', lng: null })).toEqual([
      { id: 'TEC0001', name: 'Port Alder', lat: 47.7, lon: -123.4, standardOffsetHours: -8 },
    ]);
  });

  test.each([
    ['SALAL HARBOR (Outer Pier)', 'Salal Harbor (Outer Pier)'],
    ["COOK'S COVE", "Cook's Cove"],
    ['USCG Station, Otter Bay', 'USCG Station, Otter Bay'],
  ])('show the name %s as %s', async (name, expectedName) => {
    expect((await getStations({ ...STATION, name }))[0].name).toBe(expectedName);
  });

  test.each([['an empty list', { body: { stations: [] } }, 'malformed'], ...COMMON_FAILURES])(
    'reject %s',
    async (name, reply, reason) => {
      await expect(createService(reply).getStations()).rejects.toMatchObject({ reason });
    },
  );
});

describe('extremes', () => {
  test('are read as UTC times and heights in metres', async () => {
    const service = createService({ body: { predictions: [LOW, HIGH] } });

    expect(await service.getExtremes('TEC0001', START_MS)).toEqual([
      { timeMs: Date.UTC(2027, 0, 9, 3, 40), heightM: -0.211, isHigh: false },
      { timeMs: Date.UTC(2027, 0, 9, 10, 2), heightM: 2.9, isHigh: true },
    ]);
  });

  test('are requested in the only form that subordinate stations support', async () => {
    const service = createService({ body: { predictions: [LOW, HIGH] } });

    await service.getExtremes('TEC0001', START_MS);

    expect(service.requests[0].url).toBe(
      'test://tides/api/prod/datagetter?product=predictions&station=TEC0001&begin_date=20270106' +
        '&range=336&datum=MLLW&time_zone=gmt&units=metric&interval=hilo&format=json' +
        '&application=Headland',
    );
  });

  test.each([
    ['an empty list', { body: { predictions: [] } }, 'malformed'],
    ['an empty height', { body: { predictions: [LOW, { ...HIGH, v: '' }] } }, 'malformed'],
    ...COMMON_FAILURES,
  ])('reject %s', async (name, reply, reason) => {
    await expect(createService(reply).getExtremes('1', START_MS)).rejects.toMatchObject({ reason });
  });
});
