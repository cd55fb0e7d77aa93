import { formatAge, formatDuration, formatTimer } from './formatTime.js';
import {
  formatDirection,
  formatDistance,
  formatElevation,
  formatSpeed,
  formatTemperature,
} from './formatUnits.js';

test.each([
  [formatDistance, 420, '420 m', '0.3 mi'],
  [formatDistance, 100, '100 m', '328 ft'],
  [formatDistance, 999.7, '1.0 km', '0.6 mi'],
  [formatDistance, 1_234_500, '1,235 km', '767 mi'],
  [formatElevation, 2301, '2,301 m', '7,549 ft'],
  [formatElevation, -0.1, '0 m', '0 ft'],
  [formatElevation, null, '—', '—'],
  [formatSpeed, 10, '36.0 km/h', '22.4 mph'],
  [formatSpeed, NaN, '—', '—'],
  [formatTemperature, -5, '-5 °C', '23 °F'],
])('%p of %p is %s or %s', (formatValue, value, expectedMetric, expectedImperial) => {
  expect([formatValue(value, 'metric'), formatValue(value, 'imperial')]).toEqual([
    expectedMetric,
    expectedImperial,
  ]);
});

test.each([
  [formatTimer, 5047.9, '1:24:07'],
  [formatDuration, 45, '45 s'],
  [formatDuration, 3590, '1:00 h'],
  [formatDirection, 350, 'north'],
])('%p of %p is %s', (formatValue, value, expectedText) => {
  expect(formatValue(value)).toBe(expectedText);
});

test('a timestamp ahead of the clock is "Just now"', () => {
  expect(formatAge(90_000, 0)).toBe('Just now');
});
