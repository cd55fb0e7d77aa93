import { accountSlice } from '../../src/account/accountSlice.js';
import { createStore } from '../../src/app/createStore.js';
import { deviceSlice, setIsForeground } from '../../src/core/deviceSlice.js';
import { noticeSlice } from '../../src/core/noticeSlice.js';
import { createLocationController } from '../../src/map/location/locationController.js';
import { locationSlice } from '../../src/map/location/locationSlice.js';
import { recordingSlice, selectRecording } from '../../src/recording/recordingSlice.js';
import { createRecorder } from '../../src/recording/services/recorder.js';
import { librarySlice, selectRecords } from '../../src/tracks/librarySlice.js';
import { createLibrary } from '../../src/tracks/services/library.js';
import { createFakeClock, createFakePlatform } from '../fakes/fakePlatform.js';
import { createMemoryBackend } from '../fakes/fakeStorage.js';
import { START_MS } from './fixtures.js';

/** One process with the real location controller, library and recorder, and no UI. */
export async function launchRecorder({
  backend = createMemoryBackend(),
  clock = createFakeClock(() => START_MS),
  permission,
  isForeground = true,
} = {}) {
  const platform = createFakePlatform({ backend, clock, permission, isForeground });
  const store = createStore([
    accountSlice,
    deviceSlice,
    noticeSlice,
    locationSlice,
    librarySlice,
    recordingSlice,
  ]);
  const runtime = { platform, store };
  runtime.location = createLocationController(runtime);
  runtime.library = createLibrary(runtime);
  runtime.recorder = createRecorder(runtime);
  platform.location.registerTask(runtime.location);
  store.dispatch(setIsForeground(isForeground));
  for (const controller of [runtime.location, runtime.library, runtime.recorder])
    await controller.start();
  await runtime.location.activate();

  function setTimeS(timeS) {
    clock.advanceTime(START_MS + timeS * 1000 - clock.now());
  }

  return {
    ...runtime,
    backend,
    setTimeS,
    getRecording: () => selectRecording(store.getState()),
    getRecords: () => selectRecords(store.getState()),

    /** Delivers one batch through the location task, moving the clock up to its last fix. */
    deliverFixes(fixes) {
      clock.advanceTime(Math.max(0, fixes.at(-1).timestamp - clock.now()));
      return runtime.location.receiveFixes(fixes);
    },

    async setIsForeground(value) {
      await platform.appState.setIsForeground(value);
      store.dispatch(setIsForeground(value));
      await new Promise(setImmediate);
    },

    /** Discards everything in memory and starts a new process on a copy of the storage. */
    relaunch: (options) =>
      launchRecorder({
        backend: createMemoryBackend(backend.values),
        clock,
        permission,
        ...options,
      }),
  };
}
