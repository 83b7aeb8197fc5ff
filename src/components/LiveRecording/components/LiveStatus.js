import { StyleSheet } from 'react-native';

import WaitingForGpsNotice from './WaitingForGpsNotice.js';
import { RECORDING_MESSAGES } from '../../../../core/recording/describeRecordingError.js';
import { sizes, spacing } from '../../../styles/theme.js';
import ChipRow from '../../common/ChipRow.js';
import Notice from '../../common/Notice.js';
import PillChip from '../../common/PillChip.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useLiveProgress } from '../useLiveProgress.js';
import PausedNotice from './PausedNotice.js';

/** The most urgent problem of the recording, or else its GPS and background indicators. */
const LiveStatus = ({ route }) => {
  const { recorder } = useServices();
  const { formatDistance } = useFormatters();
  const { currentFix, isWaitingForGps, writeError, isWaypointLimitReached } =
    useLiveProgress(route);
  const isNarrowLayout = useIsNarrowLayout();
  const retry = useAsyncAction(recorder.retryWrite);

  if (writeError) {
    return (
      <Notice
        pinned
        icon="content-save-alert-outline"
        title="Could not save"
        message="Free some space. Leave the app running."
        action={{ label: 'Retry', disabled: retry.isRunning, onPress: retry.run }}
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
  return (
    <ChipRow>
      {currentFix ? (
        <PillChip icon="crosshairs-gps" label={`GPS ±${formatDistance(currentFix.accuracyM)}`} />
      ) : (
        <PillChip icon="crosshairs" label="Finding GPS" />
      )}
      <PillChip icon={isNarrowLayout ? null : 'cellphone-lock'} label="Records when locked" />
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  notice: { maxWidth: sizes.contentMaxWidth, marginHorizontal: spacing.lg, marginTop: spacing.sm },
});

export default LiveStatus;
