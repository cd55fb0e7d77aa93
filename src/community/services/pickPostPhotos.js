import { MAX_PHOTO_BYTES, MAX_THUMBNAIL_BYTES } from '../postSchema.js';

// Tried in order until the result fits its byte limit.
const PHOTO_ENCODINGS = [
  { maxSidePx: 1440, quality: 0.7 },
  { maxSidePx: 1200, quality: 0.55 },
  { maxSidePx: 960, quality: 0.5 },
  { maxSidePx: 640, quality: 0.5 },
];
const THUMBNAIL_ENCODINGS = [
  { maxSidePx: 600, quality: 0.5 },
  { maxSidePx: 440, quality: 0.4 },
  { maxSidePx: 320, quality: 0.35 },
  { maxSidePx: 160, quality: 0.35 },
];

async function encodeWithinLimit(photoPicker, uri, encodings, maxByteCount) {
  for (const encoding of encodings) {
    const base64 = await photoPicker.encodeJpeg(uri, encoding);
    if ((base64.length * 3) / 4 <= maxByteCount) return base64;
  }
  throw new Error(`uri ${uri} exceeds maxByteCount ${maxByteCount} in every encoding`);
}

/**
 * Lets the user choose photos and re-encodes the first `maxCount`, one at a time to limit memory.
 * Resolves with `{ photos, unreadableCount, excessCount }`.
 */
export async function pickPostPhotos({ photoPicker, createId }, maxCount) {
  const uris = await photoPicker.pickPhotos(maxCount);
  const result = {
    photos: [],
    unreadableCount: 0,
    excessCount: Math.max(0, uris.length - maxCount),
  };
  for (const uri of uris.slice(0, maxCount)) {
    try {
      result.photos.push({
        id: createId(),
        jpeg: await encodeWithinLimit(photoPicker, uri, PHOTO_ENCODINGS, MAX_PHOTO_BYTES),
        thumbnail: await encodeWithinLimit(
          photoPicker,
          uri,
          THUMBNAIL_ENCODINGS,
          MAX_THUMBNAIL_BYTES,
        ),
      });
    } catch (error) {
      console.warn('Encoding a photo failed', error);
      result.unreadableCount += 1;
    }
  }
  return result;
}
