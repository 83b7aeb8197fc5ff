import { useAtomValue } from 'jotai';
import { useTheme } from 'react-native-paper';

import { editHistoryAtom } from '../../../state/editingAtoms.js';
import { undoneChangesAtom } from '../../../state/recordingAtoms.js';
import IconAction from '../../common/IconAction.js';
import TextButton from '../../common/TextButton.js';
import { describeUndo, useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useServices } from '../../hooks/useServices.js';

const UndoButtons = ({ route }) => {
  const { colors } = useTheme();
  const { recorder, snackbar } = useServices();
  const { runOperation } = useEditFeedback();
  const undoneChanges = useAtomValue(undoneChangesAtom);
  const hasEdit = useAtomValue(editHistoryAtom).some(
    (edit) => edit.routeId === route.id && !undoneChanges.some((change) => change.edit === edit)
  );

  async function undoChange() {
    const change = await recorder.undoChange();
    if (!change) return;
    snackbar.showMessage(
      change.edit ? describeUndo(change.edit) : `Stop ${change.stop.seq} removed`
    );
  }

  async function redoChange() {
    snackbar.dismissMessage();
    await recorder.redoChange();
  }

  return (
    <>
      {undoneChanges.length > 0 && (
        <IconAction
          icon="redo"
          label="Redo"
          iconColor={colors.accent}
          onPress={() => runOperation(redoChange)}
        />
      )}
      {(route.stops.length > 0 || hasEdit) && (
        <TextButton label="Undo" color={colors.accent} onPress={() => runOperation(undoChange)} />
      )}
    </>
  );
};

export default UndoButtons;
