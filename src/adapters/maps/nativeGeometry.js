import { RADIANS_PER_DEGREE } from '../../../core/geo/sphere.js';
import {
  advanceCamera,
  computeMetersPerPoint,
  computePointsPerDegree,
  createCamera,
} from '../../../core/map/camera.js';

const MAPKIT_FIELD_OF_VIEW_DEG = 30;

/** Where vacant markers and lines wait. An invisible marker would still take presses. */
export const OFFSCREEN_POINT = { lat: -84, lon: 0 };

export const convertToLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const convertFromLatLng = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

// The native view ends `viewport.bottom` points early, so that no sheet covers the provider's logo
// and legal link. Its centre is therefore half of that above the camera's.

/** Returns a react-native-maps camera. Google Maps reads `zoom`, and Apple Maps reads `altitude`. */
export function convertToNativeCamera(camera, { height, bottom }) {
  const { zoom, headingDeg, pitchDeg } = camera;
  const center = advanceCamera(camera, bottom / 2);
  const halfHeightM = (computeMetersPerPoint(camera) * (height - bottom)) / 2;
  const distanceM = halfHeightM / Math.tan((MAPKIT_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
  return {
    center: convertToLatLng(center),
    heading: headingDeg,
    pitch: pitchDeg,
    zoom,
    altitude: distanceM * Math.cos(pitchDeg * RADIANS_PER_DEGREE),
  };
}

/** Returns the camera of a flat, north-up `region`. */
export function convertFromRegion(region, { width, bottom }) {
  // Android reports a negative longitudeDelta across the antimeridian.
  const spanDeg = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const zoom = Math.log2(width / spanDeg / computePointsPerDegree(0));
  return advanceCamera(createCamera(convertFromLatLng(region), zoom), -bottom / 2);
}
