import fc from 'fast-check';
import { createPoints, ORIGIN } from '../../test/helpers/fixtures.js';
import { createGpsNoise } from '../../test/helpers/gpsNoise.js';
import {
  getCumulativeDistancesM,
  getDistanceM,
  getPositionAlong,
  offsetPosition,
} from '../geo/distance.js';
import { readPosition } from '../geo/fix.js';
import { createRouteFollower } from './routeFollower.js';

const STEP_M = 5;
const STEP_MS = 4000;

const toPosition = ([eastM, northM]) => offsetPosition(ORIGIN, eastM, northM);
const createLine = (...offsets) => offsets.map((offset) => ({ ...toPosition(offset), segment: 0 }));
const createSquare = (sideM, ...lastOffsets) =>
  createLine([0, 0], [0, sideM], [sideM, sideM], [sideM, 0], ...lastOffsets);

const STRAIGHT_LINE = createLine([0, 0], [0, 1000]);
const OUT_AND_BACK = createLine([0, 0], [0, 2000], [0, 0]);

function expectNear(actualM, expectedM, toleranceM = 10) {
  expect(actualM).toBeGreaterThan(expectedM - toleranceM);
  expect(actualM).toBeLessThan(expectedM + toleranceM);
}

/** Drives a follower; each method returns the last status. */
function createWalker(points, distortPosition = (position) => position) {
  const follower = createRouteFollower(points);
  const distancesM = getCumulativeDistancesM(points);
  const statuses = [];
  let t = 0;

  function sendPosition(position, accuracy = 5) {
    statuses.push(follower.updatePosition(distortPosition({ ...position, t, accuracy })));
    return statuses.at(-1);
  }

  return {
    statuses,
    jumpTo(offset, afterS = 1) {
      t += afterS * 1000;
      return sendPosition(toPosition(offset));
    },
    standAt(offset, durationS, accuracy) {
      for (let elapsedS = 0; elapsedS <= durationS; elapsedS += 1) {
        t += 1000;
        sendPosition(toPosition(offset), accuracy);
      }
      return statuses.at(-1);
    },
    walkAlong(fromM, toM) {
      const stepCount = Math.ceil(Math.abs(toM - fromM) / STEP_M);
      for (let index = 0; index <= stepCount; index += 1) {
        t += STEP_MS;
        const distanceM = fromM + ((toM - fromM) * index) / stepCount;
        sendPosition(getPositionAlong(points, distancesM, distanceM));
      }
      return statuses.at(-1);
    },
  };
}

describe('loops', () => {
  const LOOP = createSquare(1250, [8, 0]);

  test('starts at the beginning when the first fix is nearer the end', () => {
    const status = createWalker(LOOP).standAt([7, 0], 60);

    expectNear(status.remainingDistanceM, 4992);
    expect(status.hasArrived).toBe(false);
  });

  test('arrives after the whole loop', () => {
    const walker = createWalker(LOOP);

    expect(walker.walkAlong(0, 4960).hasArrived).toBe(false);
    expect(walker.walkAlong(4960, 4992).hasArrived).toBe(true);
  });

  test('does not arrive when the user reaches the start along the last stretch', () => {
    const walker = createWalker(LOOP);

    walker.walkAlong(4800, 4992);

    expectNear(walker.walkAlong(0, 100).remainingDistanceM, 4892);
  });

  test('counts each lap of a line that repeats itself', () => {
    const lap = createSquare(250);
    const walker = createWalker([...lap, ...lap, ...lap]);

    expectNear(walker.walkAlong(0, 2100).progressM, 2100);
  });

  test('clears the warning on rejoining further along', () => {
    const walker = createWalker(createSquare(2500, [0, 0]));
    walker.walkAlong(0, 2000);

    expect(walker.standAt([-200, 2200], 60).isOffRoute).toBe(true);
    const status = walker.jumpTo([0, 2500], 300);

    expect(status.isOffRoute).toBe(false);
    expectNear(status.remainingDistanceM, 7500);
  });

  test('starts partway along', () => {
    const status = createWalker(createSquare(2500, [0, 0])).jumpTo([1500, 2500]);

    expectNear(status.remainingDistanceM, 6000);
  });
});

