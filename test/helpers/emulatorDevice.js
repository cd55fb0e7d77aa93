import { createAccountController } from '../../src/account/services/accountController.js';
import { createFirestoreRemote } from '../../src/sync/services/firestoreRemote.js';
import { createClient } from './emulatorClient.js';
import { startSyncDevice } from './syncDevice.js';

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
  await device.sync.requestSync();
  return device;
}

/** Creates a record on `device` and resolves with it after a sync pass. */
export async function saveAndSync(device, fields, points) {
  const { id } = await device.library.createRecord(fields, points);
  await device.sync.requestSync();
  return device.getRecord(id);
}
