import { isValidPosition } from '../../geo/distance.js';
import { DAY_MS } from '../zonedTime.js';
import {
  assertReply,
  createEmbeddedError,
  readNumber,
  readObjectList,
  readText,
} from './replyChecks.js';

const STATION_LIST_TIMEOUT_MS = 60_000;
// The curve needs an extreme before local midnight, and some stations have one high a day.
const PAST_DAY_COUNT = 3;
const FUTURE_DAY_COUNT = 11;

/** Turns "SAN FRANCISCO (Golden Gate)" into "San Francisco (Golden Gate)"; keeps "USCG Station". */
function formatStationName(name) {
  return name.replace(/^[^a-z(,]+(?=[(,]|$)/, (capitals) =>
    capitals.replace(/\B[A-Z]|'S\b/g, (letters) => letters.toLowerCase()),
  );
}

const isUsableStation = ({ id, name, lat, lng }) =>
  typeof id === 'string' &&
  /^\w+$/.test(id) &&
  readText(name) &&
  isValidPosition({ lat, lon: lng });

function readStation({ id, name, lat, lng, timezonecorr }) {
  const standardOffsetHours = readNumber(timezonecorr);
  return { id, name: formatStationName(name), lat, lon: lng, standardOffsetHours };
}

function readExtreme({ t, v, type }) {
  // `t` has no offset; it is UTC because the request says time_zone=gmt.
  const timeMs = Date.parse(`${String(t).replace(' ', 'T')}Z`);
  const heightM = parseFloat(v);
  assertReply(
    Number.isFinite(timeMs) && Number.isFinite(heightM) && ['H', 'L'].includes(type),
    `prediction t "${t}", v "${v}", type "${type}" is not a high or a low`,
  );
  return { timeMs, heightM, isHigh: type === 'H' };
}

/** Reads NOAA CO-OPS. An empty list is an error, because NOAA also answers so during an outage. */
export function createNoaaTideService({ baseUrl, requestHttp }) {
  async function requestList(path, fieldName, options) {
    const { body } = await requestHttp(baseUrl + path, options);
    if (body?.error) throw createEmbeddedError('NOAA CO-OPS', body.error.message);
    return readObjectList(body?.[fieldName], fieldName);
  }

  return {
    /** Resolves with every station as `{ id, name, lat, lon, standardOffsetHours }`. */
    async getStations() {
      const path = '/mdapi/prod/webapi/stations.json?type=tidepredictions';
      const rows = await requestList(path, 'stations', { timeoutMs: STATION_LIST_TIMEOUT_MS });
      const stations = rows.filter(isUsableStation).map(readStation);
      assertReply(stations.length > 0, 'stations has no usable entry');
      return stations;
    },

    /**
     * Resolves with the highs and lows around `nowMs`, in metres above mean lower low water.
     * That interval and datum are the only ones that subordinate stations support.
     */
    async getExtremes(stationId, nowMs) {
      const beginDate = new Date(nowMs - PAST_DAY_COUNT * DAY_MS).toISOString().slice(0, 10);
      const predictions = await requestList(
        `/api/prod/datagetter?product=predictions&station=${stationId}` +
          `&begin_date=${beginDate.replace(/-/g, '')}&range=${(PAST_DAY_COUNT + FUTURE_DAY_COUNT) * 24}` +
          '&datum=MLLW&time_zone=gmt&units=metric&interval=hilo&format=json&application=Headland',
        'predictions',
      );
      assertReply(predictions.length >= 2, `predictions has ${predictions.length} entries`);
      return predictions.map(readExtreme).sort((a, b) => a.timeMs - b.timeMs);
    },
  };
}
