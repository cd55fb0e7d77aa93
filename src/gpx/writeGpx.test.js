import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';
import { START_MS } from '../../test/helpers/fixtures.js';
import { listLines } from './listLines.js';
import { parseGpx } from './parseGpx.js';
import { createGpxFileName, writeGpx } from './writeGpx.js';

const TRACK = {
  name: 'Ridge & <Lake> 1/2',
  kind: 'track',
  activity: 'hike',
  points: [
    { lat: 47.5, lon: -0.000001, ele: 1200.5, t: START_MS, speed: 1.3, segment: 0 },
    { lat: 47.6, lon: 0, t: START_MS + 5000, segment: 1 },
  ],
};

const importLines = (text) => listLines(parseGpx(Buffer.from(text)));
const createDecimalArbitrary = (min, max, scale) =>
  fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);

function createLineArbitrary(kind) {
  const point = fc.record(
    {
      lat: createDecimalArbitrary(-90, 90, 1e6),
      lon: createDecimalArbitrary(-180, 180, 1e6),
      ele: createDecimalArbitrary(-400, 8848, 10),
      ...(kind === 'track' && { speed: createDecimalArbitrary(0, 80, 10) }),
    },
    { requiredKeys: ['lat', 'lon'] },
  );
  const points = fc
    .array(fc.array(point, { minLength: 1, maxLength: 5 }), { minLength: 1, maxLength: 4 })
    .map((segments) =>
      segments
        .flatMap((segmentPoints, segment) =>
          segmentPoints.map((fields) => ({ ...fields, segment })),
        )
        .map((fields, index) =>
          kind === 'track' ? { ...fields, t: START_MS + index * 1001 } : fields,
        ),
    )
    .filter(({ length }) => length >= 2);
  const name = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .map((text) => text.trim().normalize())
    .filter(Boolean);
  return fc.record({ kind: fc.constant(kind), name, points });
}

test.each(['track', 'route'])(
  'an exported %s imports with the same name, points and segments',
  (kind) => {
    fc.assert(
      fc.property(createLineArbitrary(kind), (line) => {
        expect(importLines(writeGpx(line))).toEqual([line]);
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);

test('writes XML that an independent parser accepts, also for a name with control characters', () => {
  const text = writeGpx({ ...TRACK, name: `${TRACK.name}\u0000\uD800` });

  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );

  expect(document.getElementsByTagName('name')[1].textContent).toBe(TRACK.name);
});

test('writes decimal points without exponents, and UTC times', () => {
  expect(writeGpx(TRACK)).toContain(
    '<trkpt lat="47.500000" lon="-0.000001"><ele>1200.5</ele><time>2027-01-09T16:00:00.000Z</time>',
  );
});

test('exports the activity as the type of the track', () => {
  expect(importLines(writeGpx(TRACK))[0].type).toBe('hike');
});

test.each([
  ['Ridge & <Lake> 1/2', 'Ridge & Lake 1 2.gpx'],
  ['../../secret', 'secret.gpx'],
  ['100% #1?', '100 1.gpx'],
  ['///', 'Headland.gpx'],
  ['🌲'.repeat(80), `${'🌲'.repeat(60)}.gpx`],
])('names the file for "%s"', (name, expectedFileName) => {
  expect(createGpxFileName(name)).toBe(expectedFileName);
});
