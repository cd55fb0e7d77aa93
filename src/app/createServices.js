import { createPhotonSearchService } from '../map/search/photonSearchService.js';
import { createValhallaRoutingService } from '../routes/services/valhallaRoutingService.js';
import { createWeatherServices } from '../weather/services/createWeatherServices.js';

/** Returns the real data services. A service whose address is not configured is null. */
export function createServices({ serviceUrls, requestHttp }) {
  const { photon, valhalla } = serviceUrls;
  return {
    search: photon ? createPhotonSearchService({ baseUrl: photon, requestHttp }) : null,
    routing: valhalla ? createValhallaRoutingService({ baseUrl: valhalla, requestHttp }) : null,
    ...createWeatherServices({ serviceUrls, requestHttp }),
  };
}
