import { RequestError } from '../../src/core/requestHttp.js';
import { getBounds } from '../../src/geo/bounds.js';
import { parseMaxSpeed } from '../../src/weather/services/overpassSpeedLimitService.js';
import { HOUR_MS, MINUTE_MS } from '../../src/weather/zonedTime.js';
import { createFakeForecast, createFakeWeatherAlerts } from './fakeForecast.js';

const HALF_TIDE_PERIOD_MS = 6.21 * HOUR_MS;
// A mixed tide: a higher high, a lower low, a lower high and a higher low.
const TIDE_AMPLITUDES_M = [1.45, -1.5, 0.95, -0.55];
const EXTREMES_PER_SPRING_CYCLE = 57;
const RADAR_FRAME_COUNT = 6;

const toPosition = ([lon, lat]) => ({ lat, lon });

/**
 * Returns a service whose methods fail while the phone is offline or while its `scenario` is
 * 'failing', and never answer while it is 'unresponsive'.
 */
function createService(platform, createMethods) {
  const service = { scenario: 'normal' };
  for (const [name, method] of Object.entries(createMethods(service))) {
    service[name] = async (...parameters) => {
      if (!(await platform.network.getIsOnline())) {
        throw new RequestError('network', `${name} is unreachable`);
      }
      if (service.scenario === 'failing') {
        throw new RequestError('status', `${name} returned HTTP 503`, { status: 503 });
      }
      return service.scenario === 'unresponsive' ? new Promise(() => {}) : method(...parameters);
    };
  }
  return service;
}

function createExtremes(stationId, nowMs) {
  const firstIndex = Math.floor(nowMs / HALF_TIDE_PERIOD_MS) - 12;
  const delayMs = Number(stationId.at(-1)) * 17 * MINUTE_MS;
  return Array.from({ length: 54 }, (_, offset) => {
    const index = firstIndex + offset;
    const springRatio = 1 + 0.2 * Math.sin((2 * Math.PI * index) / EXTREMES_PER_SPRING_CYCLE);
    return {
      timeMs: Math.round((index * HALF_TIDE_PERIOD_MS + delayMs) / MINUTE_MS) * MINUTE_MS,
      heightM: 1.5 + TIDE_AMPLITUDES_M[index % 4] * springRatio,
      isHigh: index % 2 === 0,
    };
  });
}

function createRadarFrames(tileServerUrl, nowMs) {
  const newestMs = (Math.floor(nowMs / (2 * MINUTE_MS)) - 1) * 2 * MINUTE_MS;
  return Array.from({ length: RADAR_FRAME_COUNT }, (_, index) => ({
    timeMs: newestMs - (RADAR_FRAME_COUNT - 1 - index) * 12 * MINUTE_MS,
    tileUrl: `${tileServerUrl}/radar-${index}/{z}/{x}/{y}`,
    maxZoom: 10,
  }));
}

function listRoads(ways, [west, south, east, north]) {
  return ways.features
    .map(({ properties, geometry }, id) => {
      const points = geometry.coordinates.map(toPosition);
      const limit = parseMaxSpeed(properties.maxspeed);
      return { id, limit, bounds: getBounds(points), points };
    })
    .filter(({ limit }) => limit)
    .filter(({ bounds }) => bounds[0] <= east && bounds[2] >= west)
    .filter(({ bounds }) => bounds[1] <= north && bounds[3] >= south);
}

/** Further scenarios: 'alerts' and 'noCoverage' for `weather`, and 'delayed' for `radar`. */
export function createFakeWeatherServices({ island, platform, tileServerUrl }) {
  const { clock } = platform;
  const places = island.places.features.map(({ properties, geometry }) => ({
    ...properties,
    ...toPosition(geometry.coordinates),
  }));

  return {
    weather: createService(platform, (service) => ({
      getForecast: (position) =>
        service.scenario === 'noCoverage'
          ? null
          : createFakeForecast(places, position, clock.now()),
      getAlerts() {
        if (service.scenario === 'noCoverage') return null;
        return service.scenario === 'alerts' ? createFakeWeatherAlerts(clock.now()) : [];
      },
    })),
    tides: createService(platform, () => ({
      getStations: () =>
        places
          .filter(({ kind }) => kind === 'tide_station')
          .map(({ name, lat, lon }, index) => ({
            id: `ALD${index}`,
            name,
            lat,
            lon,
            standardOffsetHours: -8,
          })),
      getExtremes: createExtremes,
    })),
    radar: createService(platform, (service) => ({
      getFrames: () =>
        createRadarFrames(
          tileServerUrl,
          clock.now() - (service.scenario === 'delayed' ? HOUR_MS : 0),
        ),
    })),
    speedLimits: createService(platform, () => ({
      getRoads: (bounds) => listRoads(island.ways, bounds),
    })),
  };
}
