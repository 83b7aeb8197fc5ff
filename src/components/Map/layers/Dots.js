import { useMemo } from 'react';

import { computeBounds } from '../../../../core/map/camera.js';
import { prepareDots, selectDotIndexes } from '../../../../core/map/dots.js';
import { createMarker, DOT_SPACING } from '../../../../core/map/markers.js';
import { fadeColor } from '../../../styles/theme.js';
import { useMapLayer } from '../hooks/useMapLayer.js';

// Visits may overlap, since their scatter is what they show.
const SPACING_BY_KIND = { STOP_DOT: DOT_SPACING, VISIT: 3, CHOSEN_VISIT: 3 };

/**
 * Any number of `points` ({ id, lat, lon, color }, memoised), thinned where they crowd, earlier ones
 * first. `kind` is STOP_DOT for rings, or VISIT or CHOSEN_VISIT. `color` is the default colour, and
 * `onPress` receives a point. The camera does not fit dots that are `isFaint`.
 */
const Dots = ({ points, kind = 'STOP_DOT', color, isFaint, onPress }) => {
  const source = useMemo(() => {
    const dots = prepareDots(points);
    function createDot(pointIndex) {
      const point = points[pointIndex];
      const dotColor = point.color ?? color;
      const fields = { pointIndex, color: isFaint ? fadeColor(dotColor) : dotColor };
      return createMarker(kind, point.id, point, fields);
    }
    return {
      bounds: isFaint ? [] : computeBounds(points),
      selectFeatures: (region) => ({
        markers: selectDotIndexes(dots, region, SPACING_BY_KIND[kind]).map(createDot),
      }),
    };
  }, [points, kind, color, isFaint]);
  useMapLayer(source, {
    onPress: onPress && (({ pointIndex }) => onPress(points[pointIndex])),
  });
  return null;
};

export default Dots;
