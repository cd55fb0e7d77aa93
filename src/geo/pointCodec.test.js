import fc from 'fast-check';
import { createPoints } from '../../test/helpers/fixtures.js';
import { decodePoints, encodePoints } from './pointCodec.js';

const createDecimalArbitrary = (min, max, scale) =>
  fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);

const pointArbitrary = fc.record(
  {
    lat: createDecimalArbitrary(-90, 90, 1e6),
    lon: createDecimalArbitrary(-180, 180, 1e6),
    ele: createDecimalArbitrary(-500, 9000, 10),
    t: fc.integer({ min: 0, max: 4e12 }),
    speed: createDecimalArbitrary(0, 300, 10),
  },
  { requiredKeys: ['lat', 'lon'], noNullPrototype: true },
);

test('decoding reverses encoding', () => {
  fc.assert(
    fc.property(fc.array(fc.array(pointArbitrary, { minLength: 1 })), (segments) => {
      const points = segments.flatMap((segmentPoints, segment) =>
        segmentPoints.map((point) => ({ ...point, segment })),
      );

      expect(decodePoints(encodePoints(points))).toEqual(points);
    }),
    { seed: 1 },
  );
});

test('reads format version 1', () => {
  const text =
    '{"formatVersion":1,"segmentLengths":[1,1],"line":"_c`|@_gayB_ibE?","ele":[15,null],"t":[1000,5000]}';

  expect(decodePoints(text)).toEqual([
    { lat: 1, lon: 2, ele: 1.5, t: 1000, segment: 0 },
    { lat: 1.1, lon: 2, t: 6000, segment: 1 },
  ]);
});

test.each([
  ['formatVersion', 2, 'formatVersion is 2'],
  ['segmentLengths', [4], 'line has 3 positions'],
  ['ele', [1], 'column ele has 1 values'],
])('rejects a wrong %s', (field, value, expectedMessage) => {
  const text = JSON.stringify({ ...JSON.parse(encodePoints(createPoints(3))), [field]: value });

  expect(() => decodePoints(text)).toThrow(expectedMessage);
});
