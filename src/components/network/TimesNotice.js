import { formatCount } from '../../../core/text/formatQuantity.js';
import Notice from '../common/Notice.js';

/** Says why times that come from the runs' tracks are absent or incomplete, if they are. */
const TimesNotice = ({ error, missingTrackCount, onRetry, style }) => {
  if (error) {
    const action = { label: 'Retry', onPress: onRetry };
    return <Notice message="The times could not be read." action={action} style={style} />;
  }
  if (!missingTrackCount) return null;
  return (
    <Notice
      pinned
      tone="info"
      icon="map-marker-path"
      message={`Some times are missing: this device lacks the path of ${formatCount(missingTrackCount, 'run')}.`}
      style={style}
    />
  );
};

export default TimesNotice;
