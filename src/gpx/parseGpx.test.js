import fc from 'fast-check';
import { getLineLengthM } from '../geo/distance.js';
import { GpxError } from './GpxError.js';
import { MAX_LINE_COUNT, MAX_WAYPOINT_COUNT, parseGpx, parseGpxInSteps } from './parseGpx.js';

const POINTS = '<trkpt lat="47" lon="8"/><trkpt lat="47.001" lon="8"/>';
const POSITIONS = [
  { lat: 47, lon: 8, segment: 0 },
  { lat: 47.001, lon: 8, segment: 0 },
];

const wrapTrack = (points, name = 'Grün') =>
  `<gpx version="1.1"><trk><name>${name}</name><trkseg>${points}</trkseg></trk></gpx>`;
const declareEncoding = (label) => `<?xml version="1.0" encoding="${label}"?>${wrapTrack(POINTS)}`;
const parseText = (text) => parseGpx(Buffer.from(text));
const parsePoint = (content) =>
  parseText(wrapTrack(`<trkpt lat="47" lon="8">${content}</trkpt>`)).tracks[0].points[0];

function getFailure(content) {
  try {
    parseGpx(Buffer.from(content));
  } catch (error) {
    if (error instanceof GpxError) return { reason: error.reason, ...error.details };
    throw error;
  }
  return null;
}

