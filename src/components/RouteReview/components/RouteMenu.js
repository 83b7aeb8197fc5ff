import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';

import { RECORDING_MESSAGES } from '../../../../core/recording/describeRecordingError.js';
import { getReturnTripFields } from '../../../../core/route/returnTrip.js';
import { unfinishedRouteAtom } from '../../../state/selectors.js';
import { radii, sizes, spacing } from '../../../styles/theme.js';
import Card from '../../common/Card.js';
import DeleteRouteDialog from '../../common/DeleteRouteDialog.js';
import IconAction from '../../common/IconAction.js';
import ListRow from '../../common/ListRow.js';
import { useServices } from '../../hooks/useServices.js';

const MENU_WIDTH = 272;

const RouteMenu = ({ route, isEditable }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { snackbar } = useServices();
  const isRecording = useAtomValue(unfinishedRouteAtom) !== null;
  const [isOpen, setIsOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const editDetails = () => navigation.navigate('RouteDetails', { routeId: route.id });
  const recordReturnTrip = () =>
    isRecording
      ? snackbar.showMessage(RECORDING_MESSAGES.RECORDING_IN_PROGRESS)
      : navigation.replace('RecordingSetup', { initialFields: getReturnTripFields(route) });

  function renderItem(icon, title, onSelect, color) {
    const handlePress = () => {
      setIsOpen(false);
      onSelect();
    };
    return (
      <ListRow
        role="menuitem"
        icon={icon}
        title={title}
        color={color}
        right={null}
        onPress={handlePress}
      />
    );
  }

  return (
    <>
      <IconAction icon="dots-vertical" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Portal>
          <Modal
            visible
            overlayAccessibilityLabel="Close menu"
            onDismiss={() => setIsOpen(false)}
            style={styles.modal}
            contentContainerStyle={styles.menu}>
            <Card role="menu" aria-label="Route actions">
              {isEditable && renderItem('pencil-outline', 'Edit details', editDetails)}
              {renderItem('swap-horizontal', 'Record the return trip', recordReturnTrip)}
              {renderItem(
                'delete-outline',
                'Delete route',
                () => setIsDeleting(true),
                colors.error
              )}
            </Card>
          </Modal>
        </Portal>
      )}
      {isDeleting && (
        <DeleteRouteDialog
          routes={[route]}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => navigation.popToTop()}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-start', alignItems: 'flex-end', padding: spacing.lg },
  menu: { width: MENU_WIDTH, marginTop: sizes.touchTarget, borderRadius: radii.lg },
});

export default RouteMenu;
