import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { getRouteOutline } from '../../../../core/route/outline.js';
import { sizes } from '../../../styles/theme.js';
import RouteMap from '../../Map/RouteMap.js';
import Paths from '../../Map/layers/Paths.js';
import { useRouteColor } from '../../hooks/useRouteColor.js';

const EMPTY_LIST = [];

/**
 * A pattern's numbered `stops` on its `path`, or on its outline until that has loaded. The path of
 * `comparedRun` is drawn under it. A tap selects a pin, or opens the selected one.
 */
const LineMap = ({
  line,
  pattern,
  path,
  stops,
  comparedRun,
  isSatellite,
  selectedSeq,
  onSelect,
}) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const pins = useMemo(
    () => (stops ?? []).map(({ seq, lat, lon }) => ({ id: seq, seq, lat, lon })),
    [stops]
  );
  const comparedPaths = useMemo(() => {
    const { route } = comparedRun ?? {};
    return route
      ? [{ id: route.id, color: colors.flaggedPath, waypoints: getRouteOutline(route) }]
      : [];
  }, [comparedRun, colors]);

  function handlePressPin(seq) {
    if (seq === selectedSeq) navigation.navigate('SharedStop', { sharedStopId: stops[seq - 1].id });
    else onSelect({ key: seq, shouldScroll: true });
  }

  return (
    <RouteMap
      color={useRouteColor(line)}
      waypoints={path ?? pattern?.outline ?? EMPTY_LIST}
      stops={pins}
      isSatellite={isSatellite}
      fitLabel="Show whole line"
      selectedStopId={selectedSeq}
      focusPoint={pins[selectedSeq - 1]}
      onPressStop={handlePressPin}
      onClearFocus={() => onSelect(null)}>
      <Paths paths={comparedPaths} width={sizes.wideLine} />
    </RouteMap>
  );
};

export default LineMap;
