import fc from 'fast-check';
import { readIsland } from '../../../dev/servers/readIsland.js';
import { createFakeClock, createFakePlatform } from '../../../test/fakes/fakePlatform.js';
import { createFakeRoutingService } from '../../../test/fakes/fakeRoutingService.js';
import { createMemoryBackend } from '../../../test/fakes/fakeStorage.js';
import { findPlace } from '../../../test/fakes/wayGraph.js';
import { createPoints, ORIGIN, START_MS } from '../../../test/helpers/fixtures.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import { accountSlice, setUser } from '../../account/accountSlice.js';
import { createStore } from '../../app/createStore.js';
import { deviceSlice, setIsOnline } from '../../core/deviceSlice.js';
import { noticeSlice, selectNotice } from '../../core/noticeSlice.js';
import { getDistanceM, getLineLengthM, offsetPosition } from '../../geo/distance.js';
import { librarySlice, selectRecords } from '../../tracks/librarySlice.js';
import { createLibrary } from '../../tracks/services/library.js';
import { MAX_STOP_COUNT } from '../draft.js';
import { plannerSlice, selectDraft, setPreferredMode, undoEdit } from '../plannerSlice.js';
import { summarizeLegs } from '../summarizeLegs.js';
import { createPlannerController } from './plannerController.js';

const island = readIsland();
const PEAK = findPlace(island.places, 'Osprey Peak');
const SEA = { lat: 47.66, lon: -123.4 };

const getNorthM = ({ lat }) => (lat - ORIGIN.lat) * 111_195;
const moveNorth = (northM) => offsetPosition(ORIGIN, 0, northM);

// Rises 1 m in 10 to the north, with a 32° slope from 400 m to 600 m.
const TERRAIN = {
  readElevations: async (positions) => positions.map((position) => 2000 + getNorthM(position) / 10),
  readSlopes: async (positions) =>
    positions.map((position) => (Math.abs(getNorthM(position) - 500) < 100 ? 32 : 6)),
};
const readUnknown = async (positions) => positions.map(() => null);
const UNKNOWN_TERRAIN = { readElevations: readUnknown, readSlopes: readUnknown };

