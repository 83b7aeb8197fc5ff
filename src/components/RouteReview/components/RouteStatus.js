import { StyleSheet, View } from 'react-native';

import LineLink from './LineLink.js';
import RouteBadges from './RouteBadges.js';
import { describePathGap } from '../../../../core/route/describePathGap.js';
import { getTrimRange } from '../../../../core/route/routeRecord.js';
import { spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import TrackNotice from '../../common/TrackNotice.js';
import NamingNotice from '../../status/NamingNotice.js';
import OwnershipNotice from '../../status/OwnershipNotice.js';
import SnapNotice from '../../status/SnapNotice.js';
import SyncNotice from '../../status/SyncNotice.js';
import UploadNotice from '../../status/UploadNotice.js';

function isInTrimRange(route, gap) {
  const [startTime, endTime] = getTrimRange(route);
  return gap.startTime < endTime && gap.endTime > startTime;
}

const RouteStatus = ({ route, hasBadges, pathGaps, trackError, onRetryTracks }) => (
  <View style={styles.status}>
    {hasBadges ? (
      <RouteBadges route={route}>
        <LineLink route={route} />
      </RouteBadges>
    ) : (
      <LineLink route={route} />
    )}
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
});

export default RouteStatus;
