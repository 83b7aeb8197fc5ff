import { isEqual, omit } from 'es-toolkit';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { convertFromLatLng, convertToLatLng, OFFSCREEN_POINT } from './nativeGeometry.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * One marker slot; `marker` is undefined while it is vacant. It keeps the `size` and `zIndex` of its
 * first marker. Its single child is never removed, since Android would replace it with a red pin.
 */
const NativeMarker = ({ marker, renderMarker, handlersRef }) => {
  const markerRef = useRef(null);
  const [{ size, zIndex }] = useState(marker);

  // Android draws the child into a bitmap, and stops watching it for changes when idle.
  const appearanceKey = marker && JSON.stringify(omit(marker, ['lat', 'lon']));
  useEffect(() => {
    if (Platform.OS === 'android' && appearanceKey) markerRef.current.redraw();
  }, [appearanceKey, renderMarker]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(marker ?? OFFSCREEN_POINT)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      style={Platform.OS === 'android' && styles.unsorted}
      opacity={marker ? 1 : 0}
      draggable={Boolean(marker?.isDraggable)}
      onPress={() => marker && handlersRef.current.onPress({ lat: marker.lat, lon: marker.lon })}
      onDragEnd={({ nativeEvent }) =>
        handlersRef.current.onDragMarker(convertFromLatLng(nativeEvent.coordinate))
      }>
      <View collapsable={false} style={{ width: size, height: size }}>
        {marker && renderMarker(marker)}
      </View>
    </Marker>
  );
};

const styles = StyleSheet.create({
  // React Native mounts positioned siblings in zIndex order, which would insert before the end.
  unsorted: { position: 'static', alignSelf: 'flex-start' },
});

export default memo(NativeMarker, isEqual);
