import { parsePositionKey } from '../forecast.js';
import { getRoadTileBounds } from '../roadTiles.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../zonedTime.js';
import { createCachedResource } from './cachedResource.js';
import { findPositionEvictionIndex } from './positionEviction.js';

/** Returns one cached resource per kind of data; it is null when its service is not configured. */
export function createWeatherCache(runtime) {
  const { weather, tides, radar, speedLimits } = runtime.services;
  const createResource = (service, options) => service && createCachedResource(runtime, options);

  const forecasts = createResource(weather, {
    directory: 'documents/weather/forecasts',
    maxFileCount: 100,
    findEvictionIndex: findPositionEvictionIndex,
    maxAgeMs: 30 * MINUTE_MS,
    fetchValue: (positionKey) => weather.getForecast(parsePositionKey(positionKey)),
  });

  return {
    forecasts,
    alerts: createResource(weather, {
      directory: 'documents/weather/alerts',
      maxFileCount: 100,
      findEvictionIndex: findPositionEvictionIndex,
      maxAgeMs: 5 * MINUTE_MS,
      fetchValue: (positionKey) => weather.getAlerts(parsePositionKey(positionKey)),
    }),
    tideStations: createResource(tides, {
      directory: 'documents/weather/tide-stations',
      maxFileCount: 1,
      maxAgeMs: 30 * DAY_MS,
      fetchValue: () => tides.getStations(),
    }),
    tideExtremes: createResource(tides, {
      directory: 'documents/weather/tide-extremes',
      maxFileCount: 50,
      maxAgeMs: 12 * HOUR_MS,
      fetchValue: (stationId) => tides.getExtremes(stationId, runtime.platform.clock.now()),
    }),
    radarFrames: createResource(radar, {
      directory: 'documents/weather/radar-frames',
      maxFileCount: 5,
      maxAgeMs: 2 * MINUTE_MS,
      fetchValue: (region) => radar.getFrames(region),
    }),
    roads: createResource(speedLimits, {
      directory: 'cache/weather/roads',
      maxFileCount: 300,
      maxAgeMs: 7 * DAY_MS,
      fetchValue: (tileKey) => speedLimits.getRoads(getRoadTileBounds(tileKey)),
    }),

    // The key for the map centre depends on which forecasts are stored.
    start: () =>
      forecasts?.loadIndex().catch((error) => console.warn('Listing forecasts failed', error)),
  };
}
