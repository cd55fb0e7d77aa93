import { waitForDelay } from '../../core/abortable.js';
import { DownloadError } from '../downloadFailures.js';

const REQUEST_TIMEOUT_MS = 30_000;
const RETRY_DELAYS_MS = [1000, 4000, 10_000];

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const RIFF_SIGNATURE = [0x52, 0x49, 0x46, 0x46];

// Protocol buffers start with the tag of a field: `layers` in a tile, `stacks` in a glyph range.
const SIGNATURES_BY_TYPE = {
  raster: [PNG_SIGNATURE, JPEG_SIGNATURE, RIFF_SIGNATURE],
  'raster-dem': [PNG_SIGNATURE],
  vector: [[0x1a]],
  glyphs: [[0x0a]],
};

/** Map servers and captive portals send error pages with HTTP 200. */
function hasExpectedFormat({ body, contentType }, type) {
  return (
    !/html|xml|json/i.test(contentType) &&
    SIGNATURES_BY_TYPE[type].some((signature) =>
      signature.every((byte, index) => body[index] === byte),
    )
  );
}

async function requestBytes(requestHttp, { url, type }, signal) {
  let response;
  try {
    response = await requestHttp(url, {
      responseType: 'bytes',
      timeoutMs: REQUEST_TIMEOUT_MS,
      signal,
    });
  } catch (error) {
    if (error.status === 404) return null;
    throw new DownloadError(error.reason === 'status' ? 'server' : 'network', error.message, error);
  }
  // A vector tile without features is an empty body.
  if (response.body.length === 0) return null;
  if (hasExpectedFormat(response, type)) return response.body;
  throw new DownloadError('server', `${url} returned "${response.contentType}", expected ${type}`);
}

/**
 * Resolves with the bytes of a tile or glyph range (`{ url, type }`), or with null when the server
 * has none. Rejects with a DownloadError after the last retry.
 */
export async function fetchResource(requestHttp, resource, signal) {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await requestBytes(requestHttp, resource, signal);
    } catch (error) {
      if (signal.aborted) throw error;
      await waitForDelay(delayMs, signal);
    }
  }
  return requestBytes(requestHttp, resource, signal);
}
