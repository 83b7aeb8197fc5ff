import { attemptAsync, noop } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { createPreview } from '../../../core/formats/import/createPreview.js';
import { createRouteEntry } from '../../../core/formats/import/createRouteEntry.js';
import { markDuplicates } from '../../../core/formats/import/markDuplicates.js';
import { MAX_IMPORT_BYTES } from '../../../core/limits.js';
import { settingsAtom } from '../../state/atoms.js';
import { routesAtom } from '../../state/selectors.js';

function checkSize(size) {
  if (size > MAX_IMPORT_BYTES) {
    throw new AppError('FILE_TOO_LARGE', `File size ${size} exceeds ${MAX_IMPORT_BYTES}`);
  }
}

async function readText(file) {
  checkSize(file.sizeBytes);
  const [error, text] = await attemptAsync(() => file.readText());
  if (error) throw new AppError('FILE_UNREADABLE', `Reading ${file.name} failed: ${error.message}`);
  // Some document providers report no size.
  checkSize(text.length);
  return text;
}

export function createImporter({ store, routes, device, createId }) {
  return {
    /**
     * Returns createPreview's result for a picked `file`, and stores nothing. A draft whose ride is
     * already on this device has `isDuplicate` set.
     */
    async previewFile(file, { onProgress = noop } = {}) {
      await onProgress(0);
      const preview = await createPreview(await readText(file), {
        fileName: file.name,
        resolution: store.get(settingsAtom).defaultResolution,
        getTimeZone: device.getTimeZone,
        onProgress,
      });
      return { ...preview, drafts: markDuplicates(preview.drafts, store.get(routesAtom)) };
    },

    /** Stores a finished route for each of `drafts`, or none. Returns the records. */
    importDrafts: async (drafts, { onProgress } = {}) =>
      routes.addRoutes(
        drafts.map((draft) => createRouteEntry(draft, createId)),
        onProgress
      ),
  };
}
