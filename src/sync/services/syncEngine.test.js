import { createFakeClock } from '../../../test/fakes/fakePlatform.js';
import { createFakeSyncRemote } from '../../../test/fakes/fakeSyncRemote.js';
import { createPoints, START_MS } from '../../../test/helpers/fixtures.js';
import {
  OWNER,
  ROUTE_FIELDS,
  startSyncDevice,
  TRACK_FIELDS,
  WAYPOINT_FIELDS,
} from '../../../test/helpers/syncDevice.js';
import { ConnectionError } from '../../core/ConnectionError.js';
import { selectNotice } from '../../core/noticeSlice.js';
import { selectRefusedRecords, selectSyncResult } from '../syncSlice.js';

const POINTS = createPoints(20);
const MULTI_CHUNK_POINTS = createPoints(40_000);

let remote;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listRemoteNames = () => remote.listRecords().map(({ name }) => name);

async function startDevice(options) {
  const device = await startSyncDevice({ remote, ...options });
  await flushPromises();
  return device;
}

async function saveRecord(device, fields = TRACK_FIELDS, points = POINTS) {
  const { id } = await device.library.createRecord(fields, points);
  await flushPromises();
  return id;
}

/** Replaces `remote[name]` with `intercept(sendRequest, ...arguments)` and returns the spy. */
function interceptRequest(name, intercept) {
  const sendRequest = remote[name];
  return jest
    .spyOn(remote, name)
    .mockImplementation((...values) => intercept(() => sendRequest(...values), ...values));
}

const failRequest = (name) =>
  jest.spyOn(remote, name).mockRejectedValue(new ConnectionError('lost'));

