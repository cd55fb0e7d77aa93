import { getTimeZone } from '../zonedTime.js';
import { convertToMetric } from './convertUnits.js';
import { assertReply, createEmbeddedError, readNumber } from './replyChecks.js';

const HOURLY_VARIABLES =
  'temperature_2m,precipitation_probability,weather_code,wind_speed_10m,wind_direction_10m';
// More than the two days that are shown, so that a stored forecast lasts a trip with no signal.
const FORECAST_DAY_COUNT = 7;

const WEATHER_CODES = [
  { codes: [0], condition: 'clear', summary: 'Clear' },
  { codes: [1], condition: 'clear', summary: 'Mainly clear' },
  { codes: [2], condition: 'partlyCloudy', summary: 'Partly cloudy' },
  { codes: [3], condition: 'cloudy', summary: 'Overcast' },
  { codes: [45, 48], condition: 'fog', summary: 'Fog' },
  { codes: [51, 53, 55], condition: 'rain', summary: 'Drizzle' },
  { codes: [56, 57], condition: 'sleet', summary: 'Freezing drizzle' },
  { codes: [61, 63], condition: 'rain', summary: 'Rain' },
  { codes: [65, 82], condition: 'heavyRain', summary: 'Heavy rain' },
  { codes: [66, 67], condition: 'sleet', summary: 'Freezing rain' },
  { codes: [71, 73, 75, 77], condition: 'snow', summary: 'Snow' },
  { codes: [80, 81], condition: 'rain', summary: 'Rain showers' },
  { codes: [85, 86], condition: 'snow', summary: 'Snow showers' },
  { codes: [95, 96, 99], condition: 'thunderstorm', summary: 'Thunderstorm' },
];

/** `time` is epoch seconds, or a local ISO time that is `utcOffsetS` ahead of UTC. */
function readTimeMs(time, utcOffsetS) {
  const timeMs =
    typeof time === 'number' ? time * 1000 : Date.parse(`${time}Z`) - utcOffsetS * 1000;
  assertReply(Number.isFinite(timeMs), `hourly.time "${time}" is not a time`);
  return timeMs;
}

function readHours({ hourly, hourly_units: units, utc_offset_seconds: utcOffsetS }) {
  assertReply(
    Array.isArray(hourly?.time) && Array.isArray(hourly.temperature_2m) && units,
    'reply lacks hourly.time, hourly.temperature_2m or hourly_units',
  );
  assertReply(hourly.time.length > 0, 'hourly.time is empty');
  return hourly.time.map((time, index) => {
    const readValue = (variable) => readNumber(hourly[variable]?.[index]);
    const { condition = 'unknown', summary = null } =
      WEATHER_CODES.find(({ codes }) => codes.includes(readValue('weather_code'))) ?? {};
    return {
      startMs: readTimeMs(time, utcOffsetS),
      temperatureC: convertToMetric(readValue('temperature_2m'), units.temperature_2m),
      windSpeedMps: convertToMetric(readValue('wind_speed_10m'), units.wind_speed_10m),
      windDirectionDegrees: readValue('wind_direction_10m'),
      precipitationPercent: readValue('precipitation_probability'),
      condition,
      summary,
    };
  });
}

/** The data's licence requires a link to `creditUrl` beside it. */
export function createOpenMeteoClient({ baseUrl, creditUrl, requestHttp }) {
  return {
    async getForecast(position) {
      const { body } = await requestHttp(
        `${baseUrl}/v1/forecast?latitude=${position.lat}&longitude=${position.lon}` +
          `&hourly=${HOURLY_VARIABLES}&forecast_days=${FORECAST_DAY_COUNT}&timeformat=unixtime`,
      );
      assertReply(body, 'reply is empty');
      if (body.error) throw createEmbeddedError('Open-Meteo', body.reason);
      return {
        provider: 'openMeteo',
        creditUrl,
        placeName: null,
        timeZone: getTimeZone(position),
        hours: readHours(body),
      };
    },
  };
}
