import { StyleSheet, View } from 'react-native';

import MapMarker from './MapMarker.js';
import { HALO_SIZE } from '../../../../core/map/markers.js';

/** The bus of a fly-over. The camera keeps it in the middle of `viewport`, so it never moves. */
const FlyOverVehicle = ({ color, viewport: { top, right, bottom, left } }) => (
  <View style={[styles.area, { top, right, bottom, left }]}>
    <MapMarker kind="VEHICLE" size={HALO_SIZE} color={color} />
  </View>
);

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default FlyOverVehicle;
