import { randomUUID } from 'node:crypto';
import { signOut } from 'firebase/auth';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import {
  selectIsDeletionRequested,
  selectUser,
  setIsDeletionRequested,
} from '../../src/account/accountSlice.js';
import { createProfileController } from '../../src/account/services/profileController.js';
import { selectNotice } from '../../src/core/noticeSlice.js';
import { updateRecording } from '../../src/recording/recordingSlice.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';
import { startEmulatorDevice, stopEmulatorDevices } from '../helpers/emulatorDevice.js';
import { WAYPOINT_FIELDS } from '../helpers/syncDevice.js';
import { waitUntil } from '../helpers/waitUntil.js';

async function startDeviceWithProfile(account) {
  const device = await startEmulatorDevice(account, { isForeground: true });
  device.profile = createProfileController(device);
  device.profile.start();
  return device;
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterAll(stopEmulatorDevices);

test('creates the profile of a new account with its display name', async () => {
  const device = await startDeviceWithProfile(null);
  const email = `${randomUUID()}@headland.test`;

  await device.account.createAccount({ displayName: 'Kit', email, password: TEST_PASSWORD });

  const profileRef = getAdminFirestore().doc(`users/${device.select(selectUser).uid}`);
  const profile = await waitUntil(async () => (await profileRef.get()).data());
  expect(profile).toMatchObject({ displayName: 'Kit', units: 'metric' });
});

test('shows a new display name on a second device', async () => {
  const account = await createAccount('Kit');
  const [first, second] = [
    await startDeviceWithProfile(account),
    await startDeviceWithProfile(account),
  ];

  await first.profile.changeDisplayName('Katherine');

  await waitUntil(() => second.select(selectUser).displayName !== 'Kit');
  expect(second.select(selectUser).displayName).toBe('Katherine');
});

test('runs sign-out handlers while signed in, and signs out when one never settles', async () => {
  const account = await createAccount();
  const device = await startEmulatorDevice(account);
  let handlerUserId;
  device.account.addSignOutHandler(() => {
    handlerUserId = device.firebase.auth.currentUser.uid;
    return new Promise(() => {});
  });

  await device.account.signOut();

  expect(handlerUserId).toBe(account.uid);
  expect(device.select(selectUser)).toBeNull();
});

test('refuses to sign out during a recording', async () => {
  const device = await startEmulatorDevice(await createAccount());
  device.store.dispatch(updateRecording({ status: 'paused' }));

  await expect(device.account.signOut()).rejects.toThrow('recording.status');
});

test('keeps pending records, with a notice, when the SDK ends the session', async () => {
  const device = await startEmulatorDevice(await createAccount(), { isOnline: false });
  const { id } = await device.library.createRecord(WAYPOINT_FIELDS);

  await signOut(device.firebase.auth);

  expect((await waitUntil(() => device.select(selectNotice))).message).toMatch(
    'You were signed out',
  );
  expect(await device.platform.keyValue.getAllKeys()).toContain(`record/${id}`);
});

test('erases the device copy when the session ends after an unanswered deletion request', async () => {
  const device = await startEmulatorDevice(await createAccount(), { isOnline: false });
  const { id } = await device.library.createRecord(WAYPOINT_FIELDS);
  device.store.dispatch(setIsDeletionRequested(true));

  await signOut(device.firebase.auth);

  await waitUntil(() => device.select(selectNotice));
  expect(await device.platform.keyValue.getAllKeys()).not.toContain(`record/${id}`);
});

test('forgets a deletion request that never reached the server', async () => {
  const device = await startEmulatorDevice(await createAccount());
  device.store.dispatch(setIsDeletionRequested(true));

  device.setIsForeground(true);

  await waitUntil(() => !device.select(selectIsDeletionRequested));
  expect(device.select(selectUser)).not.toBeNull();
});
