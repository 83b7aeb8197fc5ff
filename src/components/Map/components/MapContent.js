import { useCallback } from 'react';
import { useTheme } from 'react-native-paper';

import GridMapView from './GridMapView.js';
import MapMarker from './MapMarker.js';
import { computeMetersPerPoint } from '../../../../core/map/camera.js';
import { findPressedMarker } from '../../../../core/map/markers.js';
import { darkTheme, sizes } from '../../../styles/theme.js';
import { useMapFeatures } from '../hooks/useMapFeatures.js';

const EMPTY_LIST = [];

/**
 * Draws a route in `MapView` and resolves presses on it. `onDragStop` makes the selected stop
 * draggable. Every MapView takes the same props:
 * - camera, transition (see useMapCamera) and viewport (see core/map/camera.js);
 * - lines, lineColor, lineWidth, markers and renderMarker(marker);
 * - isDark, isSatellite, isFlyingOver (3D, gestures off) and isActive (on screen, in the foreground);
 * - onCameraChange(camera), called for gestures only; onPress(point), called for presses on markers
 *   too; onDragMarker(point), called when a draggable marker is dropped.
 */
const MapContent = ({
  MapView,
  color,
  waypoints,
  outages = EMPTY_LIST,
  stops,
  suggestions = EMPTY_LIST,
  selectedStopId,
  focusPoint,
  vehicle,
  onPressStop,
  onPressSuggestion,
  onPressMap,
  onDragStop,
  ...viewProps
}) => {
  const { camera, viewport, isFlyingOver, onCameraChange } = viewProps;
  const { lines, markers, pressableMarkers } = useMapFeatures(camera, viewport, {
    waypoints,
    outages,
    stops,
    suggestions,
    selectedStopId,
    focusPoint,
    vehicle,
    isDraggable: Boolean(onDragStop),
  });
  const renderMarker = useCallback((marker) => <MapMarker {...marker} color={color} />, [color]);

  // Imagery is dark in either theme, so the line takes the dark theme's lighter tint.
  const { dark: isDark, colors } = useTheme();
  const lightTint = darkTheme.colors.routePalette[colors.routePalette.indexOf(color)] ?? color;
  const hasImagery = viewProps.isSatellite && MapView !== GridMapView;

  function handlePress(point) {
    if (isFlyingOver) return;
    const targets = pressableMarkers.filter(({ stopId }) =>
      stopId ? onPressStop : onPressSuggestion
    );
    const marker = findPressedMarker(targets, point, camera.zoom);
    if (marker?.stopId) {
      onPressStop(marker.stopId);
    } else if (marker) {
      onPressSuggestion(suggestions[marker.suggestionIndex]);
    } else {
      // Holding the camera keeps a stop that this press moves under the finger.
      if (onDragStop) onCameraChange(camera);
      onPressMap?.(point, { metersPerPoint: computeMetersPerPoint(camera) });
    }
  }

  function handleDragMarker(point) {
    onCameraChange(camera);
    onDragStop(point);
  }

  return (
    <MapView
      {...viewProps}
      isDark={isDark}
      lines={lines}
      lineColor={hasImagery ? lightTint : color}
      lineWidth={sizes.routeLine}
      markers={markers}
      renderMarker={renderMarker}
      onPress={handlePress}
      onDragMarker={handleDragMarker}
    />
  );
};

export default MapContent;
