import { createCircleBackend } from '../../src/circle/services/circleBackend.js';
import { readDocument, seedCircle, seedShare } from '../helpers/circleFixtures.js';
import { createAccount } from '../helpers/emulatorAdmin.js';
import { createClient, deleteClients } from '../helpers/emulatorClient.js';
import { ORIGIN } from '../helpers/fixtures.js';

const HOUR_MS = 60 * 60_000;

let backend, circleId, userId;

beforeEach(async () => {
  const account = await createAccount();
  userId = account.uid;
  ({ circleId } = await seedCircle([account]));
  backend = createCircleBackend(await createClient(account));
});
afterAll(deleteClients);

const createPosition = (t) => ({ ...ORIGIN, accuracy: 5, speed: null, course: null, t });
const writeShare = (position, shouldWrite = () => true) =>
  backend.writeShare({ circleId, userId, position, batteryPercent: 60, shouldWrite });

function observeOwnShare() {
  return new Promise((resolve, reject) => {
    const stopShares = backend.observeShares(circleId, {
      onValue(sharesByUserId) {
        stopShares();
        resolve(sharesByUserId[userId]);
      },
      onDisconnect() {},
      onError: reject,
    });
  });
}

test('reports a delayed position at the time of its fix', async () => {
  const fixAtMs = Date.now() - HOUR_MS;
  await writeShare(createPosition(fixAtMs));
  expect(await observeOwnShare()).toMatchObject({ position: ORIGIN, seenAtMs: fixAtMs });
});

test('reports a position from a fast clock at the server time', async () => {
  await writeShare(createPosition(Date.now() + HOUR_MS));
  expect((await observeOwnShare()).seenAtMs).toBeLessThanOrEqual(Date.now());
});

test('removes the position with a pause', async () => {
  await writeShare(createPosition(Date.now()));
  await writeShare(null);
  expect(await readDocument(`locationShares/${circleId}_${userId}`)).toEqual({
    circleId,
    userId,
    sharing: false,
    battery: 60,
    updatedAt: expect.anything(),
  });
});

test('passes the paused state to shouldWrite and obeys it', async () => {
  await seedShare(circleId, userId);

  const wasWritten = await writeShare(createPosition(Date.now()), (isPaused) => !isPaused);

  expect(wasWritten).toBe(false);
  expect((await observeOwnShare()).isPaused).toBe(true);
});
