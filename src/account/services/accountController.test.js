import { onAuthStateChanged } from 'firebase/auth';
import { createFakePlatform } from '../../../test/fakes/fakePlatform.js';
import { createMemoryBackend } from '../../../test/fakes/fakeStorage.js';
import { OWNER } from '../../../test/helpers/syncDevice.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import { createStore } from '../../app/createStore.js';
import { createStatePersistence } from '../../app/statePersistence.js';
import { deviceSlice } from '../../core/deviceSlice.js';
import { noticeSlice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import {
  accountSlice,
  PERSISTED_ACCOUNT_STATE,
  selectUser,
  selectUserId,
  setIsDeletionRequested,
  setUser,
} from '../accountSlice.js';
import { createAccountController } from './accountController.js';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));

/** Starts a process after `actions`. `startLaterController` stands for the other features. */
async function startProcess({
  backend = createMemoryBackend(),
  actions = [],
  startLaterController,
}) {
  const store = createStore([accountSlice, deviceSlice, noticeSlice]);
  const { restoreState, flushState } = createStatePersistence({
    store,
    platform: createFakePlatform({ backend }),
    entries: [PERSISTED_ACCOUNT_STATE],
  });
  const runtime = { store, flushState, firebase: {} };
  runtime.account = createAccountController(runtime);
  runtime.ready = restoreState().then(async () => {
    actions.forEach(store.dispatch);
    await runtime.account.start();
    startLaterController(runtime);
  });
  await runtime.ready;
  await waitUntil(() => selectUser(store.getState()) === null);
  return runtime;
}

beforeEach(() => {
  onAuthStateChanged.mockImplementation((auth, listener) => listener(null));
});

test('lets every controller observe a session that ended before launch', async () => {
  const listener = jest.fn();

  await startProcess({
    actions: [setUser(OWNER)],
    startLaterController: ({ store }) => observeStore(store, selectUserId, listener),
  });

  expect(listener).toHaveBeenCalledWith(null, OWNER.uid);
});

test("continues an interrupted erasure of a deleted account's data at the next launch", async () => {
  const backend = createMemoryBackend();
  const stalledHandler = jest.fn(() => new Promise(() => {}));
  const { flushState } = await startProcess({
    backend,
    actions: [setUser(OWNER), setIsDeletionRequested(true)],
    startLaterController: ({ account }) => account.addDeletionHandler(stalledHandler),
  });
  await waitUntil(() => stalledHandler.mock.calls.length > 0);
  await flushState();
  const handler = jest.fn();

  await startProcess({
    backend,
    startLaterController: ({ account }) => account.addDeletionHandler(handler),
  });

  await waitUntil(() => handler.mock.calls.length > 0);
  expect(handler.mock.calls).toEqual([[OWNER.uid]]);
});
