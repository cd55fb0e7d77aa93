import { createHttpStub, NO_REPLY } from '../../../test/helpers/httpStub.js';
import { createWeatherServices } from './createWeatherServices.js';

// Every reply here is synthetic, in the shape that its provider documents.

const POSITION = { lat: 47.749956, lon: -123.4 };
const NWS_ONLY = { nws: 'test://nws' };
const OPEN_METEO_ONLY = { openMeteo: 'test://meteo' };
const BOTH_URLS = { ...NWS_ONLY, ...OPEN_METEO_ONLY };

const POINT_REPLY = {
  body: {
    properties: {
      forecastHourly: 'other://host/gridpoints/SEW/80,70/forecast/hourly',
      timeZone: 'America/Los_Angeles',
      relativeLocation: { properties: { city: 'Port Alder', state: 'WA' } },
    },
  },
};

const OPEN_METEO_BODY = {
  utc_offset_seconds: 0,
  hourly_units: { temperature_2m: '°C', wind_speed_10m: 'km/h' },
  hourly: {
    time: [1799510400, 1799514000],
    temperature_2m: [-2.5, null],
    precipitation_probability: [80, null],
    weather_code: [73, null],
    wind_speed_10m: [18, null],
    wind_direction_10m: [0, null],
  },
};

const createProblem = (status, name) => ({ status, body: { type: `problems/${name}`, status } });

function createPeriodReply(fields) {
  const period = {
    startTime: '2027-01-09T08:00:00-08:00',
    temperature: 50,
    temperatureUnit: 'F',
    probabilityOfPrecipitation: { value: 20 },
    windSpeed: '10 mph',
    windDirection: 'SW',
    shortForecast: 'Partly Sunny',
    ...fields,
  };
  return { body: { properties: { periods: [period] } } };
}

function createAlertReply(...fieldsList) {
  const alert = {
    event: 'Wind Advisory',
    status: 'Actual',
    severity: 'Moderate',
    effective: '2027-01-09T08:00:00Z',
    expires: '2027-01-09T12:00:00Z',
    onset: null,
    ends: null,
    description: '* WHAT...Gusts up\nto 50 mph.\n\n* WHERE...Ridges.',
    instruction: null,
  };
  const features = fieldsList.map((fields) => ({ properties: { ...alert, ...fields } }));
  return { body: { features } };
}

function createService(serviceUrls, ...replies) {
  const { requests, requestHttp } = createHttpStub(...replies);
  return { requests, ...createWeatherServices({ serviceUrls, requestHttp }).weather };
}

async function readFirstHour(periodFields) {
  const service = createService(NWS_ONLY, POINT_REPLY, createPeriodReply(periodFields));
  return (await service.getForecast(POSITION)).hours[0];
}

test('a service without an address is null', () => {
  expect(createWeatherServices({ serviceUrls: { nws: '' } })).toEqual({
    weather: null,
    tides: null,
    radar: null,
    speedLimits: null,
  });
});

describe('National Weather Service forecast', () => {
  test('is converted to metric units', async () => {
    const service = createService(NWS_ONLY, POINT_REPLY, createPeriodReply());

    expect(await service.getForecast(POSITION)).toEqual({
      provider: 'nws',
      placeName: 'Port Alder',
      timeZone: 'America/Los_Angeles',
      hours: [
        {
          startMs: Date.UTC(2027, 0, 9, 16),
          temperatureC: 10,
          windSpeedMps: expect.closeTo(4.47),
          windDirectionDegrees: 225,
          precipitationPercent: 20,
          condition: 'partlyCloudy',
          summary: 'Partly Sunny',
        },
      ],
    });
  });

  test('is requested with four decimals, from the configured address only', async () => {
    const service = createService(NWS_ONLY, POINT_REPLY, createPeriodReply());

    await service.getForecast({ lat: 47.749856, lon: -123.4 });

    expect(service.requests.map(({ url }) => url)).toEqual([
      'test://nws/points/47.7499,-123.4',
      'test://nws/gridpoints/SEW/80,70/forecast/hourly',
    ]);
  });

  test.each([
    [{ windSpeed: '0 to 18 km/h' }, { windSpeedMps: 5 }],
    [{ windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 36 } }, { windSpeedMps: 10 }],
    [{ windSpeed: null }, { windSpeedMps: null }],
    [{ windDirection: '' }, { windDirectionDegrees: null }],
    [{ temperature: { unitCode: 'wmoUnit:degC', value: -3 } }, { temperatureC: -3 }],
    [{ probabilityOfPrecipitation: { value: null } }, { precipitationPercent: null }],
    [{ shortForecast: 'Chance Showers And Thunderstorms' }, { condition: 'thunderstorm' }],
    [{ shortForecast: 'Light Snow Showers' }, { condition: 'snow' }],
    [{ shortForecast: 'Freezing Fog' }, { condition: 'fog' }],
    [{ shortForecast: '' }, { condition: 'unknown', summary: null }],
  ])('reads %j', async (periodFields, expectedFields) => {
    expect(await readFirstHour(periodFields)).toMatchObject(expectedFields);
  });

  test.each([
    ['an empty forecast', [POINT_REPLY, { body: { properties: { periods: [] } } }], 'malformed'],
    ['a server error', [POINT_REPLY, createProblem(500, 'UnexpectedProblem')], 'status'],
    ['a 404 that is not about coverage', [createProblem(404, 'NotFound')], 'status'],
    ['a problem inside HTTP 200', [{ body: { title: 'Unexpected Problem' } }], 'malformed'],
    ['HTML', [{ body: '<html>' }], 'malformed'],
    ['an invalid time', [POINT_REPLY, createPeriodReply({ startTime: 'soon' })], 'malformed'],
    ['an unknown unit', [POINT_REPLY, createPeriodReply({ temperatureUnit: 'K' })], 'malformed'],
    ['no reply', [NO_REPLY], 'timeout'],
  ])('rejects %s', async (name, replies, reason) => {
    const service = createService(BOTH_URLS, ...replies);

    await expect(service.getForecast(POSITION)).rejects.toMatchObject({ reason });
  });
});

