import { noop, pick, sortBy, uniqBy } from 'es-toolkit';

import { createPreview } from '../../../core/formats/import/createPreview.js';
import { createRouteEntry } from '../../../core/formats/import/createRouteEntry.js';
import { runStepsAt } from '../../../core/formats/progress.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { recordsAtom, settingsAtom } from '../../state/atoms.js';
import { routesAtom } from '../../state/selectors.js';
import { copyRouteReferences } from '../routes/copyRouteReferences.js';

const MAX_STORED_LABEL_COUNT = 300;
const MAX_STORED_KEY_LENGTH = 100;

export function createImporter({
  store,
  database,
  records,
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
    // Several owners can have one id. A live record comes last, and so hides a tombstone.
    const storedRecords = sortBy(store.get(recordsAtom), [(record) => !isTombstone(record)]);
    const recordsById = new Map(storedRecords.map((record) => [record.id, record]));
    const getRecord = (id) => recordsById.get(id);
    for (const [index, draft] of drafts.entries()) {
      await onProgress(index / drafts.length);
      const steps = createRouteEntry(draft, { labels, getRecord, createId });
      const entry = await runStepsAt(index / drafts.length, steps, onProgress);
      recordsById.set(entry.route.id, entry.route);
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
      const addedRoutes = await transitNetwork.keepLineColors(() =>
        routes.addRoutes(generateEntries(drafts, labels, onProgress))
      );
      const revivedIds = addedRoutes
        .filter(({ replacedRouteId }) => replacedRouteId !== null)
        .map(({ id, replacedRouteId }) => [replacedRouteId, id]);
      await copyRouteReferences({ store, records }, new Map(revivedIds));
      return addedRoutes;
    },
  };
}
