import { createFakeSyncRemote } from '../../../test/fakes/fakeSyncRemote.js';
import { createPoints } from '../../../test/helpers/fixtures.js';
import {
  OWNER,
  ROUTE_FIELDS,
  startSyncDevice,
  TRACK_FIELDS,
} from '../../../test/helpers/syncDevice.js';
import { selectPendingRecords, selectUnreadableCount } from '../librarySlice.js';

const POINTS = createPoints(20);

const startDevice = (options) =>
  startSyncDevice({ remote: createFakeSyncRemote(), isOnline: false, ...options });
const listPointsFiles = (device) => device.platform.files.listDirectory('documents/points');

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test("removes a guest's deleted track completely", async () => {
  const device = await startDevice({ user: null });
  const { id } = await device.library.createRecord(TRACK_FIELDS, POINTS);

  await device.library.deleteRecord(id);

  expect(await device.backend.listKeys()).toEqual([]);
});

test("keeps a tombstone without content for a user's deleted track", async () => {
  const device = await startDevice();
  const { id } = await device.library.createRecord(TRACK_FIELDS, POINTS);

  await device.library.deleteRecord(id);

  const [tombstone] = device.select(selectPendingRecords);
  expect(tombstone).toMatchObject({ id, isDeleted: true });
  expect(tombstone).not.toHaveProperty('name');
  expect(await listPointsFiles(device)).toEqual([]);
});

test('replaces the points file when a route gets new points', async () => {
  const device = await startDevice();
  const { id } = await device.library.createRecord(ROUTE_FIELDS, POINTS);

  const { pointsId } = await device.library.updateRecord(id, {}, createPoints(5));

  expect(await listPointsFiles(device)).toEqual([`${pointsId}.json`]);
});

test("transfers the guest's records to an account as pending", async () => {
  const device = await startDevice({ user: null });
  const { id, syncState } = await device.library.createRecord(TRACK_FIELDS, POINTS);
  device.setUser(OWNER);

  await device.library.transferGuestRecords(OWNER.uid);

  expect([syncState, device.getRecord(id).syncState]).toEqual(['local', 'pending']);
});

test('erases the records of one owner only', async () => {
  const device = await startDevice();
  await device.library.createRecord(TRACK_FIELDS, POINTS);
  device.setUser(null);
  const { id } = await device.library.createRecord(TRACK_FIELDS, POINTS);

  await device.library.eraseOwnerRecords(OWNER.uid);

  expect(await device.platform.keyValue.getAllKeys()).toEqual([`record/${id}`]);
  expect(await listPointsFiles(device)).toEqual([`${id}.json`]);
});

test('refuses a downloaded record after its owner has signed out', async () => {
  const device = await startDevice();
  const record = await device.library.createRecord(TRACK_FIELDS, POINTS);
  device.setUser(null);

  await expect(device.library.applyRemoteRecord(record)).rejects.toThrow('not the current owner');
});

test('keeps an unreadable record when the account delivers it again', async () => {
  const first = await startDevice();
  const record = await first.library.createRecord(TRACK_FIELDS, POINTS);
  const { keyValue } = first.platform;
  await keyValue.setItem(`record/${record.id}`, '{"damaged');
  const device = await startDevice({ backend: first.backend });
  expect(device.select(selectUnreadableCount)).toBe(1);

  await device.library.applyRemoteRecord(record, await device.library.readPointsText(record.id));

  const copyKey = (await keyValue.getAllKeys()).find((key) => key.startsWith('unreadable/'));
  expect(await keyValue.getItem(copyKey)).toBe('{"damaged');
  expect(device.getRecord(record.id).name).toBe('Ridge');
});
