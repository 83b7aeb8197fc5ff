import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/theme.js';
import StatusBadge from '../../common/StatusBadge.js';
import TrackNotice from '../../common/TrackNotice.js';
import SnapNotice from '../../status/SnapNotice.js';
import SyncBadge from '../../status/SyncBadge.js';
import SyncNotice from '../../status/SyncNotice.js';
import UploadBadge from '../../status/UploadBadge.js';
import UploadNotice from '../../status/UploadNotice.js';

const RouteStatus = ({ route, trackError, onRetryTracks }) => (
  <View style={styles.status}>
    <View style={styles.badges}>
      <SyncBadge route={route} />
      <UploadBadge route={route} />
      {(route.trimStartTime ?? route.trimEndTime) !== null && (
        <StatusBadge icon="content-cut" label="Trimmed" />
      )}
    </View>
    <TrackNotice error={trackError} onRetry={onRetryTracks} />
    <SyncNotice route={route} />
    <UploadNotice route={route} />
    <SnapNotice route={route} />
  </View>
);

const styles = StyleSheet.create({
  status: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default RouteStatus;
