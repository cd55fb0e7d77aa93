import { getCoveredFraction, sampleLine } from './lineCoverage.js';

const POSITIONS = sampleLine([
  { lat: 0, lon: 0 },
  { lat: 0, lon: 1 },
]);
const createArea = (west, east) => ({ bbox: [west, -1, east, 1] });

test('counts a line that spans adjoining areas as covered', () => {
  expect(getCoveredFraction(POSITIONS, [createArea(-1, 0.6), createArea(0.5, 2)])).toBe(1);
});

test('finds the gap between two areas that hold both end points', () => {
  const areas = [createArea(-1, 0.25), createArea(0.75, 2)];

  expect(getCoveredFraction(POSITIONS, areas)).toBeCloseTo(0.5);
});
