import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import SharedStopForm from './components/SharedStopForm.js';
import SharedStopMap from './components/SharedStopMap.js';
import StopLines from './components/StopLines.js';
import StopVisits from './components/StopVisits.js';
import { useSharedStopForm } from './useSharedStopForm.js';
import { describeEditError } from '../../../core/route/describeEditError.js';
import ActionButton from '../common/ActionButton.js';
import ChipRow from '../common/ChipRow.js';
import IconAction from '../common/IconAction.js';
import PillChip from '../common/PillChip.js';
import PositionWarningDialog from '../common/PositionWarningDialog.js';
import TopBar from '../common/TopBar.js';
import UnsavedChangesGuard from '../common/UnsavedChangesGuard.js';
import { useCloseScreen } from '../hooks/useCloseScreen.js';
import { useFieldFocus } from '../hooks/useFieldFocus.js';
import FormSheetLayout from '../layout/FormSheetLayout.js';
import SheetFooter from '../layout/SheetFooter.js';
import UndoAction from '../network/UndoAction.js';
import { useIsEditable } from '../network/useIsEditable.js';
import { withSharedStop } from '../network/withSharedStop.js';

const SharedStopScreen = ({ network, stop }) => {
  const navigation = useNavigation();
  const isEditable = useIsEditable(network, stop);
  const { isClosing, closeScreen } = useCloseScreen();
  const [isSatellite, setIsSatellite] = useState(false);
  const focus = useFieldFocus();
  const form = useSharedStopForm({
    network,
    stop,
    onInvalidField: focus.focusField,
    onSaved: closeScreen,
  });
  const { saving } = form;
  const openScreen = (name) => navigation.navigate(name, { sharedStopId: stop.id });

  return (
    <FormSheetLayout
      topBar={
        <TopBar
          title="Stop"
          left={<IconAction icon="close" label="Close" onPress={navigation.goBack} />}
          right={isEditable && <UndoAction subject={stop} />}
        />
      }
      chips={
        <ChipRow>
          {isEditable && (
            <PillChip
              icon="call-merge"
              label="Merge with…"
              onPress={() => openScreen('MergeStop')}
            />
          )}
          {isEditable && stop.visits.length > 1 && (
            <PillChip icon="call-split" label="Split" onPress={() => openScreen('SplitStop')} />
          )}
          <PillChip
            icon="earth"
            label="Satellite"
            selected={isSatellite}
            onPress={() => setIsSatellite(!isSatellite)}
          />
        </ChipRow>
      }
      map={
        <SharedStopMap
          network={network}
          stop={stop}
          position={form.position}
          isSatellite={isSatellite}
          onMove={isEditable ? form.setPosition : undefined}
        />
      }
      footer={
        isEditable && (
          <SheetFooter errorMessage={saving.error && describeEditError(saving.error)}>
            <ActionButton fill label="Save" loading={saving.isRunning} onPress={form.submitForm} />
          </SheetFooter>
        )
      }>
      <SharedStopForm
        network={network}
        stop={stop}
        form={form}
        focus={focus}
        readOnly={!isEditable}>
        <StopVisits stop={stop} />
        <StopLines network={network} stop={stop} />
      </SharedStopForm>
      {form.warning && (
        <PositionWarningDialog
          warning={form.warning}
          onConfirm={form.confirmPosition}
          onCancel={form.dismissWarning}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.draft.hasChanges && !isClosing} />
    </FormSheetLayout>
  );
};

export default withSharedStop(SharedStopScreen);
