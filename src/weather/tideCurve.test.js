import { createTideCurve, getTideAt } from './tideCurve.js';
import { HOUR_MS } from './zonedTime.js';

const EXTREMES = [
  { timeMs: 0, heightM: -1, isHigh: false },
  { timeMs: 6 * HOUR_MS, heightM: 3, isHigh: true },
  { timeMs: 12 * HOUR_MS, heightM: 1, isHigh: false },
];

test.each([
  [2, 0, true],
  [3, 1, true],
  [6, 3, false],
  [9, 2, false],
])('at hour %d the height is %d m', (hour, expectedHeightM, isRising) => {
  expect(getTideAt(EXTREMES, hour * HOUR_MS)).toMatchObject({
    heightM: expect.closeTo(expectedHeightM),
    isRising,
  });
});

test('a curve has a height every 15 minutes', () => {
  expect(createTideCurve(EXTREMES, HOUR_MS, 3 * HOUR_MS)).toHaveLength(9);
});

test('a curve is never extrapolated beyond the extremes', () => {
  expect(createTideCurve(EXTREMES, -HOUR_MS, HOUR_MS)).toBeNull();
  expect(createTideCurve(EXTREMES, HOUR_MS, 13 * HOUR_MS)).toBeNull();
});
