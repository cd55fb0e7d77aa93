import { createTileSources } from '../../dev/tileSources.js';
import { createStore } from '../../src/app/createStore.js';
import { deviceSlice, setIsForeground } from '../../src/core/deviceSlice.js';
import { noticeSlice } from '../../src/core/noticeSlice.js';
import { createHttpRequester } from '../../src/core/requestHttp.js';
import { offlineSlice, selectAreas } from '../../src/offline/offlineSlice.js';
import { createOfflineAreas } from '../../src/offline/services/offlineAreas.js';
import { createOfflineTiles } from '../../src/offline/services/offlineTiles.js';
import { createFakeClock, createFakePlatform } from '../fakes/fakePlatform.js';
import { createMemoryBackend } from '../fakes/fakeStorage.js';
import { createFakeTileServer } from '../fakes/fakeTileServer.js';
import { START_MS } from './fixtures.js';

/** Starts the offline controllers on fakes. To simulate a new process, pass the previous `backend`. */
export async function startOfflineAreas({
  backend = createMemoryBackend(),
  isForeground = true,
} = {}) {
  const server = createFakeTileServer();
  const store = createStore([deviceSlice, noticeSlice, offlineSlice]);
  const platform = createFakePlatform({ backend, clock: createFakeClock(() => START_MS) });
  const runtime = {
    store,
    platform,
    requestHttp: createHttpRequester({ fetch: server.fetch }),
    tileSources: createTileSources('test://tiles'),
  };
  store.dispatch(setIsForeground(isForeground));
  const controller = createOfflineAreas(runtime);
  await controller.start();
  return {
    ...runtime,
    ...controller,
    ...createOfflineTiles(runtime),
    backend,
    server,
    getAreas: () => selectAreas(store.getState()),
    listPaths: (text) => [...backend.values.keys()].filter((path) => path.includes(text)),
  };
}
