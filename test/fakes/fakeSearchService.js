import { RequestError } from '../../src/core/requestHttp.js';
import { getDistanceM } from '../../src/geo/distance.js';

const RESULT_LIMIT = 12;

function toPlace({ properties: { name, kind }, geometry }) {
  const [lon, lat] = geometry.coordinates;
  return { name, kind: kind === 'camp' ? 'camp_site' : kind, region: 'Alder Island', lat, lon };
}

/** A SearchService over the island's places. */
export function createFakeSearchService({ island, platform }) {
  const places = island.places.features.map(toPlace);
  return {
    async searchPlaces(query, { near }) {
      if (!(await platform.network.getIsOnline())) {
        throw new RequestError('network', 'The search service is unreachable');
      }
      return places
        .filter(({ name }) => name.toLowerCase().includes(query.toLowerCase()))
        .sort((a, b) => getDistanceM(near, a) - getDistanceM(near, b))
        .slice(0, RESULT_LIMIT);
    },
  };
}
