import { without } from 'es-toolkit';

import { revertChange } from '../../../core/editing/revertChange.js';
import { assignStop } from '../../../core/recording/recordingEdits.js';
import { removeStop } from '../../../core/route/stopEdits.js';
import { editHistoryAtom } from '../../state/editingAtoms.js';
import {
  latestLiveEditAtom,
  precedingEditsAtom,
  undoneChangesAtom,
  undoneEditsAtom,
  undoTargetAtom,
} from '../../state/recordingAtoms.js';

/** A noted stop that a tap has only confirmed stays, as it was noted. */
function revertStop(route, { id, captureSource, positionSource }) {
  const isConfirmed = captureSource === 'TAP' && positionSource === 'NETWORK';
  return isConfirmed
    ? assignStop(route, id, { captureSource: 'AUTOMATIC' })
    : removeStop(route, id);
}

/**
 * Steps back through the stops and the edits of a recording `session`, latest first, and forward
 * again. A new stop or edit ends the chance to redo.
 */
export function createLiveUndo({ store }, { updateRoute }) {
  const clearUndoneChanges = () => store.set(undoneChangesAtom, []);
  const unsubscribe = store.sub(editHistoryAtom, clearUndoneChanges);

  function revertTarget(route, { edit, stop }) {
    if (stop) return revertStop(route, stop);
    // Also if reverting throws, so that an edit which conflicts does not block earlier changes.
    store.set(undoneEditsAtom, (edits) => [...edits, edit]);
    return revertChange(route, edit.changes[0]);
  }

  return {
    registerStop(stopId) {
      const edit = store.get(latestLiveEditAtom);
      if (edit) store.set(precedingEditsAtom, (edits) => ({ ...edits, [stopId]: edit }));
      clearUndoneChanges();
    },

    /** Resolves to the value of undoTargetAtom that was undone. */
    async undoChange() {
      let target = null;
      await updateRoute((previousRecord) => {
        target = store.get(undoTargetAtom);
        if (!target) return previousRecord;
        const change = { ...target, previousRecord, record: revertTarget(previousRecord, target) };
        store.set(undoneChangesAtom, (changes) => [...changes, change]);
        return change.record;
      });
      return target;
    },

    redoChange: () =>
      updateRoute((route) => {
        const change = store.get(undoneChangesAtom).at(-1);
        if (!change) return route;
        store.set(undoneChangesAtom, (changes) => changes.slice(0, -1));
        store.set(undoneEditsAtom, (edits) => without(edits, change.edit));
        return revertChange(route, change);
      }),

    close() {
      unsubscribe();
      clearUndoneChanges();
      store.set(undoneEditsAtom, []);
      store.set(precedingEditsAtom, {});
    },
  };
}
