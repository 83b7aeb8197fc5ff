import { useMemo } from 'react';

import { createMarker } from '../../../../core/map/markers.js';
import { listBoundingPoints, preparePath, selectLines } from '../../../../core/map/pathLines.js';
import { sizes } from '../../../styles/theme.js';
import { useMapLayer } from '../hooks/useMapLayer.js';

/** One path, with gaps at its pauses, dashes in its `outages`, and a dot at its start and end. */
const RoutePath = ({ color, waypoints, outages, hasEnd = true }) => {
  const source = useMemo(() => {
    const path = preparePath(waypoints, outages ?? []);
    const ends = [...waypoints.slice(0, 1), ...(hasEnd ? waypoints.slice(-1) : [])];
    const markers = ends.map((end, index) => createMarker('PATH_END', index, end, { color }));
    const styleLine = (line) => ({ ...line, color, width: sizes.routeLine });
    return {
      bounds: listBoundingPoints(path),
      selectFeatures: (region) => ({ lines: selectLines(path, region).map(styleLine), markers }),
    };
  }, [color, waypoints, outages, hasEnd]);
  useMapLayer(source);
  return null;
};

export default RoutePath;
