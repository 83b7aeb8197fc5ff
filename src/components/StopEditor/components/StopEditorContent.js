import MoveChip from './MoveChip.js';
import StopEditorFooter from './StopEditorFooter.js';
import StopEditorMap from './StopEditorMap.js';
import StopEditorTopBar from './StopEditorTopBar.js';
import StopForm from './StopForm.js';
import DeletedPage from '../../common/DeletedPage.js';
import PositionWarningDialog from '../../common/PositionWarningDialog.js';
import TrackNotice from '../../common/TrackNotice.js';
import UnsavedChangesGuard from '../../common/UnsavedChangesGuard.js';
import { useFieldFocus } from '../../hooks/useFieldFocus.js';
import FormSheetLayout from '../../layout/FormSheetLayout.js';
import { useStopForm } from '../useStopForm.js';
import { useStopSaving } from '../useStopSaving.js';
import { useStopTracks } from '../useStopTracks.js';

/** `deletedItem` is "stop" or "route" once that is deleted; what the user typed stays readable. */
const StopEditorContent = ({ route, stop, deletedItem, isClosing, onClose, onOpenStop }) => {
  const { tracks, dwell, error, retry } = useStopTracks(route, stop);
  const form = useStopForm(route, stop, dwell);
  const focus = useFieldFocus();
  const saving = useStopSaving({ route, tracks, form, onInvalidField: focus.focusField });

  if (deletedItem && isClosing) return null;
  if (deletedItem && !form.hasChanges) return <DeletedPage isStop={deletedItem === 'stop'} />;
  return (
    <FormSheetLayout
      topBar={
        <StopEditorTopBar
          route={route}
          stop={stop}
          form={form}
          onSubmit={saving.submitForm}
          onOpenStop={onOpenStop}
        />
      }
      chips={tracks && <MoveChip dwell={dwell} form={form} />}
      map={<StopEditorMap route={route} stop={stop} tracks={tracks} dwell={dwell} form={form} />}
      footer={
        <StopEditorFooter
          route={route}
          stop={stop}
          tracks={tracks}
          saving={saving}
          deletedItem={deletedItem}
          onClose={onClose}
        />
      }>
      <StopForm
        route={route}
        stop={stop}
        form={form}
        focus={focus}
        readOnly={Boolean(error ?? deletedItem)}>
        {!deletedItem && <TrackNotice error={error} onRetry={retry} />}
      </StopForm>
      {saving.warning && (
        <PositionWarningDialog
          warning={saving.warning}
          onConfirm={saving.confirmPosition}
          onCancel={saving.dismissWarning}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.hasChanges && !isClosing} />
    </FormSheetLayout>
  );
};

export default StopEditorContent;
