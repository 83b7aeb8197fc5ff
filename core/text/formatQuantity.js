import { METERS_PER_FOOT, METERS_PER_MILE } from '../units.js';

export const SPEED_UNIT_LABELS = { KM: 'km/h', MI: 'mph' };

/** Returns "140 m" or "5.1 km" if `units` is KM, and "460 ft" or "3.2 mi" if it is MI. */
export function formatDistance(distanceM, units) {
  if (units === 'MI') {
    const feet = Math.round(distanceM / METERS_PER_FOOT);
    const miles = distanceM / METERS_PER_MILE;
    return feet < 1000 ? `${feet} ft` : `${miles.toFixed(miles < 1 ? 2 : 1)} mi`;
  }
  const meters = Math.round(distanceM);
  return meters < 1000 ? `${meters} m` : `${(distanceM / 1000).toFixed(1)} km`;
}

/** Returns `speedMps` in the unit that SPEED_UNIT_LABELS names, rounded. */
export function convertSpeed(speedMps, units) {
  return Math.round((speedMps * 3600) / (units === 'MI' ? METERS_PER_MILE : 1000));
}

/** Returns "1 stop" or "24 stops". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatCoordinates({ lat, lon }, digitCount = 6) {
  return `${lat.toFixed(digitCount)}, ${lon.toFixed(digitCount)}`;
}
