import { useMemo } from 'react';

import { useRouteColors } from '../hooks/useRouteColor.js';

/** Returns the recorded visits to `stop` as the points of Dots, with their route and passingTime. */
export function useVisitPoints(network, stop) {
  const getColor = useRouteColors();
  return useMemo(
    () =>
      stop.visits.map(({ key, routeId, lat, lon, stop: { passingTime } }) => {
        const { route } = network.runsByRouteId.get(routeId);
        return { id: key, lat, lon, route, passingTime, color: getColor(route) };
      }),
    [network, stop, getColor]
  );
}
