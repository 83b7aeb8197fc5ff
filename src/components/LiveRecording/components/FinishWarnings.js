import { describePathGap } from '../../../../core/route/describePathGap.js';
import { findPathGaps } from '../../../../core/route/pathGaps.js';
import Notice from '../../common/Notice.js';
import { useServices } from '../../hooks/useServices.js';

/** What `route` would lack if it were finished at `now`. */
const FinishWarnings = ({ route, now }) => {
  const { waypoints } = useServices().recorder.getLiveTrack();
  return (
    <>
      {findPathGaps(route, waypoints, now).map((gap) => (
        <Notice
          key={gap.startTime}
          tone="warning"
          icon="map-marker-off-outline"
          message={describePathGap(gap)}
        />
      ))}
      {route.local.hasUnreadableStops && (
        <Notice tone="warning" message="Some saved stops could not be read, and may be missing." />
      )}
    </>
  );
};

export default FinishWarnings;
