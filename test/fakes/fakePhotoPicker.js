const BASE64_JPEG_SIGNATURE = '/9j/';

/**
 * `selectPhotos` sets what the next `pickPhotos` returns: a list of `{ bytesPerPixel }`, the size
 * of the photo's JPEG at quality 1, or `{ isUnreadable: true }`.
 */
export function createFakePhotoPicker() {
  const photosByUri = new Map();
  let selectedUris = [];

  return {
    selectPhotos(photos) {
      selectedUris = photos.map((photo) => {
        const uri = `fake-photo://${photosByUri.size}`;
        photosByUri.set(uri, photo);
        return uri;
      });
    },
    pickPhotos: async () => selectedUris.splice(0),
    async encodeJpeg(uri, { maxSidePx, quality }) {
      const { isUnreadable, bytesPerPixel } = photosByUri.get(uri);
      if (isUnreadable) throw new Error(`uri ${uri} cannot be decoded`);
      const byteCount = maxSidePx ** 2 * bytesPerPixel * quality;
      return BASE64_JPEG_SIGNATURE + 'AAAA'.repeat(byteCount / 3);
    },
  };
}
