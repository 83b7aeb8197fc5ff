import ListRow from '../../common/ListRow.js';
import RouteThumbnail from '../../common/RouteThumbnail.js';
import { useRideSummary } from '../useRideSummary.js';

const RideSummaryRow = ({ draft, labels }) => {
  const { startText, totalsText } = useRideSummary(draft, labels);
  return (
    <ListRow
      title={startText}
      description={totalsText}
      right={<RouteThumbnail route={{ ...draft.route, ...draft.fields }} />}
    />
  );
};

export default RideSummaryRow;
