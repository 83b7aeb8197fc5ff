import { StyleSheet, View } from 'react-native';

import LiveChips from './LiveChips.js';
import OppositeDirectionNotice from './OppositeDirectionNotice.js';
import WaitingForGpsNotice from './WaitingForGpsNotice.js';
import { RECORDING_MESSAGES } from '../../../../core/recording/describeRecordingError.js';
import { sizes, spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useServices } from '../../hooks/useServices.js';
import { useLiveProgress } from '../useLiveProgress.js';
import PausedNotice from './PausedNotice.js';

/** The most urgent problem of the recording, or else its chips, if they fit in `maxHeight`. */
const LiveStatus = ({ route, maxHeight }) => {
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
  const [noticeHeight, handleNoticeLayout] = useLayoutSize('height', 0);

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
  if (maxHeight < sizes.chipRow) return null;
  return (
    <>
      {isGoingOpposite && (
        <View onLayout={handleNoticeLayout} style={styles.noticeRow}>
          <OppositeDirectionNotice style={styles.notice} />
        </View>
      )}
      {(!isGoingOpposite || noticeHeight + sizes.chipRow <= maxHeight) && (
        <LiveChips currentFix={currentFix} nextStop={currentFix && nextStop} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  noticeRow: { pointerEvents: 'box-none' },
  notice: { maxWidth: sizes.contentMaxWidth, marginHorizontal: spacing.lg, marginTop: spacing.sm },
});

export default LiveStatus;
