import { EXPORT_FORMATS } from '../../../../core/formats/exportFormats.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import Notice from '../../common/Notice.js';

/** Returns { isOmitted, qualifier } for the routes that a file of `format` leaves out. */
function getOmission(network, format) {
  if (!EXPORT_FORMATS[format].patternParts) {
    return {
      isOmitted: ({ stops }) => format === 'CSV' && stops.length === 0,
      qualifier: 'with no stops',
    };
  }
  // A feed's flagged runs are listed with their remedy.
  const reportedStatuses = format === 'GTFS' ? ['COUNTED', 'FLAGGED'] : ['COUNTED'];
  return {
    isOmitted: ({ id }) =>
      network !== null && !reportedStatuses.includes(network.runsByRouteId.get(id)?.status),
    qualifier: 'not counted on a line',
  };
}

/** Names what a file of `format` leaves out of `routes`. */
const ContentNotices = ({ network, routes, format }) => {
  const { isOmitted, qualifier } = getOmission(network, format);
  const omittedCount = routes.filter(isOmitted).length;
  return (
    <>
      {omittedCount > 0 && (omittedCount < routes.length || format === 'GTFS') && (
        <Notice
          tone="warning"
          message={`${formatCount(omittedCount, 'route')} ${qualifier} will be left out.`}
        />
      )}
      {format === 'GTFS' && (
        <Notice tone="neutral" icon="eye-off-outline" message="Your notes stay out of the feed." />
      )}
    </>
  );
};

export default ContentNotices;
