// Web Mercator cameras. A camera is { lat, lon, zoom, headingDeg, pitchDeg } and looks at the centre
// of its view. A viewport is { width, height, top, right, bottom, left }: the view's size and the
// margins that other content covers. Screen distances are in points.
import { clamp } from 'es-toolkit';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapAngleDeg } from '../geo/sphere.js';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
const MAX_FIT_ZOOM = 17;
const MIN_FIT_SIZE = 48;
const WORLD_WIDTH_AT_ZOOM_0 = 256;
const MAX_LATITUDE = 85;

export const hasPosition = (point) => Number.isFinite(point?.lat);

export const clampZoom = (zoom) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);

export const computePointsPerDegree = (zoom) => (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom) / 360;

export const computeMetersPerPoint = ({ lat, zoom }) =>
  (METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / computePointsPerDegree(zoom);

/** Returns the Mercator northing of `lat`, in the same unit as degrees of longitude. */
export function computeNorthing(lat) {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export const computeLatitude = (northing) =>
  Math.asin(Math.tanh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

/** Returns the { x, y } of `point`, right of and below the centre of a flat, north-up `camera`. */
export function projectToScreen(camera, point) {
  const scale = computePointsPerDegree(camera.zoom);
  return {
    x: wrapAngleDeg(point.lon - camera.lon) * scale,
    y: (computeNorthing(camera.lat) - computeNorthing(point.lat)) * scale,
  };
}

/** The inverse of projectToScreen. */
export function unprojectFromScreen(camera, { x, y }) {
  const scale = computePointsPerDegree(camera.zoom);
  return {
    lat: computeLatitude(computeNorthing(camera.lat) - y / scale),
    lon: wrapAngleDeg(camera.lon + x / scale),
  };
}

export const createCamera = ({ lat, lon }, zoom) => ({
  lat,
  lon,
  zoom,
  headingDeg: 0,
  pitchDeg: 0,
});

/** Returns the camera that draws `point` at the offset { x, y } from the view's centre. */
export const anchorCamera = (point, zoom, { x, y }) =>
  createCamera(unprojectFromScreen(createCamera(point, zoom), { x: -x, y: -y }), zoom);

/** Returns `camera` zoomed by `zoomDelta` around the screen offset `anchor`. */
export const zoomCamera = (camera, zoomDelta, anchor) =>
  anchorCamera(unprojectFromScreen(camera, anchor), clampZoom(camera.zoom + zoomDelta), anchor);

/** Returns `camera` moved along its heading, so that the ground moves `distance` down the screen. */
export function advanceCamera(camera, distance) {
  const headingRad = camera.headingDeg * RADIANS_PER_DEGREE;
  const groundDistance = distance / Math.cos(camera.pitchDeg * RADIANS_PER_DEGREE);
  const x = groundDistance * Math.sin(headingRad);
  const y = -groundDistance * Math.cos(headingRad);
  return { ...camera, ...unprojectFromScreen(camera, { x, y }) };
}

/** Returns the centre of the uncovered part of a viewport, as an offset from the view's centre. */
export const getVisibleCenter = ({ top, right, bottom, left }) => ({
  x: (left - right) / 2,
  y: (top - bottom) / 2,
});

/** Returns [south-west, north-east] of the `points` that have a position, or [] if none has. */
export function computeBounds(points) {
  const origin = points.find(hasPosition);
  if (!origin) return [];
  let [south, north, west, east] = [origin.lat, origin.lat, 0, 0];
  for (const { lat, lon } of points) {
    if (lat === null) continue;
    const lonDelta = wrapAngleDeg(lon - origin.lon);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lonDelta < west) west = lonDelta;
    if (lonDelta > east) east = lonDelta;
  }
  return [
    { lat: south, lon: origin.lon + west },
    { lat: north, lon: origin.lon + east },
  ];
}

/** Returns the closest camera that shows `bounds` in the uncovered part of `viewport`. */
export function fitCamera([southWest, northEast], viewport, maxZoom = MAX_FIT_ZOOM) {
  const { width, height, top, right, bottom, left } = viewport;
  const [south, north] = [southWest.lat, northEast.lat].map(computeNorthing);
  const scale = Math.min(
    Math.max(width - left - right, MIN_FIT_SIZE) / (northEast.lon - southWest.lon),
    Math.max(height - top - bottom, MIN_FIT_SIZE) / (north - south)
  );
  const center = {
    lat: computeLatitude((south + north) / 2),
    lon: (southWest.lon + northEast.lon) / 2,
  };
  const zoom = clamp(Math.log2(scale / computePointsPerDegree(0)), MIN_ZOOM, maxZoom);
  return anchorCamera(center, zoom, getVisibleCenter(viewport));
}
