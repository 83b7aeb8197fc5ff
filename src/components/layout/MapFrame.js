import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapInsetsContext } from '../Map/MapInsetsContext.js';

/** Holds a map whose `top` and `bottom` margins the layout covers. */
const MapFrame = ({ top, bottom, style = StyleSheet.absoluteFill, children }) => (
  <View style={style}>
    <MapInsetsContext value={useMemo(() => ({ top, bottom }), [top, bottom])}>
      {children}
    </MapInsetsContext>
  </View>
);

export default MapFrame;
