import { RADIANS_PER_DEGREE } from '../../../core/geo/sphere.js';
import {
  computeMetersPerPoint,
  computePointsPerDegree,
  createCamera,
} from '../../../core/map/camera.js';

const MAPKIT_FIELD_OF_VIEW_DEG = 30;

/** Where vacant markers and lines wait. An invisible marker would still take presses. */
export const OFFSCREEN_POINT = { lat: -84, lon: 0 };

export const convertToLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const convertFromLatLng = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

/** Returns a react-native-maps camera. Google Maps reads `zoom`, and Apple Maps reads `altitude`. */
export function convertToNativeCamera(camera, viewHeight) {
  const halfHeightM = (computeMetersPerPoint(camera) * viewHeight) / 2;
  const distanceM = halfHeightM / Math.tan((MAPKIT_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
  return {
    center: convertToLatLng(camera),
    heading: camera.headingDeg,
    pitch: camera.pitchDeg,
    zoom: camera.zoom,
    altitude: distanceM * Math.cos(camera.pitchDeg * RADIANS_PER_DEGREE),
  };
}

/** Returns the camera of a flat, north-up `region`. */
export function convertFromRegion(region, viewWidth) {
  // Android reports a negative longitudeDelta across the antimeridian.
  const spanDeg = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const zoom = Math.log2(viewWidth / spanDeg / computePointsPerDegree(0));
  return createCamera(convertFromLatLng(region), zoom);
}
