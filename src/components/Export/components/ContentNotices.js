import { canBeTrip } from '../../../../core/formats/gtfs/createGtfsWriter.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import Notice from '../../common/Notice.js';

const REQUIREMENTS = {
  CSV: { isIncluded: (route) => route.stops.length > 0, qualifier: 'with no stops' },
  GTFS: { isIncluded: canBeTrip, qualifier: 'with fewer than 2 stops' },
};

/** Names what a file of `format` leaves out of `routes`. */
const ContentNotices = ({ routes, format }) => {
  if (!REQUIREMENTS[format]) return null;
  const { isIncluded, qualifier } = REQUIREMENTS[format];
  const omittedCount = routes.filter((route) => !isIncluded(route)).length;
  return (
    <>
      {omittedCount > 0 && omittedCount < routes.length && (
        <Notice
          tone="warning"
          message={`${formatCount(omittedCount, 'route')} ${qualifier} will be left out.`}
        />
      )}
      {format === 'GTFS' && routes.some(({ stops }) => stops.some((stop) => stop.notes)) && (
        <Notice tone="neutral" icon="eye-off-outline" message="Your notes stay out of the feed." />
      )}
    </>
  );
};

export default ContentNotices;
