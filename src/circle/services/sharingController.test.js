import fc from 'fast-check';
import { createFakeCircleBackend } from '../../../test/fakes/fakeCircleBackend.js';
import { createFakeClock, createFakePlatform } from '../../../test/fakes/fakePlatform.js';
import { createMemoryBackend } from '../../../test/fakes/fakeStorage.js';
import { createShare, FAMILY, MORGAN } from '../../../test/helpers/circleState.js';
import { createFix, START_MS } from '../../../test/helpers/fixtures.js';
import { accountSlice, setUser } from '../../account/accountSlice.js';
import { createStatePersistence } from '../../app/statePersistence.js';
import { createStore } from '../../app/createStore.js';
import { deviceSlice, setIsForeground, setIsOnline } from '../../core/deviceSlice.js';
import { noticeSlice, selectNotice } from '../../core/noticeSlice.js';
import { createLocationController } from '../../map/location/locationController.js';
import { locationSlice } from '../../map/location/locationSlice.js';
import {
  PERSISTED_CIRCLE_STATE,
  circleSlice,
  pauseSharing,
  selectIsDisconnected,
  selectIsSharing,
  selectOtherMembers,
  startSharing,
} from '../circleSlice.js';
import { createCircleObserver } from './circleObserver.js';
import { createSharingController } from './sharingController.js';

let backend, clock, storage, runtime, signOutHandler;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const select = (selectValue) => selectValue(runtime.store.getState());
const listWriteTimesS = () =>
  backend.writes.map(({ position }) => (position ? (position.t - START_MS) / 1000 : 'pause'));

async function dispatchAction(action) {
  runtime.store.dispatch(action);
  await flushPromises();
}

async function startProcess({ isOnline = true } = {}) {
  jest.clearAllTimers();
  const platform = createFakePlatform({ backend: storage, clock });
  const store = createStore([accountSlice, circleSlice, deviceSlice, locationSlice, noticeSlice]);
  await createStatePersistence({
    store,
    platform,
    entries: [PERSISTED_CIRCLE_STATE],
  }).restoreState();
  [setUser(MORGAN), setIsForeground(true), setIsOnline(isOnline)].forEach(store.dispatch);
  const account = {
    addSignOutHandler: (handler) => (signOutHandler = handler),
    addDeletionHandler() {},
  };
  runtime = { store, platform, account };
  runtime.location = createLocationController(runtime);
  platform.location.registerTask(runtime.location);
  await runtime.location.start();
  createCircleObserver(runtime, backend).start();
  createSharingController(runtime, backend).start();
  await runtime.location.activate();
  await flushPromises();
}

/** Delivers a fix every 10 s, without running any timer, as in the background. */
async function simulateTravel({ durationS, speed = 1.5 }) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 10) {
    clock.advanceTime(10_000);
    const timeS = clock.offsetMs / 1000;
    runtime.location.receiveFixes([createFix({ timeS, northM: timeS * speed, speed })]);
    await flushPromises();
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  backend = createFakeCircleBackend();
  clock = createFakeClock(() => START_MS);
  storage = createMemoryBackend();
  await startProcess();
  backend.circleHandlers.onValue(FAMILY);
  await dispatchAction(startSharing(FAMILY.id));
});
afterEach(() => jest.useRealTimers());

describe('sending', () => {
  test('sends every 30 s while moving, with speed and battery', async () => {
    await simulateTravel({ durationS: 100 });
    expect(listWriteTimesS()).toEqual([10, 40, 70, 100]);
    expect(backend.writes[0]).toMatchObject({ position: { speed: 1.5 }, batteryPercent: 76 });
  });

  test('sends every 5 minutes while still', async () => {
    await simulateTravel({ durationS: 700, speed: 0 });
    expect(listWriteTimesS()).toEqual([10, 310, 610]);
  });

  test('runs the background task with the low-power profile', () => {
    expect(runtime.platform.location.task).toMatchObject({ profile: 'low' });
  });

  test('keeps sharing and its interval after a restart', async () => {
    await simulateTravel({ durationS: 10 });
    await startProcess();
    await simulateTravel({ durationS: 30 });
    expect(listWriteTimesS()).toEqual([10, 40]);
  });

  test('keeps sending when an earlier write never settles', async () => {
    backend.gate = new Promise(() => {});
    await simulateTravel({ durationS: 10 });
    backend.gate = null;
    await simulateTravel({ durationS: 30 });
    expect(listWriteTimesS()).toEqual([40]);
  });

  test('does not send an old position on reconnection', async () => {
    await dispatchAction(setIsOnline(false));
    await simulateTravel({ durationS: 60 });
    clock.advanceTime(600_000);
    await dispatchAction(setIsOnline(true));
    expect(backend.writes).toEqual([]);
  });

  test('starts for a joined circle whose snapshot arrives later', async () => {
    await dispatchAction(startSharing('crew'));
    backend.circleHandlers.onValue({ ...FAMILY, id: 'crew' });
    await simulateTravel({ durationS: 10 });
    expect(backend.writes).toMatchObject([{ circleId: 'crew' }]);
  });

  test('does not start for a circle that was joined on another phone', () => {
    backend.circleHandlers.onValue({ ...FAMILY, id: 'crew' });
    expect(select(selectIsSharing)).toBe(false);
  });
});

