import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { getSnapStatus } from '../../../../core/route/getSnapStatus.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatLocalTime, formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { formatService } from '../../../../core/text/routeLabels.js';
import { joinFacts } from '../../../../core/text/typography.js';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useJob } from '../../hooks/useJob.js';
import { useServices } from '../../hooks/useServices.js';

const SNAP_STATUS_LABELS = { DONE: 'Snapped to roads', PENDING: 'Not snapped yet' };

/** The route's totals and service. `children` stand at its right edge. */
const RouteBanner = ({ route, children }) => {
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const snapJob = useJob('SNAP', route.id);
  const { clock } = useServices();
  const formatYear = (time) => formatLocalTime(time, route.utcOffsetMinutes, 'yyyy');
  const isCurrentYear = formatYear(route.startedAt) === formatYear(clock.now());
  const totals = joinFacts(
    formatDistance(route.distanceM),
    formatRoundedDuration(route.durationS),
    formatCount(route.stops.length, 'stop')
  );
  const facts = joinFacts(
    formatService(route),
    formatLocalTime(
      route.startedAt,
      route.utcOffsetMinutes,
      isCurrentYear ? 'd MMM' : 'd MMM yyyy'
    ),
    SNAP_STATUS_LABELS[getSnapStatus(route, snapJob)]
  );
  return (
    <View style={styles.banner}>
      <View style={styles.text}>
        <Text
          variant="titleMedium"
          testID="route-summary"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.totals}>
          {totals}
        </Text>
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.facts}>
          {facts}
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
