import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  /**
   * Resolves to null when the user cancels. Every type is offered, because neither system has a
   * registered one for GPX. The caller must call `release`, which deletes the cached copy.
   */
  async pickDocument() {
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return {
      name: assets[0].name,
      // The asset's own size is null for some Android providers.
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      release() {
        if (file.exists) file.delete();
      },
    };
  },
};
