import { UNITED_STATES } from './coverage.js';

export const FONTS = {
  regular: 'Noto Sans Regular',
  bold: 'Noto Sans Bold',
  italic: 'Noto Sans Italic',
};

/** Every font stack that a map layer may name. */
export const MAP_FONTS = Object.values(FONTS);

const USGS_NOTICE =
  'Map services and data available from U.S. Geological Survey, National Geospatial Program.';

/**
 * Zooms are tile zooms. `region` limits the data to an area, except at and below
 * `worldwideMaxZoom`. `offline` holds the size estimate and the provider's limits per download.
 */
const TILE_SOURCES = {
  topo: {
    type: 'raster',
    maxZoom: 16,
    region: UNITED_STATES,
    credit: { title: 'Topographic maps', shortName: 'USGS', notice: USGS_NOTICE },
    offline: { averageTileBytes: 22_000 },
  },
  satellite: {
    type: 'raster',
    maxZoom: 16,
    region: UNITED_STATES,
    worldwideMaxZoom: 8,
    credit: {
      title: 'Imagery',
      shortName: 'USGS',
      notice: `Imagery from USDA and USGS. ${USGS_NOTICE}`,
    },
    offline: { averageTileBytes: 26_000 },
  },
  nautical: {
    type: 'raster',
    maxZoom: 16,
    region: UNITED_STATES,
    credit: {
      title: 'Nautical charts',
      shortName: 'NOAA',
      notice: 'NOAA Office of Coast Survey. Not for navigation.',
    },
    offline: { averageTileBytes: 10_000 },
  },
  streams: {
    type: 'raster',
    maxZoom: 16,
    region: UNITED_STATES,
    credit: { title: 'Streams and rivers', shortName: 'USGS', notice: USGS_NOTICE },
    offline: { averageTileBytes: 5000 },
  },
  watersheds: {
    type: 'raster',
    maxZoom: 14,
    region: UNITED_STATES,
    credit: { title: 'Watersheds', shortName: 'USGS', notice: USGS_NOTICE },
    offline: { averageTileBytes: 4000 },
  },
  vector: {
    type: 'vector',
    maxZoom: 14,
    credit: {
      title: 'Roads, trails and names',
      shortName: '©\u00a0OSM',
      notice: 'OpenFreeMap © OpenMapTiles. Data © OpenStreetMap contributors.',
    },
    offline: { averageTileBytes: 16_000, maxTileCount: 3000, maxBytes: 50_000_000 },
  },
  elevation: {
    type: 'raster-dem',
    maxZoom: 13,
    credit: {
      title: 'Elevation',
      shortName: 'USGS',
      notice:
        '3DEP, GMTED2010 and SRTM terrain data courtesy of the U.S. Geological Survey; ETOPO1: NOAA. ' +
        'Outside the United States: ArcticDEM, Geoscience Australia, DGM Österreich, the Government ' +
        'of Canada, Copernicus EU-DEM, INEGI, LINZ, Kartverket and the UK Environment Agency.',
    },
    offline: { averageTileBytes: 100_000 },
  },
};

const SOURCE_DEFAULTS = { minZoom: 0, bounds: [-180, -85.051129, 180, 85.051129] };

/**
 * Returns `{ url, type, minZoom, maxZoom, bounds, region?, credit, offline }`. Fields of the
 * configured `tileSources[sourceId]` override the catalog's; `url` is empty when it is not set.
 */
export function resolveTileSource(tileSources, sourceId) {
  return { ...SOURCE_DEFAULTS, ...TILE_SOURCES[sourceId], ...tileSources[sourceId] };
}

/**
 * A layer cannot be drawn without its first source, and an offline area stores all its `sourceIds`.
 * `vectorStyle` names the OpenStreetMap style that a base map draws.
 */
export const BASE_MAPS = [
  {
    id: 'topo',
    title: 'Topo',
    description: 'USGS topographic maps of the United States',
    icon: 'terrain',
    sourceIds: ['topo'],
  },
  {
    id: 'satellite',
    title: 'Satellite',
    description: 'Aerial imagery of the United States, with trails',
    icon: 'satellite-variant',
    sourceIds: ['satellite'],
    vectorStyle: 'imagery',
    isDark: true,
  },
  {
    id: 'outdoor',
    title: 'Outdoor',
    description: 'OpenStreetMap trails and relief, worldwide',
    icon: 'hiking',
    sourceIds: ['vector', 'elevation'],
    vectorStyle: 'outdoor',
  },
  {
    id: 'street',
    title: 'Street',
    description: 'OpenStreetMap roads and towns, worldwide',
    icon: 'road-variant',
    sourceIds: ['vector'],
    vectorStyle: 'street',
  },
  {
    id: 'nautical',
    title: 'Nautical',
    description: 'NOAA charts of U.S. coasts and the Great Lakes',
    warning: 'Not for navigation',
    icon: 'anchor',
    sourceIds: ['nautical'],
    vectorStyle: 'underlay',
  },
];

/** `minMapZoom` is the camera zoom below which an overlay is not drawn. */
export const TILE_OVERLAYS = [
  {
    id: 'slope',
    title: 'Slope angle',
    subtitle: 'For planning only',
    icon: 'angle-acute',
    defaultOpacity: 0.5,
    sourceIds: ['elevation'],
    minMapZoom: 11.5,
  },
  {
    id: 'hillshade',
    title: 'Hillshade',
    subtitle: 'Relief from sun and shadow',
    icon: 'image-filter-hdr',
    defaultOpacity: 0.6,
    sourceIds: ['elevation'],
  },
  {
    id: 'streams',
    title: 'Streams and rivers',
    subtitle: 'United States',
    icon: 'waves',
    defaultOpacity: 1,
    sourceIds: ['streams'],
  },
  {
    id: 'watersheds',
    title: 'Watersheds',
    subtitle: 'United States',
    icon: 'water-outline',
    defaultOpacity: 0.8,
    sourceIds: ['watersheds'],
  },
];

export const DOWNLOADABLE_LAYERS = [...BASE_MAPS, ...TILE_OVERLAYS];

export const getLayer = (layerId) => DOWNLOADABLE_LAYERS.find(({ id }) => id === layerId);
