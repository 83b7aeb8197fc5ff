import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { listStopPatterns } from '../../../core/network/queries.js';
import { sizes } from '../../styles/theme.js';
import Paths from '../Map/layers/Paths.js';
import { getRouteColor } from '../hooks/useRouteColor.js';

/** The map layer of the lines that call at `stop`. It is faint, so that visits stand out on it. */
const StopLinePaths = ({ network, stop }) => {
  const { colors } = useTheme();
  const paths = useMemo(
    () =>
      uniqBy(listStopPatterns(network, stop), ({ line }) => line).map(({ line, pattern }) => ({
        id: pattern.id,
        color: getRouteColor(line.name, colors),
        waypoints: pattern.outline,
      })),
    [network, stop, colors]
  );
  return <Paths isFaint paths={paths} width={sizes.overviewLine} />;
};

export default StopLinePaths;
