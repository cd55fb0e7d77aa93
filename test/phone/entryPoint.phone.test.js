import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import { createWalk, START_MS } from '../helpers/fixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { mockNativeModules } from './nativeModules.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const JOURNAL_PATH = 'documents/recording/journal.txt';

const nativeModules = mockNativeModules();
const { files } = require('../../src/platform/files.js');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const appStateListeners = [];

// The system starts the process in the background, during a recording that began 60 s ago.
beforeAll(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS + 60_000);
  await files.writeFile(JOURNAL_PATH, `journal,1,track-id,${START_MS}\nstart,${START_MS}\n`);
  AppState.currentState = 'background';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.push(listener);
    return { remove() {} };
  });
  require('../../index.js');
}, 300_000);

async function runLocationTask(locations) {
  const { ExpoTaskManager } = nativeModules;
  ExpoTaskManager.notifyTaskFinishedAsync.mockClear();
  ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, {
    data: { locations },
    executionInfo: { eventId: 'event', taskName: 'headland-location' },
  });
  await waitUntil(() => ExpoTaskManager.notifyTaskFinishedAsync.mock.calls.length > 0);
}

test("gives map requests the app's User-Agent", () => {
  expect(nativeModules.turboModule.addHeader.mock.lastCall).toContain('Headland/1.0.0');
});

test('with no UI, the location task journals its fixes before it finishes', async () => {
  await runLocationTask(createWalk({ durationS: 60 }));

  expect((await files.readText(JOURNAL_PATH)).match(/^fix,/gm)).toHaveLength(13);
});

test('restarts the location task only after the app comes to the foreground', async () => {
  const { startLocationUpdatesAsync } = nativeModules.ExpoLocation;
  expect(startLocationUpdatesAsync).not.toHaveBeenCalled();

  appStateListeners.forEach((listener) => listener('active'));

  await waitUntil(() => startLocationUpdatesAsync.mock.calls.length > 0);
  expect(startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
  });
});

test('the root component opens the map with the running recording', async () => {
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const Root = getRootComponent();

  render(<Root />);
  const guestButton = await screen.findByRole('button', { name: 'Continue as guest' });
  await act(async () => fireEvent.press(guestButton));

  expect(await screen.findByText('0:01:00')).toBeOnTheScreen();
});
