import { createFakeFiles, createMemoryBackend } from '../../../test/fakes/fakeStorage.js';
import {
  createGrid,
  createPlane,
  encodeTerrariumPng,
  getPixelPosition,
  SAMPLE_TILE,
} from '../../../test/helpers/elevationTiles.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import { createStore } from '../../app/createStore.js';
import { deviceSlice, setIsForeground, setIsOnline } from '../../core/deviceSlice.js';
import { RequestError } from '../../core/requestHttp.js';
import { offlineSlice } from '../../offline/offlineSlice.js';
import { getLayer } from '../catalog/layerCatalog.js';
import { hideOverlay, layersSlice, showOverlay } from '../catalog/layersSlice.js';
import { mapSlice, setCamera } from '../mapSlice.js';
import { createSlopeController } from './slopeController.js';
import { MAX_CACHED_IMAGE_COUNT } from './slopeImageLoader.js';
import {
  retrySlopeTiles,
  selectHasSlopeStatus,
  selectSlopeEntries,
  slopeSlice,
} from './slopeSlice.js';
import { createTerrainController } from './terrainController.js';

const TILE_PNG = encodeTerrariumPng(createGrid(createPlane(38)));
const respondWithTile = async () => ({ body: TILE_PNG });
const rejectRequest = (url) => Promise.reject(new RequestError('network', `${url} is unreachable`));

function startRuntime({ backend = createMemoryBackend(), storedTile = null } = {}) {
  const runtime = {
    store: createStore([deviceSlice, layersSlice, mapSlice, offlineSlice, slopeSlice]),
    platform: { files: createFakeFiles(backend) },
    tileSources: { elevation: { url: '{z}/{x}/{y}' } },
    offlineTiles: { readTile: async () => storedTile },
    requestHttp: jest.fn(respondWithTile),
  };
  runtime.terrain = createTerrainController(runtime);
  createSlopeController(runtime).start();
  runtime.store.dispatch(setIsForeground(true));
  runtime.store.dispatch(showOverlay(getLayer('slope')));
  return runtime;
}

