import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import NativeFeatures from './NativeFeatures.js';
import { convertFromLatLng } from './nativeGeometry.js';
import { useNativeCamera } from './useNativeCamera.js';

/** On iOS `hybrid` cannot be pitched; on Android `hybridFlyover` falls back to `standard`. */
function getMapType({ isSatellite, isFlyingOver }) {
  if (!isSatellite) return 'standard';
  return isFlyingOver && Platform.OS === 'ios' ? 'hybridFlyover' : 'hybrid';
}

/** The MapView on Apple Maps or Google Maps. The MapContent component lists its props. */
const NativeMapView = (props) => {
  const { viewport, isDark, isFlyingOver, onPress } = props;

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // A marker's own press event can bubble up to the map.
    if (action !== 'marker-press') onPress(convertFromLatLng(coordinate));
  }

  return (
    <MapView
      {...useNativeCamera(props)}
      style={[StyleSheet.absoluteFill, { bottom: viewport.bottom }]}
      mapType={getMapType(props)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={!isFlyingOver}
      zoomEnabled={!isFlyingOver}
      // MapKit ignores a camera's pitch and heading unless these are enabled.
      pitchEnabled={Boolean(isFlyingOver)}
      rotateEnabled={Boolean(isFlyingOver)}
      showsBuildings
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handlePress}
      onPoiClick={handlePress}>
      <NativeFeatures {...props} />
    </MapView>
  );
};

export default NativeMapView;