describe('overlapping lines', () => {
  test('tells the outbound pass from the inbound pass, with no warning', () => {
    const walker = createWalker(OUT_AND_BACK);

    expectNear(walker.walkAlong(0, 500).remainingDistanceM, 3500);
    expectNear(walker.walkAlong(500, 3500).remainingDistanceM, 500);
    expect(walker.statuses.some(({ isOffRoute }) => isOffRoute)).toBe(false);
  });

  test('stays outbound after a few steps back', () => {
    const walker = createWalker(OUT_AND_BACK);
    walker.walkAlong(0, 500);

    expectNear(walker.walkAlong(500, 460).remainingDistanceM, 3540);
  });

  test('changes to the inbound pass when the user turns back early', () => {
    const walker = createWalker(OUT_AND_BACK);
    walker.walkAlong(0, 1200);

    expectNear(walker.walkAlong(1200, 1000).remainingDistanceM, 1000);
  });

  test('finds the inbound pass after a gap in fixes across the turning point', () => {
    const walker = createWalker(OUT_AND_BACK);
    walker.walkAlong(0, 1800);

    expectNear(walker.jumpTo([0, 500], 1500).remainingDistanceM, 500);
  });

  test('tells the two passes of a crossing apart', () => {
    const figureEight = createLine([0, -1000], [0, 500], [500, 500], [500, 0], [-1000, 0]);
    const walker = createWalker(figureEight);

    expectNear(walker.walkAlong(0, 1000).progressM, 1000);
    expectNear(walker.walkAlong(1000, 3000).progressM, 3000);
  });

  test('stays on its switchback when a fix is nearer the next one', () => {
    const walker = createWalker(createLine([0, 0], [300, 0], [300, 20], [0, 20], [0, 500]));
    walker.walkAlong(0, 100);

    expectNear(walker.standAt([105, 14], 120).progressM, 105);
  });

  test('follows a shortcut to the next switchback', () => {
    const walker = createWalker(createLine([0, 0], [300, 0], [300, 30], [0, 30], [0, 500]));
    walker.walkAlong(0, 200);

    expectNear(walker.walkAlong(430, 500).progressM, 500);
  });

  test('stays near the true progress on a noisy walk out and back along a winding line', () => {
    const outbound = createPoints(200);
    const points = [...outbound, ...[...outbound].reverse()];
    const lengthM = getCumulativeDistancesM(points).at(-1);
    const property = fc.property(fc.nat(), (seed) => {
      const addNoise = createGpsNoise({ seed, intervalS: 4, horizontalSigmaM: 6 });
      const walker = createWalker(points, (position) =>
        readPosition(addNoise({ ...position, ele: 0, speed: 1.25, course: 0 })),
      );

      walker.walkAlong(0, lengthM);

      const stepM = lengthM / (walker.statuses.length - 1);
      const errorsM = walker.statuses.map(({ progressM }, index) =>
        Math.abs(progressM - index * stepM),
      );
      expect(Math.max(...errorsM)).toBeLessThan(80);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('distance from the line', () => {
  test('is measured to the line, not to its vertices', () => {
    const status = createWalker(STRAIGHT_LINE).standAt([10, 500], 60);

    expect(status).toMatchObject({ distanceFromRouteM: 10, isOffRoute: false });
    expectNear(status.bearingToRouteDegrees, 270, 1);
  });

  test('ignores the gap between two segments', () => {
    const secondSegment = createLine([0, 3000], [0, 4000]).map((point) => ({
      ...point,
      segment: 1,
    }));
    const walker = createWalker([...STRAIGHT_LINE, ...secondSegment]);

    expectNear(walker.jumpTo([0, 1800]).distanceFromRouteM, 800);
    expectNear(walker.jumpTo([0, 3500]).remainingDistanceM, 500);
  });

  test('crosses the antimeridian', () => {
    const follower = createRouteFollower([
      { lat: 10, lon: 179.99 },
      { lat: 10, lon: -179.99 },
    ]);

    const status = follower.updatePosition({ lat: 10, lon: -179.995, t: 0, accuracy: 5 });

    expect(status.distanceFromRouteM).toBe(0);
    expectNear(status.remainingDistanceM, 548, 1);
  });

  test('never exceeds the distance to any vertex', () => {
    const offset = fc.tuple(
      fc.integer({ min: -300, max: 300 }),
      fc.integer({ min: -300, max: 300 }),
    );
    const property = fc.property(fc.array(offset), offset, (offsets, positionOffset) => {
      const points = createLine([0, 0], [0, 400], ...offsets);
      const position = toPosition(positionOffset);

      const status = createWalker(points).jumpTo(positionOffset);

      const vertexDistanceM = Math.min(...points.map((point) => getDistanceM(point, position)));
      expect(status.distanceFromRouteM).toBeLessThan(vertexDistanceM + 0.1);
      expect(status.remainingDistanceM).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, { seed: 1 });
  });

  test('cannot be measured to a line without length', () => {
    expect(() => createRouteFollower(createLine([0, 0], [0, 0]))).toThrow('have no length');
  });
});

describe('warning timer', () => {
  test('restarts when the user comes within 50 m', () => {
    const walker = createWalker(STRAIGHT_LINE);

    walker.standAt([60, 500], 25);
    walker.standAt([40, 500], 5);
    walker.standAt([60, 500], 25);

    expect(walker.statuses.some(({ isOffRoute }) => isOffRoute)).toBe(false);
  });

  test('warns after 30 s at 60 m, while the user stands still', () => {
    const walker = createWalker(STRAIGHT_LINE);

    expect(walker.standAt([60, 500], 29).isOffRoute).toBe(false);
    expect(walker.jumpTo([60, 500]).isOffRoute).toBe(true);
  });

  test('does not warn at exactly 50 m', () => {
    expect(createWalker(STRAIGHT_LINE).standAt([50, 500], 120).isOffRoute).toBe(false);
  });

  test('is not started by fixes with accuracy worse than 50 m', () => {
    const walker = createWalker(STRAIGHT_LINE);

    walker.standAt([200, 500], 120, 51);

    expect(walker.jumpTo([200, 500]).isOffRoute).toBe(false);
  });

  test('is not cleared by fixes with accuracy worse than 50 m', () => {
    const walker = createWalker(STRAIGHT_LINE);
    walker.standAt([60, 500], 30);

    expect(walker.standAt([0, 500], 60, 51).isOffRoute).toBe(true);
  });

  test('is not cleared by a fix that arrives late', () => {
    const walker = createWalker(STRAIGHT_LINE);
    walker.standAt([60, 500], 30);

    expect(walker.jumpTo([0, 500], -20).isOffRoute).toBe(true);
  });
});
