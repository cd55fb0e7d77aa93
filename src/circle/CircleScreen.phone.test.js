import { act, fireEvent, screen } from '@testing-library/react-native';
import { createShare, FAMILY, MORGAN } from '../../test/helpers/circleState.js';
import { ORIGIN, START_MS } from '../../test/helpers/fixtures.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { setUser } from '../account/accountSlice.js';
import { setPosition } from '../map/location/locationSlice.js';
import { receiveCircle, receiveShares, switchUser } from './circleSlice.js';

async function renderCircle(options) {
  const runtime = await renderApp(options);
  const sharesByUserId = {
    jo: createShare({ northM: 2400 }),
    sam: createShare({ isPaused: true }),
  };
  await act(async () => {
    [
      setUser(MORGAN),
      switchUser(MORGAN.uid),
      receiveCircle({ circle: FAMILY, nowMs: START_MS }),
      receiveShares({ sharesByUserId, nowMs: START_MS }),
      setPosition({ ...ORIGIN, accuracy: 5, speed: null, course: null, t: START_MS }),
    ].forEach(runtime.store.dispatch);
    await runtime.platform.links.deliverUrl('headland://circle');
  });
  return runtime;
}

const countMapMarkers = (label) =>
  screen.queryAllByLabelText(label, { includeHiddenElements: true }).length;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('marks a member as stale after an hour without a new snapshot', async () => {
  const { platform } = await renderCircle();
  expect(screen.getByText('Just now · 2.4 km away')).toBeOnTheScreen();

  platform.clock.advanceTime(61 * 60_000);
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('Last seen 1 h ago')).toBeOnTheScreen();
});

test("opens a member's distance and direction from a widget link", async () => {
  const { platform } = await renderCircle();
  await act(() => platform.links.deliverUrl('headland://circle/jo'));
  expect(screen.getByLabelText('To the north: 2.4 km')).toBeOnTheScreen();
});

test('turns off the avatars on the main map', async () => {
  await renderCircle();
  expect(countMapMarkers('Jo on the map')).toBe(1);

  await act(async () => fireEvent.press(screen.getByLabelText('Members on the main map')));

  expect(countMapMarkers('Jo on the map')).toBe(0);
});

test('draws members at one position as one marker', async () => {
  const { store } = await renderCircle();
  const sharesByUserId = { jo: createShare(), sam: createShare() };

  await act(async () => store.dispatch(receiveShares({ sharesByUserId, nowMs: START_MS })));

  expect(countMapMarkers('Jo and Sam on the map')).toBe(1);
});

test('disables the circle and links to settings when location is refused', async () => {
  await renderCircle({ permission: { level: 'denied' } });
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share my location')).toBeNull();
  expect(countMapMarkers('Jo on the map')).toBe(0);
});

test('asks before the rename sheet drops a typed name, and reopens with it', async () => {
  const { platform } = await renderCircle();
  await act(async () => fireEvent.press(screen.getByText('Rename circle')));
  fireEvent.changeText(screen.getByLabelText('Circle name'), 'Boat crew');

  await act(async () => platform.backButton.pressButton());
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Keep editing' })));

  expect(screen.getByLabelText('Circle name')).toHaveDisplayValue('Boat crew');
});
