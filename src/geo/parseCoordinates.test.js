import fc from 'fast-check';
import { isValidPosition } from './distance.js';
import { parseCoordinates } from './parseCoordinates.js';

const matchPosition = (lat, lon) => ({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });

test.each([
  '47.51, -123.26',
  '47.51,-123.26',
  ' (47.51 −123.26) ',
  '47.51°N 123.26°W',
  'n47.51 w123.26',
  '123.26 W, 47.51 N',
  '47,51; -123,26',
  '47,51 -123,26',
  "N 47° 30.6' W 123° 15.6'",
  '47 30.6 N 123 15.6 W',
  '47 30.6, -123 15.6',
  `47°30'36"N 123°15'36"W`,
  '47°30′36″N, 123°15′36″W',
  '47º30’36”N 123º15’36’’W',
  '47:30:36 -123:15:36',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual(matchPosition(47.51, -123.26));
});

test('keeps the sign of an angle of less than one degree', () => {
  expect(parseCoordinates('-0 30, -0 15')).toEqual(matchPosition(-0.5, -0.25));
});

test.each([
  '',
  'Osprey Peak',
  'news',
  '47.51',
  "47° 30'",
  '47 30 15',
  '91, 10',
  '10, 181',
  '47 60 N 123 15 W',
  '47.5 30 N 123 15 W',
  '47 -30, 123 15',
  '47 N 123 S',
  '47 E 123 W',
  '-47 N 123 W',
  '47, 12, 13',
  '47,,12',
  '12 Main St 4',
])('rejects "%s"', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

function formatDms(totalSeconds, [positiveLetter, negativeLetter]) {
  const seconds = Math.abs(totalSeconds);
  const letter = totalSeconds < 0 ? negativeLetter : positiveLetter;
  return `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${seconds % 60}"${letter}`;
}

test('reverses degrees, minutes and seconds for any position', () => {
  const createSeconds = (degrees) => fc.integer({ min: -degrees * 3600, max: degrees * 3600 });
  fc.assert(
    fc.property(createSeconds(90), createSeconds(180), (latSeconds, lonSeconds) => {
      const text = `${formatDms(latSeconds, 'NS')} ${formatDms(lonSeconds, 'EW')}`;
      expect(parseCoordinates(text)).toEqual(matchPosition(latSeconds / 3600, lonSeconds / 3600));
    }),
    { seed: 1 },
  );
});

test('returns null or a valid position for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...`0159 .,-°'"NSEW`) }), (text) => {
      const position = parseCoordinates(text);
      expect(position === null || isValidPosition(position)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
