import { useMemo } from 'react';

import { getPathBounds, selectPathSetLines } from '../../../../core/map/pathSet.js';
import { sizes } from '../../../styles/theme.js';
import { useMapLayer } from '../hooks/useMapLayer.js';

/**
 * Plain lines. `paths` is a memoised list of { id, color, waypoints }, and `onPress` receives one of
 * them. The camera fits them unless they are `isFaint` or `isFitted` is false.
 */
const Paths = ({ paths, width = sizes.routeLine, isFaint, isFitted = !isFaint, onPress }) => {
  const source = useMemo(() => {
    const styleLine = (line) => ({ ...line, color: paths[line.pathIndex].color, width, isFaint });
    return {
      bounds: isFitted ? paths.flatMap(({ waypoints }) => getPathBounds(waypoints)) : [],
      selectFeatures: (region) => ({ lines: selectPathSetLines(paths, region).map(styleLine) }),
    };
  }, [paths, width, isFaint, isFitted]);
  useMapLayer(source, { onPress: onPress && (({ pathIndex }) => onPress(paths[pathIndex])) });
  return null;
};

export default Paths;
