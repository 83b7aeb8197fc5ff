import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatRouteTitle } from '../../../../core/text/routeLabels.js';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../../styles/theme.js';
import RouteDisc from '../../common/RouteDisc.js';
import TopBar from '../../common/TopBar.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import RecordingBadge from '../../status/RecordingBadge.js';

const LiveTopBar = ({ route }) => (
  <TopBar>
    <View style={styles.row}>
      {!useIsNarrowLayout() && <RouteDisc name={route.name} serviceType={route.serviceType} />}
      <Text
        variant="bodyLarge"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.name}>
        {formatRouteTitle(route.name)}
      </Text>
      <RecordingBadge route={route} />
    </View>
  </TopBar>
);

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: spacing.sm,
  },
  name: { flex: 1 },
});

export default memo(LiveTopBar);
