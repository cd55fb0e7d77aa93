import { createFakeRoutingService } from './fakeRoutingService.js';
import { createFakeSearchService } from './fakeSearchService.js';
import { createFakeWeatherServices } from './fakeWeatherServices.js';

/** `context` is `{ island: { places, ways }, platform, tileServerUrl }`. */
export function createFakeServices(context) {
  return {
    search: createFakeSearchService(context),
    routing: createFakeRoutingService(context),
    ...createFakeWeatherServices(context),
  };
}
