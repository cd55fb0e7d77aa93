import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeClock } from '../../test/fakes/fakePlatform.js';
import { createTestRuntime } from '../../test/helpers/createTestRuntime.js';
import { createFix, createWalk, ORIGIN, START_MS } from '../../test/helpers/fixtures.js';
import { pressButton } from '../../test/helpers/pressButton.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { setUser } from '../account/accountSlice.js';
import { selectNotice } from '../core/noticeSlice.js';
import { offsetPosition } from '../geo/distance.js';
import { selectRecording } from '../recording/recordingSlice.js';
import { selectFollowStatus, selectIsFollowing, setIsMuted } from './followSlice.js';

const createLine = (...distancesM) => ({
  name: 'Ridge',
  points: distancesM.map((northM) => ({ ...offsetPosition(ORIGIN, 0, northM), segment: 0 })),
});
const OFF_ROUTE_FIXES = createWalk({ durationS: 60, speed: 0, eastM: 60, northM: 100 });

const getStatus = ({ store }) => selectFollowStatus(store.getState());
const listEffects = ({ platform }, effectType) =>
  platform.effects.filter(({ type }) => type === effectType).map(({ value }) => value);

async function deliverFixes({ platform }, fixes) {
  for (const fix of fixes) {
    platform.clock.advanceTime(Math.max(0, fix.timestamp - platform.clock.now()));
    await platform.location.deliverFixes([fix]);
  }
}

async function startFollowing(line = createLine(0, 1000)) {
  const runtime = await createTestRuntime();
  await runtime.follow.startFollowing(line);
  return runtime;
}

const restartProcess = ({ backend, platform }, options) =>
  createTestRuntime({ backend, clock: platform.clock, ...options });

describe('controller', () => {
  test('warns once by vibration and speech while the app is on screen', async () => {
    const runtime = await startFollowing();

    await deliverFixes(runtime, OFF_ROUTE_FIXES);

    expect(listEffects(runtime, 'speakText')).toEqual([
      'Off route. The route is 60 metres to the west.',
    ]);
    expect(listEffects(runtime, 'playWarning')).toHaveLength(1);
    expect(listEffects(runtime, 'showNotification')).toEqual([]);
  });

  test('vibrates without speech when muted', async () => {
    const runtime = await startFollowing();
    runtime.store.dispatch(setIsMuted(true));

    await deliverFixes(runtime, OFF_ROUTE_FIXES);

    expect(listEffects(runtime, 'speakText')).toEqual([]);
    expect(listEffects(runtime, 'playWarning')).toHaveLength(1);
  });

  test('warns by notification in the background and withdraws it on rejoining', async () => {
    const runtime = await startFollowing();
    await runtime.platform.appState.setIsForeground(false);
    runtime.platform.effects.length = 0;

    await deliverFixes(runtime, [...OFF_ROUTE_FIXES, createFix({ timeS: 90, northM: 100 })]);

    expect(runtime.platform.effects).toEqual([
      {
        type: 'showNotification',
        value: { id: 'follow', title: 'Off route', message: 'The route is 60 m to the west' },
      },
      { type: 'dismissNotification', value: 'follow' },
    ]);
  });

  test('resumes on the inbound pass after a restart', async () => {
    const runtime = await startFollowing(createLine(0, 500, 0));
    await deliverFixes(runtime, [
      ...createWalk({ durationS: 400, intervalS: 20 }),
      ...createWalk({ startS: 420, durationS: 160, intervalS: 20, northM: 500, speed: -1.25 }),
    ]);

    const nextRuntime = await restartProcess(runtime);
    await deliverFixes(nextRuntime, [createFix({ timeS: 600, northM: 295 })]);

    expect(getStatus(nextRuntime).remainingDistanceM).toBeCloseTo(295, 0);
  });

  test('continues the warning timer in a process that starts with no UI', async () => {
    const runtime = await startFollowing();
    await deliverFixes(runtime, OFF_ROUTE_FIXES.slice(0, 4));

    const nextRuntime = await restartProcess(runtime, { isForeground: false });
    await nextRuntime.location.receiveFixes([OFF_ROUTE_FIXES[6]]);

    expect(listEffects(nextRuntime, 'showNotification')).toHaveLength(1);
  });

  test('ignores a cached fix from before the session', async () => {
    const runtime = await startFollowing();

    await deliverFixes(runtime, [createFix({ timeS: -600, northM: 1000 })]);

    expect(getStatus(runtime).hasArrived).toBe(false);
  });

  test('announces arrival and stops the location task', async () => {
    const runtime = await startFollowing();

    await deliverFixes(runtime, createWalk({ durationS: 800, intervalS: 100 }));

    expect(listEffects(runtime, 'speakText')).toEqual(['You have arrived.']);
    expect(runtime.platform.location.task).toBeNull();
  });

  test('reverses partway, with the walked distance remaining', async () => {
    const runtime = await startFollowing();
    await deliverFixes(runtime, [createFix({ northM: 300 })]);

    await runtime.follow.reverseDirection();

    expect(getStatus(runtime).remainingDistanceM).toBeCloseTo(300, 0);
  });

  test('leaves no session or file after ending', async () => {
    const runtime = await startFollowing();

    await runtime.follow.endFollowing();

    expect(selectIsFollowing((await restartProcess(runtime)).store.getState())).toBe(false);
    expect(await runtime.platform.files.listDirectory('documents/follow')).toEqual([]);
  });

  test('ends when the user signs out', async () => {
    const runtime = await startFollowing();
    runtime.store.dispatch(setUser({ uid: 'alice' }));
    expect(selectIsFollowing(runtime.store.getState())).toBe(true);

    runtime.store.dispatch(setUser(null));

    await waitFor(() => expect(selectIsFollowing(runtime.store.getState())).toBe(false));
  });

  test('reports a session whose line is unreadable', async () => {
    const runtime = await startFollowing();
    const { files } = runtime.platform;
    const [fileName] = await files.listDirectory('documents/follow');
    await files.writeFile(`documents/follow/${fileName}`, '{');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    const state = (await restartProcess(runtime)).store.getState();

    expect(selectIsFollowing(state)).toBe(false);
    expect(selectNotice(state).message).toBe('Following “Ridge” could not be resumed.');
  });
});

