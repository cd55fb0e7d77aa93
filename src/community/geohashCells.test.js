import fc from 'fast-check';
import {
  EARTH_RADIUS_M,
  getDistanceM,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '../geo/distance.js';
import { describeRadius, RADIUS_IDS } from './feedFilter.js';
import { listCoveringCells, listGeohashPrefixes } from './geohashCells.js';

const RADII_M = RADIUS_IDS.flatMap((id) =>
  ['metric', 'imperial'].map((units) => describeRadius(id, units).radiusM),
).filter(Boolean);

/** Generates coordinates within ±`limit`, half of them on or next to a top-level cell border. */
function generateCoordinate(limit) {
  const uniform = fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  const nearBorder = fc
    .tuple(fc.integer({ min: -limit / 45, max: limit / 45 }), fc.constantFrom(0, 0.01, -0.01))
    .map(([index, offset]) => Math.max(-limit, Math.min(limit, index * 45 + offset)));
  return fc.oneof(uniform, nearBorder);
}

function getDestination(origin, distanceM, bearingDegrees) {
  const { sin, cos, asin, atan2 } = Math;
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = asin(sin(originLat) * cos(angle) + cos(originLat) * sin(angle) * cos(bearing));
  const lonOffset = atan2(
    sin(bearing) * sin(angle) * cos(originLat),
    cos(angle) - sin(originLat) * sin(lat),
  );
  return {
    lat: lat / RADIANS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + lonOffset / RADIANS_PER_DEGREE),
  };
}

test('lists the prefixes of a known geohash', () => {
  expect(listGeohashPrefixes({ lat: 57.64911, lon: 10.40744 })).toEqual([
    'u',
    'u4',
    'u4p',
    'u4pr',
    'u4pru',
  ]);
});

test('covers every position within the radius with at most 30 distinct cells', () => {
  const property = fc.property(
    fc.record({ lat: generateCoordinate(90), lon: generateCoordinate(180) }),
    fc.constantFrom(...RADII_M),
    fc.constantFrom(0, 0.5, 0.9999),
    fc.integer({ min: 0, max: 359 }),
    (center, radiusM, fraction, bearingDegrees) => {
      const position = getDestination(center, radiusM * fraction, bearingDegrees);
      fc.pre(getDistanceM(center, position) <= radiusM);

      const cells = listCoveringCells(center, radiusM);

      expect(cells.length).toBeLessThanOrEqual(30);
      expect(new Set(cells).size).toBe(cells.length);
      expect(cells).toContain(listGeohashPrefixes(position)[cells[0].length - 1]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('rejects a radius that needs more than 30 cells', () => {
  expect(() => listCoveringCells({ lat: 0, lon: 0 }, 15_000_000)).toThrow('radiusM 15000000');
});
