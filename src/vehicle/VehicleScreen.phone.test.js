import { act, fireEvent, screen } from '@testing-library/react-native';
import { FAKE_ADAPTER } from '../../test/fakes/fakeBluetooth.js';
import { createTestRuntime } from '../../test/helpers/createTestRuntime.js';
import { pressButton } from '../../test/helpers/pressButton.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { selectStripKeys, setRememberedAdapter } from './vehicleSlice.js';

let runtime;

/** Opens the Vehicle screen in a new process that remembers the adapter. */
async function openWithRememberedAdapter(options) {
  const { backend, store, flushState } = await createTestRuntime(options);
  store.dispatch(setRememberedAdapter(FAKE_ADAPTER));
  await flushState();
  runtime = await renderApp({ backend });
  await pressButton('Vehicle');
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(async () => runtime.vehicle.stopOperation()));

test('explains a refused permission and links to settings', async () => {
  runtime = await renderApp();
  runtime.platform.bluetooth.setState({ permission: 'bluetoothDenied' });

  await pressButton('Vehicle');
  await pressButton('Scan for adapters');
  await screen.findByText('Bluetooth is not allowed');
  await pressButton('Open settings');

  expect(runtime.platform.effects).toContainEqual({ type: 'openSettings' });
});

test("connects to the remembered adapter and shows readings in the user's units", async () => {
  await openWithRememberedAdapter({ regionUnits: 'imperial' });

  expect(screen.getByLabelText(/^Speed: \d+ mph$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Coolant: \d+ °F$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Fuel: Not reported by this vehicle')).toHaveTextContent(/—/);
});

test('allows at most four readings in the strip', async () => {
  await openWithRememberedAdapter();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Battery' }));

  expect(selectStripKeys(runtime.store.getState())).toHaveLength(4);
  expect(screen.getByRole('checkbox', { name: 'Throttle' })).toBeDisabled();
});

test('a reading re-renders no gauge while another tab is shown', async () => {
  await openWithRememberedAdapter();
  const label = 'RPM: 6,543 rpm';
  await act(async () => runtime.navigator.openScreen('Tracks'));

  act(() => runtime.vehicle.readings.addValue('rpm', 6543));
  expect(screen.queryAllByLabelText(label, { includeHiddenElements: true })).toHaveLength(0);

  await act(async () => runtime.navigator.openScreen('Vehicle'));
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a reading re-renders the gauge strip and not the map', async () => {
  await openWithRememberedAdapter();
  await act(async () => runtime.navigator.openScreen('Map'));
  const { MapView, MapSource } = runtime.platform;
  MapView.mockClear();
  MapSource.mockClear();

  act(() => runtime.vehicle.readings.addValue('rpm', 6543));

  expect(screen.getByLabelText('RPM: 6,543 rpm')).toBeOnTheScreen();
  expect([...MapView.mock.calls, ...MapSource.mock.calls]).toEqual([]);
});
