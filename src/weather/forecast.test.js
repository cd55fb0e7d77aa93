import { ORIGIN, START_MS } from '../../test/helpers/fixtures.js';
import { offsetPosition } from '../geo/distance.js';
import {
  getPositionKey,
  listActiveAlerts,
  listNextSunEvents,
  listUpcomingHours,
} from './forecast.js';
import { HOUR_MS } from './zonedTime.js';

const ORIGIN_KEY = '47.75_-123.42';

test('reuses the key of a stored forecast within 1.5 km', () => {
  expect(getPositionKey(offsetPosition(ORIGIN, 0, 1000), [ORIGIN_KEY])).toBe(ORIGIN_KEY);
});

test('does not reuse the key of another place', () => {
  expect(getPositionKey(offsetPosition(ORIGIN, 0, 2000), [ORIGIN_KEY])).toBe('47.77_-123.42');
});

test('lists the hours from the current one to the end of tomorrow at the place', () => {
  const hours = Array.from({ length: 72 }, (_, index) => ({
    startMs: START_MS + (index - 5) * HOUR_MS,
  }));

  const upcomingHours = listUpcomingHours({ hours, timeZone: 'Pacific/Honolulu' }, START_MS + 1);

  expect(upcomingHours[0].startMs).toBe(START_MS);
  expect(upcomingHours.at(-1).startMs).toBe(Date.parse('2027-01-10T23:00-10:00'));
});

test.each([
  ['2027-01-09T05:00-08:00', ['Sunrise', 'Sunset']],
  ['2027-01-09T12:00-08:00', ['Sunset', 'Sunrise']],
  ['2027-01-09T22:00-08:00', ['Sunrise', 'Sunset']],
])('the next sun events at %s are %j', (time, expectedNames) => {
  expect(listNextSunEvents(ORIGIN, Date.parse(time)).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});

test('lists the alerts that have not ended, most severe first', () => {
  const alerts = [
    { severity: 'Minor', endsMs: START_MS + 1 },
    { severity: 'Extreme', endsMs: START_MS },
    { severity: 'Severe', endsMs: START_MS + 1 },
  ];

  expect(listActiveAlerts(alerts, START_MS)).toEqual([alerts[2], alerts[0]]);
});
