import { createPoints } from '../../../test/helpers/fixtures.js';
import { getLineLengthM } from '../../geo/distance.js';
import { createFollowGroups } from './followGroups.js';

const POINTS = createPoints(3000);
const LENGTH_M = getLineLengthM(POINTS);

function getDrawnLengthM({ source }) {
  return source.data.features.reduce(
    (sumM, { geometry }) =>
      sumM + getLineLengthM(geometry.coordinates.map(([lon, lat]) => ({ lat, lon }))),
    0,
  );
}

test.each([0, 0.4, 0.99, 1])('head and tail draw what remains at a fraction of %d', (fraction) => {
  const groups = createFollowGroups(POINTS);
  const progressM = LENGTH_M * fraction;

  const drawnLengthM =
    getDrawnLengthM(groups.createHeadGroup(progressM)) +
    getDrawnLengthM(groups.createTailGroup(groups.getTailIndex(progressM)));

  expect(drawnLengthM / LENGTH_M).toBeCloseTo(1 - fraction, 2);
});
