import fc from 'fast-check';
import {
  formatZonedTime,
  getForeignZoneName,
  getStationTimeZone,
  getTwoDayRange,
  HOUR_MS,
} from './zonedTime.js';

const NEW_YORK = 'America/New_York';

/** Gives the phone a fixed offset, in minutes behind UTC. */
const setPhoneOffset = (minutes) =>
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutes);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-03-14T06:59Z', NEW_YORK, '1:59 AM'],
  ['2027-03-14T07:00Z', NEW_YORK, '3:00 AM'],
  ['2027-01-09T05:10Z', NEW_YORK, '12:10 AM'],
  ['2027-01-09T00:00Z', 'Asia/Kathmandu', '5:45 AM'],
])('formats %s in %s as %s', (time, timeZone, expectedText) => {
  expect(formatZonedTime(Date.parse(time), timeZone)).toBe(expectedText);
});

test.each([
  ['2027-03-14T20:00Z', NEW_YORK, 23],
  ['2027-11-07T20:00Z', NEW_YORK, 25],
  ['2027-03-14T20:00Z', 'America/Havana', 23],
  ['2027-03-14T20:00Z', 'Pacific/Honolulu', 24],
])('the day of %s in %s has %d hours', (time, timeZone, expectedHourCount) => {
  const { startMs, tomorrowMs } = getTwoDayRange(Date.parse(time), timeZone);

  expect((tomorrowMs - startMs) / HOUR_MS).toBe(expectedHourCount);
});

test('today starts at the first instant that has its date', () => {
  const times = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
  const zones = fc.constantFrom(NEW_YORK, 'America/Santiago', 'Pacific/Guam', 'Pacific/Pago_Pago');
  const hasExactStart = (nowMs, timeZone) => {
    const { startMs } = getTwoDayRange(nowMs, timeZone);
    const formatDay = (timeMs) => formatZonedTime(timeMs, timeZone, 'YYYY-MM-DD');
    return formatDay(startMs) === formatDay(nowMs) && formatDay(startMs - 1) < formatDay(nowMs);
  };

  fc.assert(fc.property(times, zones, hasExactStart), { seed: 1 });
});

test.each([
  [300, ['2027-01-09T12:00Z'], null],
  [480, ['2027-01-09T12:00Z'], 'EST'],
  [300, ['2027-03-13T12:00Z', '2027-03-14T12:00Z'], 'EST, then EDT'],
])('a phone %d minutes behind UTC names New York at %j as %s', (minutes, times, expectedName) => {
  setPhoneOffset(minutes);

  expect(getForeignZoneName(times.map(Date.parse), NEW_YORK)).toBe(expectedName);
});

test.each([
  [-5, NEW_YORK],
  [null, 'America/Moncton'],
])(
  'a station on a border with standard offset %s is in %s',
  (standardOffsetHours, expectedZone) => {
    const station = { lat: 44.9, lon: -66.98, standardOffsetHours };

    expect(getStationTimeZone(station, Date.UTC(2027, 6))).toBe(expectedZone);
  },
);

test('a zone that the phone does not know is shown and named as UTC', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setPhoneOffset(480);

  expect(formatZonedTime(0, 'Atlantic/Alder')).toBe('12:00 AM');
  expect(getForeignZoneName([0], 'Atlantic/Alder')).toBe('UTC');
});
