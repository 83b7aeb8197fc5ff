import { useNavigation } from '@react-navigation/native';

import FinishWarnings from './FinishWarnings.js';
import { describeRecordingError } from '../../../../core/recording/describeRecordingError.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import AsyncConfirmDialog from '../../common/AsyncConfirmDialog.js';
import { useServices } from '../../hooks/useServices.js';
import { useLiveProgress } from '../useLiveProgress.js';

function describeOutcome(stopCount, { isTooShort, isAtUnnotedStop }) {
  const stops = formatCount(stopCount, 'stop');
  if (isTooShort) {
    const loss = stopCount > 0 ? ` and its ${stops}` : '';
    return `No path has been recorded yet. Keep recording, or discard this route${loss}.`;
  }
  const qualifier = isAtUnnotedStop ? ' before this one' : '';
  const summary =
    stopCount > 0 ? `It has ${stops}${qualifier}.` : 'You can add the stops afterwards.';
  return `${summary} A finished route cannot be resumed.`;
}

/** Confirms Finish, or offers Discard while the route has no path. Recording goes on meanwhile. */
const FinishDialog = ({ route, onClose }) => {
  const navigation = useNavigation();
  const { recorder } = useServices();
  const { isTooShort, isAtUnnotedStop, now } = useLiveProgress(route);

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
      // A new key cancels a press that began on the other action.
      key={isTooShort}
      title={isTooShort ? 'Route too short' : 'Finish this route?'}
      message={describeOutcome(route.stops.length, { isTooShort, isAtUnnotedStop })}
      cancelLabel="Keep recording"
      confirmLabel={isTooShort ? 'Discard' : 'Finish'}
      destructive={isTooShort}
      describeError={describeRecordingError}
      onConfirm={endRecording}
      onCancel={onClose}>
      {!isTooShort && <FinishWarnings route={route} now={now} />}
    </AsyncConfirmDialog>
  );
};

export default FinishDialog;
