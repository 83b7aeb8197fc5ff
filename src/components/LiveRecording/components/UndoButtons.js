import { useAtomValue } from 'jotai';
import { useTheme } from 'react-native-paper';

import { undoneChangesAtom, undoTargetAtom } from '../../../state/recordingAtoms.js';
import IconAction from '../../common/IconAction.js';
import TextButton from '../../common/TextButton.js';
import { describeUndo, useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useServices } from '../../hooks/useServices.js';

function describeChange({ edit, stop }) {
  if (edit) return describeUndo(edit);
  if (stop.captureSource === 'AUTOMATIC') return `${stop.name} skipped`;
  return stop.positionSource === 'NETWORK' ? 'Tap undone' : `Stop ${stop.seq} removed`;
}

const UndoButtons = () => {
  const { colors } = useTheme();
  const { recorder, snackbar } = useServices();
  const { runOperation } = useEditFeedback();
  const target = useAtomValue(undoTargetAtom);
  const canRedo = useAtomValue(undoneChangesAtom).length > 0;

  async function undoChange() {
    const change = await recorder.undoChange();
    if (change) snackbar.showMessage(describeChange(change));
  }

  async function redoChange() {
    snackbar.dismissMessage();
    await recorder.redoChange();
  }

  return (
    <>
      {canRedo && (
        <IconAction
          icon="redo"
          label="Redo"
          iconColor={colors.accent}
          onPress={() => runOperation(redoChange)}
        />
      )}
      {target && (
        <TextButton
          label={target.stop?.captureSource === 'AUTOMATIC' ? 'Skip' : 'Undo'}
          color={colors.accent}
          onPress={() => runOperation(undoChange)}
        />
      )}
    </>
  );
};

export default UndoButtons;