describe('pausing', () => {
  test('writes the pause, stops the task and sends nothing more', async () => {
    await simulateTravel({ durationS: 10 });
    await dispatchAction(pauseSharing());
    await simulateTravel({ durationS: 400 });
    expect(listWriteTimesS()).toEqual([10, 'pause']);
    expect(runtime.platform.location.task).toBeNull();
  });

  test('drops a position that is in flight', async () => {
    let openGate;
    backend.gate = new Promise((resolve) => (openGate = resolve));
    await simulateTravel({ durationS: 10 });
    backend.gate = null;
    await dispatchAction(pauseSharing());
    openGate();
    await flushPromises();
    expect(listWriteTimesS()).toEqual(['pause']);
  });

  test('writes an offline pause after a restart and reconnection', async () => {
    await dispatchAction(setIsOnline(false));
    await simulateTravel({ durationS: 60 });
    await dispatchAction(pauseSharing());
    await startProcess({ isOnline: false });
    await dispatchAction(setIsOnline(true));
    expect(listWriteTimesS()).toEqual(['pause']);
  });

  test('retries a pause that timed out', async () => {
    backend.gate = new Promise(() => {});
    await dispatchAction(pauseSharing());
    backend.gate = null;
    await jest.advanceTimersByTimeAsync(15_000);
    expect(listWriteTimesS()).toEqual(['pause']);
  });

  test('discards an offline pause when sharing is turned on again', async () => {
    await dispatchAction(setIsOnline(false));
    await dispatchAction(pauseSharing());
    await dispatchAction(startSharing(FAMILY.id));
    await dispatchAction(setIsOnline(true));
    await simulateTravel({ durationS: 10 });
    expect(listWriteTimesS()).toEqual([10]);
  });

  test('obeys a pause from another phone', async () => {
    await simulateTravel({ durationS: 10 });
    backend.writes.push({ position: null });
    await simulateTravel({ durationS: 60 });
    expect(listWriteTimesS()).toEqual([10, 'pause']);
    expect(select(selectIsSharing)).toBe(false);
  });

  test('pauses when location permission is refused', async () => {
    runtime.platform.location.permission.level = 'denied';
    await runtime.location.refreshPermission();
    await flushPromises();
    expect(listWriteTimesS()).toEqual(['pause']);
  });

  test('pauses before sign-out', async () => {
    await signOutHandler();
    expect(listWriteTimesS()).toEqual(['pause']);
  });

  test('reports an offline sign-out and writes its pause at the next sign-in', async () => {
    await dispatchAction(setIsOnline(false));
    await signOutHandler();
    await dispatchAction(setUser(null));
    expect(select(selectNotice).message).toMatch(/sees your last position/);

    await dispatchAction(setIsOnline(true));
    await dispatchAction(setUser(MORGAN));
    expect(listWriteTimesS()).toEqual(['pause']);
  });
});

test('after any sequence of events, a pause is the last write', async () => {
  const events = {
    start: () => dispatchAction(startSharing(FAMILY.id)),
    pause: () => dispatchAction(pauseSharing()),
    goOffline: () => dispatchAction(setIsOnline(false)),
    goOnline: () => dispatchAction(setIsOnline(true)),
    simulateTravel: () => simulateTravel({ durationS: 30 }),
    restart: () => startProcess({ isOnline: false }),
  };
  const eventNames = fc.array(fc.constantFrom(...Object.keys(events)), { maxLength: 12 });
  const property = fc.asyncProperty(eventNames, async (names) => {
    for (const name of [...names, 'pause']) await events[name]();
    const writeCount = backend.writes.length;
    await events.goOnline();
    await events.simulateTravel();
    expect(listWriteTimesS().at(-1)).toBe('pause');
    expect(backend.writes.slice(writeCount).filter(({ position }) => position)).toEqual([]);
  });
  await fc.assert(property, { seed: 7, numRuns: 50 });
});

describe('observing', () => {
  beforeEach(() => backend.sharesHandlers.onValue({ jo: createShare() }));

  test('keeps the last positions after an offline restart', async () => {
    await flushPromises();
    await startProcess({ isOnline: false });
    backend.circleHandlers.onDisconnect();
    expect(select(selectOtherMembers)[0]).toMatchObject({ name: 'Jo', ...createShare() });
  });

  test('reads the circle again as soon as the shares are refused', () => {
    const previousHandlers = backend.circleHandlers;
    backend.sharesHandlers.onError(new Error('permission-denied'));
    expect(backend.circleHandlers).not.toBe(previousHandlers);
  });

  test('reports repeated listener errors and retries after a delay', async () => {
    backend.sharesHandlers.onError(new Error('resource-exhausted'));
    backend.circleHandlers.onError(new Error('resource-exhausted'));
    expect(select(selectIsDisconnected)).toBe(true);

    await jest.advanceTimersByTimeAsync(30_000);
    backend.circleHandlers.onValue(FAMILY);
    expect(select(selectIsDisconnected)).toBe(false);
  });

  test('forgets the members and stops sending after a removal', async () => {
    backend.circleHandlers.onValue(null);
    await simulateTravel({ durationS: 60 });
    expect(select(selectOtherMembers)).toEqual([]);
    expect(backend).toMatchObject({ writes: [], sharesHandlers: null });
  });

  test('ends the listeners and erases the stored circle at sign-out', async () => {
    await dispatchAction(setUser(null));
    expect(backend).toMatchObject({ circleHandlers: null, sharesHandlers: null });
    expect(await runtime.platform.keyValue.getItem('state/circle')).not.toMatch(/Jo|lat/);
  });
});
