import { createMemoryBackend } from '../../../test/fakes/fakeStorage.js';
import {
  getDefaultResponse,
  PNG_BYTES,
  RESPONSE_DELAY_MS,
} from '../../../test/fakes/fakeTileServer.js';
import { startOfflineAreas } from '../../../test/helpers/startOfflineAreas.js';
import { setIsForeground, setIsOnline } from '../../core/deviceSlice.js';
import { listTiles } from '../../geo/tiles.js';
import { getAreaRecordPath } from '../offlinePaths.js';
import { selectUnreadableAreaIds } from '../offlineSlice.js';

const BBOX = [-123.42, 47.745, -123.41, 47.755];
const AREA_FIELDS = { name: 'Kestrel', bbox: BBOX, layers: ['topo'], detail: 'standard' };
const [CENTER_TILE] = listTiles(BBOX, 13);

async function runDownload(app, fields) {
  await app.createArea({ ...AREA_FIELDS, ...fields });
  await jest.runAllTimersAsync();
  return app.getAreas().at(-1);
}

async function startPartialDownload(app) {
  await app.createArea(AREA_FIELDS);
  await jest.advanceTimersByTimeAsync(50 * RESPONSE_DELAY_MS);
  return app.getAreas()[0];
}

function rejectConnection() {
  throw new TypeError('Network request failed');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.clearAllTimers());

test('stores the chosen layer and elevation, and reports their size', async () => {
  const app = await startOfflineAreas();

  const area = await runDownload(app);

  expect(area).toMatchObject({
    state: 'ready',
    sizeBytes: area.tileCount * PNG_BYTES.length,
    maxZoomBySource: { topo: 14, elevation: 13 },
  });
  expect(await app.readTile('topo', CENTER_TILE)).toEqual(PNG_BYTES);
  expect(await app.readTile('elevation', CENTER_TILE)).toEqual(PNG_BYTES);
  expect(await app.readTile('satellite', CENTER_TILE)).toBeNull();
});

test('leaves a file for every glyph range, empty where none was downloaded', async () => {
  const app = await startOfflineAreas();

  await runDownload(app);

  const readRange = (range) =>
    app.platform.files.readBytes(`documents/offline/glyphs/Noto Sans Bold/${range}.pbf`);
  expect(app.listPaths('/Noto Sans Bold/')).toHaveLength(256);
  expect(await readRange('0-255')).toHaveLength(2);
  expect(await readRange('19968-20223')).toHaveLength(0);
});

test('downloads one area at a time with four parallel requests', async () => {
  const app = await startOfflineAreas();

  await app.createArea(AREA_FIELDS);
  await app.createArea(AREA_FIELDS);
  expect(app.getAreas().map(({ state }) => state)).toEqual(['downloading', 'queued']);
  await jest.runAllTimersAsync();

  expect(app.getAreas().map(({ state }) => state)).toEqual(['ready', 'ready']);
  expect(app.server.maxActiveCount).toBe(4);
});

test.each([
  ['HTTP 404', { status: 404 }],
  ['an empty body', { body: new Uint8Array() }],
])('treats %s as an absent tile', async (_, response) => {
  const app = await startOfflineAreas();
  app.server.respond = (url) => url.includes('/topo/13/') && response;

  const area = await runDownload(app);

  expect(area.state).toBe('ready');
  expect(app.listPaths('/topo/13/')).toEqual([]);
});

test.each([
  ['HTTP 500', { status: 500 }],
  ['an XML error with HTTP 200', { contentType: 'text/xml' }],
  ['an error labelled as an image', { contentType: 'image/png', body: Uint8Array.of(0x7b, 0x7d) }],
])('fails on %s and does not store it', async (_, response) => {
  const app = await startOfflineAreas();
  app.server.respond = (url) => url.includes('/topo/13/') && response;

  const area = await runDownload(app);

  expect(area).toMatchObject({ state: 'failed', failure: 'server' });
  expect(app.listPaths('/topo/13/')).toEqual([]);
});

test('fails when every tile is absent, and starts over on retry', async () => {
  const app = await startOfflineAreas();
  app.server.respond = () => ({ status: 404 });
  const area = await runDownload(app);
  expect(area.failure).toBe('noData');

  app.server.respond = () => null;
  app.retryArea(area.id);
  await jest.runAllTimersAsync();

  expect(app.getAreas()[0].state).toBe('ready');
});

test('retries a request that fails once', async () => {
  const app = await startOfflineAreas();
  app.server.respond = () => app.server.urls.length <= 4 && { status: 503 };

  expect((await runDownload(app)).state).toBe('ready');
});

test('waits while offline and resumes when the connection returns', async () => {
  const app = await startOfflineAreas();
  await startPartialDownload(app);

  app.store.dispatch(setIsOnline(false));
  await jest.runAllTimersAsync();
  expect(app.getAreas()[0].state).toBe('queued');
  app.store.dispatch(setIsOnline(true));
  await jest.runAllTimersAsync();

  const [area] = app.getAreas();
  expect(area).toMatchObject({ state: 'ready', sizeBytes: area.tileCount * PNG_BYTES.length });
});

