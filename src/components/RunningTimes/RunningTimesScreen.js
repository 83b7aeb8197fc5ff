import { useAtomValue } from 'jotai';

import RunningTimesContent from './components/RunningTimesContent.js';
import { getPattern } from '../../../core/network/queries.js';
import { networkAtom } from '../../state/networkAtoms.js';
import MissingPage from '../network/MissingPage.js';

const RunningTimesScreen = ({ route: { params } }) => {
  const network = useAtomValue(networkAtom);
  const pattern = network && getPattern(network, params.patternId);
  if (!pattern) return <MissingPage title="Running times" />;
  return <RunningTimesContent line={network.linesById.get(pattern.lineId)} pattern={pattern} />;
};

export default RunningTimesScreen;
