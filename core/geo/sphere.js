// Spherical geometry. A point is any object with `lat` and `lon` in degrees.

const EARTH_RADIUS_M = 6371008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns `angleDeg` wrapped to [-180, 180]. */
export function wrapAngleDeg(angleDeg) {
  return Math.abs(angleDeg) <= 180 ? angleDeg : angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Returns the haversine distance between two points. */
export function computeDistanceM(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine > 1 ? 1 : haversine));
}

/** Returns `point` on the tangent plane at `origin`: `x` metres east and `y` metres north. */
export function projectPoint(origin, point) {
  const lonScale = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    x: wrapAngleDeg(point.lon - origin.lon) * lonScale,
    y: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** Returns the point `eastM` and `northM` from `origin`; the inverse of projectPoint. */
export function translatePoint(origin, eastM, northM) {
  const lonScale = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: wrapAngleDeg(origin.lon + eastM / lonScale),
  };
}

/** Returns the bearing between two nearby points, clockwise from north, in [0, 360). */
export function computeBearingDeg(from, to) {
  const { x, y } = projectPoint(from, to);
  return (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the absolute difference between two bearings, in [0, 180]. */
export function computeAngleDifferenceDeg(firstDeg, secondDeg) {
  return Math.abs(wrapAngleDeg(firstDeg - secondDeg));
}

export function interpolatePoint(from, to, fraction) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapAngleDeg(from.lon + wrapAngleDeg(to.lon - from.lon) * fraction),
  };
}

/** Returns { fraction, distanceM } of the point nearest to `point` on the edge `from`–`to`. */
export function projectOntoEdge(point, from, to) {
  const start = projectPoint(point, from);
  const end = projectPoint(point, to);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const ratio = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, ratio));
  return {
    fraction,
    distanceM: Math.hypot(start.x + deltaX * fraction, start.y + deltaY * fraction),
  };
}
