import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/helpers/createTestRuntime.js';
import { createPoints, ORIGIN } from '../../../test/helpers/fixtures.js';
import { pressButton } from '../../../test/helpers/pressButton.js';
import { renderApp } from '../../../test/helpers/renderApp.js';
import { setUser } from '../../account/accountSlice.js';
import { selectDraft } from '../../routes/plannerSlice.js';
import { selectCameraTarget, selectTopSheet } from '../mapSlice.js';
import { openPlace } from './openSearchResult.js';
import { selectRecentPlaces } from './searchSlice.js';

const createPlace = (name) => ({ name, kind: 'peak', region: '', ...ORIGIN });
const typeQuery = (text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Place, track or coordinates'), text));

async function openSearch(options) {
  const runtime = await renderApp(options);
  await pressButton('Search places');
  return runtime;
}

/** Each request waits in `requests` until the test settles it. */
function createManualService() {
  const requests = [];
  const searchPlaces = (query, { signal }) =>
    new Promise((resolve, reject) => requests.push({ query, signal, resolve, reject }));
  const waitForRequestCount = (count) => waitFor(() => expect(requests).toHaveLength(count));
  return { requests, waitForRequestCount, services: { search: { searchPlaces } } };
}

test('sends one request for a burst of keystrokes', async () => {
  const { requests, waitForRequestCount, services } = createManualService();
  await openSearch({ services });

  for (const text of ['os', 'osp', 'ospr']) await typeQuery(text);
  await waitForRequestCount(1);

  expect(requests[0].query).toBe('ospr');
});

test('cancels a superseded request and ignores its late reply', async () => {
  const { requests, waitForRequestCount, services } = createManualService();
  await openSearch({ services });
  await typeQuery('old');
  await waitForRequestCount(1);
  await typeQuery('new');
  await waitForRequestCount(2);

  await act(async () => requests[1].resolve([createPlace('New Peak')]));
  await act(async () => requests[0].resolve([createPlace('Old Peak')]));

  expect(requests[0].signal.aborted).toBe(true);
  expect(screen.getByText('New Peak')).toBeOnTheScreen();
  expect(screen.queryByText('Old Peak')).toBeNull();
});

test('repeats a failed request on Retry', async () => {
  const { requests, waitForRequestCount, services } = createManualService();
  await openSearch({ services });
  await typeQuery('peak');
  await waitForRequestCount(1);
  await act(async () => requests[0].reject(new Error('Timed out')));

  await pressButton('Retry');
  await act(async () => requests[1].resolve([createPlace('New Peak')]));

  expect(screen.getByText('New Peak')).toBeOnTheScreen();
});

test('finds saved lines and coordinates with no connection', async () => {
  const { library, store } = await openSearch({ isOnline: false });
  await act(() => library.createRecord({ kind: 'route', name: 'Crête loop' }, createPoints(5)));

  await typeQuery('crete');
  expect(await screen.findByText('Crête loop')).toBeOnTheScreen();
  expect(screen.getByText(/place search needs a connection/)).toBeOnTheScreen();
  await typeQuery('47 45 N 123 30 W');
  fireEvent.press(screen.getByText('47.75000, -123.50000'));
  await screen.findByText('Elevation');

  expect(selectCameraTarget(store.getState()).center).toEqual({ lat: 47.75, lon: -123.5 });
});

test('says what can be found when no search server is configured', async () => {
  await openSearch({ services: { search: null } });

  expect(await screen.findByText('Place search is not set up')).toBeOnTheScreen();
});

test('adds a result to the route', async () => {
  const { store } = await openSearch();
  await typeQuery('osprey peak');
  fireEvent.press(await screen.findByText('Osprey Peak'));
  await screen.findByText('Elevation');

  await pressButton('Add to route');

  await waitFor(() =>
    expect(selectDraft(store.getState()).stops).toMatchObject([{ label: 'Osprey Peak' }]),
  );
});

test('signing out clears the recent places and closes the open one', async () => {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(setUser({ uid: 'alice' }));
  openPlace(runtime, createPlace('Home'));

  runtime.store.dispatch(setUser(null));

  expect(selectRecentPlaces(runtime.store.getState())).toEqual([]);
  expect(selectTopSheet(runtime.store.getState())).toBeNull();
});
