import { previewTrim } from '../../../../core/route/trimEdits.js';
import { formatRoundedDuration } from '../../../../core/text/formatTime.js';
import ListRow from '../../common/ListRow.js';
import SwitchRow from '../../common/SwitchRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const TITLES = { START: 'Start at first stop', END: 'End at last stop' };

const TrimRow = ({ route, tracks, boundary, onChange }) => {
  const { formatDistance } = useFormatters();
  const preview = previewTrim(route, tracks, boundary);
  if (!preview) return <ListRow title={TITLES[boundary]} description="Needs more stops." />;
  return (
    <SwitchRow
      title={TITLES[boundary]}
      description={`Leaves out ${formatDistance(preview.distanceM)} and ${formatRoundedDuration(preview.durationS)}.`}
      value={preview.isEnabled}
      onChange={onChange}
    />
  );
};

export default TrimRow;
