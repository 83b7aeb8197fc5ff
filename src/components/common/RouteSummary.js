import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import RouteDisc from './RouteDisc.js';
import RouteThumbnail from './RouteThumbnail.js';
import SecondaryText from './SecondaryText.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { formatRoundedDuration } from '../../../core/text/formatTime.js';
import { formatRouteTitle, formatService } from '../../../core/text/routeLabels.js';
import { joinLabels } from '../../../core/text/typography.js';
import { spacing } from '../../styles/theme.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';

const MIN_WIDTH_FOR_DISC = 180;

/** A finished route at a glance. `leading` replaces the disc; `children` hold badges. */
const RouteSummary = ({ route, leading, children }) => {
  const { formatDistance, formatShortTime } = useFormatters();
  const hasDisc = !useIsNarrowLayout(MIN_WIDTH_FOR_DISC);
  return (
    <View style={styles.summary}>
      {leading ?? (hasDisc && <RouteDisc name={route.name} serviceType={route.serviceType} />)}
      <View style={styles.column}>
        <View style={styles.row}>
          <View style={styles.column}>
            <Text variant="titleMedium">{formatRouteTitle(route.name)}</Text>
            <SecondaryText>
              {joinLabels(
                formatService(route),
                formatShortTime(route.startedAt, route.utcOffsetMinutes)
              )}
            </SecondaryText>
            <SecondaryText>
              {joinLabels(
                formatDistance(route.distanceM),
                formatRoundedDuration(route.durationS),
                formatCount(route.stops.length, 'stop')
              )}
            </SecondaryText>
          </View>
          <RouteThumbnail route={route} />
        </View>
        {children ? <View style={styles.badges}>{children}</View> : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});

export default RouteSummary;
