import {
  getBOMEncoding,
  isomorphicDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';
import { GpxError } from './GpxError.js';

const MAX_DECLARATION_BYTES = 256;
const DECLARATION_PATTERN = /^\s*<\?xml[^>]*?encoding\s*=\s*["']([^"']+)["']/i;

function readDeclaredEncoding(bytes) {
  const head = isomorphicDecode(bytes.subarray(0, MAX_DECLARATION_BYTES));
  const label = DECLARATION_PATTERN.exec(head)?.[1] ?? 'utf-8';
  // A declaration that is legible as ASCII is not in UTF-16, whatever it says; .NET writes these.
  return normalizeEncoding(label)?.startsWith('utf-16') ? 'utf-8' : label;
}

/** Returns a TextDecoder for the byte order mark of `bytes`, or else the declared encoding. */
export function createXmlDecoder(bytes) {
  const label = getBOMEncoding(bytes) ?? readDeclaredEncoding(bytes);
  try {
    const decoder = new TextDecoder(label);
    // The library rejects the legacy multi-byte encodings on first use, not in the constructor.
    decoder.decode();
    return decoder;
  } catch (error) {
    throw new GpxError('encoding', `encoding "${label}": ${error.message}`, { value: label });
  }
}
