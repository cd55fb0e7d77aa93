import { RequestError } from '../../core/requestHttp.js';
import { isValidPosition } from '../../geo/distance.js';

const RESULT_LIMIT = 12;
const TIMEOUT_MS = 8000;
const TRAIL_VALUES = ['path', 'footway', 'bridleway', 'cycleway', 'track'];

function getKind({ name, type, osm_key: key, osm_value: value }) {
  if (!name) return 'address';
  if (key === 'highway' && TRAIL_VALUES.includes(value)) return 'trail';
  if (type === 'street') return 'road';
  if (key === 'boundary' && value === 'administrative') return type ?? 'place';
  return (value === 'yes' ? key : value) ?? 'place';
}

/** Photon's extent is [west, north, east, south]. */
function toBounds([west, north, east, south]) {
  return [west, south, east < west ? east + 360 : east, north];
}

function toPlace({ geometry, properties = {} }) {
  const { housenumber, street, city, county, state, country, extent } = properties;
  const name = properties.name ?? [housenumber, street].filter(Boolean).join(' ');
  const regionNames = [city ?? county, state, country].filter((part) => part && part !== name);
  const [lon, lat] = geometry?.coordinates ?? [];
  return {
    name,
    kind: getKind(properties),
    region: regionNames.slice(0, 2).join(', '),
    lat,
    lon,
    ...(extent && { bounds: toBounds(extent) }),
  };
}

// OpenStreetMap splits a road into many ways, and Photon returns each of them.
function getIdentity({ name, kind, region, lat, lon }) {
  return (kind === 'road' ? [name, region] : [name, lat, lon]).join('|');
}

/**
 * A SearchService. `searchPlaces(query, { near, signal })` resolves with a list of
 * `{ name, kind, region, lat, lon, bounds? }`, biased towards the position `near`.
 */
export function createPhotonSearchService({ baseUrl, requestHttp }) {
  return {
    async searchPlaces(query, { near, signal }) {
      // Two decimals are enough for the bias and do not disclose the user's exact position.
      const parameters = new URLSearchParams({
        q: query,
        limit: RESULT_LIMIT,
        lat: near.lat.toFixed(2),
        lon: near.lon.toFixed(2),
        lang: 'en',
      });
      const url = `${baseUrl}/api?${parameters}`;
      const { body } = await requestHttp(url, { signal, timeoutMs: TIMEOUT_MS });
      if (!Array.isArray(body?.features)) {
        throw new RequestError('malformed', `${url} returned no features array`);
      }
      const places = body.features
        .map(toPlace)
        .filter((place) => place.name && isValidPosition(place));
      const identities = places.map(getIdentity);
      return places.filter((_, index) => identities.indexOf(identities[index]) === index);
    },
  };
}
