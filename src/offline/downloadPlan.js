import { projectPosition, unprojectPoint } from '../geo/mercator.js';
import { countTiles } from '../geo/tiles.js';
import { coversPosition } from '../map/catalog/coverage.js';
import { DOWNLOADABLE_LAYERS, getLayer, resolveTileSource } from '../map/catalog/layerCatalog.js';
import { MIN_STORED_ZOOM } from './areaSelectors.js';

export const MAX_AREA_BYTES = 2_000_000_000;
/** Downloads leave this much space free, so that a recording can still be written. */
export const RESERVED_DISK_BYTES = 200_000_000;

/** The layers that the user chooses from. The others need only elevation, which every area has. */
export const OPTIONAL_LAYERS = DOWNLOADABLE_LAYERS.filter(
  ({ sourceIds }) => sourceIds[0] !== 'elevation',
);

/** The highest tile zoom of each detail level. */
const MAX_ZOOM_BY_DETAIL = { standard: 14, high: 16 };

// A map centred inside an area draws only stored tiles, so each zoom also stores half a screen
// around the area. Vector tiles are twice as wide as raster tiles.
const MARGIN_TILE_COUNTS = { raster: 2, 'raster-dem': 2, vector: 1 };

function addTileMargin([west, south, east, north], z, marginTileCount) {
  const margin = marginTileCount / 2 ** z;
  const shiftLatitude = (lat, offset) =>
    unprojectPoint({ x: 0.5, y: projectPosition({ lat, lon: 0 }).y + offset }).lat;
  return [
    west - margin * 360,
    shiftLatitude(south, margin),
    east + margin * 360,
    shiftLatitude(north, -margin),
  ];
}

function hasSourceData(source, [west, south, east, north]) {
  const lats = [south, (south + north) / 2, north];
  const lons = [west, (west + east) / 2, east];
  return (
    Boolean(source.url) &&
    lats.some((lat) => lons.some((lon) => coversPosition(source, { lat, lon })))
  );
}

/** Returns whether the main source of `layer` is configured and has data in `bbox`. */
export function isLayerAvailable(tileSources, layer, bbox) {
  return hasSourceData(resolveTileSource(tileSources, layer.sourceIds[0]), bbox);
}

function listSourceIds(layerIds) {
  const layerSourceIds = layerIds
    .map(getLayer)
    .flatMap(({ sourceIds, vectorStyle }) => (vectorStyle ? [...sourceIds, 'vector'] : sourceIds));
  return [...new Set([...layerSourceIds, 'elevation'])];
}

function planSource(sourceId, source, bbox, detail) {
  const minZoom = Math.max(source.minZoom, MIN_STORED_ZOOM);
  const maxZoom = Math.min(source.maxZoom, MAX_ZOOM_BY_DETAIL[detail]);
  const levels = Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => {
    const z = minZoom + index;
    return { sourceId, z, bounds: addTileMargin(bbox, z, MARGIN_TILE_COUNTS[source.type]) };
  });
  const tileCount = levels.reduce((sum, { bounds, z }) => sum + countTiles(bounds, z), 0);
  const { averageTileBytes, maxTileCount = Infinity, maxBytes = Infinity } = source.offline;
  const estimatedBytes = tileCount * averageTileBytes;
  const exceedsLimit = tileCount > maxTileCount || estimatedBytes > maxBytes;
  return { sourceId, maxZoom, levels, estimatedBytes, exceedsLimit };
}

function findRefusal(sourcePlans, estimatedBytes, freeBytes) {
  if (sourcePlans.length === 0) return 'noData';
  if (estimatedBytes > MAX_AREA_BYTES) return 'areaLimit';
  if (sourcePlans.some(({ exceedsLimit }) => exceedsLimit)) return 'providerLimit';
  return estimatedBytes > freeBytes - RESERVED_DISK_BYTES ? 'storage' : null;
}

/**
 * Returns `{ levels, maxZoomBySource, estimatedBytes, refusal }` for an area, without listing its
 * tiles. Each level is `{ sourceId, z, bounds }`. `refusal` is a key of FAILURES, or null when the
 * download may start.
 */
export function planDownload({ bbox, layers, detail }, { tileSources, freeBytes }) {
  const sourcePlans = listSourceIds(layers)
    .map((sourceId) => [sourceId, resolveTileSource(tileSources, sourceId)])
    .filter(([, source]) => hasSourceData(source, bbox))
    .map(([sourceId, source]) => planSource(sourceId, source, bbox, detail));
  const estimatedBytes = sourcePlans.reduce((sum, plan) => sum + plan.estimatedBytes, 0);
  return {
    levels: sourcePlans.flatMap(({ levels }) => levels),
    maxZoomBySource: Object.fromEntries(sourcePlans.map((plan) => [plan.sourceId, plan.maxZoom])),
    estimatedBytes,
    refusal: findRefusal(sourcePlans, estimatedBytes, freeBytes),
  };
}
