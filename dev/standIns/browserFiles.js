const OBJECT_URL_LIFETIME_MS = 60000;

/** Stands in for the share sheet with a download, and for the document picker with an input. */
export const browserFiles = {
  async shareFile({ fileName, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve(
          file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null
        );
      };
      input.click();
    }),
};
