import { selectAreaInUse } from '../../offline/areaSelectors.js';
import { moveCamera, selectCamera } from '../mapSlice.js';
import { retrySlopeTiles, selectHasSlopeStatus } from '../slope/slopeSlice.js';
import {
  getMinMapZoom,
  selectDrawnBaseMap,
  selectLayerProblem,
  selectStoredBaseMap,
} from './layerAvailability.js';
import { getLayer, resolveTileSource, TILE_OVERLAYS } from './layerCatalog.js';
import { selectBaseMapId, selectOverlayOpacity, setBaseMap } from './layersSlice.js';
import { retryTileSource, selectIsServerFailing } from './tileServerSlice.js';

// A notice is `{ icon, message, actionLabel?, action? }`, where `action` is a Redux action.

const ZOOM_MARGIN = 0.5;

/** Returns the notice fields that switch from `layer` to a downloaded base map, or null. */
function selectStoredMapAction(state, layer, camera) {
  const baseMap = TILE_OVERLAYS.includes(layer) ? null : selectStoredBaseMap(state, camera);
  return baseMap ? { actionLabel: `Use ${baseMap.title}`, action: setBaseMap(baseMap.id) } : null;
}

function selectOfflineNotice(state, layer, camera) {
  return {
    icon: 'cloud-off-outline',
    message: `Offline — ${layer.title} not downloaded here`,
    ...selectStoredMapAction(state, layer, camera),
  };
}

function selectServerNotice(state, layer, camera) {
  const [sourceId] = layer.sourceIds;
  if (!selectIsServerFailing(state, sourceId) || selectAreaInUse(state, sourceId, camera)) {
    return null;
  }
  return {
    icon: 'cloud-alert-outline',
    message: `${layer.title} is not loading`,
    actionLabel: 'Reload',
    action: retryTileSource(sourceId),
    ...selectStoredMapAction(state, layer, camera),
  };
}

function createZoomNotice(tileSources, layer, { center }) {
  const source = resolveTileSource(tileSources, layer.sourceIds[0]);
  return {
    icon: 'magnify-plus-outline',
    message: `Zoom in to see ${layer.title}`,
    actionLabel: 'Zoom',
    action: moveCamera({ center, zoom: getMinMapZoom(layer, source) + ZOOM_MARGIN }),
  };
}

/** `replacement` is the base map that is drawn instead of `layer`, if any. */
function selectLayerNotice(state, tileSources, layer, replacement) {
  const camera = selectCamera(state);
  const suffix = replacement ? `. Showing ${replacement.title}.` : '';
  switch (selectLayerProblem(state, tileSources, layer, camera)) {
    case 'unconfigured':
      return { icon: 'layers-off-outline', message: `${layer.title} is unavailable${suffix}` };
    case 'coverage':
      return {
        icon: 'map-marker-off-outline',
        message: `No ${layer.title} data here${suffix}`,
      };
    case 'zoom':
      return createZoomNotice(tileSources, layer, camera);
    case 'offline':
      // Slope has a cache of its own, and reports the tiles that are really missing.
      return layer.id === 'slope' ? null : selectOfflineNotice(state, layer, camera);
    default:
      return layer.id === 'slope' ? null : selectServerNotice(state, layer, camera);
  }
}

const SLOPE_FAILURE_NOTICE = {
  icon: 'texture-box',
  message: 'No slope data in hatched areas',
  actionLabel: 'Retry',
  action: retrySlopeTiles(),
};

/** Returns what the main map must say about its layers, most important first. */
export function selectLayerNotices(state, tileSources) {
  const chosenBaseMap = getLayer(selectBaseMapId(state));
  const drawnBaseMap = selectDrawnBaseMap(state, tileSources, selectCamera(state));
  const replacement = drawnBaseMap === chosenBaseMap ? null : drawnBaseMap;
  const overlays = TILE_OVERLAYS.filter(({ id }) => selectOverlayOpacity(state, id) !== null);
  return [
    drawnBaseMap.warning && { icon: 'alert-outline', message: drawnBaseMap.warning },
    selectLayerNotice(state, tileSources, chosenBaseMap, replacement),
    replacement && selectLayerNotice(state, tileSources, replacement),
    selectHasSlopeStatus(state, 'failed') && SLOPE_FAILURE_NOTICE,
    ...overlays.map((overlay) => selectLayerNotice(state, tileSources, overlay)),
  ].filter(Boolean);
}
