import { createPoints } from '../../test/helpers/fixtures.js';
import { getBounds } from './bounds.js';
import { getDistanceM, getLineLengthM, offsetPosition } from './distance.js';
import { createElevationProfile } from './elevationProfile.js';
import { createLineFeatures } from './geoJson.js';
import { reduceLine } from './line.js';
import { createPublishedLine } from './publishedLine.js';

describe('a line across the antimeridian', () => {
  const points = [179.9995, -179.9995].map((lon) => ({ lat: 0, lon, segment: 0 }));

  test('is drawn as a short line', () => {
    expect(createLineFeatures(points)[0].geometry.coordinates).toEqual([
      [179.9995, 0],
      [expect.closeTo(180.0005, 6), 0],
    ]);
  });

  test('has narrow bounds', () => {
    const [west, , east] = getBounds(points);

    expect(east - west).toBeCloseTo(0.001, 6);
  });
});

describe('a 50,000-point line', () => {
  const points = createPoints(50_000);
  points[12_345].ele = 2500;
  points[34_567].ele = -20;

  test('is drawn with at most the requested points, including both ends', () => {
    const reducedPoints = reduceLine(points, 5000);

    expect(reducedPoints.length).toBeLessThanOrEqual(5000);
    expect([reducedPoints[0], reducedPoints.at(-1)]).toEqual([points[0], points.at(-1)]);
  });

  test('keeps its highest and lowest points in the profile', () => {
    const elevationsM = createElevationProfile(points, 120).map(({ ele }) => ele);

    expect([Math.min(...elevationsM), Math.max(...elevationsM)]).toEqual([-20, 2500]);
  });
});

test('each segment is drawn separately', () => {
  const points = createPoints(4).map((point, index) => ({ ...point, segment: index >> 1 }));

  expect(createLineFeatures(points)).toHaveLength(2);
});

describe('a published line', () => {
  const origin = { lat: 46, lon: 7 };
  const createStraightLine = (lengthM) =>
    [0, lengthM].map((northM) => ({
      ...offsetPosition(origin, 0, northM),
      t: northM,
      speed: 1,
      segment: 0,
    }));

  test('has no times or speeds', () => {
    const [point] = createPublishedLine(createStraightLine(1000), { hidesEnds: false });

    expect(point).toEqual({ ...origin, segment: 0 });
  });

  test('omits the first and last 200 m', () => {
    const points = createPublishedLine(createStraightLine(1000), { hidesEnds: true });

    expect(getDistanceM(origin, points[0])).toBeCloseTo(200, 1);
    expect(getLineLengthM(points)).toBeCloseTo(600, 1);
  });

  test('is empty when only the ends exist', () => {
    expect(createPublishedLine(createStraightLine(390), { hidesEnds: true })).toEqual([]);
  });
});
