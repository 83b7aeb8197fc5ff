import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/theme.js';
import StatusBadge from '../../common/StatusBadge.js';
import SyncBadge from '../../status/SyncBadge.js';
import UploadBadge from '../../status/UploadBadge.js';

/** The route's sync, upload and trim status, followed in the same row by `children`. */
const RouteBadges = ({ route, style, children }) => (
  <View style={[styles.badges, style]}>
    <SyncBadge route={route} />
    <UploadBadge route={route} />
    {(route.trimStartTime ?? route.trimEndTime) !== null && (
      <StatusBadge icon="content-cut" label="Trimmed" />
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});

export default RouteBadges;
