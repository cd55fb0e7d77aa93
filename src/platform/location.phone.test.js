import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createFix } from '../../test/helpers/fixtures.js';
import { location, registerLocationTask } from './location.js';
import { normalizeFix } from './normalizeFix.js';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, BestForNavigation: 6 },
  ActivityType: { OtherNavigation: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('starts a task that does not pause by itself and has a foreground service', async () => {
  await location.startBackgroundUpdates({ profile: 'high', description: 'Recording your track' });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'headland-location',
    expect.objectContaining({
      accuracy: 6,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationBody: 'Recording your track' }),
    }),
  );
});

test("the task resolves with the fix handler's promise", async () => {
  registerLocationTask({ receiveFixes: async (fixes) => fixes.length });
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask({ data: { locations: [createFix(), createFix()] } })).toBe(2);
});

test.each([
  [{ status: 'undetermined' }, false, { level: 'undetermined' }],
  [{ status: 'denied' }, false, { level: 'denied' }],
  [{ granted: true }, false, { level: 'whileInUse', isPrecise: true }],
  [{ granted: true }, true, { level: 'always' }],
  [{ granted: true, ios: { accuracy: 'reduced' } }, true, { isPrecise: false }],
  [{ granted: true, android: { accuracy: 'coarse' } }, true, { isPrecise: false }],
])('reads foreground permission %j with background %p', async (foreground, granted, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await location.getPermission()).toMatchObject(expected);
});

test('reports altitude above sea level', () => {
  // At this position the EGM96 geoid lies about 45 m above the ellipsoid.
  const altitude = Platform.select({ android: 1045, ios: 1000 });

  const { coords } = normalizeFix(createFix({ latitude: 48.85, longitude: 2.35, altitude }));

  expect(coords.altitude).toBeCloseTo(1000, -0.3);
});

test("does not convert Android's unknown altitude", () => {
  const { coords } = normalizeFix(createFix({ altitude: 0, altitudeAccuracy: 0 }));

  expect(coords.altitude).toBe(Platform.select({ android: null, ios: 0 }));
});
