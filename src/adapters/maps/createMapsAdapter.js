import Constants from 'expo-constants';
import { Platform } from 'react-native';

import NativeMapView from './NativeMapView.js';

/**
 * Android loses track of children that are added while the map is paused, restores stale lines when
 * it is reattached, and reads the colour scheme only once. Each of these cases remounts the map.
 */
const AndroidMapView = (props) =>
  props.isActive ? <NativeMapView key={String(props.isDark)} {...props} /> : null;

/** Returns the `maps` adapter. Google Maps crashes without a key, so MapView is then null. */
export function createMapsAdapter() {
  if (Platform.OS !== 'android') return { MapView: NativeMapView };
  return { MapView: Constants.expoConfig?.extra?.hasAndroidMapKey ? AndroidMapView : null };
}
