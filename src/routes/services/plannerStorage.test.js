import { createMemoryBackend } from '../../../test/fakes/fakeStorage.js';
import { createPlanner, moveNorth, PEAK } from '../../../test/helpers/createPlanner.js';
import { createPoints, ORIGIN } from '../../../test/helpers/fixtures.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import { setUser } from '../../account/accountSlice.js';
import { selectNotice } from '../../core/noticeSlice.js';
import { getLineLengthM } from '../../geo/distance.js';
import { selectRecords } from '../../tracks/librarySlice.js';
import { selectCanUndo } from '../plannerSlice.js';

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

describe('an unsaved draft', () => {
  async function signOutWithDraft() {
    const context = await createPlanner({ mode: 'straight' });
    context.store.dispatch(setUser({ uid: 'alice' }));
    await context.resolveDraft(ORIGIN, moveNorth(300));
    context.store.dispatch(setUser(null));
    return context;
  }

  test('is hidden from the next account', async () => {
    const { store, getDraft } = await signOutWithDraft();

    store.dispatch(setUser({ uid: 'bob' }));

    expect(getDraft().stops).toEqual([]);
    expect(selectCanUndo(store.getState())).toBe(false);
  });

  test('returns when its owner signs in again', async () => {
    const { store, getDraft } = await signOutWithDraft();

    store.dispatch(setUser({ uid: 'alice' }));

    await waitUntil(() => getDraft().stops.length > 0);
    expect(getDraft().stops).toHaveLength(2);
  });

  test('is erased with its account', async () => {
    const { account, platform } = await signOutWithDraft();

    await account.deletionHandler('alice');

    expect(await platform.files.listDirectory('documents/planner')).toEqual(['draft.json']);
  });

  test('of a guest continues after sign-in', async () => {
    const { store, resolveDraft } = await createPlanner({ mode: 'straight' });
    await resolveDraft(ORIGIN, moveNorth(300));

    store.dispatch(setUser({ uid: 'alice' }));

    expect((await resolveDraft()).stops).toHaveLength(2);
  });
});
