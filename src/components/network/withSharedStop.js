import { useAtomValue } from 'jotai';

import MissingPage from './MissingPage.js';
import { getSharedStop } from '../../../core/network/queries.js';
import { networkAtom } from '../../state/networkAtoms.js';

/** Returns a screen that gives `Content` the `network` and the `stop` of its sharedStopId parameter. */
export function withSharedStop(Content) {
  return function SharedStopLoader({ route: { params } }) {
    const network = useAtomValue(networkAtom);
    const stop = network && getSharedStop(network, params.sharedStopId);
    return stop ? <Content network={network} stop={stop} /> : <MissingPage title="Stop" />;
  };
}
