import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import AppDialog from '../../common/AppDialog.js';
import IconAction from '../../common/IconAction.js';
import TextButton from '../../common/TextButton.js';
import TopBar from '../../common/TopBar.js';

/** The title with Close, Previous and Next. Leaving a changed stop for another one asks first. */
const StopEditorTopBar = ({ route, stop, form, onSubmit, onOpenStop }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [pendingStopId, setPendingStopId] = useState(null);
  const closeDialog = () => setPendingStopId(null);

  function renderNeighborButton(delta, icon, label) {
    const neighbor = route.stops[stop.seq - 1 + delta];
    const onPress = () => (form.hasChanges ? setPendingStopId : onOpenStop)(neighbor.id);
    return (
      <IconAction repeatable icon={icon} label={label} disabled={!neighbor} onPress={onPress} />
    );
  }

  function handleDiscard() {
    closeDialog();
    form.resetFields();
    onOpenStop(pendingStopId);
  }

  function handleSave() {
    closeDialog();
    onSubmit(() => onOpenStop(pendingStopId));
  }

  return (
    <>
      <TopBar
        title={`Stop ${stop.seq} of ${route.stops.length}`}
        left={<IconAction icon="close" label="Close" onPress={() => navigation.goBack()} />}
        right={
          <>
            {renderNeighborButton(-1, 'chevron-left', 'Previous stop')}
            {renderNeighborButton(1, 'chevron-right', 'Next stop')}
          </>
        }
      />
      {pendingStopId && (
        <AppDialog
          title="Save changes?"
          message={`What you entered for stop ${stop.seq} has not been saved.`}
          onDismiss={closeDialog}
          actions={
            <>
              <TextButton label="Keep editing" onPress={closeDialog} />
              <TextButton label="Discard" color={colors.error} onPress={handleDiscard} />
              <TextButton label="Save" onPress={handleSave} />
            </>
          }
        />
      )}
    </>
  );
};

export default StopEditorTopBar;
