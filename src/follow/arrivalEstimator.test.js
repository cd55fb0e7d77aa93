import { ORIGIN } from '../../test/helpers/fixtures.js';
import { offsetPosition } from '../geo/distance.js';
import { createArrivalEstimator } from './arrivalEstimator.js';

/** Returns a 10 km line to the north that climbs `gainM` evenly; null gives no elevations. */
function createLine(gainM) {
  return Array.from({ length: 101 }, (_, index) => ({
    ...offsetPosition(ORIGIN, 0, index * 100),
    ...(gainM !== null && { ele: (gainM * index) / 100 }),
    segment: 0,
  }));
}

function createStatus(progressM, timeS) {
  const position = { ...offsetPosition(ORIGIN, 0, progressM), t: timeS * 1000 };
  return { progressM, position, offRouteSinceMs: null };
}

function travelDistance(estimator, { distanceM, speedMps }) {
  return Array.from({ length: distanceM / 10 + 1 }, (_, index) =>
    estimator.updateEstimate(createStatus(index * 10, (index * 10) / speedMps)),
  ).at(-1);
}

test('starts from 5 km per hour plus one hour per 600 m of climb', () => {
  const estimate = createArrivalEstimator(createLine(600), 'hike').updateEstimate(
    createStatus(0, 0),
  );

  expect(estimate.remainingGainM).toBeCloseTo(600, 0);
  expect(estimate.remainingDurationS / 3600).toBeCloseTo(3, 2);
});

test('reports unknown climb for a line without elevations', () => {
  const estimator = createArrivalEstimator(createLine(null), 'hike');

  expect(estimator.updateEstimate(createStatus(0, 0)).remainingGainM).toBeNull();
});

test('adapts to a user who is half as fast', () => {
  const estimator = createArrivalEstimator(createLine(0), 'hike');

  const estimate = travelDistance(estimator, { distanceM: 5000, speedMps: 2.5 / 3.6 });

  expect(estimate.remainingDurationS / 3600).toBeCloseTo(2, 1);
});

test('leaves a rest out of the pace', () => {
  const estimator = createArrivalEstimator(createLine(0), 'hike');
  const { paceRatio } = travelDistance(estimator, { distanceM: 1000, speedMps: 1 });

  expect(estimator.updateEstimate(createStatus(1060, 1000 + 1800)).paceRatio).toBe(paceRatio);
});