async function createPlanner({
  backend = createMemoryBackend(),
  mode = 'trails',
  ...overrides
} = {}) {
  const platform = createFakePlatform({ backend, clock: createFakeClock(() => START_MS) });
  const store = createStore([accountSlice, deviceSlice, noticeSlice, librarySlice, plannerSlice]);
  const library = createLibrary({ store, platform });
  const services = { routing: createFakeRoutingService({ island, platform }) };
  const runtime = { store, platform, library, services, terrain: TERRAIN, ...overrides };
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

describe('legs', () => {
  test('a Trails leg follows the ways, and its stops snap to them', async () => {
    const { resolveDraft } = await createPlanner();
    const start = offsetPosition(ORIGIN, 60, 0);

    const { stops, points, distanceM } = await resolveDraft(start, PEAK);

    expect(distanceM).toBeGreaterThan(1.5 * getDistanceM(ORIGIN, PEAK));
    expect(stops[0]).not.toEqual(start);
    expect(points[0]).toMatchObject(stops[0]);
  });

  test('a labelled stop stays where it is', async () => {
    const { resolveDraft } = await createPlanner();
    const camp = { ...offsetPosition(PEAK, 100, 100), label: 'Camp' };

    const { stops, points } = await resolveDraft(ORIGIN, camp);

    expect(stops[1]).toEqual(camp);
    expect(points.at(-1)).toMatchObject({ lat: camp.lat, lon: camp.lon });
  });

  test('a Straight leg takes its climb, time and slopes from the terrain', async () => {
    const { resolveDraft } = await createPlanner({ mode: 'straight' });

    const { gainM, durationS, slopeStretches } = await resolveDraft(ORIGIN, moveNorth(1000));

    expect(gainM).toBeCloseTo(100, -1);
    expect(durationS / 60).toBeCloseTo(22, 0);
    expect(
      slopeStretches.map(({ bandIndex, lengthM }) => [bandIndex, Math.round(lengthM)]),
    ).toEqual([
      [-1, 400],
      [1, 200],
      [-1, 400],
    ]);
  });

  test('a leg that cannot be routed is straight and has a reason', async () => {
    const { legs, distanceM } = await (await createPlanner()).resolveDraft(ORIGIN, SEA);

    expect(legs[0].failure).toBe('noWayNearby');
    expect(distanceM).toBeCloseTo(getDistanceM(ORIGIN, SEA), 0);
  });

  test('new legs are straight with no routing server', async () => {
    const { resolveDraft } = await createPlanner({ services: { routing: null } });

    expect((await resolveDraft(ORIGIN, PEAK)).legs).toMatchObject([{ mode: 'straight' }]);
  });

  test('a leg that failed without a connection is routed when it returns', async () => {
    const { resolveDraft, platform, store } = await createPlanner();
    await platform.network.setIsOnline(false);
    expect((await resolveDraft(ORIGIN, PEAK)).legs[0].failure).toBe('unreachable');
    store.dispatch(setIsOnline(false));

    await platform.network.setIsOnline(true);
    store.dispatch(setIsOnline(true));

    expect((await resolveDraft()).legs).toMatchObject([{ mode: 'trails', failure: null }]);
  });

  test('the request for an undone leg is cancelled, and its answer ignored', async () => {
    const findPath = jest.fn(async () => ({ points: [ORIGIN, PEAK], durationS: 1 }));
    const { planner, store, resolveDraft } = await createPlanner({
      services: { routing: { findPath } },
    });
    [ORIGIN, PEAK].forEach(planner.addStop);

    store.dispatch(undoEdit());

    expect(findPath.mock.calls[0][1].signal.aborted).toBe(true);
    expect(await resolveDraft()).toMatchObject({ stops: [ORIGIN], legs: [] });
  });

  test('climb is unknown, also in the saved route, when one leg has no terrain data', async () => {
    const { resolveDraft, planner, runtime } = await createPlanner({ mode: 'straight' });
    await resolveDraft(ORIGIN, moveNorth(1000));
    runtime.terrain = UNKNOWN_TERRAIN;

    expect((await resolveDraft(moveNorth(2000))).gainM).toBeNull();
    expect((await planner.saveRoute('Ridge')).gainM).toBeNull();
  });
});

describe('edits', () => {
  test('move, delete, reverse and undo change the stops in turn', async () => {
    const { planner, store, getDraft, resolveDraft } = await createPlanner({ mode: 'straight' });
    const listNorthsM = () => getDraft().stops.map((stop) => Math.round(getNorthM(stop)));
    await resolveDraft(...[0, 100, 200].map(moveNorth));

    planner.moveStop(2, moveNorth(300));
    expect(listNorthsM()).toEqual([0, 100, 300]);
    planner.deleteStop(1);
    expect(listNorthsM()).toEqual([0, 300]);
    planner.reverseRoute();
    expect(listNorthsM()).toEqual([300, 0]);
    store.dispatch(undoEdit());
    store.dispatch(undoEdit());
    expect(listNorthsM()).toEqual([0, 100, 300]);
  });

  test('after any edits, each leg runs from its stop to the next', async () => {
    const findPath = async ({ from, to }) => ({
      points: [from, to].map((position) => offsetPosition(position, 20, 0)),
      durationS: 60,
    });
    const EDITS = {
      add: ({ planner }, index, position) => planner.addStop(position),
      move: ({ planner }, index, position) => planner.moveStop(index, position),
      delete: ({ planner, getDraft }, index) =>
        getDraft().stops.length > 1 && planner.deleteStop(index),
      insert: ({ planner, getDraft }, index) =>
        index < getDraft().legs.length && planner.insertStopAfter(index),
      reverse: ({ planner }) => planner.reverseRoute(),
      useStraight: ({ store }) => store.dispatch(setPreferredMode('straight')),
      useRoads: ({ store }) => store.dispatch(setPreferredMode('roads')),
      resolve: ({ resolveDraft }) => resolveDraft(),
    };
    const edit = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(), fc.nat(500));
    const property = fc.asyncProperty(fc.array(edit), async (edits) => {
      const context = await createPlanner({ services: { routing: { findPath } } });
      [0, 100, 200].map(moveNorth).forEach(context.planner.addStop);
      for (const [name, index, northM] of edits) {
        await EDITS[name](context, index % context.getDraft().stops.length, moveNorth(northM));
      }

      const { stops, legs } = await context.resolveDraft();

      expect(legs.map(({ points }) => points[0])).toMatchObject(stops.slice(0, -1));
      expect(legs.map(({ points }) => points.at(-1))).toMatchObject(stops.slice(1));
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('a stop past the limit is refused', async () => {
    const { planner, store, getDraft } = await createPlanner({ mode: 'straight' });

    for (let index = 0; index <= MAX_STOP_COUNT; index += 1) planner.addStop(moveNorth(index));

    expect(getDraft().stops).toHaveLength(MAX_STOP_COUNT);
    expect(selectNotice(store.getState()).message).toBe('A route can have at most 200 stops.');
  });

  test('an imported line keeps its points, elevations and gaps', async () => {
    const { planner, resolveDraft } = await createPlanner();
    const importedPoints = createPoints(1000).map(({ lat, lon, ele }, index) => ({
      ...{ lat, lon, ele },
      segment: index < 400 ? 0 : 1,
    }));

    planner.importLine({ name: 'Ridge', points: importedPoints });

    const { points, stops } = await resolveDraft();
    expect(points).toEqual(importedPoints);
    expect(stops.length).toBeGreaterThan(2);
  });
});

describe('storage', () => {
  test('the draft reopens with its geometry and no routing server', async () => {
    const { backend, resolveDraft } = await createPlanner();
    const { stops, distanceM } = await resolveDraft(ORIGIN, PEAK);

    const nextPlanner = await createPlanner({ backend, services: { routing: null } });

    const draft = await nextPlanner.resolveDraft();
    expect(draft.stops).toEqual(stops);
    expect(draft.distanceM).toBeCloseTo(distanceM, 0);
  });

  test('an unreadable draft is kept and reported', async () => {
    const backend = createMemoryBackend([['documents/planner/draft.json', '{"form']]);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    const { store } = await createPlanner({ backend });

    expect([...backend.values.values()]).toEqual(['{"form']);
    expect(selectNotice(store.getState()).message).toBe('Your draft route could not be read.');
  });

  test('saving creates a route and empties the draft', async () => {
    const { planner, library, getDraft, resolveDraft } = await createPlanner();
    const { distanceM, stops } = await resolveDraft(ORIGIN, PEAK);

    const record = await planner.saveRoute('Osprey Peak');

    expect(record).toMatchObject({
      kind: 'route',
      source: 'drawn',
      name: 'Osprey Peak',
      distanceM,
    });
    expect(record.waypoints).toEqual([stops[0], { ...stops[1], mode: 'trails' }]);
    expect(getLineLengthM(await library.readPoints(record))).toBeCloseTo(distanceM, 0);
    expect(getDraft().stops).toEqual([]);
  });

  test('a failed save keeps the draft', async () => {
    const { planner, platform, getDraft, resolveDraft } = await createPlanner();
    await resolveDraft(ORIGIN, PEAK);
    jest.spyOn(platform.keyValue, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(planner.saveRoute('Ridge')).rejects.toThrow('ENOSPC');

    expect(getDraft().stops).toHaveLength(2);
  });

  test('editing a saved route restores its stops and updates the same record', async () => {
    const { planner, library, store, resolveDraft } = await createPlanner({ mode: 'straight' });
    await resolveDraft(ORIGIN, { ...moveNorth(300), label: 'Spring' }, moveNorth(900));
    const record = await planner.saveRoute('Ridge');

    planner.editRoute(record, await library.readPoints(record));
    const { stops } = await resolveDraft(moveNorth(1000));
    await planner.saveRoute('Ridge');

    expect(stops.map(({ label }) => label)).toEqual([undefined, 'Spring', undefined, undefined]);
    expect(selectRecords(store.getState())).toMatchObject([
      { id: record.id, distanceM: expect.closeTo(1000, 0) },
    ]);
  });

  test("signing out removes the account's route from the planner", async () => {
    const { planner, store, getDraft } = await createPlanner();
    store.dispatch(setUser({ uid: 'alice' }));
    planner.editRoute({ id: 'route-1', name: 'Ridge', source: 'gpx' }, createPoints(10));

    store.dispatch(setUser(null));

    expect(getDraft().stops).toEqual([]);
  });
});
