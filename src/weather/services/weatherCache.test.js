import { createFakeClock } from '../../../test/fakes/fakePlatform.js';
import { createFakeFiles, createMemoryBackend } from '../../../test/fakes/fakeStorage.js';
import { START_MS } from '../../../test/helpers/fixtures.js';
import { createStore } from '../../app/createStore.js';
import { deviceSlice } from '../../core/deviceSlice.js';
import { DAY_MS, MINUTE_MS } from '../zonedTime.js';
import { createWeatherCache } from './weatherCache.js';

const DESTINATION_KEY = '48_-121';
// 300 positions 2 km apart, on a road that ends far from the destination.
const ROAD_KEYS = Array.from({ length: 300 }, (_, index) => `${(4000 + 2 * index) / 100}_-122`);

/** Loads the destination, waits `delayMs`, loads ROAD_KEYS, and returns the stored keys. */
async function listKeysAfterDrive(resourceName, delayMs = 0) {
  const clock = createFakeClock(() => START_MS);
  const resource = createWeatherCache({
    store: createStore([deviceSlice]),
    platform: { clock, files: createFakeFiles(createMemoryBackend()) },
    services: { weather: { getForecast: async () => ({}), getAlerts: async () => [] } },
  })[resourceName];
  await resource.reloadEntry(DESTINATION_KEY);
  clock.advanceTime(delayMs);
  for (const key of ROAD_KEYS) {
    clock.advanceTime(MINUTE_MS);
    await resource.reloadEntry(key);
  }
  return resource.listStoredKeys();
}

test.each(['forecasts', 'alerts'])(
  'keeps the %s of a destination during a long drive',
  async (resourceName) => {
    expect(await listKeysAfterDrive(resourceName)).toContain(DESTINATION_KEY);
  },
);

test('keeps the newest forecast', async () => {
  expect(await listKeysAfterDrive('forecasts')).toContain(ROAD_KEYS.at(-1));
});

test('stores at most 100 forecasts', async () => {
  expect(await listKeysAfterDrive('forecasts')).toHaveLength(100);
});

test('evicts a forecast that has expired', async () => {
  expect(await listKeysAfterDrive('forecasts', 8 * DAY_MS)).not.toContain(DESTINATION_KEY);
});
