import { selectIsForeground, selectIsOnline } from '../../core/deviceSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { expandTileUrl, getTileKey, listTiles } from '../../geo/tiles.js';
import { selectAreaInUse } from '../../offline/areaSelectors.js';
import { selectCamera, selectVisibleBounds } from '../mapSlice.js';
import { getTileZoom, selectDrawnBaseMap, selectLayerProblem } from './layerAvailability.js';
import { resolveTileSource, TILE_OVERLAYS } from './layerCatalog.js';
import { selectActiveLayerIds } from './layersSlice.js';
import {
  selectRetryCounts,
  selectSourceRetryCount,
  setIsServerFailing,
} from './tileServerSlice.js';

// A tile of this zoom is about 110 km wide at latitude 45°.
const AREA_ZOOM = 8;
const MAX_SUCCESS_AGE_MS = 120_000;
const MAX_FAILURE_AGE_MS = 15_000;
const TIMEOUT_MS = 10_000;

const getTileAt = ({ lat, lon }, z) => listTiles([lon, lat, lon, lat], z)[0];

/** Returns the sources that the main map loads from a server. Slope reports its own failures. */
function listRemoteSourceIds(state, tileSources) {
  const camera = selectCamera(state);
  const activeIds = selectActiveLayerIds(state);
  const overlays = TILE_OVERLAYS.filter(({ id }) => id !== 'slope' && activeIds.includes(id));
  return [selectDrawnBaseMap(state, tileSources, camera), ...overlays]
    .filter((layer) => selectLayerProblem(state, tileSources, layer, camera) === null)
    .map(({ sourceIds }) => sourceIds[0])
    .filter((sourceId) => selectAreaInUse(state, sourceId, camera) === null);
}

/** Resolves with false when `url` returns a tile, or HTTP 404 for one that does not exist. */
async function detectFailure(requestHttp, url) {
  try {
    const options = { responseType: 'bytes', timeoutMs: TIMEOUT_MS };
    // Map servers and captive portals send error pages with HTTP 200.
    return /html|xml|json/i.test((await requestHttp(url, options)).contentType);
  } catch (error) {
    return error.status !== 404;
  }
}

/**
 * Finds tile servers that fail while the phone reports a connection, which MapLibre Native does not
 * report. When the camera rests, it requests the centre tile of each source whose last result is
 * for another area or has expired.
 */
export function createTileServerProbe({ store, tileSources, requestHttp, platform: { clock } }) {
  // `{ key, expiresAtMs }`; a pending probe does not expire.
  const probesBySourceId = new Map();

  async function probeSource(sourceId) {
    const camera = selectCamera(store.getState());
    const source = resolveTileSource(tileSources, sourceId);
    const areaKey = getTileKey(getTileAt(camera.center, AREA_ZOOM));
    const key = `${areaKey}#${selectSourceRetryCount(store.getState(), sourceId)}`;
    const previousProbe = probesBySourceId.get(sourceId);
    if (previousProbe?.key === key && clock.now() < previousProbe.expiresAtMs) return;

    const probe = { key, expiresAtMs: Infinity };
    probesBySourceId.set(sourceId, probe);
    const url = expandTileUrl(source.url, getTileAt(camera.center, getTileZoom(source, camera)));
    const isFailing = await detectFailure(requestHttp, url);
    probe.expiresAtMs = clock.now() + (isFailing ? MAX_FAILURE_AGE_MS : MAX_SUCCESS_AGE_MS);
    if (probesBySourceId.get(sourceId) !== probe) return;
    store.dispatch(setIsServerFailing({ sourceId, isFailing }));
  }

  function probeSources() {
    const state = store.getState();
    if (selectIsForeground(state) && selectVisibleBounds(state)) {
      listRemoteSourceIds(state, tileSources).forEach(probeSource);
    }
  }

  /** A result is void once the connection changes or the system has suspended the request. */
  function restartProbes() {
    const sourceIds = [...probesBySourceId.keys()];
    probesBySourceId.clear();
    sourceIds.forEach((sourceId) =>
      store.dispatch(setIsServerFailing({ sourceId, isFailing: false })),
    );
    probeSources();
  }

  return {
    start() {
      observeStore(store, selectCamera, probeSources);
      observeStore(store, selectActiveLayerIds, probeSources);
      observeStore(store, selectRetryCounts, probeSources);
      observeStore(store, selectIsOnline, restartProbes);
      observeStore(store, selectIsForeground, restartProbes);
    },
  };
}
