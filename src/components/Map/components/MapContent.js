import { useCallback } from 'react';
import { useTheme } from 'react-native-paper';

import GridMapView from './GridMapView.js';
import MapMarker from './MapMarker.js';
import { computeMetersPerPoint } from '../../../../core/map/camera.js';
import { findPressedLine } from '../../../../core/map/findPressedLine.js';
import { findPressedMarker } from '../../../../core/map/markers.js';
import { adaptLineColor } from '../../../styles/adaptLineColor.js';
import { darkTheme, fadeColor } from '../../../styles/theme.js';
import { useMapFeatures } from '../hooks/useMapFeatures.js';

const renderMarker = (marker) => <MapMarker {...marker} />;

/**
 * Draws `layers` in `MapView` and resolves presses on them. Every MapView takes the same props:
 * - camera, transition (see useMapCamera) and viewport (see core/map/camera.js);
 * - ref, which receives { showCamera(camera) }, for movements that render nothing above the view;
 * - lines ({ id, points, width, isDashed }), getLineColor(line), markers and renderMarker(marker);
 * - isDark, isSatellite, isFlyingOver (3D, gestures off) and isActive (on screen, in the foreground);
 * - onCameraChange(camera), called for gestures only; onPress(point), called for presses on markers
 *   too; onDragMarker(point), called when the draggable marker is dropped.
 */
const MapContent = ({ MapView, layers, onPressMap, ...viewProps }) => {
  const { camera, viewport, isFlyingOver, onCameraChange } = viewProps;
  const { lines, markers } = useMapFeatures(layers, camera, viewport);
  const { dark: isDark } = useTheme();
  const hasImagery = viewProps.isSatellite && MapView !== GridMapView;
  const getLineColor = useCallback(
    ({ color, isFaint }) => {
      // Imagery is dark in either theme, so a line takes the dark theme's lighter tint.
      const lineColor = hasImagery ? adaptLineColor(color, darkTheme) : color;
      return isFaint ? fadeColor(lineColor) : lineColor;
    },
    [hasImagery]
  );

  const getHandlers = ({ layerId }) => layers.find(({ id }) => id === layerId).getHandlers();
  const findDragHandler = () =>
    layers.map((layer) => layer.getHandlers().onDragMarker).find(Boolean);

  function isPressTarget(feature) {
    const { onPress, isPressable } = getHandlers(feature);
    return isPressable?.(feature) ?? Boolean(onPress);
  }

  function handlePress(point) {
    if (isFlyingOver) return;
    const feature =
      findPressedMarker(markers.filter(isPressTarget), point, camera.zoom) ??
      findPressedLine(lines.filter(isPressTarget), point, camera.zoom);
    if (feature) {
      getHandlers(feature).onPress(feature);
    } else {
      // Holding the camera keeps a stop that this press moves under the finger.
      if (findDragHandler()) onCameraChange(camera);
      onPressMap?.(point, { metersPerPoint: computeMetersPerPoint(camera) });
    }
  }

  function handleDragMarker(point) {
    onCameraChange(camera);
    findDragHandler()(point);
  }

  return (
    <MapView
      {...viewProps}
      isDark={isDark}
      lines={lines}
      getLineColor={getLineColor}
      markers={markers}
      renderMarker={renderMarker}
      onPress={handlePress}
      onDragMarker={handleDragMarker}
    />
  );
};

export default MapContent;
