import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { describeRecordingError } from '../../../../core/recording/describeRecordingError.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import AsyncConfirmDialog from '../../common/AsyncConfirmDialog.js';
import { useServices } from '../../hooks/useServices.js';

function describeOutcome(stopCount, isTooShort) {
  const stops = formatCount(stopCount, 'stop');
  if (isTooShort) {
    const loss = stopCount > 0 ? ` and its ${stops}` : '';
    return `No path has been recorded yet. Keep recording, or discard this route${loss}.`;
  }
  const summary = stopCount > 0 ? `You have added ${stops}.` : 'You can add the stops afterwards.';
  return `${summary} A finished route cannot be resumed.`;
}

/** Confirms Finish, or offers Discard if the route has no path. Recording goes on meanwhile. */
const FinishDialog = ({ route, onClose }) => {
  const navigation = useNavigation();
  const { recorder } = useServices();
  // Read once, so that the dialog's action does not change under the user's finger.
  const [isTooShort] = useState(recorder.isTooShort);

  async function endRecording() {
    if (isTooShort) {
      await recorder.discard();
      navigation.goBack();
    } else {
      navigation.replace('RouteReview', { routeId: await recorder.finish() });
    }
  }

  return (
    <AsyncConfirmDialog
      title={isTooShort ? 'Route too short' : 'Finish this route?'}
      message={describeOutcome(route.stops.length, isTooShort)}
      cancelLabel="Keep recording"
      confirmLabel={isTooShort ? 'Discard' : 'Finish'}
      destructive={isTooShort}
      describeError={describeRecordingError}
      onConfirm={endRecording}
      onCancel={onClose}
    />
  );
};

export default FinishDialog;
