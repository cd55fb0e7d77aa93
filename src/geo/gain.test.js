import { createGainAccumulator } from './gain.js';
import { getLineStats } from './lineStats.js';

test.each([
  [[100, 101, 102, 103, 104, 105, 106, 107, 108, 109, 110], 10],
  [[100, 103, 100], 0],
  [[100, 104, 100, 104], 8],
  [[100, 110, 108, 120], 20],
  [[120, 110, 100], 0],
])('smoothed elevations %j gain %i m', (elevationsM, expectedGainM) => {
  const accumulator = createGainAccumulator();

  elevationsM.forEach(accumulator.addElevation);

  expect(accumulator.getGainM()).toBe(expectedGainM);
});

test('no gain spans two segments', () => {
  const points = [100, 100, 400, 400].map((ele, index) => ({
    lat: index / 100,
    lon: 0,
    ele,
    segment: index >> 1,
  }));

  expect(getLineStats(points).gainM).toBe(0);
});

test('the gain of a line without elevations is unknown', () => {
  expect(getLineStats([0, 1].map((lat) => ({ lat, lon: 0, segment: 0 }))).gainM).toBeNull();
});
