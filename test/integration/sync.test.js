import { setTimeout as sleep } from 'node:timers/promises';
import { disableNetwork, setLogLevel } from 'firebase/firestore';
import { createFirestoreRemote } from '../../src/sync/services/firestoreRemote.js';
import { selectRefusedRecords, selectSyncResult } from '../../src/sync/syncSlice.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';
import { createClient } from '../helpers/emulatorClient.js';
import {
  saveAndSync,
  startEmulatorDevice,
  stopEmulatorDevices,
} from '../helpers/emulatorDevice.js';
import { createPoints } from '../helpers/fixtures.js';
import { ROUTE_FIELDS, TRACK_FIELDS, WAYPOINT_FIELDS } from '../helpers/syncDevice.js';
import { simulateTwoDevices } from '../helpers/syncSimulation.js';
import { waitUntil } from '../helpers/waitUntil.js';

const MAX_DOCUMENT_BYTES = 1_048_576;

const listChunks = async (path) =>
  (await getAdminFirestore().collection(`${path}/chunks`).get()).docs;

function createIncompletePoints(pointCount) {
  return createPoints(pointCount).map(({ ele, speed, ...point }, index) => ({
    ...point,
    ...(index % 7 > 0 && { ele }),
    ...(index % 5 > 0 && { speed }),
    segment: index < pointCount / 2 ? 0 : 1,
  }));
}

beforeAll(() => {
  setLogLevel('silent');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterAll(stopEmulatorDevices);

test.each([30_000, 100_000])(
  'syncs %i points in two segments, some without ele or speed',
  async (pointCount) => {
    const account = await createAccount();
    const first = await startEmulatorDevice(account);

    const record = await saveAndSync(first, TRACK_FIELDS, createIncompletePoints(pointCount));
    const second = await startEmulatorDevice(account);

    expect(record.syncState).toBe('synced');
    const path = `tracks/${record.id}`;
    for (const snapshot of [
      await getAdminFirestore().doc(path).get(),
      ...(await listChunks(path)),
    ]) {
      expect(Buffer.byteLength(JSON.stringify(snapshot.data()))).toBeLessThan(MAX_DOCUMENT_BYTES);
    }
    const points = await second.library.readPoints(second.getRecord(record.id));
    expect(points).toHaveLength(pointCount);
    expect(JSON.stringify(points) === JSON.stringify(await first.library.readPoints(record))).toBe(
      true,
    );
  },
);

test('delivers every field of each kind to a device in the foreground', async () => {
  const account = await createAccount();
  const first = await startEmulatorDevice(account);
  const second = await startEmulatorDevice(account, { isForeground: true });

  const records = [
    await first.library.createRecord(TRACK_FIELDS, createPoints(10)),
    await first.library.createRecord(ROUTE_FIELDS, createPoints(10)),
    await first.library.createRecord(WAYPOINT_FIELDS),
  ];
  await waitUntil(() => second.listRecords().length === records.length);

  for (const { revision, ...record } of records) {
    expect(second.getRecord(record.id)).toMatchObject({ ...record, syncState: 'synced' });
  }
});

test('downloads a track while the listener stream is disconnected', async () => {
  const account = await createAccount();
  const first = await startEmulatorDevice(account);
  const second = await startEmulatorDevice(account);
  await disableNetwork(second.firebase.firestore);

  const { id } = await saveAndSync(first, TRACK_FIELDS, createPoints(10));
  await second.sync.requestSync();

  expect(second.getRecord(id)).toMatchObject({ pointCount: 10, syncState: 'synced' });
});

test('lists only the changes after a cursor, also when timestamps are equal', async () => {
  const account = await createAccount();
  const firestore = getAdminFirestore();
  const tombstone = {
    formatVersion: 1,
    ownerId: account.uid,
    isDeleted: true,
    updatedAt: new Date(),
  };
  const ids = ['a', 'b', 'c'].map((suffix) => account.uid + suffix);
  await Promise.all(ids.map((id) => firestore.doc(`waypoints/${id}`).set(tombstone)));
  const remote = createFirestoreRemote((await createClient(account)).firestore);
  const request = { ownerId: account.uid, kind: 'waypoint', limit: 2 };

  const firstPage = await remote.listChanges({ ...request, cursor: null });
  const secondPage = await remote.listChanges({ ...request, cursor: firstPage[1].cursor });

  expect(secondPage.map(({ record }) => record.id)).toEqual([ids[2]]);
});

test('keeps a record that the rules refuse pending, and syncs the next', async () => {
  const device = await startEmulatorDevice(await createAccount());

  const refusedRecord = await saveAndSync(device, { ...WAYPOINT_FIELDS, lat: 91 });
  const nextRecord = await saveAndSync(device, TRACK_FIELDS, createPoints(10));

  expect(device.select(selectRefusedRecords)).toEqual([refusedRecord]);
  expect(nextRecord.syncState).toBe('synced');
});

test('reports a record of a newer format and leaves it unchanged', async () => {
  const account = await createAccount();
  const device = await startEmulatorDevice(account);
  const { id } = await saveAndSync(device, WAYPOINT_FIELDS);
  const recordRef = getAdminFirestore().doc(`waypoints/${id}`);
  await recordRef.update({ formatVersion: 2, updatedAt: new Date() });

  await device.library.updateRecord(id, { name: 'Well' });
  await device.sync.requestSync();

  expect(device.select(selectSyncResult)).toMatchObject({
    refusedIds: [id],
    failedDownloadCount: 1,
  });
  expect((await recordRef.get()).get('name')).toBe(WAYPOINT_FIELDS.name);
});

test('removes the chunks of a replaced line', async () => {
  const device = await startEmulatorDevice(await createAccount());
  const { id } = await saveAndSync(device, ROUTE_FIELDS, createPoints(10));

  const { pointsId } = await device.library.updateRecord(id, {}, createPoints(20));
  await device.sync.requestSync();

  await waitUntil(async () => (await listChunks(`routes/${id}`)).length === 1, { intervalMs: 200 });
  expect((await listChunks(`routes/${id}`))[0].id).toContain(pointsId);
});

test('leaves a tombstone without content or chunks for a deleted track', async () => {
  const device = await startEmulatorDevice(await createAccount());
  const { id } = await saveAndSync(device, TRACK_FIELDS, createPoints(10));

  await device.library.deleteRecord(id);

  await waitUntil(async () => (await listChunks(`tracks/${id}`)).length === 0, { intervalMs: 200 });
  const tombstone = (await getAdminFirestore().doc(`tracks/${id}`).get()).data();
  expect(Object.keys(tombstone).sort()).toEqual([
    'formatVersion',
    'isDeleted',
    'ownerId',
    'updatedAt',
  ]);
});

test('two devices end equal after random edits, disconnections and kills', async () => {
  const user = await createAccount();
  const clients = [await createClient(user), await createClient(user)];

  const { expectedRecords, deviceStates } = await simulateTwoDevices({
    seed: 'emulator',
    stepCount: 60,
    user,
    remotes: clients.map(({ firestore }) => createFirestoreRemote(firestore)),
    waitBetweenSteps: (random) => sleep(random() * 200),
  });

  const expectedState = { records: expectedRecords, pendingCount: 0 };
  expect(deviceStates).toEqual([expectedState, expectedState]);
}, 180_000);
