import { isolateDirection } from '../../../../core/text/typography.js';
import { describeEditError } from '../../../services/editing/describeEditError.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import Notice from '../../common/Notice.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useServices } from '../../hooks/useServices.js';

const DeleteStopDialog = ({ route, stop, onCancel, onDeleted }) => {
  const { editor } = useServices();
  const { announceEdit } = useEditFeedback();
  const deletion = useAsyncAction(async () => {
    announceEdit(await editor.deleteStop(route.id, stop.id));
    onDeleted();
  });
  return (
    <ConfirmDialog
      destructive
      title={`Delete stop ${stop.seq}?`}
      message={`${isolateDirection(stop.name)} will be removed from this route. The path stays as it is.`}
      confirmLabel="Delete"
      disabled={deletion.isRunning}
      onConfirm={deletion.run}
      onCancel={onCancel}>
      {deletion.error && <Notice message={describeEditError(deletion.error)} />}
    </ConfirmDialog>
  );
};

export default DeleteStopDialog;
