import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useTrackResult } from './useTrackResult.js';
import { listStopPatterns } from '../../../core/network/queries.js';
import { sizes } from '../../styles/theme.js';
import Paths from '../Map/layers/Paths.js';
import { useRouteColor } from '../hooks/useRouteColor.js';
import { useServices } from '../hooks/useServices.js';

/** Draws the full path, since from this close an outline would be visibly off the road. */
const PatternPath = ({ line, pattern }) => {
  const color = useRouteColor(line);
  const { loadPatternPath } = useServices().transitNetwork;
  const waypoints = useTrackResult(loadPatternPath, pattern.id).value;
  const paths = useMemo(
    () => (waypoints ? [{ id: pattern.id, color, waypoints }] : []),
    [pattern.id, color, waypoints]
  );
  return <Paths isFaint paths={paths} width={sizes.overviewLine} />;
};

/** The map layers of the lines that call at `stop`. They are faint, so that visits stand out. */
const StopLinePaths = ({ network, stop }) =>
  uniqBy(listStopPatterns(network, stop), ({ line }) => line).map(({ line, pattern }) => (
    <PatternPath key={pattern.id} line={line} pattern={pattern} />
  ));

export default StopLinePaths;
