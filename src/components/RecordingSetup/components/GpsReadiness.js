import { useTheme } from 'react-native-paper';

import { MAX_ACCURACY_M } from '../../../../core/recording/createFixFilter.js';
import { ACCESS_PROBLEM_TEXTS } from '../../LocationAccess/accessProblems.js';
import { useAccessProblem } from '../../LocationAccess/useAccessProblem.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useGpsPreview } from '../useGpsPreview.js';

const MAX_PREVIEW_AGE_MS = 20000;

const GpsReadiness = () => {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const problem = useAccessProblem();
  const preview = useGpsPreview(problem === null);
  const now = useCurrentTime(MAX_PREVIEW_AGE_MS / 4);

  function getRowProps() {
    if (problem) {
      const { title, summary } = ACCESS_PROBLEM_TEXTS[problem];
      const color = problem === 'UNDETERMINED' ? undefined : colors.error;
      return { icon: 'crosshairs-off', title, description: summary, color };
    }
    if (!preview?.accuracyM || now - preview.receivedAt > MAX_PREVIEW_AGE_MS) {
      const description = 'You can start now. Stop times are saved without it.';
      return { icon: 'crosshairs', title: 'Finding GPS', description };
    }
    const accuracy = `Accurate to ${formatDistance(preview.accuracyM)}`;
    return preview.accuracyM > MAX_ACCURACY_M
      ? {
          icon: 'crosshairs-question',
          title: 'Weak GPS',
          description: `${accuracy}. Sit by a window.`,
        }
      : { icon: 'crosshairs-gps', title: 'GPS ready', description: accuracy };
  }

  return (
    <Card>
      <ListRow {...getRowProps()} />
    </Card>
  );
};

export default GpsReadiness;
