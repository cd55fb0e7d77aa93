import { filterRecords, groupByMonth } from './recordList.js';

const createTrack = (name, date) => ({
  kind: 'track',
  activity: 'boat',
  name,
  createdAt: new Date(date).getTime(),
  distanceM: 1000,
  gainM: 10,
});

const RECORDS = [
  createTrack('Côte ridge', '2027-01-09T12:00'),
  { ...createTrack('Lake loop', '2027-01-05T12:00'), kind: 'route' },
  createTrack('Otter Bay', '2026-12-31T12:00'),
];

const listNames = (filter) =>
  filterRecords(RECORDS, { kind: 'all', query: '', ...filter }).map(({ name }) => name);

test('matches words in any order, case and accent', () => {
  expect(listNames({ query: 'RIDGE cote' })).toEqual(['Côte ridge']);
});

test('matches the activity', () => {
  expect(listNames({ query: 'boat' })).toEqual(['Côte ridge', 'Otter Bay']);
});

test('filters by kind', () => {
  expect(listNames({ kind: 'route' })).toEqual(['Lake loop']);
});

test('totals the tracks of each month, without routes', () => {
  expect(groupByMonth(RECORDS, RECORDS[0].createdAt)).toMatchObject([
    { title: 'January', distanceM: 1000 },
    { title: 'December 2026', distanceM: 1000 },
  ]);
});
