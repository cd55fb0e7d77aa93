import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export const photoPicker = {
  /** Opens the system picker, which needs no permission. Resolves with [] when it is cancelled. */
  async pickPhotos(maxCount) {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      shouldDownloadFromNetwork: true,
    });
    return canceled ? [] : assets.map(({ uri }) => uri);
  },

  /**
   * Returns a base64 JPEG whose longer side is at most `maxSidePx`. It is encoded from the decoded
   * pixels, so it has none of the source's EXIF data. Rejects when `uri` cannot be decoded.
   */
  async encodeJpeg(uri, { maxSidePx, quality }) {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects = [context];

    async function renderImage() {
      const image = await context.renderAsync();
      nativeObjects.push(image);
      return image;
    }

    try {
      let image = await renderImage();
      if (Math.max(image.width, image.height) > maxSidePx) {
        context.resize(image.width >= image.height ? { width: maxSidePx } : { height: maxSidePx });
        image = await renderImage();
      }
      const result = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
        base64: true,
      });
      new File(result.uri).delete();
      return result.base64;
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
