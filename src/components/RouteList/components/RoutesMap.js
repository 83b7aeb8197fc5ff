import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';

import { getRouteOutline } from '../../../../core/route/outline.js';
import { sizes } from '../../../styles/theme.js';
import MapCanvas from '../../Map/MapCanvas.js';
import Paths from '../../Map/layers/Paths.js';
import { useRouteColors } from '../../hooks/useRouteColor.js';

/** The listed `routes`. While some are selected, the others are faint. */
const RoutesMap = ({ routes, selectedIds, onToggle }) => {
  const navigation = useNavigation();
  const getColor = useRouteColors();
  const [paths, faintPaths] = useMemo(() => {
    const createPath = (route) => ({
      id: route.id,
      color: getColor(route),
      waypoints: getRouteOutline(route),
    });
    return partition(routes.map(createPath), ({ id }) => !selectedIds?.size || selectedIds.has(id));
  }, [routes, selectedIds, getColor]);
  const handlePress = ({ id }) =>
    selectedIds ? onToggle(id) : navigation.navigate('RouteReview', { routeId: id });
  return (
    <MapCanvas fitLabel="Show all routes on the map">
      <Paths isFaint isFitted paths={faintPaths} width={sizes.thinLine} onPress={handlePress} />
      <Paths paths={paths} width={sizes.overviewLine} onPress={handlePress} />
    </MapCanvas>
  );
};

export default RoutesMap;
