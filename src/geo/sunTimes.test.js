import { getSunTimes, isSunUp } from './sunTimes.js';

const MINNEAPOLIS = { lat: 45.176, lon: -93.43 };
const SVALBARD = { lat: 78.2, lon: 15.6 };

test.each(['02:00', '12:00', '23:30'])('returns the times of the local day at %s', (time) => {
  const { sunriseMs, sunsetMs } = getSunTimes(Date.parse(`2026-07-20T${time}-05:00`), MINNEAPOLIS);

  expect(Math.abs(sunriseMs - Date.parse('2026-07-20T05:45-05:00'))).toBeLessThan(120_000);
  expect(Math.abs(sunsetMs - Date.parse('2026-07-20T20:55-05:00'))).toBeLessThan(120_000);
});

test.each([
  ['day', '2026-06-21T00:00Z', true],
  ['night', '2026-12-21T12:00Z', false],
])('has no times in polar %s', (name, time, expectedIsSunUp) => {
  expect(getSunTimes(Date.parse(time), SVALBARD)).toBeNull();
  expect(isSunUp(Date.parse(time), SVALBARD)).toBe(expectedIsSunUp);
});

test('the sun is up until sunset', () => {
  const { sunsetMs } = getSunTimes(Date.parse('2026-07-20T12:00-05:00'), MINNEAPOLIS);

  expect(isSunUp(sunsetMs - 120_000, MINNEAPOLIS)).toBe(true);
  expect(isSunUp(sunsetMs + 120_000, MINNEAPOLIS)).toBe(false);
});