/** Moves the camera to a view inside the tile `columnOffset` columns east of SAMPLE_TILE. */
function showTile({ store }, { columnOffset = 0, zoom = 15 } = {}) {
  const southWest = getPixelPosition(256 * columnOffset + 50, 200);
  const northEast = getPixelPosition(256 * columnOffset + 200, 50);
  const bounds = [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
  store.dispatch(setCamera({ center: southWest, zoom, bearing: 0, bounds }));
}

async function waitForEntries({ store }) {
  await waitUntil(() => !selectHasSlopeStatus(store.getState(), 'loading'));
  return selectSlopeEntries(store.getState());
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test.each([11.5, 17])('computes from zoom-13 tiles at map zoom %d', async (zoom) => {
  const runtime = startRuntime();

  showTile(runtime, { zoom });

  const [entry] = await waitForEntries(runtime);
  expect(entry).toMatchObject({ tile: SAMPLE_TILE, status: 'ready', isComplete: true });
  expect(await runtime.platform.files.hasFile(entry.path)).toBe(true);
});

test('draws nothing below map zoom 11.5', async () => {
  const runtime = startRuntime();

  showTile(runtime, { zoom: 11.4 });

  expect(await waitForEntries(runtime)).toEqual([]);
});

test('removes every image when the overlay is turned off', async () => {
  const runtime = startRuntime();
  showTile(runtime);
  await waitForEntries(runtime);

  runtime.store.dispatch(hideOverlay('slope'));

  expect(await waitForEntries(runtime)).toEqual([]);
});

test('requests each elevation tile once for two adjacent images', async () => {
  const runtime = startRuntime();
  showTile(runtime);
  await waitForEntries(runtime);

  showTile(runtime, { columnOffset: 1 });

  await waitForEntries(runtime);
  expect(runtime.requestHttp).toHaveBeenCalledTimes(12);
});

test('reuses a stored image after a restart', async () => {
  const backend = createMemoryBackend();
  const firstRuntime = startRuntime({ backend });
  showTile(firstRuntime);
  await waitForEntries(firstRuntime);
  const runtime = startRuntime({ backend });

  showTile(runtime);

  expect(await waitForEntries(runtime)).toMatchObject([{ status: 'ready' }]);
  expect(runtime.requestHttp).not.toHaveBeenCalled();
});

test('clears a full image cache', async () => {
  const paths = Array.from({ length: MAX_CACHED_IMAGE_COUNT + 1 }, (_, x) => `cache/slope-1/${x}`);
  const backend = createMemoryBackend(paths.map((path) => [path, '']));
  const runtime = startRuntime({ backend });

  showTile(runtime);

  await waitForEntries(runtime);
  expect(backend.values.size).toBe(1);
});

test('prefers the tiles of an offline area to the network', async () => {
  const runtime = startRuntime({ storedTile: TILE_PNG });

  showTile(runtime);

  expect(await waitForEntries(runtime)).toMatchObject([{ status: 'ready' }]);
  expect(runtime.requestHttp).not.toHaveBeenCalled();
});

test('draws a stored tile while the requests for its adjacent tiles hang', async () => {
  const runtime = startRuntime();
  runtime.offlineTiles.readTile = async (sourceId, { x }) =>
    x === SAMPLE_TILE.x ? TILE_PNG : null;
  runtime.requestHttp.mockImplementation(() => new Promise(() => {}));

  showTile(runtime);

  expect(await waitForEntries(runtime)).toMatchObject([{ status: 'ready', isComplete: false }]);
  expect(await runtime.terrain.readSlopes([getPixelPosition(9, 9)])).toEqual([
    expect.closeTo(38, 0),
  ]);
});

test('does not compute a tile that left the view', async () => {
  const backend = createMemoryBackend();
  const runtime = startRuntime({ backend });

  showTile(runtime);
  showTile(runtime, { columnOffset: 5 });

  const [entry] = await waitForEntries(runtime);
  expect([...backend.values.keys()]).toEqual([entry.path]);
  expect(runtime.requestHttp).toHaveBeenCalledTimes(9);
});

test.each([
  ['a failed request', rejectRequest],
  ['an error page with status 200', async () => ({ body: new TextEncoder().encode('<Error/>') })],
])('marks a tile as failed after %s, until Retry', async (name, requestHttp) => {
  const runtime = startRuntime();
  runtime.requestHttp.mockImplementation(requestHttp);
  showTile(runtime);
  expect(await waitForEntries(runtime)).toMatchObject([{ status: 'failed' }]);

  runtime.requestHttp.mockImplementation(respondWithTile);
  runtime.store.dispatch(retrySlopeTiles());

  expect(await waitForEntries(runtime)).toMatchObject([{ status: 'ready' }]);
});

test('marks a tile as failed when its image cannot be stored', async () => {
  const backend = { ...createMemoryBackend(), set: () => Promise.reject(new Error('disk full')) };
  const runtime = startRuntime({ backend });

  showTile(runtime);

  expect(await waitForEntries(runtime)).toMatchObject([{ status: 'failed' }]);
});

test('loads a failed tile when the connection returns', async () => {
  const runtime = startRuntime();
  runtime.store.dispatch(setIsOnline(false));
  showTile(runtime);
  expect(await waitForEntries(runtime)).toMatchObject([{ status: 'failed' }]);

  runtime.store.dispatch(setIsOnline(true));

  expect(await waitForEntries(runtime)).toMatchObject([{ status: 'ready' }]);
});

test('does not cache an image whose adjacent tile was missing', async () => {
  const backend = createMemoryBackend();
  const firstRuntime = startRuntime({ backend });
  firstRuntime.requestHttp.mockImplementation((url) =>
    url === '13/1288/2854' ? rejectRequest(url) : respondWithTile(),
  );
  showTile(firstRuntime);
  expect(await waitForEntries(firstRuntime)).toMatchObject([{ isComplete: false }]);
  const runtime = startRuntime({ backend });

  showTile(runtime);

  expect(await waitForEntries(runtime)).toMatchObject([{ isComplete: true }]);
  expect(runtime.requestHttp).toHaveBeenCalledTimes(9);
});

test('an unreachable elevation server gives null, not a rejection', async () => {
  const { requestHttp, terrain } = startRuntime();
  requestHttp.mockImplementation(rejectRequest);

  expect(await terrain.readElevations([getPixelPosition(9, 9)])).toEqual([null]);
  expect(await terrain.readSlopes([getPixelPosition(9, 9)])).toEqual([null]);
});
