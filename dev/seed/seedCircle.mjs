import { Timestamp } from 'firebase-admin/firestore';
import { createGpsSimulator } from '../gpsSimulator.js';
import { findPlace } from '../../test/fakes/wayGraph.js';
import { TEST_LOGINS } from '../testLogins.js';

const CIRCLE_ID = 'family';
const MEMBER_IDS = ['morgan', 'jo', 'sam', 'robin', 'alex'];
const MINUTE_MS = 60_000;
const SEND_INTERVAL_S = 30;

// Each walker is on the simulator's trail, `travelledM` ahead of a new simulated phone.
const WALKERS = [
  { userId: 'jo', travelledM: 3600, battery: 82 },
  { userId: 'sam', travelledM: 1500, battery: 12 },
];

function createShare(userId, { ageMs = 0, position, battery }) {
  const updatedAt = Timestamp.fromMillis(Date.now() - ageMs);
  const share = { userId, circleId: CIRCLE_ID, sharing: Boolean(position), battery, updatedAt };
  return position ? { ...share, ...position, positionAt: updatedAt } : share;
}

function advanceWalker(simulator) {
  const { coords } = Array.from({ length: SEND_INTERVAL_S }, () =>
    simulator.createNextFix(Date.now(), { path: 'trail' }),
  ).at(-1);
  const { latitude: lat, longitude: lon, accuracy, speed } = coords;
  return { lat, lon, accuracy, speed };
}

/** Writes a circle in which Jo and Sam walk until `signal` aborts, Robin is paused and Alex is stale. */
export async function seedCircle({ firestore, island, signal }) {
  const getShareRef = (userId) => firestore.doc(`locationShares/${CIRCLE_ID}_${userId}`);
  const writeShare = (userId, fields) => getShareRef(userId).set(createShare(userId, fields));
  const logins = TEST_LOGINS.filter(({ uid }) => MEMBER_IDS.includes(uid));
  await firestore.doc(`circles/${CIRCLE_ID}`).set({
    name: 'Family',
    ownerId: 'morgan',
    memberIds: MEMBER_IDS,
    memberNames: Object.fromEntries(logins.map(({ uid, displayName }) => [uid, displayName])),
    inviteCode: null,
    inviteExpiresAt: null,
  });
  await writeShare('robin', { ageMs: 25 * MINUTE_MS, battery: 64 });
  await writeShare('alex', {
    ageMs: 190 * MINUTE_MS,
    battery: 40,
    position: { ...findPlace(island.places, 'Juniper Camp'), accuracy: 12, speed: 0 },
  });

  for (const { userId, travelledM, battery } of WALKERS) {
    const simulator = createGpsSimulator(island, { travelledM, offRouteM: 0 });
    const createNextShare = () =>
      createShare(userId, { battery, position: advanceWalker(simulator) });
    let { writeTime } = await getShareRef(userId).set(createNextShare());
    // The precondition ends the walk once the share is changed by that login or deleted.
    const timer = setInterval(async () => {
      try {
        ({ writeTime } = await getShareRef(userId).update(createNextShare(), {
          lastUpdateTime: writeTime,
        }));
      } catch (error) {
        clearInterval(timer);
        console.warn(`The seed stopped moving ${userId}: ${error.message}`);
      }
    }, SEND_INTERVAL_S * 1000);
    signal.addEventListener('abort', () => clearInterval(timer));
  }
}
