import { weakMapMemoize } from '@reduxjs/toolkit';
import { containsPosition } from '../../geo/bounds.js';

const createRectangle = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

// Rings of [lon, lat]. They include coastal waters and lie slightly outside the land borders, so
// that no position in the United States tests as outside.
// prettier-ignore
const CONTIGUOUS_STATES = [
  [-129, 48.6], [-124.6, 48.6], [-123.3, 48.3], [-123.4, 49.05], [-95.3, 49.05], [-95.3, 49.5],
  [-94.6, 49.4], [-94.3, 48.85], [-92.7, 48.7], [-91, 48.35], [-89.4, 48.1], [-88.3, 48.4],
  [-84.7, 47], [-84, 46.6], [-82.3, 45.4], [-82, 43.5], [-82.4, 42.5], [-82.8, 42.2],
  [-82.5, 41.85], [-80.1, 42.5], [-79.1, 42.9], [-79.3, 43.5], [-76.9, 43.75], [-76.4, 44.3],
  [-74.9, 45.1], [-71.7, 45.1], [-70.5, 45.9], [-70.1, 46.8], [-69.3, 47.55], [-68.1, 47.45],
  [-67.65, 47.1], [-67.65, 45.8], [-66.8, 44.9], [-66.8, 43], [-65, 40], [-77, 30], [-79.5, 27],
  [-79.5, 24], [-96, 25.7], [-97.5, 25.7], [-99.2, 26.3], [-99.7, 27.5], [-101.5, 29.6],
  [-102.5, 29.6], [-103.2, 28.8], [-104.7, 29.6], [-105.1, 30.6], [-106.6, 31.65], [-108.1, 31.65],
  [-108.1, 31.25], [-111.1, 31.25], [-114.9, 32.4], [-117.2, 32.45], [-122, 30.5], [-129, 39],
];
// prettier-ignore
const ALASKA = [
  [-180, 50], [-134, 54.3], [-130.4, 54.5], [-129.8, 55.3], [-129.9, 56.2], [-131.7, 56.9],
  [-133.3, 58.6], [-135.3, 59.95], [-136.5, 59.8], [-137.5, 59.3], [-139, 60.5], [-140.9, 60.5],
  [-140.9, 73], [-169.1, 73], [-169.1, 65.3], [-172.5, 63.9], [-180, 59],
];
const WESTERN_ALEUTIANS = createRectangle(171, 50, 180, 54);
const HAWAII = createRectangle(-179, 18, -154, 29);
const PUERTO_RICO_AND_VIRGIN_ISLANDS = createRectangle(-68.1, 17.3, -64.4, 18.9);
const MARIANA_ISLANDS = createRectangle(144, 13, 146.5, 21);
const AMERICAN_SAMOA = createRectangle(-171.2, -15, -168, -10.9);

export const UNITED_STATES = [
  CONTIGUOUS_STATES,
  ALASKA,
  WESTERN_ALEUTIANS,
  HAWAII,
  PUERTO_RICO_AND_VIRGIN_ISLANDS,
  MARIANA_ISLANDS,
  AMERICAN_SAMOA,
];

function isInsideRing(ring, { lat, lon }) {
  const crossedEdges = ring.filter(([fromLon, fromLat], index) => {
    const [toLon, toLat] = ring[(index + 1) % ring.length];
    const crossingLon = fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon);
    return fromLat > lat !== toLat > lat && lon < crossingLon;
  });
  return crossedEdges.length % 2 === 1;
}

// Selectors test the same camera centre after every action, and every GPS fix is an action.
export const isInsideRegion = weakMapMemoize((region, position) =>
  region.some((ring) => isInsideRing(ring, position)),
);

/** Returns whether a resolved tile source has data at `position`; with no `region` it is worldwide. */
export function coversPosition({ bounds, region }, position) {
  return containsPosition(bounds, position) && (!region || isInsideRegion(region, position));
}
