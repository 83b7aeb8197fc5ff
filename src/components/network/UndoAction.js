import { useAtomValue } from 'jotai';

import { editHistoryAtom } from '../../state/editingAtoms.js';
import IconAction from '../common/IconAction.js';
import { useEditFeedback } from '../hooks/useEditFeedback.js';

/** Undoes the latest edit of the line or shared stop `subject`, if it has one. */
const UndoAction = ({ subject: { id, records } }) => {
  const { undoEdit } = useEditFeedback();
  const ids = [id, ...records.map((record) => record.id)];
  const edit = useAtomValue(editHistoryAtom).findLast(
    ({ lineId, stopId }) => ids.includes(lineId) || ids.includes(stopId)
  );
  return edit && <IconAction icon="undo" label="Undo last change" onPress={() => undoEdit(edit)} />;
};

export default UndoAction;
