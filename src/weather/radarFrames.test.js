import { findRadarRegion, pickFrameTimes } from './radarFrames.js';
import { MINUTE_MS } from './zonedTime.js';

/** Returns the minutes of the frames for scans at every even minute up to `lastMinute`. */
function pickFrameMinutes(lastMinute) {
  const scanTimesMs = Array.from(
    { length: 60 },
    (_, index) => (lastMinute - 2 * index) * MINUTE_MS,
  );
  return pickFrameTimes(scanTimesMs).map((timeMs) => timeMs / MINUTE_MS);
}

test('picks a frame every 10 minutes of the last hour, and the newest scan', () => {
  expect(pickFrameMinutes(124)).toEqual([70, 80, 90, 100, 110, 120, 124]);
});

test('a new scan replaces only the newest frame', () => {
  expect(pickFrameMinutes(126).slice(0, -1)).toEqual(pickFrameMinutes(124).slice(0, -1));
});

test.each([
  [{ lat: 24.6, lon: -81.8 }, 'conus'],
  [{ lat: 18.4, lon: -66.1 }, 'carib'],
  [{ lat: 61.2, lon: -149.9 }, 'alaska'],
  [{ lat: 46.5, lon: 8 }, null],
])('the region at %j is %s', (position, expectedRegion) => {
  expect(findRadarRegion(position)).toBe(expectedRegion);
});
