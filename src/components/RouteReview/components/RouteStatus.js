import { StyleSheet, View } from 'react-native';

import LineLink from './LineLink.js';
import { describePathGap } from '../../../../core/route/describePathGap.js';
import { getTrimRange } from '../../../../core/route/routeRecord.js';
import { spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import StatusBadge from '../../common/StatusBadge.js';
import TrackNotice from '../../common/TrackNotice.js';
import NamingNotice from '../../status/NamingNotice.js';
import OwnershipNotice from '../../status/OwnershipNotice.js';
import SnapNotice from '../../status/SnapNotice.js';
import SyncBadge from '../../status/SyncBadge.js';
import SyncNotice from '../../status/SyncNotice.js';
import UploadBadge from '../../status/UploadBadge.js';
import UploadNotice from '../../status/UploadNotice.js';

function isInTrimRange(route, gap) {
  const [startTime, endTime] = getTrimRange(route);
  return gap.startTime < endTime && gap.endTime > startTime;
}

const RouteStatus = ({ route, pathGaps, trackError, onRetryTracks }) => (
  <View style={styles.status}>
    <View style={styles.badges}>
      <SyncBadge route={route} />
      <UploadBadge route={route} />
      {(route.trimStartTime ?? route.trimEndTime) !== null && (
        <StatusBadge icon="content-cut" label="Trimmed" />
      )}
      <LineLink route={route} />
    </View>
    <OwnershipNotice route={route} />
    <TrackNotice error={trackError} onRetry={onRetryTracks} />
    {pathGaps
      .filter((gap) => isInTrimRange(route, gap))
      .map((gap) => (
        <Notice
          key={gap.startTime}
          tone="warning"
          icon="crosshairs-off"
          message={describePathGap(gap)}
        />
      ))}
    <SyncNotice route={route} />
    <UploadNotice route={route} />
    <SnapNotice route={route} />
    <NamingNotice route={route} />
  </View>
);

const styles = StyleSheet.create({
  status: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});

export default RouteStatus;
