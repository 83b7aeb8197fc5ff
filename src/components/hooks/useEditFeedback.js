import { useMemo } from 'react';

import { useServices } from './useServices.js';
import { describeEditError } from '../../../core/route/describeEditError.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';

const EDIT_MESSAGES = {
  UPDATE_ROUTE: 'Details changed',
  UPDATE_STOP: 'Stop changed',
  ADD_STOP: 'Stop added',
  ADD_STOPS: 'Stops added',
  DELETE_STOP: 'Stop deleted',
  ALIGN_STOPS: 'Stops moved to where the bus stopped',
  DISMISS_SUGGESTIONS: 'Suggestion dismissed',
  RESTORE_SUGGESTIONS: 'Suggestions brought back',
  TRIM_START: 'Route starts at its first stop',
  TRIM_END: 'Route ends at its last stop',
  RESTORE_START: 'Route starts where recording started',
  RESTORE_END: 'Route ends where recording finished',
  COMBINE_VERSIONS: 'Versions combined',
  UPDATE_SHARED_STOP: 'Stop changed',
  MERGE_STOPS: 'Stops merged',
  SPLIT_STOP: 'Stop split',
  RENAME_LINE: 'Line renamed',
  UPDATE_SERVICE: 'Service changed',
  EXCLUDE_RUN: 'Run left out',
  INCLUDE_RUN: 'Run no longer left out',
  BRANCH_RUN: 'Run kept as a branch',
  REVERSE_RUN: 'Direction changed',
  REMOVE_LINE_STOP: 'Stop removed from this direction',
  RESTORE_LINE_STOP: 'Stop put back',
};

export const describeUndo = ({ type }) => `Undone: ${EDIT_MESSAGES[type].toLowerCase()}`;

function createEditFeedback({ store, editor, snackbar }) {
  /** Shows the failure of `operation`. Only a failed write can succeed when it is retried. */
  const runOperation = (operation) =>
    snackbar.runWithRetry(() =>
      operation().catch((error) => {
        if (!error.code || error.code === 'STORAGE_WRITE_FAILED') throw error;
        snackbar.showMessage(describeEditError(error));
      })
    );

  const undoEdit = (edit) =>
    runOperation(async () => {
      if (!(await editor.undoEdit(edit))) return;
      snackbar.showMessage(describeUndo(edit));
    });

  function announceEdit(edit) {
    if (!edit) return;
    // Live Recording has its own Undo, which covers edits too.
    const isLive = store.get(unfinishedRouteAtom)?.id === edit.changes[0].id;
    const action = isLive ? undefined : { label: 'Undo', onPress: () => undoEdit(edit) };
    snackbar.showMessage(EDIT_MESSAGES[edit.type], action);
  }

  const runEdit = (applyEdit) => runOperation(async () => announceEdit(await applyEdit(editor)));

  return { runOperation, runEdit, announceEdit, undoEdit };
}

/**
 * Reports edits in the snackbar. `announceEdit(edit)` offers Undo for a stored edit;
 * `runEdit((editor) => editor.someEdit())` also stores it and reports a failure.
 */
export function useEditFeedback() {
  const services = useServices();
  return useMemo(() => createEditFeedback(services), [services]);
}
