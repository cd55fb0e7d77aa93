import fc from 'fast-check';
import { createPoints } from '../../../test/helpers/fixtures.js';
import { getLineStats } from '../../geo/lineStats.js';
import { encodePoints } from '../../geo/pointCodec.js';
import { parsePublishedLine } from './postDocuments.js';

const ENCODED_LINE = JSON.parse(encodePoints(createPoints(3)));

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('keeps only positions, elevations and segments', () => {
  const [point] = parsePublishedLine(JSON.stringify(ENCODED_LINE));

  expect(Object.keys(point).sort()).toEqual(['ele', 'lat', 'lon', 'segment']);
});

test.each([
  ['truncated text', '{"formatVersion":1,'],
  ['JSON of another shape', 'null'],
  ['no points', encodePoints([])],
  ['one point', encodePoints(createPoints(1))],
  [
    'a latitude out of range',
    encodePoints([
      { lat: 95, lon: 0 },
      { lat: 0, lon: 0 },
    ]),
  ],
  ['an elevation that is not a number', JSON.stringify({ ...ENCODED_LINE, ele: [1, 'a', 1] })],
  ['an elevation out of range', JSON.stringify({ ...ENCODED_LINE, ele: [1, 1e300, 1] })],
])('returns null for %s', (_, text) => {
  expect(parsePublishedLine(text)).toBeNull();
});

test('returns null or a line with finite statistics when any field is replaced', () => {
  const fields = fc.constantFrom(...Object.keys(ENCODED_LINE));
  const property = fc.property(fields, fc.jsonValue(), (field, value) => {
    const points = parsePublishedLine(JSON.stringify({ ...ENCODED_LINE, [field]: value }));
    return (
      points === null ||
      Object.values(getLineStats(points)).every((stat) => Number.isFinite(stat ?? 0))
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
