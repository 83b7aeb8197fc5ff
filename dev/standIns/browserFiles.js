const OBJECT_URL_LIFETIME_MS = 60000;
const CHUNK_BYTES = 262144;

const createPickedFile = (file) => ({
  name: file.name,
  sizeBytes: file.size,
  async *readChunks() {
    for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
      yield new Uint8Array(await file.slice(offset, offset + CHUNK_BYTES).arrayBuffer());
    }
  },
});

/** Stands in for the share sheet with a download, and for the document picker with an input. */
export const browserFiles = {
  async shareFile({ fileName, mimeType, content, chunks = [content] }) {
    const href = URL.createObjectURL(new Blob(await Array.fromAsync(chunks), { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
  },

  pickFiles: ({ isMultiple = false } = {}) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      Object.assign(input, { type: 'file', multiple: isMultiple });
      input.oncancel = () => resolve([]);
      input.onchange = () => resolve([...input.files].map(createPickedFile));
      input.click();
    }),
};
