import { useAtomValue } from 'jotai';
import { useState } from 'react';

import MissingPage from './MissingPage.js';
import { findMostFrequent } from '../../../core/network/findMostFrequent.js';
import { findSharedStop, getSharedStop } from '../../../core/network/queries.js';
import { networkAtom } from '../../state/networkAtoms.js';

/** Returns the stop that now has most of the visits of `previousStop`, or null. */
function findSuccessor(network, previousStop) {
  const stopIds = previousStop.visits.map(
    ({ routeId, stop }) => findSharedStop(network, routeId, stop.id)?.id ?? null
  );
  return network.stopsById.get(findMostFrequent(stopIds)) ?? null;
}

/** Returns a screen that gives `Content` the `network` and the `stop` of its sharedStopId parameter. */
export function withSharedStop(Content) {
  return function SharedStopLoader({ route: { params } }) {
    const network = useAtomValue(networkAtom);
    const [shown, setShown] = useState(null);
    // Until a stop has a record, its id follows its first visit, which an edit or a sync can change.
    const stop =
      network &&
      (getSharedStop(network, params.sharedStopId) ??
        (shown?.params === params && findSuccessor(network, shown.stop)));
    if (!stop) return <MissingPage title="Stop" />;
    if (stop !== shown?.stop) setShown({ params, stop });
    return <Content network={network} stop={stop} />;
  };
}