describe('encodings', () => {
  test.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${declareEncoding('UTF-8')}`)],
    ['ISO-8859-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
    ['UTF-16 with a byte order mark', Buffer.from(`\uFEFF${declareEncoding('UTF-16')}`, 'utf16le')],
    ['UTF-8 that declares UTF-16', Buffer.from(declareEncoding('utf-16'))],
    ['decomposed accents', Buffer.from(wrapTrack(POINTS).normalize('NFD'))],
  ])('reads %s', (_, bytes) => {
    expect(parseGpx(bytes).tracks).toEqual([{ name: 'Grün', points: POSITIONS }]);
  });

  test('reads characters that span two decoding steps', () => {
    const name = '山'.repeat(100_000);

    expect(parseText(wrapTrack(POINTS, name)).tracks[0].name).toBe(name);
  });

  test.each(['Shift_JIS', 'no-such-encoding'])('names the unsupported encoding %s', (value) => {
    expect(getFailure(declareEncoding(value))).toEqual({ reason: 'encoding', value });
  });
});

describe('XML variants', () => {
  test.each([
    ['a namespace prefix', wrapTrack(POINTS).replace(/<(\/?)/g, '<$1ns2:')],
    ['an unknown version', wrapTrack(POINTS).replace('1.1', '7')],
    ['lon before lat', wrapTrack(POINTS.replace(/(lat="[^"]*") (lon="8")/g, '$2 $1'))],
    ['single quotes', wrapTrack(POINTS).replaceAll('"', "'")],
    ['close tags on points', wrapTrack(POINTS.replaceAll('/>', '></trkpt>'))],
    ['a CDATA name', wrapTrack(POINTS, '\r\n <![CDATA[ Grün ]]>\r\n')],
    ['a character reference', wrapTrack(POINTS, 'Gr&#xFC;n')],
    [
      'uppercase names',
      wrapTrack(POINTS).replace(/gpx|trk\w*|name|lat|lon/g, (word) => word.toUpperCase()),
    ],
    ['decimal commas', wrapTrack(POINTS.replace('47.001', '47,001'))],
    ['a document type', `<!DOCTYPE gpx [<!ELEMENT gpx ANY>]>${wrapTrack(POINTS)}`],
    ['a ">" in an attribute', wrapTrack(POINTS).replace('<gpx', '<gpx creator="a > b"')],
    ['no trkseg', wrapTrack(POINTS).replace(/<\/?trkseg>/g, '')],
    ['a point inside a comment', wrapTrack(`<!-- <trkpt lat="1" lon="1"/> -->${POINTS}`)],
    ['a point inside extensions', wrapTrack(`${POINTS}<extensions>${POINTS}</extensions>`)],
  ])('reads the same track from a file with %s', (_, text) => {
    expect(parseText(text).tracks).toEqual([{ name: 'Grün', points: POSITIONS }]);
  });

  test('leaves markup and references inside CDATA as text', () => {
    expect(parseText(wrapTrack(POINTS, '<![CDATA[<b>&amp;]]>')).tracks[0].name).toBe('<b>&amp;');
  });

  test("takes the file's name from the metadata, not from its author", () => {
    const text =
      '<gpx><metadata><name>Trip</name><author><name>Jo</name></author></metadata></gpx>';

    expect(parseText(text).name).toBe('Trip');
  });

  test('keeps routes and waypoints apart from tracks', () => {
    const text = `<gpx><wpt lat="1" lon="2"><name>Camp</name><desc>Flat\r\nground</desc></wpt>
      <rte>${POINTS.replaceAll('trkpt', 'rtept')}</rte></gpx>`;

    expect(parseText(text)).toEqual({
      name: null,
      tracks: [],
      routes: [{ name: null, points: POSITIONS }],
      waypoints: [{ name: 'Camp', lat: 1, lon: 2, description: 'Flat\nground' }],
    });
  });

  test('does not connect segments, and skips an empty one', () => {
    const distantPoints = POINTS.replaceAll('lon="8"', 'lon="8.132"');
    const text = wrapTrack(`${POINTS}</trkseg><trkseg/><trkseg>${distantPoints}`);

    const { points } = parseText(text).tracks[0];

    expect(points.map(({ segment }) => segment)).toEqual([0, 0, 1, 1]);
    expect(getLineLengthM(points)).toBeCloseTo(222.4, 1);
  });
});

describe('point values', () => {
  test.each(['', '<ele></ele>', '<ele/>', '<ele>NaN</ele>', '<ele>-32768</ele>', '<time/>'])(
    'has no ele or t for the content "%s"',
    (content) => {
      expect(parsePoint(content)).toStrictEqual(POSITIONS[0]);
    },
  );

  test('keeps an elevation of 0', () => {
    expect(parsePoint('<ele>0</ele>').ele).toBe(0);
  });

  test.each([
    '2027-01-09T16:00:00Z',
    '2027-01-09T16:00:00.0000000z',
    '2027-01-09T16:00:00',
    '2027-01-09 08:00:00-08:00',
    '2027-01-09T21:30:00+0530',
  ])('reads %s as 16:00 UTC', (time) => {
    expect(parsePoint(`<time>${time}</time>`).t).toBe(Date.UTC(2027, 0, 9, 16));
  });

  test.each(['0001-01-01T00:00:00Z', '1970-01-01T00:00:05Z', '9999-12-31T00:00:00Z', '09/01/2027'])(
    'treats the time %s as unknown',
    (time) => {
      expect(parsePoint(`<time>${time}</time>`).t).toBeUndefined();
    },
  );

  test('rejects a time with a long run of spaces without backtracking', () => {
    expect(
      parsePoint(`<time>2027-01-09T16:00:00${' '.repeat(1_000_000)}x</time>`).t,
    ).toBeUndefined();
  });

  test('keeps file order when times repeat or go back', () => {
    const points = [5, 5, 1].map(
      (second, lat) =>
        `<trkpt lat="${lat}" lon="8"><time>2027-01-09T16:00:0${second}Z</time></trkpt>`,
    );

    const [track] = parseText(wrapTrack(points.join(''))).tracks;

    expect(track.points.map(({ lat }) => lat)).toEqual([0, 1, 2]);
  });
});

describe('unusable files', () => {
  test.each([
    ['no bytes', '', 'empty'],
    ['only white space', ' \r\n', 'empty'],
    ['a JPEG', [0xff, 0xd8, 0xff, 0xe0, 0x3c, 0x00], 'notGpx'],
    ['KML', '<?xml version="1.0"?><kml></kml>', 'notGpx'],
    ['a web page', '<!doctype html><html><br>', 'notGpx'],
    ['an entity declaration', '<!DOCTYPE gpx [<!ENTITY a "&a;&a;">]><gpx>&a;</gpx>', 'entities'],
    ['deep nesting', `<gpx>${'<a>'.repeat(100_000)}`, 'malformed'],
    ['an endless tag name', `<gpx><${'a'.repeat(1_000_000)}`, 'truncated'],
    ['endless attributes', `<gpx><a ${'b="c" '.repeat(200_000)}`, 'truncated'],
    ['too many lines', `<gpx>${'<trk/>'.repeat(MAX_LINE_COUNT + 1)}</gpx>`, 'tooManyLines'],
    [
      'too many waypoints',
      `<gpx>${'<wpt lat="1" lon="1"/>'.repeat(MAX_WAYPOINT_COUNT + 1)}</gpx>`,
      'tooManyWaypoints',
    ],
  ])('refuses %s', (_, content, expectedReason) => {
    expect(getFailure(content).reason).toBe(expectedReason);
  });

  test('reports a file cut at any index as truncated', () => {
    const text = `<?xml version="1.0"?><!-- a -->${wrapTrack(POINTS, '<![CDATA[a]]>')}`;

    const reasons = [...text]
      .slice(1)
      .map((_, index) => getFailure(text.slice(0, index + 1)).reason);

    expect(new Set(reasons)).toEqual(new Set(['truncated']));
  });

  test('names the line of a mismatched tag', () => {
    expect(getFailure('<gpx>\r\n<trk>\r\n</gpx>')).toEqual({ reason: 'malformed', lineNumber: 3 });
  });

  test.each(['lat="91" lon="8"', 'lat="" lon="8"', 'lat="47"'])(
    'names the line of a point with %s',
    (attributes) => {
      const text = wrapTrack(`\n<trkpt ${attributes}/>`);

      expect(getFailure(text)).toEqual({ reason: 'position', lineNumber: 2 });
    },
  );

  test('throws only a GpxError for a corrupted file', () => {
    const text = declareEncoding('UTF-8');
    const noise = fc.string({ unit: fc.constantFrom(...'<>/!?-[]&#;"\'=: a1') });

    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(8), noise, (index, length, insertion) => {
        const corruptedText = text.slice(0, index) + insertion + text.slice(index + length);
        expect(() => getFailure(corruptedText)).not.toThrow();
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test('reports rising progress in several steps for a long file', () => {
  const fractions = [...parseGpxInSteps(Buffer.from(wrapTrack(POINTS.repeat(10_000))))];

  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeLessThan(1);
});
