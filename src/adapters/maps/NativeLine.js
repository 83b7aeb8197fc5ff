import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { convertToLatLng, OFFSCREEN_POINT } from './nativeGeometry.js';

const OFFSCREEN_POINTS = [OFFSCREEN_POINT, OFFSCREEN_POINT];

/** One polyline slot; `points`, `color` and `width` are undefined while it is vacant. */
const NativeLine = ({ points = OFFSCREEN_POINTS, isDashed, color = 'transparent', width = 1 }) => {
  // Android measures dashes in pixels, and draws them as dots if the cap is round.
  const gapLength = Platform.OS === 'android' ? width * PixelRatio.get() : width;
  return (
    <Polyline
      coordinates={points.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineJoin="round"
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? [2 * gapLength, gapLength] : undefined}
    />
  );
};

export default memo(NativeLine);
