import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { getSharedStop } from '../../../../core/network/queries.js';
import { hasVisit } from '../../../../core/route/dwellEdits.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { networkAtom } from '../../../state/networkAtoms.js';
import PillChip from '../../common/PillChip.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useServices } from '../../hooks/useServices.js';

/** Returns the route's untapped visits to the stops of its line, each with the stop's position. */
function useUntappedVisits(route) {
  const { transitNetwork } = useServices();
  const network = useAtomValue(networkAtom);
  const [visits, setVisits] = useState([]);
  useEffect(() => {
    let isCurrent = true;
    transitNetwork
      .loadRunVisits(route.id)
      // Lines and Stops report a network that cannot be built.
      .catch(() => [])
      .then((runVisits) => isCurrent && setVisits(runVisits));
    return () => {
      isCurrent = false;
    };
  }, [transitNetwork, network, route.id]);

  return visits.flatMap((visit) => {
    const stop = network && visit.routeStopId === null && getSharedStop(network, visit.stopId);
    return stop && !hasVisit(route, visit) ? { ...visit, lat: stop.lat, lon: stop.lon } : [];
  });
}

const KnownStopsChip = ({ route }) => {
  const { runEdit } = useEditFeedback();
  const visits = useUntappedVisits(route);
  if (visits.length === 0) return null;
  return (
    <PillChip
      icon="map-marker-plus-outline"
      label={`Add ${formatCount(visits.length, 'stop')} from other runs`}
      onPress={() => runEdit((editor) => editor.addKnownStops(route.id, visits))}
    />
  );
};

export default KnownStopsChip;
