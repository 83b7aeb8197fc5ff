import MapCanvas from './MapCanvas.js';
import RoutePath from './layers/RoutePath.js';
import StopPins from './layers/StopPins.js';
import Vehicle from './layers/Vehicle.js';

/**
 * The MapCanvas of one path with numbered stops. It follows `vehicle`, if there is one. `children`
 * are further layers.
 */
const RouteMap = ({
  color,
  waypoints,
  outages,
  stops,
  suggestions,
  selectedStopId,
  vehicle,
  isFlyingOver,
  onFlyOverClose,
  onPressStop,
  onPressSuggestion,
  onDragStop,
  children,
  ...canvasProps
}) => (
  <MapCanvas
    {...canvasProps}
    followPoint={vehicle}
    focusId={selectedStopId}
    flyOver={isFlyingOver ? { color, waypoints, stops, onClose: onFlyOverClose } : null}>
    {children}
    <RoutePath color={color} waypoints={waypoints} outages={outages} hasEnd={!vehicle} />
    <StopPins
      color={color}
      stops={stops}
      suggestions={suggestions}
      selectedStopId={selectedStopId}
      focusPoint={canvasProps.focusPoint}
      onPressStop={onPressStop}
      onPressSuggestion={onPressSuggestion}
      onDragStop={onDragStop}
    />
    {vehicle && <Vehicle color={color} fix={vehicle} />}
  </MapCanvas>
);

export default RouteMap;
