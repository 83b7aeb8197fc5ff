import { useAtomValue } from 'jotai';

import ServiceForm from './components/ServiceForm.js';
import { getPattern } from '../../../core/network/queries.js';
import { networkAtom } from '../../state/networkAtoms.js';
import MissingPage from '../network/MissingPage.js';

/** `params` is { patternId }. */
const LineServiceScreen = ({ route: { params } }) => {
  const network = useAtomValue(networkAtom);
  const pattern = network && getPattern(network, params.patternId);
  if (!pattern) return <MissingPage title="Service" />;
  return (
    <ServiceForm network={network} line={network.linesById.get(pattern.lineId)} pattern={pattern} />
  );
};

export default LineServiceScreen;
