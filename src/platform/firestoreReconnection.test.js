import { registerFirestoreReconnection } from './firestoreReconnection.js';

jest.mock('firebase/firestore', () => ({
  disableNetwork: async ({ calls }) => calls.push('disableNetwork'),
  enableNetwork: async ({ calls }) => calls.push('enableNetwork'),
}));

async function listFirestoreCalls(isInitiallyOnline, networkEvents) {
  const firestore = { calls: [] };
  const network = { subscribe: jest.fn(), getIsOnline: async () => isInitiallyOnline };
  registerFirestoreReconnection(firestore, network);
  await network.getIsOnline();
  const [listener] = network.subscribe.mock.calls[0];
  networkEvents.forEach((isOnline) => listener(isOnline));
  return firestore.calls;
}

test('restarts the streams once when the connection returns', async () => {
  const calls = await listFirestoreCalls(true, [false, true, true]);

  expect(calls).toEqual(['disableNetwork', 'enableNetwork']);
});

test('restarts the streams at the first connection after an offline start', async () => {
  expect(await listFirestoreCalls(false, [true])).toEqual(['disableNetwork', 'enableNetwork']);
});

test('does not restart the streams for repeated online events or for going offline', async () => {
  expect(await listFirestoreCalls(true, [true, true, false])).toEqual([]);
});
