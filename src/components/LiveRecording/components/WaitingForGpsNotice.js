import { useAtomValue } from 'jotai';

import { itineraryAtom } from '../../../state/recordingAtoms.js';
import { ACCESS_PROBLEM_TEXTS } from '../../LocationAccess/accessProblems.js';
import { useAccessProblem } from '../../LocationAccess/useAccessProblem.js';
import Notice from '../../common/Notice.js';
import { useServices } from '../../hooks/useServices.js';

const WaitingForGpsNotice = ({ style }) => {
  const { location, snackbar } = useServices();
  const problem = useAccessProblem();
  const openSettings = () => snackbar.runWithRetry(location.openSettings);
  const advice = useAtomValue(itineraryAtom)
    ? 'Stops are not noted. Tap Add Stop at each.'
    : 'Keep adding stops. Times are saved.';
  return (
    <Notice
      pinned
      tone="warning"
      icon="satellite-variant"
      title="Waiting for GPS"
      message={problem ? `${ACCESS_PROBLEM_TEXTS[problem].title}.` : advice}
      action={problem ? { label: 'Open Settings', onPress: openSettings } : undefined}
      style={style}
    />
  );
};

export default WaitingForGpsNotice;
