import { readIsland } from '../../dev/servers/readIsland.js';
import { accountSlice } from '../../src/account/accountSlice.js';
import { createStore } from '../../src/app/createStore.js';
import { deviceSlice } from '../../src/core/deviceSlice.js';
import { noticeSlice } from '../../src/core/noticeSlice.js';
import { offsetPosition } from '../../src/geo/distance.js';
import { plannerSlice, selectDraft, setPreferredMode } from '../../src/routes/plannerSlice.js';
import { createPlannerController } from '../../src/routes/services/plannerController.js';
import { summarizeLegs } from '../../src/routes/summarizeLegs.js';
import { librarySlice } from '../../src/tracks/librarySlice.js';
import { createLibrary } from '../../src/tracks/services/library.js';
import { createFakeClock, createFakePlatform } from '../fakes/fakePlatform.js';
import { createFakeRoutingService } from '../fakes/fakeRoutingService.js';
import { createMemoryBackend } from '../fakes/fakeStorage.js';
import { findPlace } from '../fakes/wayGraph.js';
import { ORIGIN, START_MS } from './fixtures.js';
import { waitUntil } from './waitUntil.js';

const island = readIsland();
export const PEAK = findPlace(island.places, 'Osprey Peak');

export const getNorthM = ({ lat }) => (lat - ORIGIN.lat) * 111_195;
export const moveNorth = (northM) => offsetPosition(ORIGIN, 0, northM);

// Rises 1 m in 10 to the north, with a 32° slope from 400 m to 600 m.
const TERRAIN = {
  readElevations: async (positions) => positions.map((position) => 2000 + getNorthM(position) / 10),
  readSlopes: async (positions) =>
    positions.map((position) => (Math.abs(getNorthM(position) - 500) < 100 ? 32 : 6)),
};

/** Starts the planner on a small store, the fake routing service and a synthetic terrain. */
export async function createPlanner({
  backend = createMemoryBackend(),
  mode = 'trails',
  ...overrides
} = {}) {
  const platform = createFakePlatform({ backend, clock: createFakeClock(() => START_MS) });
  const store = createStore([accountSlice, deviceSlice, noticeSlice, librarySlice, plannerSlice]);
  const library = createLibrary({ store, platform });
  const services = { routing: createFakeRoutingService({ island, platform }) };
  const account = { addDeletionHandler: (handler) => (account.deletionHandler = handler) };
  const runtime = { store, platform, account, library, services, terrain: TERRAIN, ...overrides };
  const planner = createPlannerController(runtime);
  await planner.start();
  store.dispatch(setPreferredMode(mode));
  const getDraft = () => selectDraft(store.getState());

  /** Adds `stops`, and resolves with the draft and its summary once every leg is ready. */
  async function resolveDraft(...stops) {
    stops.forEach(planner.addStop);
    await waitUntil(() => getDraft().legs.every(({ status }) => status === 'ready'), {
      intervalMs: 0,
    });
    return { ...getDraft(), ...summarizeLegs(getDraft().legs) };
  }

  return { ...runtime, runtime, backend, planner, getDraft, resolveDraft };
}
