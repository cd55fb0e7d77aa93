import fc from 'fast-check';
import { createPlanner, getNorthM, moveNorth, PEAK } from '../../../test/helpers/createPlanner.js';
import { createPoints, ORIGIN } from '../../../test/helpers/fixtures.js';
import { setIsOnline } from '../../core/deviceSlice.js';
import { selectNotice } from '../../core/noticeSlice.js';
import { getDistanceM, offsetPosition } from '../../geo/distance.js';
import { MAX_STOP_COUNT } from '../draft.js';
import { setPreferredMode, undoEdit } from '../plannerSlice.js';
import { RoutingError } from './routingError.js';

const SEA = { lat: 47.66, lon: -123.4 };

const readUnknown = async (positions) => positions.map(() => null);
const UNKNOWN_TERRAIN = { readElevations: readUnknown, readSlopes: readUnknown };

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
    async function findPath({ from, to }) {
      if (getNorthM(to) > 350) throw new RoutingError('noPath', 'to is north of 350 m');
      return {
        points: [from, to].map((position) => offsetPosition(position, 20, 0)),
        durationS: 60,
      };
    }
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
      lat,
      lon,
      ele,
      segment: index < 400 ? 0 : 1,
    }));

    planner.importLine({ name: 'Ridge', points: importedPoints });

    const { points, stops } = await resolveDraft();
    expect(points).toEqual(importedPoints);
    expect(stops.length).toBeGreaterThan(2);
  });
});
