import { createFakeTileServer, RESPONSE_DELAY_MS } from '../../../test/fakes/fakeTileServer.js';
import { createStore, restoreSlice } from '../../app/createStore.js';
import { deviceSlice, setIsForeground, setIsOnline } from '../../core/deviceSlice.js';
import { createHttpRequester } from '../../core/requestHttp.js';
import { offsetPosition } from '../../geo/distance.js';
import { offlineSlice } from '../../offline/offlineSlice.js';
import { mapSlice, setCamera } from '../mapSlice.js';
import { slopeSlice } from '../slope/slopeSlice.js';
import { getLayer } from './layerCatalog.js';
import { layersSlice, showOverlay } from './layersSlice.js';
import { selectLayerNotices } from './selectLayerNotices.js';
import { createTileServerProbe } from './tileServerProbe.js';
import { tileServerSlice } from './tileServerSlice.js';

const DENVER = { lat: 39.74, lon: -104.99 };
const TILE_SOURCES = { topo: { url: 'topo/{z}/{x}/{y}' }, streams: { url: 'streams/{z}/{x}/{y}' } };

const moveEast = (eastM) =>
  setCamera({ center: offsetPosition(DENVER, eastM, 0), zoom: 13, bearing: 0, bounds: [] });
const storeArea = (sourceId) => {
  const area = { state: 'ready', bbox: [-106, 39, -104, 40], maxZoomBySource: { [sourceId]: 15 } };
  return restoreSlice({ sliceName: offlineSlice.name, fields: { areas: [area] } });
};

function failConnection() {
  throw new TypeError('Network request failed');
}

function startProbe(respond = () => null) {
  const server = Object.assign(createFakeTileServer(), { respond });
  const slices = [deviceSlice, layersSlice, mapSlice, offlineSlice, slopeSlice, tileServerSlice];
  const store = createStore(slices);
  store.dispatch(setIsForeground(true));
  createTileServerProbe({
    store,
    tileSources: TILE_SOURCES,
    requestHttp: createHttpRequester(server),
    platform: { clock: Date },
  }).start();

  /** Resolves with the map's notices once the server has answered. */
  async function dispatchActions(...actions) {
    actions.forEach(store.dispatch);
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
    return selectLayerNotices(store.getState(), TILE_SOURCES);
  }

  return { server, dispatchActions };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['HTTP 503', () => ({ status: 503 })],
  ['an error page with HTTP 200', () => ({ contentType: 'text/html' })],
  ['a connection failure', failConnection],
])('%s gives a notice', async (description, respond) => {
  const notices = await startProbe(respond).dispatchActions(moveEast(0));

  expect(notices).toMatchObject([{ message: 'Topo is not loading', actionLabel: 'Reload' }]);
});

test.each([200, 404])('HTTP %d gives no notice', async (status) => {
  expect(await startProbe(() => ({ status })).dispatchActions(moveEast(0))).toEqual([]);
});

test('a failing overlay is named', async () => {
  const { dispatchActions } = startProbe((url) => url.startsWith('streams') && { status: 500 });

  const notices = await dispatchActions(moveEast(0), showOverlay(getLayer('streams')));

  expect(notices).toMatchObject([{ message: 'Streams and rivers is not loading' }]);
});

test('panning inside an area makes one request, for the centre tile', async () => {
  const { server, dispatchActions } = startProbe();

  for (const eastM of [0, 500, 5000]) await dispatchActions(moveEast(eastM));

  expect(server.urls).toEqual(['topo/14/3413/6218']);
});

test('a server that fails later is noticed after the result expires', async () => {
  const { server, dispatchActions } = startProbe();
  await dispatchActions(moveEast(0));
  server.respond = () => ({ status: 503 });

  jest.advanceTimersByTime(120_000);

  expect(await dispatchActions(moveEast(500))).toHaveLength(1);
});

test('Reload requests the tile again', async () => {
  const { server, dispatchActions } = startProbe(() => ({ status: 503 }));
  const [{ action }] = await dispatchActions(moveEast(0));
  expect(await dispatchActions(action)).toHaveLength(1);

  server.respond = () => null;

  expect(await dispatchActions(action)).toEqual([]);
  expect(server.urls).toHaveLength(3);
});

test('the notice offers a base map that is downloaded', async () => {
  const { dispatchActions } = startProbe(() => ({ status: 503 }));

  const notices = await dispatchActions(storeArea('satellite'), moveEast(0));

  expect(notices).toMatchObject([{ actionLabel: 'Use Satellite' }]);
});

test.each([
  ['offline', setIsOnline(false)],
  ['in the background', setIsForeground(false)],
  ['inside a downloaded area', storeArea('topo')],
])('makes no request %s', async (description, action) => {
  const { server, dispatchActions } = startProbe();

  await dispatchActions(action, moveEast(0));

  expect(server.urls).toEqual([]);
});
