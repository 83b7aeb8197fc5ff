import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { isRun } from '../../../../core/network/lines/summarizeRun.js';
import { RECORDING_MESSAGES } from '../../../../core/recording/describeRecordingError.js';
import { getReturnTripFields } from '../../../../core/route/returnTrip.js';
import { unfinishedRouteAtom } from '../../../state/selectors.js';
import ActionMenu from '../../common/ActionMenu.js';
import DeleteRouteDialog from '../../common/DeleteRouteDialog.js';
import { useCanEdit } from '../../hooks/useCanEdit.js';
import { useRideAgain } from '../../hooks/useRideAgain.js';
import { useServices } from '../../hooks/useServices.js';

const RouteMenu = ({ route, isEditable }) => {
  const navigation = useNavigation();
  const { snackbar } = useServices();
  const isRecording = useAtomValue(unfinishedRouteAtom) !== null;
  const rideAgain = useRideAgain();
  const canEdit = useCanEdit();
  const [isDeleting, setIsDeleting] = useState(false);

  const editDetails = () => navigation.navigate('RouteDetails', { routeId: route.id });
  const recordReturnTrip = () =>
    isRecording
      ? snackbar.showMessage(RECORDING_MESSAGES.RECORDING_IN_PROGRESS)
      : navigation.replace('RecordingSetup', { initialFields: getReturnTripFields(route) });

  return (
    <>
      <ActionMenu
        label="Route actions"
        items={[
          isEditable &&
            canEdit(route) && {
              icon: 'pencil-outline',
              title: 'Edit details',
              onPress: editDetails,
            },
          isRun(route) &&
            isEditable && {
              icon: 'record-circle-outline',
              title: 'Ride again',
              onPress: () => rideAgain({ routeId: route.id }),
            },
          { icon: 'swap-horizontal', title: 'Record the return trip', onPress: recordReturnTrip },
          {
            icon: 'delete-outline',
            title: canEdit(route) ? 'Delete route' : 'Remove from this device',
            isDestructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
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

export default RouteMenu;
