import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance.js';
import { getLayer } from '../map/catalog/layerCatalog.js';
import { formatCount, formatDistance, formatNumber } from '../ui/formatUnits.js';

/** Returns "0.4 MB", "38 MB" or "1.2 GB", in the decimal units that phones use for storage. */
export function formatBytes(byteCount) {
  const megabytes = byteCount / 1e6;
  if (megabytes >= 999.5) return `${formatNumber(megabytes / 1000, megabytes < 1e5 ? 1 : 0)} GB`;
  return `${formatNumber(megabytes, megabytes < 9.95 ? 1 : 0)} MB`;
}

/** Returns the width and height of `bbox`, such as "4.9 km × 7.4 km". */
export function formatDimensions([west, south, east, north], units) {
  const lonScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  return [(east - west) * lonScale, north - south]
    .map((degrees) => formatDistance(degrees * METRES_PER_DEGREE, units))
    .join(' × ');
}

export function formatLayerTitles(layerIds) {
  return layerIds.map((layerId) => getLayer(layerId).title).join(', ');
}

export function formatProgress({ completedCount, tileCount }) {
  return `${Math.floor((100 * completedCount) / tileCount)}%`;
}

/** Returns "2 areas · 84 MB". */
export function formatAreaTotals(areas) {
  const totalBytes = areas.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return `${formatCount(areas.length, 'area')} · ${formatBytes(totalBytes)}`;
}
