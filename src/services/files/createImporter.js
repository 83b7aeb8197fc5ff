import { noop, pick, uniqBy } from 'es-toolkit';

import { createPreview } from '../../../core/formats/import/createPreview.js';
import { createRouteEntry } from '../../../core/formats/import/createRouteEntry.js';
import { recordsAtom, settingsAtom } from '../../state/atoms.js';
import { routesAtom } from '../../state/selectors.js';

const MAX_STORED_LABEL_COUNT = 300;
const MAX_STORED_KEY_LENGTH = 100;

export function createImporter({
  store,
  database,
  routes,
  transitNetwork,
  settings,
  device,
  createId,
}) {
  const getStoredLabels = () => store.get(settingsAtom).importLabels ?? [];

  /** A label that was merely taken for a name is not stored: that is the default. */
  async function storeLabels(labels) {
    const newLabels = labels
      .filter(({ meaning, isChosen }) => isChosen || meaning !== 'NAME')
      .filter(({ key }) => key.length <= MAX_STORED_KEY_LENGTH)
      .map((label) => pick(label, ['key', 'meaning', 'isOnlyAtStops', 'isChosen']));
    if (newLabels.length === 0) return;
    const allLabels = uniqBy([...newLabels, ...getStoredLabels()], ({ key }) => key);
    await settings.updateSettings({ importLabels: allLabels.slice(0, MAX_STORED_LABEL_COUNT) });
  }

  async function* generateEntries(drafts, labels, onProgress) {
    const usedRouteIds = new Set(store.get(recordsAtom).map(({ id }) => id));
    for (const [index, draft] of drafts.entries()) {
      await onProgress(index / drafts.length);
      const entry = createRouteEntry(draft, { labels, usedRouteIds, createId });
      usedRouteIds.add(entry.route.id);
      yield entry;
    }
  }

  return {
    /** Returns createPreview's result for the picked `files`, and stores nothing. */
    previewFiles: async (files, { onProgress = noop } = {}) =>
      createPreview(files, {
        resolution: store.get(settingsAtom).defaultResolution,
        getTimeZone: device.getTimeZone,
        routes: store.get(routesAtom),
        knownLines: [...(await transitNetwork.getNetwork()).linesById.values()],
        storedLabels: getStoredLabels(),
        loadRawTrack: async (route) => (await database.loadTracks(route).catch(noop))?.rawTrack,
        onProgress,
      }),

    /**
     * Stores a finished route for each of `drafts`, or none, and remembers the meanings of `labels`.
     * Returns the records. A kill leaves whole routes, which a new preview marks as stored.
     */
    async importDrafts({ drafts, labels }, { onProgress = noop } = {}) {
      await storeLabels(labels);
      return routes.addRoutes(generateEntries(drafts, labels, onProgress));
    },
  };
}
