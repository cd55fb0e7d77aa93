import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ORIGIN } from '../../test/helpers/fixtures.js';
import { pressButton } from '../../test/helpers/pressButton.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { offsetPosition } from '../geo/distance.js';
import { selectRecords } from '../tracks/librarySlice.js';
import { addStopToRoute } from './addStopToRoute.js';

const pressMap = (northM) =>
  act(async () => screen.getByTestId('map-view').props.onPress(offsetPosition(ORIGIN, 0, northM)));

async function openPlanner(options) {
  const runtime = await renderApp(options);
  await pressButton('Plan route');
  return runtime;
}

test('offline, the planner starts on Straight, says so, and shows climb as unknown', async () => {
  await openPlanner({ isOnline: false });

  await pressMap(0);
  await pressMap(1200);

  expect(screen.getByRole('radio', { name: 'Straight' })).toBeChecked();
  expect(screen.getByText('Offline — new legs are straight lines')).toBeTruthy();
  expect(await screen.findByText(/^Elevation is unknown/)).toBeTruthy();
  expect(screen.getByLabelText('Distance: 1.2 km')).toBeTruthy();
  expect(screen.getByLabelText('Total climb: —')).toBeTruthy();
});

test('elevation that failed to load while online loads on Retry', async () => {
  const { terrain } = await openPlanner({ services: { routing: null } });
  terrain.readElevations = terrain.readSlopes = async (positions) => positions.map(() => null);
  await pressMap(0);
  await pressMap(1200);

  terrain.readElevations = async (positions) => positions.map(() => 500);
  await pressButton('Retry loading elevation');

  expect(await screen.findByLabelText('Total climb: 0 m')).toBeTruthy();
});

test('a selected stop moves to the next tap, and Undo puts it back', async () => {
  await openPlanner({ isOnline: false });
  await pressMap(0);
  await pressMap(1200);

  await pressButton('Stop 2');
  await pressMap(800);
  expect(screen.getByLabelText('Distance: 800 m')).toBeTruthy();
  await pressButton('Undo');

  expect(await screen.findByLabelText('Distance: 1.2 km')).toBeTruthy();
});

test('a leg that cannot be routed is dashed and says why', async () => {
  const runtime = await openPlanner();
  jest.spyOn(runtime.terrain, 'readElevations').mockResolvedValue([null]);
  jest.spyOn(runtime.terrain, 'readSlopes').mockResolvedValue([null]);

  await pressMap(0);
  await pressMap(-12_000);

  expect(await screen.findByText('Stops 1 to 2: no trail nearby')).toBeTruthy();
  const { source, layers } = screen.getByTestId('map-source-planner').props;
  expect(source.data.features).toMatchObject([{ properties: { isDashed: true } }]);
  const style = {
    version: 8,
    sources: { planner: source },
    layers: layers.map(({ beforeId, ...layer }) => ({ ...layer, source: 'planner' })),
  };
  expect(validateStyleMin(style)).toEqual([]);
});

test('places added from another screen name the route, which opens after saving', async () => {
  const runtime = await renderApp({ isOnline: false });
  fireEvent.press(screen.getByRole('tab', { name: 'Tracks' }));
  await act(async () => addStopToRoute(runtime, { ...ORIGIN, label: 'Trailhead' }));
  await act(async () =>
    addStopToRoute(runtime, { ...offsetPosition(ORIGIN, 0, 900), label: 'Lake' }),
  );
  await screen.findByText(/^Elevation is unknown/);

  await pressButton('Save route');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit route' })).toBeTruthy();
  expect(selectRecords(runtime.store.getState())).toMatchObject([{ name: 'Trailhead to Lake' }]);
});