test('resumes when the connection returns before the download has stopped', async () => {
  const app = await startOfflineAreas();
  await startPartialDownload(app);

  app.store.dispatch(setIsOnline(false));
  app.store.dispatch(setIsOnline(true));
  await jest.runAllTimersAsync();

  expect(app.getAreas()[0].state).toBe('ready');
});

test('resumes after an unreachable server when the app returns to the foreground', async () => {
  const app = await startOfflineAreas();
  app.server.respond = rejectConnection;
  expect((await runDownload(app)).failure).toBe('network');

  app.server.respond = () => null;
  app.store.dispatch(setIsForeground(false));
  app.store.dispatch(setIsForeground(true));
  await jest.runAllTimersAsync();

  expect(app.getAreas()[0].state).toBe('ready');
});

test('resumes after a restart without repeating saved batches', async () => {
  const firstApp = await startOfflineAreas();
  const { completedCount, tileCount } = await startPartialDownload(firstApp);
  jest.clearAllTimers();

  const app = await startOfflineAreas({ backend: firstApp.backend });
  await jest.runAllTimersAsync();

  expect(completedCount).toBeGreaterThan(0);
  expect(app.server.urls).toHaveLength(tileCount - completedCount);
  expect(app.listPaths('/topo/').length + app.listPaths('/elevation/').length).toBe(tileCount);
  expect(app.getAreas()[0].sizeBytes).toBe(tileCount * PNG_BYTES.length);
});

test('starts no download in a process that has no UI', async () => {
  const firstApp = await startOfflineAreas();
  await startPartialDownload(firstApp);
  jest.clearAllTimers();

  const app = await startOfflineAreas({ backend: firstApp.backend, isForeground: false });
  await jest.runAllTimersAsync();

  expect(app.server.urls).toEqual([]);
});

test('leaves no file after a download is cancelled', async () => {
  const app = await startOfflineAreas();
  const area = await startPartialDownload(app);

  await Promise.all([app.deleteArea(area.id), jest.runAllTimersAsync()]);
  await jest.runAllTimersAsync();

  expect(app.getAreas()).toEqual([]);
  expect(app.listPaths('offline')).toEqual([]);
});

test('keeps the glyphs while another area remains', async () => {
  const app = await startOfflineAreas();
  const area = await runDownload(app);
  await runDownload(app);

  await app.deleteArea(area.id);

  expect(app.listPaths(area.id)).toEqual([]);
  expect(app.listPaths('/glyphs/')).toHaveLength(3 * 256);
});

test('refuses an oversized area before any request', async () => {
  const app = await startOfflineAreas();

  const creation = app.createArea({ ...AREA_FIELDS, bbox: [-126, 45, -120, 50], detail: 'high' });

  await expect(creation).rejects.toMatchObject({ reason: 'areaLimit' });
  expect(app.server.urls).toEqual([]);
});

test.each([
  ['areaLimit', 'topo', 2_000_000_000],
  ['providerLimit', 'vector', 50_000_000],
])(
  'stops at the %s when %s tiles are larger than estimated',
  async (failure, sourceId, maxBytes) => {
    const app = await startOfflineAreas();
    const body = new Uint8Array(maxBytes / 50);
    body.set(getDefaultResponse(`/${sourceId}/`).body);
    app.server.respond = (url) => url.includes(`/${sourceId}/`) && { body };

    const area = await runDownload(app, { layers: ['topo', 'street'] });

    expect(area).toMatchObject({ state: 'failed', failure });
    expect(app.listPaths(`/${sourceId}/`)).toHaveLength(50);
  },
);

test('stops before the disk is full', async () => {
  const app = await startOfflineAreas();
  await startPartialDownload(app);

  app.platform.files.getFreeBytes = async () => 100_000_000;
  await jest.runAllTimersAsync();

  expect(app.getAreas()[0]).toMatchObject({ state: 'failed', failure: 'storage' });
});

test('fails when writes are rejected, and completes on retry', async () => {
  const app = await startOfflineAreas();
  const area = await startPartialDownload(app);
  const writeSpy = jest
    .spyOn(app.platform.files, 'writeFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await jest.runAllTimersAsync();
  expect(app.getAreas()[0].failure).toBe('storage');

  writeSpy.mockRestore();
  app.retryArea(area.id);
  await jest.runAllTimersAsync();

  expect(app.getAreas()[0]).toMatchObject({
    state: 'ready',
    sizeBytes: area.tileCount * PNG_BYTES.length,
  });
});

test('keeps and reports an area whose record is unreadable', async () => {
  const backend = createMemoryBackend([[getAreaRecordPath('damaged'), '{']]);

  const app = await startOfflineAreas({ backend });

  expect(selectUnreadableAreaIds(app.store.getState())).toEqual(['damaged']);
  expect(app.listPaths('damaged')).toHaveLength(1);
});

test('completes an interrupted deletion at the next launch', async () => {
  const backend = createMemoryBackend([['documents/offline/areas/orphan/topo/8/1/1', PNG_BYTES]]);

  const app = await startOfflineAreas({ backend });
  await jest.runAllTimersAsync();

  expect(app.listPaths('orphan')).toEqual([]);
});
