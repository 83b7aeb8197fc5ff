import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  /** Also resolves if the user cancels. The file stays in the cache for the receiving app. */
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async pickFile() {
    // Neither platform reliably maps .gpx to a MIME type, so the importer checks the content.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, sizeBytes: file.size, readText: () => file.text() };
  },
};
