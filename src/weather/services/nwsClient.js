import { getTimeZone } from '../zonedTime.js';
import { convertToMetric } from './convertUnits.js';
import { assertReply, readNumber, readObjectList, readText } from './replyChecks.js';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

// The first pattern that matches a period's `shortForecast` decides its condition.
const CONDITION_PATTERNS = [
  [/thunder|t-storm/i, 'thunderstorm'],
  [/sleet|freezing (rain|drizzle)|wintry|rain and snow/i, 'sleet'],
  [/snow|flurries|blizzard/i, 'snow'],
  [/heavy rain/i, 'heavyRain'],
  [/rain|shower|drizzle/i, 'rain'],
  [/fog|haze|smoke|dust/i, 'fog'],
  [/partly/i, 'partlyCloudy'],
  [/cloud|overcast/i, 'cloudy'],
  [/sunny|clear/i, 'clear'],
];

const formatPoint = ({ lat, lon }) => `${Number(lat.toFixed(4))},${Number(lon.toFixed(4))}`;

/** Resolves with null when the request fails with `status` and one of the `problemPattern` types. */
async function ignoreProblem(request, status, problemPattern) {
  try {
    return await request;
  } catch (error) {
    if (error.status === status && problemPattern.test(error.body)) return null;
    throw error;
  }
}

function readTemperatureC({ temperature, temperatureUnit }) {
  return typeof temperature === 'number'
    ? convertToMetric(temperature, temperatureUnit)
    : convertToMetric(temperature?.value, temperature?.unitCode);
}

/** Of a range such as "5 to 10 mph", returns the upper end. */
function readWindSpeedMps(windSpeed) {
  if (typeof windSpeed !== 'string') {
    return convertToMetric(windSpeed?.value ?? windSpeed?.maxValue, windSpeed?.unitCode);
  }
  const match = /(\d+) (mph|km\/h)$/.exec(windSpeed);
  return match && convertToMetric(Number(match[1]), match[2]);
}

function readPeriod(period) {
  const startMs = Date.parse(period.startTime);
  assertReply(Number.isFinite(startMs), `startTime "${period.startTime}" is not a time`);
  const summary = readText(period.shortForecast);
  const directionIndex = COMPASS_POINTS.indexOf(period.windDirection);
  return {
    startMs,
    temperatureC: readTemperatureC(period),
    windSpeedMps: readWindSpeedMps(period.windSpeed),
    windDirectionDegrees: directionIndex === -1 ? null : directionIndex * 22.5,
    precipitationPercent: readNumber(period.probabilityOfPrecipitation?.value),
    condition: CONDITION_PATTERNS.find(([pattern]) => pattern.test(summary))?.[1] ?? 'unknown',
    summary,
  };
}

// Alert text is wrapped at about 70 columns; blank lines and bullets separate its paragraphs.
const unwrapLines = (text) => readText(text)?.replace(/([^\n])\n(?![\n*-])/g, '$1 ') ?? null;

function readAlert(alert) {
  const startsMs = Date.parse(alert.onset ?? alert.effective);
  const endsMs = Date.parse(alert.ends ?? alert.expires);
  assertReply(
    readText(alert.event) && Number.isFinite(startsMs) && Number.isFinite(endsMs),
    `alert ${alert.id} lacks its event, effective or expires field`,
  );
  return {
    event: alert.event,
    severity: readText(alert.severity) ?? 'Unknown',
    startsMs,
    endsMs,
    description: unwrapLines(alert.description) ?? readText(alert.headline),
    instruction: unwrapLines(alert.instruction),
  };
}

function readGridPoint(body) {
  assertReply(body?.properties?.forecastHourly !== undefined, 'point has no forecastHourly field');
  const { forecastHourly, relativeLocation, timeZone } = body.properties;
  if (forecastHourly === null) return null;
  // Only the path is used, so that every request goes to the configured address.
  const forecastPath = /\/gridpoints\/.+/.exec(forecastHourly)?.[0];
  assertReply(forecastPath, `forecastHourly "${forecastHourly}" is not a gridpoints URL`);
  return { forecastPath, timeZone, placeName: readText(relativeLocation?.properties?.city) };
}

/** Reads the US National Weather Service. Both methods resolve with null outside its coverage. */
export function createNwsClient({ baseUrl, requestHttp }) {
  return {
    async getForecast(position) {
      const pointRequest = requestHttp(`${baseUrl}/points/${formatPoint(position)}`);
      const pointReply = await ignoreProblem(pointRequest, 404, /InvalidPoint/);
      const gridPoint = pointReply && readGridPoint(pointReply.body);
      if (!gridPoint) return null;

      const forecastRequest = requestHttp(baseUrl + gridPoint.forecastPath);
      const reply = await ignoreProblem(forecastRequest, 404, /MarineForecastNotSupported/);
      if (!reply) return null;
      const periods = readObjectList(reply.body?.properties?.periods, 'periods');
      assertReply(periods.length > 0, 'periods is empty');
      return {
        provider: 'nws',
        placeName: gridPoint.placeName,
        timeZone: readText(gridPoint.timeZone) ?? getTimeZone(position),
        hours: periods.map(readPeriod),
      };
    },

    async getAlerts(position) {
      const request = requestHttp(`${baseUrl}/alerts/active?point=${formatPoint(position)}`);
      const reply = await ignoreProblem(request, 400, /InvalidParameter/);
      if (!reply) return null;
      const features = readObjectList(reply.body?.features, 'features');
      const alerts = features.map(({ properties }) => properties);
      return readObjectList(alerts, 'features[].properties')
        .filter(({ status, messageType }) => status === 'Actual' && messageType !== 'Cancel')
        .map(readAlert);
    },
  };
}
