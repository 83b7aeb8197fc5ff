import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const CHUNK_BYTES = 65536;

function createPickedFile({ uri, name }) {
  const file = new File(uri);
  async function* readChunks() {
    const handle = file.open(FileMode.ReadOnly);
    try {
      for (let bytes; (bytes = handle.readBytes(CHUNK_BYTES)).length > 0;) yield bytes;
    } finally {
      handle.close();
    }
  }
  return { name, sizeBytes: file.size, readChunks };
}

export const files = {
  /**
   * `content` is a string or a Uint8Array; a large file comes as `chunks`, an async iterable of
   * those. Also resolves if the user cancels. The file stays in the cache for the receiving app.
   */
  async shareFile({ fileName, mimeType, content, chunks = [content] }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    try {
      for await (const chunk of chunks) file.write(chunk, { append: true });
    } catch (error) {
      file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  /**
   * Returns { name, sizeBytes, readChunks } per chosen file, or [] on cancel. Each call of
   * readChunks returns the content as a new async iterable of Uint8Array.
   */
  async pickFiles({ isMultiple = false } = {}) {
    // Neither platform reliably maps .gpx to a MIME type, so the readers check the content.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: isMultiple });
    return (assets ?? []).map(createPickedFile);
  },
};
