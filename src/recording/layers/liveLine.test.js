import { createPoints } from '../../../test/helpers/fixtures.js';
import { createLineSplitter } from './liveLine.js';

function splitIncrementally(pointCount) {
  const splitLine = createLineSplitter();
  const points = [];
  return createPoints(pointCount).map((point) => {
    points.push(point);
    return splitLine(points);
  });
}

test('keeps the tail at most 100 points long', () => {
  expect(Math.max(...splitIncrementally(2000).map(({ tail }) => tail.length))).toBe(100);
});

test('changes the prefix about once per 100 points', () => {
  expect(new Set(splitIncrementally(2000).map(({ prefix }) => prefix)).size).toBeLessThan(25);
});

test('joins the prefix to the tail', () => {
  const { prefix, tail } = splitIncrementally(2000).at(-1);

  expect(prefix.at(-1)).toBe(tail[0]);
});
