import { getGpsQuality } from './gpsQuality.js';

test.each([
  ['waiting', 'no fix', null],
  ['waiting', 'a fix from 60 s ago', { t: 0, accuracy: 5 }],
  ['weak', 'an accuracy of 51 m', { t: 60_000, accuracy: 51 }],
  ['fair', 'an accuracy of 30 m', { t: 60_000, accuracy: 30 }],
  ['good', 'an accuracy of 5 m', { t: 60_000, accuracy: 5 }],
])('is %s with %s', (expectedQuality, _, position) => {
  expect(getGpsQuality(position, 60_000)).toBe(expectedQuality);
});
