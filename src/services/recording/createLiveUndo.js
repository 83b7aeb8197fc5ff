import { revertChange } from '../../../core/editing/revertChange.js';
import { removeStop } from '../../../core/route/stopEdits.js';
import { editHistoryAtom } from '../../state/editingAtoms.js';
import { undoneChangesAtom } from '../../state/recordingAtoms.js';

/**
 * Steps back through the stops and the edits of a recording `session`, latest first, and forward
 * again. A new stop or edit ends the chance to redo.
 */
export function createLiveUndo({ store }, { routeId, updateRoute }) {
  const undoneEdits = new Set();
  /** Maps a stop's id to the latest edit at the time when it was added. */
  const precedingEditsByStopId = new Map();

  const clearUndoneChanges = () => store.set(undoneChangesAtom, []);
  const unsubscribe = store.sub(editHistoryAtom, clearUndoneChanges);
  const findLatestEdit = () =>
    store
      .get(editHistoryAtom)
      .findLast((edit) => edit.routeId === routeId && !undoneEdits.has(edit));

  /** Returns the { edit } or { stop } that is next to be undone, with the resulting `record`. */
  function revertLatestChange(route) {
    const edit = findLatestEdit();
    const stop = route.stops.at(-1);
    if (edit && edit !== precedingEditsByStopId.get(stop?.id)) {
      // Also if reverting throws, so that an edit which conflicts does not block earlier changes.
      undoneEdits.add(edit);
      return { edit, record: revertChange(route, edit.changes[0]) };
    }
    return stop ? { stop, record: removeStop(route, stop.id) } : null;
  }

  return {
    registerStop(stopId) {
      precedingEditsByStopId.set(stopId, findLatestEdit());
      clearUndoneChanges();
    },

    /** Resolves to the { edit } or { stop } that was undone, or to null if there is none. */
    async undoChange() {
      let change = null;
      await updateRoute((previousRecord) => {
        change = revertLatestChange(previousRecord);
        if (!change) return previousRecord;
        store.set(undoneChangesAtom, (changes) => [...changes, { ...change, previousRecord }]);
        return change.record;
      });
      return change;
    },

    redoChange: () =>
      updateRoute((route) => {
        const change = store.get(undoneChangesAtom).at(-1);
        if (!change) return route;
        store.set(undoneChangesAtom, (changes) => changes.slice(0, -1));
        undoneEdits.delete(change.edit);
        return revertChange(route, change);
      }),

    close() {
      unsubscribe();
      clearUndoneChanges();
    },
  };
}