beforeEach(() => {
  remote = createFakeSyncRemote();
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.clearAllTimers());

describe('triggers', () => {
  test('uploads a pending track on reconnect', async () => {
    const device = await startDevice({ isOnline: false });
    const id = await saveRecord(device);
    expect(device.getRecord(id).syncState).toBe('pending');

    device.setIsOnline(true);
    await flushPromises();

    expect(device.getRecord(id).syncState).toBe('synced');
  });

  test('uploads a pending track on launch', async () => {
    const device = await startDevice({ isOnline: false });
    await saveRecord(device);

    await startDevice({ backend: device.backend });

    expect(listRemoteNames()).toEqual(['Ridge']);
  });

  test('retries on return to the foreground', async () => {
    const device = await startDevice();
    const failure = failRequest('updateRecord');
    await saveRecord(device);
    failure.mockRestore();

    device.setIsForeground(true);
    await flushPromises();

    expect(listRemoteNames()).toEqual(['Ridge']);
  });

  test('doubles the retry delay after each failure', async () => {
    const device = await startDevice();
    const attemptTimesMs = [];
    interceptRequest('updateRecord', async () => {
      attemptTimesMs.push(Date.now());
      throw new ConnectionError('lost');
    });
    await saveRecord(device);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(attemptTimesMs.map((timeMs) => timeMs - attemptTimesMs[0])).toEqual([
      0, 2000, 6000, 14_000,
    ]);
  });

  test('delivers a change to a device in the foreground', async () => {
    const second = await startDevice({ isForeground: true });

    const id = await saveRecord(await startDevice());

    expect(await second.library.readPoints(second.getRecord(id))).toHaveLength(POINTS.length);
  });
});

describe('upload', () => {
  test('keeps a refused track pending with a notice, and uploads the others', async () => {
    const device = await startDevice({ isOnline: false });
    const refusedId = await saveRecord(device);
    await saveRecord(device, ROUTE_FIELDS);
    interceptRequest('updateRecord', (sendRequest, { id }) =>
      id === refusedId ? Promise.reject(new Error('permission-denied')) : sendRequest(),
    );

    device.setIsOnline(true);
    await flushPromises();

    expect(listRemoteNames()).toEqual(['Loop']);
    expect(device.select(selectRefusedRecords)).toMatchObject([
      { id: refusedId, syncState: 'pending' },
    ]);
    expect(device.select(selectNotice).message).toMatch('could not be synced');
  });

  test('does not mark an edit made during the upload as synced', async () => {
    const device = await startDevice();
    interceptRequest('updateRecord', async (sendRequest, { id }) => {
      await device.library.updateRecord(id, { name: 'Summit' });
      device.setIsOnline(false);
      return sendRequest();
    });

    const id = await saveRecord(device);

    expect(listRemoteNames()).toEqual(['Ridge']);
    expect(device.getRecord(id)).toMatchObject({ name: 'Summit', syncState: 'pending' });
  });

  test('does not undo a later edit when it repeats an upload whose response was lost', async () => {
    const [first, second] = [await startDevice(), await startDevice({ isForeground: true })];
    const lostResponse = interceptRequest('updateRecord', async (sendRequest) => {
      await sendRequest();
      first.setIsOnline(false);
      throw new ConnectionError('lost');
    });
    const failure = failRequest('listChanges');
    const id = await saveRecord(first);
    [lostResponse, failure].forEach((spy) => spy.mockRestore());
    await second.sync.requestSync();
    await second.library.updateRecord(id, { name: 'Summit' });
    await flushPromises();
    expect(first.getRecord(id).syncState).toBe('pending');

    first.setIsOnline(true);
    await flushPromises();

    expect(listRemoteNames()).toEqual(['Summit']);
  });

  test('hides a partly uploaded track, then continues with the missing chunks', async () => {
    const [first, second] = [await startDevice(), await startDevice()];
    const failure = interceptRequest('writeChunk', (sendRequest, record, index) =>
      index === 0 ? sendRequest() : Promise.reject(new ConnectionError('lost')),
    );
    const id = await saveRecord(first, TRACK_FIELDS, MULTI_CHUNK_POINTS);
    await second.sync.requestSync();
    expect(second.listRecords()).toEqual([]);
    failure.mockRestore();
    const writeChunk = jest.spyOn(remote, 'writeChunk');

    await first.sync.requestSync();
    await second.sync.requestSync();

    expect(writeChunk.mock.calls[0][1]).toBe(1);
    expect(await second.library.readPoints(second.getRecord(id))).toHaveLength(40_000);
  });

  test('transfers no points for a rename', async () => {
    const [first] = [await startDevice(), await startDevice({ isForeground: true })];
    const id = await saveRecord(first);
    const chunkRequests = [jest.spyOn(remote, 'writeChunk'), jest.spyOn(remote, 'readChunk')];

    await first.library.updateRecord(id, { name: 'Summit' });
    await flushPromises();

    expect(listRemoteNames()).toEqual(['Summit']);
    chunkRequests.forEach((request) => expect(request).not.toHaveBeenCalled());
  });

  test("keeps a signed-out user's pending track from the next account", async () => {
    const device = await startDevice({ isOnline: false });
    await saveRecord(device);
    device.setUser({ ...OWNER, uid: 'other' });
    device.setIsOnline(true);
    await flushPromises();
    expect([...device.listRecords(), ...remote.listRecords()]).toEqual([]);

    device.setUser(OWNER);
    await flushPromises();

    expect(remote.listRecords()).toMatchObject([{ name: 'Ridge', ownerId: OWNER.uid }]);
  });
});

describe('download', () => {
  test('receives more records than one page holds', async () => {
    const first = await startDevice();
    for (let index = 0; index < 101; index += 1) await saveRecord(first, WAYPOINT_FIELDS, null);

    expect((await startDevice()).listRecords()).toHaveLength(101);
  });

  test('fetches only what changed since the previous process', async () => {
    const first = await startDevice();
    await saveRecord(first);
    const { backend } = await startDevice();
    await saveRecord(first, ROUTE_FIELDS);
    const listChanges = jest.spyOn(remote, 'listChanges');

    await startDevice({ backend });

    const pages = await Promise.all(listChanges.mock.results.map(({ value }) => value));
    expect(pages.flat().map(({ record }) => record.name)).toEqual(['Loop']);
  });

  test('skips a track with a missing chunk, and requests it again', async () => {
    const first = await startDevice();
    const damagedId = await saveRecord(first);
    await saveRecord(first, { ...TRACK_FIELDS, name: 'Valley' });
    const failure = interceptRequest('readChunk', (sendRequest, { id }) =>
      id === damagedId ? Promise.reject(new Error('chunk does not exist')) : sendRequest(),
    );
    const second = await startDevice();
    expect(second.listRecords()).toMatchObject([{ name: 'Valley' }]);
    expect(second.select(selectSyncResult).failedDownloadCount).toBe(1);
    failure.mockRestore();

    await second.sync.requestSync();

    expect(second.listRecords()).toHaveLength(2);
  });
});

describe('conflicts', () => {
  async function shareRecord(fields, secondOptions) {
    const first = await startDevice();
    const id = await saveRecord(first, fields);
    const second = await startDevice(secondOptions);
    second.setIsOnline(false);
    return { first, second, id };
  }

  async function reconnectDevices(first, second) {
    await flushPromises();
    second.setIsOnline(true);
    await flushPromises();
    await first.sync.requestSync();
  }

  test('does not bring back a deleted track that another device renamed', async () => {
    const { first, second, id } = await shareRecord(TRACK_FIELDS);
    await first.library.deleteRecord(id);
    await second.library.updateRecord(id, { name: 'Summit' });

    await reconnectDevices(first, second);

    expect([...first.listRecords(), ...second.listRecords()]).toEqual([]);
    expect(await second.platform.files.listDirectory('documents/points')).toEqual([]);
  });

  test('keeps both a new line and a rename from different devices', async () => {
    const { first, second, id } = await shareRecord(ROUTE_FIELDS);
    await first.library.updateRecord(id, {}, createPoints(33));
    await second.library.updateRecord(id, { name: 'Long loop' });

    await reconnectDevices(first, second);

    for (const device of [first, second]) {
      expect(device.getRecord(id).name).toBe('Long loop');
      expect(await device.library.readPoints(device.getRecord(id))).toHaveLength(33);
    }
  });

  test('accepts an edit from a device whose clock is a day slow', async () => {
    const clock = createFakeClock(() => START_MS - 86_400_000);
    const { first, second, id } = await shareRecord(TRACK_FIELDS, { clock });
    await second.library.updateRecord(id, { name: 'Summit' });

    await reconnectDevices(first, second);

    expect(first.getRecord(id).name).toBe('Summit');
  });
});
