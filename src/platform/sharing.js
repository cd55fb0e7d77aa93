import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  async shareFile({ fileName, content, mimeType, uti }) {
    const file = new File(Paths.cache, 'exports', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: fileName });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
