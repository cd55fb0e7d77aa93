import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeTileServer } from '../../test/fakes/fakeTileServer.js';
import { createPoints, ORIGIN } from '../../test/helpers/fixtures.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { createHttpRequester } from '../core/requestHttp.js';
import { containsPosition, padBounds } from '../geo/bounds.js';
import { getLayer } from '../map/catalog/layerCatalog.js';
import { setBaseMap, showOverlay } from '../map/catalog/layersSlice.js';
import { selectAreas } from './offlineSlice.js';

const SMALL_BBOX = padBounds([ORIGIN.lon, ORIGIN.lat, ORIGIN.lon, ORIGIN.lat], 1000);

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const openScreen = ({ navigator }, name, params) =>
  act(async () => navigator.openScreen(name, params));

test('downloads the surroundings of a route with the active layers, then reports it as covered', async () => {
  const runtime = await renderApp({ requestHttp: createHttpRequester(createFakeTileServer()) });
  const { library, store } = runtime;
  const points = createPoints(50);
  const route = await act(() =>
    library.createRecord({ kind: 'route', name: 'Ridge', source: 'gpx' }, points),
  );
  await act(async () => store.dispatch(showOverlay(getLayer('watersheds'))));
  await openScreen(runtime, 'TrackDetail', { recordId: route.id });

  fireEvent.press(await screen.findByText(/^Not covered/));
  await screen.findByText('New offline area');
  await pressControl('radio', 'Standard');
  await pressControl('button', 'Download');

  expect(await screen.findByText(/^Covered/, {}, { timeout: 40_000 })).toBeOnTheScreen();
  const [area] = selectAreas(store.getState());
  expect(area).toMatchObject({ name: 'Ridge', layers: ['topo', 'watersheds'] });
  expect(points.every((point) => containsPosition(area.bbox, point))).toBe(true);
  await act(async () => store.dispatch(setBaseMap('satellite')));
  expect(screen.getByText('Not covered by an offline Satellite map')).toBeOnTheScreen();
});

test('refuses an area over 2 GB in the form', async () => {
  const runtime = await renderApp();

  await openScreen(runtime, 'NewOfflineArea', { bbox: [-126, 45, -121, 50] });

  expect(screen.getByText(/at most 2 GB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});

test('queues an area while offline and cancels it after a confirmation', async () => {
  const runtime = await renderApp({ isOnline: false });
  await openScreen(runtime, 'OfflineAreas');
  await openScreen(runtime, 'NewOfflineArea', { bbox: SMALL_BBOX });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Elk camp');
  await pressControl('button', 'Download');
  expect(await screen.findByText('Queued · waiting for a connection')).toBeOnTheScreen();

  await pressControl('button', 'Cancel');
  await pressControl('button', 'Cancel download');

  expect(await screen.findByText('Take the map with you')).toBeOnTheScreen();
});

test('asks before the form drops a typed name', async () => {
  const runtime = await renderApp();
  await openScreen(runtime, 'NewOfflineArea', { bbox: SMALL_BBOX });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Elk camp');

  await pressControl('button', 'Back');
  await pressControl('button', 'Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Elk camp');

  await pressControl('button', 'Back');
  await pressControl('button', 'Discard');
  expect(screen.queryByText('New offline area')).toBeNull();
});
