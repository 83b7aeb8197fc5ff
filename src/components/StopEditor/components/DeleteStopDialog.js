import { describeEditError } from '../../../../core/route/describeEditError.js';
import { isolateDirection } from '../../../../core/text/typography.js';
import AsyncConfirmDialog from '../../common/AsyncConfirmDialog.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useServices } from '../../hooks/useServices.js';

const DeleteStopDialog = ({ route, stop, onCancel, onDeleted }) => {
  const { editor } = useServices();
  const { announceEdit } = useEditFeedback();
  async function deleteStop() {
    announceEdit(await editor.deleteStop(route.id, stop.id));
    onDeleted();
  }
  return (
    <AsyncConfirmDialog
      destructive
      title={`Delete stop ${stop.seq}?`}
      message={`${isolateDirection(stop.name)} will be removed from this route. The path stays as it is.`}
      confirmLabel="Delete"
      describeError={describeEditError}
      onConfirm={deleteStop}
      onCancel={onCancel}
    />
  );
};

export default DeleteStopDialog;
