const DEFAULT_ZOOM = 14;

// Keys are the `kind` of a place, which is usually the value of its main OpenStreetMap tag.
const PLACE_KINDS = new Map(
  Object.entries({
    coordinates: { icon: 'crosshairs' },
    peak: { icon: 'image-filter-hdr' },
    volcano: { icon: 'volcano-outline', zoom: 12 },
    saddle: { icon: 'image-filter-hdr', label: 'Pass' },
    trail: { icon: 'hiking' },
    trailhead: { icon: 'sign-direction' },
    camp_site: { icon: 'tent', label: 'Campsite' },
    lake: { icon: 'waves' },
    reservoir: { icon: 'waves' },
    water: { icon: 'waves' },
    river: { icon: 'waves' },
    stream: { icon: 'waves' },
    bay: { icon: 'waves', zoom: 12 },
    marina: { icon: 'anchor' },
    national_park: { icon: 'pine-tree', zoom: 10 },
    nature_reserve: { icon: 'pine-tree', zoom: 12 },
    park: { icon: 'pine-tree' },
    viewpoint: { icon: 'binoculars' },
    parking: { icon: 'parking' },
    fuel: { icon: 'gas-station-outline' },
    road: { icon: 'road-variant' },
    address: { icon: 'home-outline', zoom: 15 },
    hamlet: { icon: 'home-group' },
    village: { icon: 'home-group', zoom: 13 },
    town: { icon: 'home-city-outline', zoom: 13 },
    city: { icon: 'city-variant-outline', zoom: 11 },
    county: { icon: 'map-outline', zoom: 8 },
    state: { icon: 'map-outline', zoom: 5 },
    country: { icon: 'flag-outline', zoom: 3 },
  }),
);

/** Returns `{ icon, label, zoom }` for any `kind`. */
export function describePlaceKind(kind) {
  const label = kind.charAt(0).toUpperCase() + kind.slice(1).replaceAll('_', ' ');
  return { icon: 'map-marker-outline', label, zoom: DEFAULT_ZOOM, ...PLACE_KINDS.get(kind) };
}

/** Returns "Peak · Clallam County, Washington". */
export function formatPlaceSubtitle({ kind, region }) {
  return [describePlaceKind(kind).label, region].filter(Boolean).join(' · ');
}
