import { listStripRuns } from './slopeStrip.js';

test('a short steep stretch of a long route fills one column', () => {
  const runs = listStripRuns([
    { bandIndex: -1, lengthM: 30_100 },
    { bandIndex: 2, lengthM: 25 },
    { bandIndex: null, lengthM: 89_875 },
  ]);

  expect(runs).toEqual([
    { bandIndex: -1, columnCount: 30 },
    { bandIndex: 2, columnCount: 1 },
    { bandIndex: null, columnCount: 89 },
  ]);
});
