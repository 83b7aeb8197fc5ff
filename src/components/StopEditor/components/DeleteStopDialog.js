import { describeEditError } from '../../../../core/route/describeEditError.js';
import { removeStop } from '../../../../core/route/stopEdits.js';
import { previewTrimChanges } from '../../../../core/route/trimEdits.js';
import { isolateDirection } from '../../../../core/text/typography.js';
import AsyncConfirmDialog from '../../common/AsyncConfirmDialog.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useServices } from '../../hooks/useServices.js';

const VERBS = { START: 'start', END: 'end' };

function describeTrimChange({ boundary, stop, distanceM }, formatDistance) {
  const verb = VERBS[boundary];
  const location = stop ? `at ${isolateDirection(stop.name)}` : `where the recording ${verb}s`;
  const effect = `${formatDistance(Math.abs(distanceM))} ${distanceM < 0 ? 'shorter' : 'longer'}`;
  return `The route will then ${verb} ${location}, which makes it ${effect}.`;
}

const DeleteStopDialog = ({ route, stop, tracks, onCancel, onDeleted }) => {
  const { editor } = useServices();
  const { announceEdit } = useEditFeedback();
  const { formatDistance } = useFormatters();
  const pathText = previewTrimChanges(route, removeStop(route, stop.id), tracks)
    .map((change) => describeTrimChange(change, formatDistance))
    .join(' ');
  async function deleteStop() {
    announceEdit(await editor.deleteStop(route.id, stop.id));
    onDeleted();
  }
  return (
    <AsyncConfirmDialog
      destructive
      title={`Delete stop ${stop.seq}?`}
      message={`${isolateDirection(stop.name)} will be removed from this route. ${pathText || 'The path stays as it is.'}`}
      confirmLabel="Delete"
      describeError={describeEditError}
      onConfirm={deleteStop}
      onCancel={onCancel}
    />
  );
};

export default DeleteStopDialog;
