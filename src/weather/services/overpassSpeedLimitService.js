import pLimit from 'p-limit';
import { getBounds } from '../../geo/bounds.js';
import { isValidPosition } from '../../geo/distance.js';
import { assertReply, createEmbeddedError, readObjectList } from './replyChecks.js';

const QUERY_TIMEOUT_S = 25;
// A request can wait 15 s in the server's queue before its query starts.
const REQUEST_TIMEOUT_MS = (QUERY_TIMEOUT_S + 20) * 1000;

/**
 * Parses an OpenStreetMap `maxspeed` tag into `{ value, unit }`, with a unit of 'km/h', 'mph' or
 * 'knots'. Returns null for a tag that is not one number, such as "none", "RO:rural" or "50;70".
 */
export function parseMaxSpeed(tag) {
  const match = /^([1-9]\d{0,2}(?:\.\d)?) ?(mph|knots|km\/h)?$/.exec(tag);
  return match && { value: Number(match[1]), unit: match[2] ?? 'km/h' };
}

function readRoads({ id, tags, geometry }) {
  const limit = parseMaxSpeed(tags?.maxspeed);
  if (!limit) return [];
  const points = readObjectList(geometry, `geometry of way ${id}`);
  assertReply(points.every(isValidPosition), `geometry of way ${id} has an invalid position`);
  if (points.length < 2) return [];
  return [{ id, limit, bounds: getBounds(points), points }];
}

export function createOverpassSpeedLimitService({ baseUrl, requestHttp }) {
  // Overpass asks its clients not to send requests in parallel.
  const enqueueRequest = pLimit(1);
  return {
    /** Resolves with the roads in `bounds` that have a limit: `{ id, limit, bounds, points }`. */
    async getRoads([west, south, east, north]) {
      const box = [south, west, north, east].map((degrees) => degrees.toFixed(5)).join(',');
      const query = `[out:json][timeout:${QUERY_TIMEOUT_S}];way["highway"]["maxspeed"](${box});out geom;`;
      const { body } = await enqueueRequest(() =>
        requestHttp(`${baseUrl}/api/interpreter`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
          body: `data=${encodeURIComponent(query)}`,
          timeoutMs: REQUEST_TIMEOUT_MS,
        }),
      );
      if (/^runtime error/.test(body?.remark)) throw createEmbeddedError('Overpass', body.remark);
      return readObjectList(body?.elements, 'elements')
        .filter(({ type }) => type === 'way')
        .flatMap(readRoads);
    },
  };
}
