import { compact } from 'es-toolkit';

import { previewTrim } from '../../../../core/route/trimEdits.js';
import { formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { preventWrapping } from '../../../../core/text/typography.js';
import ListRow from '../../common/ListRow.js';
import SwitchRow from '../../common/SwitchRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const TITLES = { START: 'Start at first stop', END: 'End at last stop' };

const TrimRow = ({ route, tracks, boundary, onChange }) => {
  const { formatDistance } = useFormatters();
  const preview = previewTrim(route, tracks, boundary);
  if (!preview) return <ListRow title={TITLES[boundary]} description="Needs more stops." />;
  const amounts = compact([
    preview.distanceM >= 1 && formatDistance(preview.distanceM),
    preview.durationS >= 1 && formatRoundedDuration(preview.durationS),
  ]).map(preventWrapping);
  return (
    <SwitchRow
      title={TITLES[boundary]}
      description={`Leaves out ${amounts.join(' and ') || 'nothing'}.`}
      value={preview.isEnabled}
      onChange={onChange}
    />
  );
};

export default TrimRow;
