import polyline from '@mapbox/polyline';
import { isValidPosition } from '../../geo/distance.js';
import { MAX_SNAP_DISTANCES_M, RoutingError } from './routingError.js';

const SHAPE_PRECISION = 6;

// Valhalla's defaults exclude mountain trails and avoid unpaved tracks.
const COSTINGS = {
  trails: { costing: 'pedestrian', costing_options: { pedestrian: { max_hiking_difficulty: 6 } } },
  roads: { costing: 'auto', costing_options: { auto: { use_tracks: 0.5 } } },
};

const REASONS_BY_ERROR_CODE = { 154: 'tooLong', 170: 'noPath', 171: 'noWayNearby', 442: 'noPath' };

function toRoutingError(cause) {
  // The body of a refusal by a proxy is not JSON.
  const errorCode = /"error_code"\s*:\s*(\d+)/.exec(cause.body ?? '')?.[1];
  const reason = REASONS_BY_ERROR_CODE[errorCode] ?? 'unreachable';
  return new RoutingError(reason, `Valhalla request failed: ${cause.message}`, { cause });
}

function readPath(body) {
  const shape = body?.trip?.legs?.[0]?.shape;
  const coordinates = typeof shape === 'string' ? polyline.decode(shape, SHAPE_PRECISION) : [];
  const points = coordinates.map(([lat, lon]) => ({ lat, lon }));
  if (points.length === 0 || !points.every(isValidPosition)) {
    throw new RoutingError('unreachable', 'Valhalla response has no valid trip.legs[0].shape');
  }
  return { points, durationS: body.trip.summary.time };
}

/** The RoutingService on a Valhalla server. */
export function createValhallaRoutingService({ baseUrl, requestHttp }) {
  return {
    /**
     * Resolves with the `{ points, durationS }` between two positions, or rejects with a
     * RoutingError. `mode` is 'trails' or 'roads'.
     */
    async findPath({ from, to, mode }, { signal } = {}) {
      const request = {
        locations: [from, to].map(({ lat, lon }) => ({
          lat,
          lon,
          search_cutoff: MAX_SNAP_DISTANCES_M[mode],
        })),
        ...COSTINGS[mode],
        units: 'kilometers',
        directions_type: 'none',
      };
      const response = await requestHttp(`${baseUrl}/route`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
        signal,
      }).catch((error) => {
        throw toRoutingError(error);
      });
      return readPath(response.body);
    },
  };
}
