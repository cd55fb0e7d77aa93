import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ORIGIN } from '../../../test/helpers/fixtures.js';
import { pressButton } from '../../../test/helpers/pressButton.js';
import { renderApp } from '../../../test/helpers/renderApp.js';
import { setUser } from '../../account/accountSlice.js';
import { selectDraft } from '../../routes/plannerSlice.js';
import { selectWaypoints } from './waypointSelectors.js';

const OTHER_POSITION = { lat: 47.76, lon: -123.42 };

const typeNote = (text) => fireEvent.changeText(screen.getByLabelText('Note'), text);

async function longPressMap(position) {
  fireEvent(screen.getByTestId('map-view'), 'longPress', position);
  await screen.findByText('Elevation');
}

async function pressWaypoint({ id }) {
  fireEvent.press(screen.getByTestId('map-source-waypoints'), { waypointId: id });
  await screen.findByText('Elevation');
}

async function dropWaypoint() {
  const runtime = await renderApp();
  runtime.terrain.readElevations = async () => [882];
  runtime.terrain.readSlopes = async () => [34.9];
  await longPressMap(ORIGIN);
  return { ...runtime, getWaypoints: () => selectWaypoints(runtime.store.getState()) };
}

test('shows the terrain and saves the waypoint with its note and elevation', async () => {
  const { getWaypoints } = await dropWaypoint();
  expect(screen.getByLabelText('Elevation: 882 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Slope: 34°')).toBeOnTheScreen();

  typeNote(' Spring ');
  await pressButton('Save');

  expect(getWaypoints()).toMatchObject([
    { ...ORIGIN, name: 'Waypoint 1', note: 'Spring', ele: 882 },
  ]);
});

test('copies the coordinates', async () => {
  const { platform } = await dropWaypoint();

  await pressButton(/^Copy coordinates/);

  expect(platform.effects).toContainEqual({ type: 'copyText', value: '47.74996, -123.41596' });
});

test('asks before discarding a typed note, and then forgets it', async () => {
  const { platform } = await dropWaypoint();
  typeNote('Spring');

  act(() => platform.backButton.pressButton());
  await pressButton('Discard');
  await longPressMap(OTHER_POSITION);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('keeps the edits of a saved waypoint while another one is open', async () => {
  const { getWaypoints } = await dropWaypoint();
  await pressButton('Save');
  await pressWaypoint(getWaypoints()[0]);
  typeNote('Spring');

  await longPressMap(OTHER_POSITION);
  await pressWaypoint(getWaypoints()[0]);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Spring');
});

test('keeps the note when saving fails', async () => {
  const { platform } = await dropWaypoint();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  platform.keyValue.setItem = () => Promise.reject(new Error('Disk full'));
  typeNote('Spring');

  await pressButton('Save');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Spring');
});

test('deletes a waypoint after a confirmation that names it', async () => {
  const { getWaypoints } = await dropWaypoint();
  await pressButton('Save');
  await pressWaypoint(getWaypoints()[0]);

  await pressButton('Delete');
  expect(screen.getByText('Delete “Waypoint 1”?')).toBeOnTheScreen();
  await pressButton('Delete waypoint');

  expect(getWaypoints()).toEqual([]);
});

test('saves typed text before adding the waypoint to the route', async () => {
  const { store, getWaypoints } = await dropWaypoint();
  typeNote('Spring');

  await pressButton('Add to route');

  await waitFor(() => expect(selectDraft(store.getState()).stops).toMatchObject([ORIGIN]));
  expect(getWaypoints()).toMatchObject([{ note: 'Spring' }]);
});

test('the next account does not see an unsaved note', async () => {
  const { store } = await dropWaypoint();
  await act(async () => store.dispatch(setUser({ uid: 'alice' })));
  typeNote('Tree stand');

  await act(async () => store.dispatch(setUser(null)));
  await longPressMap(OTHER_POSITION);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});
