import { describeOmissions } from '../../../../core/formats/import/describeOmissions.js';
import Notice from '../../common/Notice.js';

const OmissionNotice = ({ omissionCounts }) => {
  const lines = describeOmissions(omissionCounts).map((text) => `• ${text}`);
  if (lines.length === 0) return null;
  return (
    <Notice tone="neutral" icon="information-outline" title="Left out" message={lines.join('\n')} />
  );
};

export default OmissionNotice;