describe('screens', () => {
  async function openRoute(options) {
    const runtime = await renderApp(options);
    await act(async () => {
      const { name, points } = createLine(0, 1000);
      const fields = { kind: 'route', name, source: 'gpx', waypoints: [] };
      const record = await runtime.library.createRecord(fields, points);
      runtime.navigator.openScreen('TrackDetail', { recordId: record.id });
    });
    await pressButton('Follow');
    return runtime;
  }

  test('follows a route in reverse', async () => {
    const runtime = await openRoute();

    await pressButton('Finish to start');
    await screen.findByLabelText('Remaining: 1.0 km');
    await act(() => deliverFixes(runtime, [createFix({ northM: 800 })]));

    expect(screen.getByLabelText('Remaining: 800 m')).toBeTruthy();
    expect(screen.getByLabelText('Climb left: —')).toBeTruthy();
    expect(screen.queryByText(/after sunset/)).toBeNull();
  });

  test('redraws the line only while the map is visible', async () => {
    const runtime = await openRoute();
    await pressButton('Start to finish');
    const getHeadSource = () => screen.getByTestId('map-source-follow-head').props.source;
    const initialSource = getHeadSource();

    await act(() => runtime.platform.appState.setIsForeground(false));
    await act(() => deliverFixes(runtime, [createFix({ northM: 200 })]));
    expect(getHeadSource()).toBe(initialSource);

    await act(() => runtime.platform.appState.setIsForeground(true));
    expect(getHeadSource()).not.toEqual(initialSource);
  });

  test('says that warnings need the screen on when notifications are declined', async () => {
    const runtime = await openRoute();
    runtime.platform.alerts.notificationPermission = 'undetermined';

    await pressButton('Start to finish');
    await pressButton('Not now');

    expect(await screen.findByText(/^Warnings work only with the screen on/)).toBeTruthy();
  });

  test('does not start without location, and links to settings', async () => {
    const runtime = await openRoute({ permission: { level: 'denied' } });

    await pressButton('Start to finish');

    await screen.findByText('Allow location for Headland to follow a route.');
    expect(selectIsFollowing(runtime.store.getState())).toBe(false);
  });

  test('notes an arrival after sunset', async () => {
    // START_MS is 08:00 at ORIGIN, where the sun sets at about 16:40.
    await openRoute({ clock: createFakeClock(() => START_MS + 8.6 * 3_600_000) });

    await pressButton('Start to finish');

    expect(await screen.findByText(/^Arrival is after sunset/)).toBeTruthy();
  });

  test('"Back to start" follows the recording in reverse while it continues', async () => {
    const runtime = await renderApp();
    await pressButton('Record');
    await screen.findByRole('button', { name: 'Back to start' });
    await act(() => deliverFixes(runtime, createWalk({ durationS: 240 })));

    await pressButton('Back to start');

    expect(await screen.findByLabelText(/^Remaining: (29\d|300) m$/)).toBeTruthy();
    expect(selectRecording(runtime.store.getState()).status).toBe('recording');
  });
});
