import { getSnapStatus } from '../../../../core/route/getSnapStatus.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatLocalTime, formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { formatService } from '../../../../core/text/routeLabels.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useJob } from '../../hooks/useJob.js';
import { useServices } from '../../hooks/useServices.js';
import SheetBanner from '../../layout/SheetBanner.js';

const SNAP_STATUS_LABELS = { DONE: 'Snapped to roads', PENDING: 'Not snapped yet' };

/** The route's totals and service. */
const RouteBanner = ({ route }) => {
  const { formatDistance } = useFormatters();
  const snapJob = useJob('SNAP', route.id);
  const { clock } = useServices();
  const formatYear = (time) => formatLocalTime(time, route.utcOffsetMinutes, 'yyyy');
  const isCurrentYear = formatYear(route.startedAt) === formatYear(clock.now());
  const totals = joinLabels(
    formatDistance(route.distanceM),
    formatRoundedDuration(route.durationS),
    formatCount(route.stops.length, 'stop')
  );
  const details = joinLabels(
    formatService(route),
    formatLocalTime(
      route.startedAt,
      route.utcOffsetMinutes,
      isCurrentYear ? 'd MMM' : 'd MMM yyyy'
    ),
    SNAP_STATUS_LABELS[getSnapStatus(route, snapJob)]
  );
  return <SheetBanner testID="route-summary" title={totals} subtitle={details} />;
};

export default RouteBanner;
