import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { getRouteColor } from '../hooks/useRouteColor.js';

/** Returns the recorded visits to `stop` as the points of Dots, with their route and passingTime. */
export function useVisitPoints(network, stop) {
  const { colors } = useTheme();
  return useMemo(
    () =>
      stop.visits.map(({ key, routeId, lat, lon, stop: { passingTime } }) => {
        const { route } = network.runsByRouteId.get(routeId);
        return { id: key, lat, lon, route, passingTime, color: getRouteColor(route.name, colors) };
      }),
    [network, stop, colors]
  );
}
