import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { listStopPatterns } from '../../../core/network/queries.js';
import { sizes } from '../../styles/theme.js';
import Paths from '../Map/layers/Paths.js';
import { useRouteColors } from '../hooks/useRouteColor.js';

/** The map layer of the lines that call at `stop`. It is faint, so that visits stand out on it. */
const StopLinePaths = ({ network, stop }) => {
  const getColor = useRouteColors();
  const paths = useMemo(
    () =>
      uniqBy(listStopPatterns(network, stop), ({ line }) => line).map(({ line, pattern }) => ({
        id: pattern.id,
        color: getColor(line),
        waypoints: pattern.outline,
      })),
    [network, stop, getColor]
  );
  return <Paths isFaint paths={paths} width={sizes.overviewLine} />;
};

export default StopLinePaths;
