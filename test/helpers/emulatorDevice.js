import { createAccountController } from '../../src/account/services/accountController.js';
import { createFirestoreRemote } from '../../src/sync/services/firestoreRemote.js';
import { createClient, deleteClients } from './emulatorClient.js';
import { disconnectDevice, startSyncDevice } from './syncDevice.js';

const devices = [];

/** Starts the account controller, the library and sync for `account` on the emulators. */
export async function startEmulatorDevice(account, options) {
  const firebase = await createClient(account);
  const remote = createFirestoreRemote(firebase.firestore);
  const device = await startSyncDevice({
    ...options,
    user: account,
    firebase,
    remote,
    createAccountController,
  });
  devices.push(device);
  await device.sync.requestSync();
  return device;
}

/** Ends the listeners and retries of every started device, then deletes the Firebase clients. */
export async function stopEmulatorDevices() {
  await Promise.all(devices.splice(0).map(disconnectDevice));
  await deleteClients();
}

/** Creates a record on `device` and resolves with it after a sync pass. */
export async function saveAndSync(device, fields, points) {
  const { id } = await device.library.createRecord(fields, points);
  await device.sync.requestSync();
  return device.getRecord(id);
}
