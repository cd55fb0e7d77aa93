import { selectIsOnline } from '../../core/deviceSlice.js';
import { selectAreaInUse } from '../../offline/areaSelectors.js';
import { coversPosition } from './coverage.js';
import { BASE_MAPS, getLayer, resolveTileSource } from './layerCatalog.js';
import { selectBaseMapId } from './layersSlice.js';

const WORLDWIDE_BASE_MAP = getLayer('outdoor');

// A 256-pixel tile of zoom z is drawn from camera zoom z - 1.5, and a vector tile from zoom z.
const getZoomOffset = ({ type }) => (type === 'vector' ? 0 : 1.5);

export function getMinMapZoom(layer, source) {
  return layer.minMapZoom ?? source.minZoom - getZoomOffset(source);
}

/** Returns the zoom of the tiles that the map requests from `source` at `camera`. */
export function getTileZoom(source, { zoom }) {
  return Math.min(source.maxZoom, Math.max(0, Math.floor(zoom + getZoomOffset(source))));
}

function coversCamera(source, { center, zoom }) {
  const isWorldwide = zoom + getZoomOffset(source) < source.worldwideMaxZoom + 1;
  return coversPosition(isWorldwide ? { bounds: source.bounds } : source, center);
}

/**
 * Returns why `layer` may draw nothing at `camera`: 'unconfigured', 'coverage', 'zoom' or
 * 'offline'. Returns null when it is available.
 */
export function selectLayerProblem(state, tileSources, layer, camera) {
  const [sourceId] = layer.sourceIds;
  const source = resolveTileSource(tileSources, sourceId);
  const isStored = selectAreaInUse(state, sourceId, camera) !== null;
  if (!source.url && !isStored) return 'unconfigured';
  if (!coversCamera(source, camera)) return 'coverage';
  if (camera.zoom < getMinMapZoom(layer, source)) return 'zoom';
  return isStored || selectIsOnline(state) ? null : 'offline';
}

const hasNoData = (problem) => problem === 'unconfigured' || problem === 'coverage';

/** Returns the chosen base map, or Outdoor where only Outdoor has data. */
export function selectDrawnBaseMap(state, tileSources, camera) {
  const chosenBaseMap = getLayer(selectBaseMapId(state));
  const isReplaced =
    hasNoData(selectLayerProblem(state, tileSources, chosenBaseMap, camera)) &&
    !hasNoData(selectLayerProblem(state, tileSources, WORLDWIDE_BASE_MAP, camera));
  return isReplaced ? WORLDWIDE_BASE_MAP : chosenBaseMap;
}

/** Returns a base map whose tiles are stored for `camera`, or undefined. */
export function selectStoredBaseMap(state, camera) {
  return BASE_MAPS.find(({ sourceIds }) => selectAreaInUse(state, sourceIds[0], camera));
}
