import { StyleSheet } from 'react-native';

import LiveChips from './LiveChips.js';
import WaitingForGpsNotice from './WaitingForGpsNotice.js';
import { RECORDING_MESSAGES } from '../../../../core/recording/describeRecordingError.js';
import { sizes, spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useLiveProgress } from '../useLiveProgress.js';
import PausedNotice from './PausedNotice.js';

/** The most urgent problem of the recording, or else its GPS and background indicators. */
const LiveStatus = ({ route }) => {
  const { recorder } = useServices();
  const {
    currentFix,
    nextStop,
    isGoingOpposite,
    isWaitingForGps,
    writeError,
    isWaypointLimitReached,
  } = useLiveProgress(route);
  const retry = useAsyncAction(recorder.retryWrite);

  if (writeError) {
    return (
      <Notice
        pinned
        icon="content-save-alert-outline"
        title="Could not save"
        message="Free some space. Leave the app running."
        action={{ label: 'Retry', disabled: retry.isRunning, onPress: retry.runAction }}
        style={styles.notice}
      />
    );
  }
  if (isWaypointLimitReached) {
    return (
      <Notice pinned message={RECORDING_MESSAGES.WAYPOINT_LIMIT_REACHED} style={styles.notice} />
    );
  }
  if (route.state === 'PAUSED') return <PausedNotice route={route} style={styles.notice} />;
  if (isWaitingForGps) return <WaitingForGpsNotice style={styles.notice} />;
  if (isGoingOpposite) {
    return (
      <Notice
        pinned
        tone="warning"
        icon="swap-horizontal"
        title="Going the other way"
        message="Stops are not noted. Tap Add Stop at each."
        style={styles.notice}
      />
    );
  }
  return <LiveChips currentFix={currentFix} nextStop={currentFix && nextStop} />;
};

const styles = StyleSheet.create({
  notice: { maxWidth: sizes.contentMaxWidth, marginHorizontal: spacing.lg, marginTop: spacing.sm },
});

export default LiveStatus;