describe.each([
  ['another country', [createProblem(404, 'InvalidPoint')]],
  ['a marine point', [POINT_REPLY, createProblem(404, 'MarineForecastNotSupported')]],
  ['a point without a grid', [{ body: { properties: { forecastHourly: null } } }]],
])('the forecast for %s', (name, replies) => {
  test('comes from Open-Meteo', async () => {
    const service = createService(BOTH_URLS, ...replies, { body: OPEN_METEO_BODY });

    expect((await service.getForecast(POSITION)).provider).toBe('openMeteo');
  });

  test('is null without Open-Meteo', async () => {
    expect(await createService(NWS_ONLY, ...replies).getForecast(POSITION)).toBeNull();
  });
});

describe('Open-Meteo forecast', () => {
  const getForecast = (reply) => createService(OPEN_METEO_ONLY, reply).getForecast(POSITION);
  const withHourly = (fields) => ({
    ...OPEN_METEO_BODY,
    hourly: { ...OPEN_METEO_BODY.hourly, ...fields },
  });

  test('reads parallel arrays, including their gaps', async () => {
    const { timeZone, hours } = await getForecast({ body: OPEN_METEO_BODY });

    expect(timeZone).toBe('America/Los_Angeles');
    expect(hours[0]).toEqual({
      startMs: Date.UTC(2027, 0, 9, 16),
      temperatureC: -2.5,
      windSpeedMps: 5,
      windDirectionDegrees: 0,
      precipitationPercent: 80,
      condition: 'snow',
      summary: 'Snow',
    });
    expect(hours[1]).toMatchObject({ temperatureC: null, condition: 'unknown' });
  });

  test('applies the offset to local times', async () => {
    const body = { ...withHourly({ time: ['2027-01-09T08:00'] }), utc_offset_seconds: -28800 };

    expect((await getForecast({ body })).hours[0].startMs).toBe(Date.UTC(2027, 0, 9, 16));
  });

  test.each([
    ['an empty series', { body: withHourly({ time: [] }) }, 'malformed'],
    ['an error', { status: 400, body: { error: true, reason: 'Bad latitude' } }, 'status'],
    ['an error inside HTTP 200', { body: { error: true, reason: 'Overloaded' } }, 'status'],
    ['a reply without hours', { body: { current: {} } }, 'malformed'],
    ['no reply', NO_REPLY, 'timeout'],
  ])('rejects %s', async (name, reply, reason) => {
    await expect(getForecast(reply)).rejects.toMatchObject({ reason });
  });
});

describe('alerts', () => {
  const getAlerts = (reply) => createService(NWS_ONLY, reply).getAlerts(POSITION);

  test('have unwrapped paragraphs, and end at `ends` rather than `expires`', async () => {
    expect(await getAlerts(createAlertReply({ ends: '2027-01-10T00:00:00Z' }))).toEqual([
      {
        event: 'Wind Advisory',
        severity: 'Moderate',
        startsMs: Date.UTC(2027, 0, 9, 8),
        endsMs: Date.UTC(2027, 0, 10),
        description: '* WHAT...Gusts up to 50 mph.\n\n* WHERE...Ridges.',
        instruction: null,
      },
    ]);
  });

  test('omit tests and cancellations', async () => {
    const reply = createAlertReply({ status: 'Test' }, { messageType: 'Cancel' });

    expect(await getAlerts(reply)).toEqual([]);
  });

  test('are an empty list when there are none', async () => {
    expect(await getAlerts(createAlertReply())).toEqual([]);
  });

  test('are null outside coverage', async () => {
    expect(await getAlerts(createProblem(400, 'InvalidParameter'))).toBeNull();
  });

  test.each([
    ['a server error', createProblem(503, 'ServiceUnavailable'), 'status'],
    ['a reply without features', { body: {} }, 'malformed'],
    ['an alert without an end', createAlertReply({ expires: null }), 'malformed'],
    ['no reply', NO_REPLY, 'timeout'],
  ])('reject %s', async (name, reply, reason) => {
    await expect(getAlerts(reply)).rejects.toMatchObject({ reason });
  });
});
