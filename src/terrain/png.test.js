import { inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { createGrid, encodeTerrariumPng } from '../../test/helpers/elevationTiles.js';
import { decodeElevationTile } from './decodeElevationTile.js';
import { decodePng, encodeIndexedPng } from './png.js';

const PALETTE = [
  [0, 0, 0, 0],
  [250, 222, 60, 255],
  [155, 81, 208, 255],
];
const SIZE = 8;
const SMALL_PNG = encodeIndexedPng(new Uint8Array(SIZE ** 2).fill(1), SIZE, PALETTE);

test('an indexed image decodes to its palette colours', () => {
  const indexArrays = fc.uint8Array({ max: 2, minLength: SIZE ** 2, maxLength: SIZE ** 2 });
  fc.assert(
    fc.property(indexArrays, (indexes) => {
      const rgba = decodePng(encodeIndexedPng(indexes, SIZE, PALETTE), SIZE);

      expect([...rgba]).toEqual([...indexes].flatMap((index) => PALETTE[index]));
    }),
    { seed: 1 },
  );
});

test('zlib accepts the checksum of a full-size image', () => {
  const png = Buffer.from(encodeIndexedPng(new Uint8Array(256 ** 2).fill(2), 256, PALETTE));

  const scanlines = inflateSync(png.subarray(png.indexOf('IDAT') + 4, png.indexOf('IEND') - 8));

  expect(scanlines).toHaveLength(256 * 129);
});

test('refuses every truncation of a file', () => {
  for (let length = 0; length < SMALL_PNG.length; length += 1) {
    expect(() => decodePng(SMALL_PNG.subarray(0, length), SIZE)).toThrow('not a complete PNG');
  }
});

test('refuses a file with any one byte changed', () => {
  for (let index = 0; index < SMALL_PNG.length; index += 1) {
    const changedPng = SMALL_PNG.map((byte, byteIndex) => (byteIndex === index ? ~byte : byte));

    expect(() => decodePng(changedPng, SIZE)).toThrow('not a complete PNG');
  }
});

test('refuses an elevation tile of another size', () => {
  expect(() => decodeElevationTile(SMALL_PNG)).toThrow('PNG size is 8 × 8, expected 256 × 256');
});

test('decodes Terrarium elevations above and below sea level', () => {
  const grid = createGrid((column) => (column === 0 ? 2523.265625 : -86.5));

  const elevations = decodeElevationTile(encodeTerrariumPng(grid));

  expect([elevations[0], elevations[1]]).toEqual([2523.265625, -86.5]);
});
