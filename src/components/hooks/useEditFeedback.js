import { useMemo } from 'react';

import { useServices } from './useServices.js';
import { describeEditError } from '../../../core/route/describeEditError.js';

const EDIT_MESSAGES = {
  UPDATE_ROUTE: 'Details changed',
  UPDATE_STOP: 'Stop changed',
  ADD_STOP: 'Stop added',
  ADD_STOPS: 'Suggested stops added',
  DELETE_STOP: 'Stop deleted',
  ALIGN_STOPS: 'Stops moved to where the bus stopped',
  DISMISS_SUGGESTIONS: 'Suggestion dismissed',
  RESTORE_SUGGESTIONS: 'Suggestions brought back',
  TRIM_START: 'Route starts at its first stop',
  TRIM_END: 'Route ends at its last stop',
  RESTORE_START: 'Route starts where recording started',
  RESTORE_END: 'Route ends where recording finished',
  COMBINE_VERSIONS: 'Versions combined',
};

function createEditFeedback({ editor, snackbar }) {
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
      snackbar.showMessage(`Undone: ${EDIT_MESSAGES[edit.type].toLowerCase()}`);
    });

  function announceEdit(edit) {
    if (!edit) return;
    snackbar.showMessage(EDIT_MESSAGES[edit.type], {
      label: 'Undo',
      onPress: () => undoEdit(edit),
    });
  }

  const runEdit = (applyEdit) => runOperation(async () => announceEdit(await applyEdit(editor)));

  return { runEdit, announceEdit, undoEdit };
}

/**
 * Reports edits in the snackbar. `announceEdit(edit)` offers Undo for a stored edit;
 * `runEdit((editor) => editor.someEdit())` also stores it and reports a failure.
 */
export function useEditFeedback() {
  const services = useServices();
  return useMemo(() => createEditFeedback(services), [services]);
}
