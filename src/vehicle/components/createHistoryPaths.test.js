import { createHistoryPaths } from './createHistoryPaths.js';

test('breaks the line where samples are missing', () => {
  const history = [0, 10, 90, 100].map((timeS) => ({ t: timeS * 1000, value: 14 }));

  const { line } = createHistoryPaths(history, { width: 100, height: 40, minRange: 1 });

  expect(line).toBe('M0.0 20.0L10.0 20.0M90.0 20.0L100.0 20.0');
});
