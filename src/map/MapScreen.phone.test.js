import { act, screen } from '@testing-library/react-native';
import { createFix, createWalk, ORIGIN } from '../../test/helpers/fixtures.js';
import { pressButton } from '../../test/helpers/pressButton.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { getDistanceM } from '../geo/distance.js';
import { selectMapCenter, selectVisibleBounds } from './mapSlice.js';

const CAMERA = {
  center: { lat: 47.8, lon: -123.5 },
  zoom: 14,
  bearing: 30,
  bounds: [-123.51, 47.79, -123.49, 47.81],
};

const getMapProps = () => screen.getByTestId('map-view').props;

function panMap() {
  return act(async () => {
    getMapProps().onCameraMove({ ...CAMERA, isUserGesture: true });
    getMapProps().onCameraIdle({ ...CAMERA, isUserGesture: true });
  });
}

const deliverFixes = ({ platform }, fixes) => act(() => platform.location.deliverFixes(fixes));

function measureCameraOffsetM({ coords }) {
  return getDistanceM(getMapProps().camera.center, { lat: coords.latitude, lon: coords.longitude });
}

test('centres on the first fix', async () => {
  const runtime = await renderApp();

  await deliverFixes(runtime, [createFix()]);

  expect(measureCameraOffsetM(createFix())).toBeLessThan(300);
});

test("reports the user's position as the map centre before the camera has moved", async () => {
  const runtime = await renderApp();

  await deliverFixes(runtime, [createFix()]);

  expect(selectMapCenter(runtime.store.getState())).toEqual(ORIGIN);
});

test('forgets the bounds of the overview when it zooms to the first fix', async () => {
  const runtime = await renderApp();
  await act(async () =>
    getMapProps().onCameraIdle({ ...CAMERA, zoom: 2, bounds: [-130, 20, -60, 55] }),
  );

  await deliverFixes(runtime, [createFix()]);

  expect(selectVisibleBounds(runtime.store.getState())).toBeNull();
});

test('offers to show the position on a first launch', async () => {
  const runtime = await renderApp({ permission: { level: 'undetermined' } });

  await pressButton('Allow');
  await deliverFixes(runtime, [createFix()]);

  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
});

test('stops following after a pan, until the user asks for their location', async () => {
  const runtime = await renderApp();
  await panMap();
  const { camera } = getMapProps();

  await deliverFixes(runtime, [createFix()]);
  expect(getMapProps().camera).toBe(camera);
  await pressButton('Show my location');

  expect(measureCameraOffsetM(createFix())).toBeLessThan(300);
});

test('the compass turns the map to north', async () => {
  await renderApp();
  await panMap();

  await pressButton('Point north');

  expect(getMapProps().camera).toMatchObject({ bearing: 0, zoom: 14 });
});

test('restores the camera on launch', async () => {
  const { backend, flushState } = await renderApp();
  await panMap();
  await flushState();
  screen.unmount();

  await renderApp({ backend });

  expect(getMapProps().camera).toMatchObject({
    center: { lat: expect.closeTo(47.8, 6), lon: expect.closeTo(-123.5, 6) },
    zoom: 14,
    bearing: 30,
  });
});

test('a recorded fix renders only the position and the tail of the line', async () => {
  const runtime = await renderApp();
  const { MapView, MapSource } = runtime.platform;
  const fixes = createWalk({ durationS: 50 });
  await pressButton('Record');
  await deliverFixes(runtime, fixes.slice(0, -1));
  await panMap();
  MapView.mockClear();
  MapSource.mockClear();

  await deliverFixes(runtime, fixes.slice(-1));

  expect(MapView).not.toHaveBeenCalled();
  expect(MapSource.mock.calls.map(([{ id }]) => id).sort()).toEqual(['position', 'recording-tail']);
});

test('notices that location services were switched off during a recording', async () => {
  const runtime = await renderApp();
  await pressButton('Record');

  runtime.platform.location.permission.areServicesEnabled = false;

  expect(
    await screen.findByText('Location is turned off', {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
