import upngModule from '@pdf-lib/upng';

// Node's ES module loader does not unwrap this CommonJS package's default export; Babel does.
const UPNG = upngModule.default ?? upngModule;

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
// Each chunk has a length, a type and a checksum of four bytes each.
const CHUNK_OVERHEAD_BYTES = 12;
const END_CHUNK_TYPE = 0x49454e44;
const ADLER_MODULUS = 65521;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit += 1) value = value & 1 ? 0xedb88320 ^ (value >>> 1) : value >>> 1;
  return value;
});

function computeCrc(bytes, startIndex, endIndex) {
  let crc = -1;
  for (let index = startIndex; index < endIndex; index += 1) {
    crc = CRC_TABLE[(crc ^ bytes[index]) & 255] ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}

const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

function hasValidChunks(bytes) {
  const view = createView(bytes);
  let offset = SIGNATURE.length;
  while (offset + CHUNK_OVERHEAD_BYTES <= bytes.length) {
    const crcOffset = offset + 8 + view.getUint32(offset);
    if (crcOffset + 4 > bytes.length) return false;
    if (computeCrc(bytes, offset + 4, crcOffset) !== view.getUint32(crcOffset)) return false;
    if (view.getUint32(offset + 4) === END_CHUNK_TYPE) return true;
    offset = crcOffset + 4;
  }
  return false;
}

/** Returns the RGBA bytes of a PNG of `size` × `size` pixels, and throws for any other input. */
export function decodePng(bytes, size) {
  // UPNG checks no checksum, and its inflater does not terminate on a truncated stream.
  if (SIGNATURE.some((byte, index) => bytes[index] !== byte) || !hasValidChunks(bytes)) {
    throw new Error(`bytes (length ${bytes.length}) is not a complete PNG file`);
  }
  const view = createView(bytes);
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  if (width !== size || height !== size) {
    throw new Error(`PNG size is ${width} × ${height}, expected ${size} × ${size}`);
  }
  return new Uint8Array(UPNG.toRGBA8(UPNG.decode(bytes))[0]);
}

const toUint32Bytes = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);

function concatenateBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function createChunk(type, data) {
  const body = concatenateBytes([[...type].map((character) => character.charCodeAt(0)), data]);
  const crc = computeCrc(body, 0, body.length);
  return concatenateBytes([toUint32Bytes(data.length), body, toUint32Bytes(crc)]);
}

/** Returns a zlib stream of one uncompressed block, which holds at most 65,535 bytes. */
function createStoredStream(bytes) {
  const { length } = bytes;
  let byteSum = 1;
  let runningSum = 0;
  for (let index = 0; index < length; index += 1) {
    byteSum += bytes[index];
    runningSum += byteSum;
  }
  const checksum = (runningSum % ADLER_MODULUS) * 65536 + (byteSum % ADLER_MODULUS);
  const header = [0x78, 0x01, 1, length & 255, length >> 8, ~length & 255, (~length >> 8) & 255];
  return concatenateBytes([header, bytes, toUint32Bytes(checksum)]);
}

/**
 * Returns a PNG of `size` × `size` pixels (even, at most 360) from `indexes` into `palette`, a list
 * of at most 16 `[red, green, blue, alpha]`. UPNG's encoder takes RGBA and always compresses,
 * which without a JIT costs more than computing the image.
 */
export function encodeIndexedPng(indexes, size, palette) {
  const rowByteCount = 1 + size / 2;
  const scanlines = new Uint8Array(rowByteCount * size);
  let pixelIndex = 0;
  for (let rowStart = 0; rowStart < scanlines.length; rowStart += rowByteCount) {
    for (let offset = rowStart + 1; offset < rowStart + rowByteCount; offset += 1) {
      scanlines[offset] = (indexes[pixelIndex] << 4) | indexes[pixelIndex + 1];
      pixelIndex += 2;
    }
  }
  const [bitDepth, indexedColorType] = [4, 3];
  const header = [
    ...toUint32Bytes(size),
    ...toUint32Bytes(size),
    bitDepth,
    indexedColorType,
    0,
    0,
    0,
  ];
  const colorBytes = palette.flatMap((color) => color.slice(0, 3));
  const alphaBytes = palette.map((color) => color[3]);
  return concatenateBytes([
    SIGNATURE,
    createChunk('IHDR', header),
    createChunk('PLTE', colorBytes),
    createChunk('tRNS', alphaBytes),
    createChunk('IDAT', createStoredStream(scanlines)),
    createChunk('IEND', []),
  ]);
}
