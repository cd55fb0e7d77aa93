import { setLogLevel } from 'firebase/firestore';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { deleteAccount } from '../../functions/account/deleteAccount.js';
import { selectUser } from '../../src/account/accountSlice.js';
import { callFunction } from '../../src/core/firebase.js';
import { createShareLink } from '../../src/sync/sharing/shareLinks.js';
import { readDocument, seedCircle, seedShare } from '../helpers/circleFixtures.js';
import { createAccount, getAdminAuth, getAdminFirestore } from '../helpers/emulatorAdmin.js';
import { createClient } from '../helpers/emulatorClient.js';
import {
  saveAndSync,
  startEmulatorDevice,
  stopEmulatorDevices,
} from '../helpers/emulatorDevice.js';
import { createPoints, ORIGIN } from '../helpers/fixtures.js';
import { JPEG_BYTES, storePost } from '../helpers/postFixtures.js';
import { ROUTE_FIELDS, TRACK_FIELDS, WAYPOINT_FIELDS } from '../helpers/syncDevice.js';
import { waitUntil } from '../helpers/waitUntil.js';

const POINTS = createPoints(10);

async function listOwnedPaths(uid) {
  const firestore = getAdminFirestore();
  const pages = await Promise.all(
    ['tracks', 'routes', 'waypoints', 'chunks', 'shares'].map((name) =>
      firestore.collectionGroup(name).where('ownerId', '==', uid).get(),
    ),
  );
  const snapshots = await firestore.getAll(
    firestore.doc(`users/${uid}`),
    firestore.doc(`syncHeads/${uid}`),
  );
  return [...pages.flatMap(({ docs }) => docs), ...snapshots.filter(({ exists }) => exists)].map(
    ({ ref }) => ref.path,
  );
}

async function createUserWithTrack() {
  const account = await createAccount();
  const device = await startEmulatorDevice(account);
  return { account, device, track: await saveAndSync(device, TRACK_FIELDS, POINTS) };
}

const listStoredKeys = async ({ backend }) =>
  (await backend.listKeys()).filter((key) => !key.startsWith('keyValue/state/'));

beforeAll(() => {
  setLogLevel('silent');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterAll(stopEmulatorDevices);

test("removes the user's documents, auth user and device copy, and nothing of another user", async () => {
  const { account, device, track } = await createUserWithTrack();
  const other = await createUserWithTrack();
  await saveAndSync(device, ROUTE_FIELDS, POINTS);
  await saveAndSync(device, WAYPOINT_FIELDS);
  await createShareLink(device, track, POINTS);
  await getAdminFirestore().doc(`tracks/${account.uid}/chunks/0`).set({ ownerId: account.uid });
  expect(await listOwnedPaths(account.uid)).toHaveLength(9);

  await device.account.deleteAccount(TEST_PASSWORD);

  expect(await listOwnedPaths(account.uid)).toEqual([]);
  await expect(getAdminAuth().getUser(account.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  expect(await listStoredKeys(device)).toEqual([]);
  expect(await listOwnedPaths(other.account.uid)).toHaveLength(4);
});

test("removes the user's circle membership, location share, posts and reports", async () => {
  const firestore = getAdminFirestore();
  const [account, other] = [await createAccount('Jo'), await createAccount('Sam')];
  const { circleId } = await seedCircle([account, other]);
  await seedShare(circleId, account.uid, { position: ORIGIN });
  const postId = await storePost(firestore, {
    author: account,
    jpegs: [JPEG_BYTES],
    points: POINTS,
  });
  const otherPostId = await storePost(firestore, { author: other });
  const reportRef = firestore.doc(`reports/${otherPostId}_${account.uid}`);
  await reportRef.set({ postId: otherPostId, reporterId: account.uid, reason: 'spam' });
  const device = await startEmulatorDevice(account);

  await device.account.deleteAccount(TEST_PASSWORD);

  const circle = await readDocument(`circles/${circleId}`);
  expect(circle).toMatchObject({ ownerId: other.uid, memberIds: [other.uid] });
  expect(circle.memberNames).toEqual({ [other.uid]: 'Sam' });
  const removedPaths = [
    `locationShares/${circleId}_${account.uid}`,
    `posts/${postId}`,
    reportRef.path,
  ];
  expect((await Promise.all(removedPaths.map(readDocument))).filter(Boolean)).toEqual([]);
  expect(await firestore.doc(`posts/${postId}`).listCollections()).toEqual([]);
  expect(await readDocument(`posts/${otherPostId}`)).toBeDefined();
});

test('deletes nothing when the password is wrong', async () => {
  const { account, device } = await createUserWithTrack();

  await expect(device.account.deleteAccount('wrong')).rejects.toMatchObject({
    code: 'auth/wrong-password',
  });

  expect(await listOwnedPaths(account.uid)).toHaveLength(4);
});

test('completes a deletion that failed part-way', async () => {
  const { account, device, track } = await createUserWithTrack();
  await getAdminFirestore().doc(`deletedUsers/${account.uid}`).set({ requestedAt: new Date() });
  await getAdminFirestore().doc(`tracks/${track.id}`).delete();

  await device.account.deleteAccount(TEST_PASSWORD);

  expect(await listOwnedPaths(account.uid)).toEqual([]);
});

test('refuses the upload of a second device, which then erases its copy', async () => {
  const { account, device, track } = await createUserWithTrack();
  const second = await startEmulatorDevice(account);
  await device.account.deleteAccount(TEST_PASSWORD);

  await second.library.updateRecord(track.id, { name: 'Summit' });
  await saveAndSync(second, ROUTE_FIELDS, POINTS);
  expect(await listOwnedPaths(account.uid)).toEqual([]);
  second.setIsForeground(true);

  await waitUntil(async () => (await listStoredKeys(second)).length === 0);
  expect(second.select(selectUser)).toBeNull();
});

test('refuses a guest', async () => {
  await expect(callFunction(await createClient(), 'deleteAccount')).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('refuses a sign-in that is older than five minutes', async () => {
  const { uid } = await createAccount();
  const token = { auth_time: Date.now() / 1000 - 301 };

  await expect(deleteAccount.run({ auth: { uid, token } })).rejects.toMatchObject({
    details: { reason: 'signInTooOld' },
  });

  expect(await listOwnedPaths(uid)).toEqual([`users/${uid}`]);
});
