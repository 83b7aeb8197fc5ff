import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatLocalTime, formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { formatService } from '../../../../core/text/routeLabels.js';
import { spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** The route's totals and service. `children` stand at its right edge. */
const RouteBanner = ({ route, children }) => {
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const totals = [
    formatDistance(route.distanceM),
    formatRoundedDuration(route.durationS),
    formatCount(route.stops.length, 'stop'),
  ];
  const facts = [
    formatService(route),
    formatLocalTime(route.startedAt, route.utcOffsetMinutes, 'd MMM'),
  ];
  if (route.snappedTrackId) facts.push('Snapped to roads');
  return (
    <View style={styles.banner}>
      <View style={styles.text}>
        <Text variant="titleMedium" testID="route-summary" style={styles.totals}>
          {totals.join(' · ')}
        </Text>
        <Text variant="bodyMedium" style={styles.facts}>
          {facts.join(' · ')}
        </Text>
      </View>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.banner,
  },
  text: { flex: 1, paddingVertical: spacing.sm + spacing.xxs },
  totals: { color: colors.onBanner },
  facts: { color: colors.onBannerVariant },
}));

export default RouteBanner;
