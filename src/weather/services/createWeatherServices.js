import { createNoaaRadarService } from './noaaRadarService.js';
import { createNoaaTideService } from './noaaTideService.js';
import { createNwsClient } from './nwsClient.js';
import { createOpenMeteoClient } from './openMeteoClient.js';
import { createOverpassSpeedLimitService } from './overpassSpeedLimitService.js';

/** Either client may be null. Both methods resolve with null where no client has coverage. */
function createWeatherService({ nws, openMeteo }) {
  return {
    getForecast: async (position) =>
      (await nws?.getForecast(position)) ?? (await openMeteo?.getForecast(position)) ?? null,
    getAlerts: async (position) => (await nws?.getAlerts(position)) ?? null,
  };
}

/** Returns the real services. A service whose address is not configured is null. */
export function createWeatherServices({ serviceUrls, requestHttp }) {
  const createAdapter = (createClient, baseUrl, options) =>
    baseUrl ? createClient({ baseUrl, requestHttp, ...options }) : null;
  const nws = createAdapter(createNwsClient, serviceUrls.nws);
  const openMeteo = createAdapter(createOpenMeteoClient, serviceUrls.openMeteo, {
    creditUrl: serviceUrls.openMeteoCredit,
  });
  return {
    weather: nws || openMeteo ? createWeatherService({ nws, openMeteo }) : null,
    tides: createAdapter(createNoaaTideService, serviceUrls.tides),
    radar: createAdapter(createNoaaRadarService, serviceUrls.radar),
    speedLimits: createAdapter(createOverpassSpeedLimitService, serviceUrls.overpass),
  };
}
