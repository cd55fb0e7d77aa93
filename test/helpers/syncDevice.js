import { accountSlice, setUser } from '../../src/account/accountSlice.js';
import { createStore } from '../../src/app/createStore.js';
import { createStatePersistence } from '../../src/app/statePersistence.js';
import { deviceSlice, setIsForeground, setIsOnline } from '../../src/core/deviceSlice.js';
import { noticeSlice } from '../../src/core/noticeSlice.js';
import { settingsSlice, setUnits } from '../../src/core/settingsSlice.js';
import { recordingSlice } from '../../src/recording/recordingSlice.js';
import { createSyncEngine } from '../../src/sync/services/syncEngine.js';
import { PERSISTED_SYNC_STATE, syncSlice } from '../../src/sync/syncSlice.js';
import { librarySlice, selectRecord, selectRecords } from '../../src/tracks/librarySlice.js';
import { createLibrary } from '../../src/tracks/services/library.js';
import { createFakeClock } from '../fakes/fakePlatform.js';
import { createFakeFiles, createFakeKeyValue, createMemoryBackend } from '../fakes/fakeStorage.js';
import { START_MS } from './fixtures.js';

const SLICES = [
  accountSlice,
  deviceSlice,
  librarySlice,
  noticeSlice,
  recordingSlice,
  settingsSlice,
  syncSlice,
];

export const OWNER = { uid: 'owner', email: 'owner@headland.test', displayName: 'Owner' };
export const TRACK_FIELDS = {
  kind: 'track',
  name: 'Ridge',
  activity: 'hike',
  durationS: 600,
  movingS: 540,
};
export const ROUTE_FIELDS = {
  kind: 'route',
  name: 'Loop',
  source: 'drawn',
  waypoints: [{ lat: 47.75, lon: -123.41, label: 'Start' }],
};
export const WAYPOINT_FIELDS = {
  kind: 'waypoint',
  name: 'Spring',
  lat: 47.75,
  lon: -123.41,
  ele: null,
  note: '',
};

const createIdleAccount = () => ({ start() {}, addDeletionHandler() {} });

/**
 * Starts the library and the sync engine without the UI. A device in the background has no change
 * listener, so it downloads only when asked. Pass a previous `backend` to simulate a new process.
 */
export async function startSyncDevice({
  remote,
  user = OWNER,
  firebase = null,
  createAccountController = createIdleAccount,
  backend = createMemoryBackend(),
  clock = createFakeClock(() => START_MS),
  createId = () => crypto.randomUUID(),
  isOnline = true,
  isForeground = false,
}) {
  const store = createStore(SLICES);
  const files = createFakeFiles(backend);
  const platform = { clock, createId, files, keyValue: createFakeKeyValue(backend) };
  const { restoreState, flushState } = createStatePersistence({
    store,
    platform,
    entries: [PERSISTED_SYNC_STATE],
  });
  const device = {
    store,
    platform,
    firebase,
    backend,
    flushState,
    setIsOnline: (value) => store.dispatch(setIsOnline(value)),
    setIsForeground: (value) => store.dispatch(setIsForeground(value)),
    setUser: (value) => store.dispatch(setUser(value)),
    select: (selector) => selector(store.getState()),
    getRecord: (recordId) => selectRecord(store.getState(), recordId),
    listRecords: () => selectRecords(store.getState()),
  };
  device.account = createAccountController(device);
  device.library = createLibrary(device);
  device.sync = createSyncEngine(device, remote);

  await restoreState();
  store.dispatch(setUnits('metric'));
  device.setIsOnline(isOnline);
  device.setIsForeground(isForeground);
  device.setUser(user);
  for (const controller of [device.account, device.library, device.sync]) await controller.start();
  return device;
}

/** Takes `device` offline, and resolves when its last pass has ended. */
export function disconnectDevice(device) {
  device.setIsOnline(false);
  return device.sync.requestSync();
}
