import { maxBy, minBy, trim } from 'es-toolkit';

import { formatLocalTime } from '../text/formatTime.js';
import { MINUTE_MS } from '../units.js';

// A code point takes up to 4 bytes, and file systems allow 255 for the whole name.
const MAX_NAME_CODE_POINT_COUNT = 50;

function sanitizeName(name) {
  const words = trim(name.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-'), '-');
  return trim([...words].slice(0, MAX_NAME_CODE_POINT_COUNT).join(''), '-') || 'Route';
}

const formatStart = (route, pattern) =>
  formatLocalTime(route.startedAt, route.utcOffsetMinutes, pattern);

function createRouteStem(route) {
  const service = (route.direction ?? route.session).toLowerCase();
  return `${sanitizeName(route.name)}_${service}_${formatStart(route, 'yyyy-MM-dd_HHmm')}`;
}

/** Appends an ordinal if earlier routes of `allRoutes` have the same stem, ignoring case. */
function createUniqueRouteStem(route, allRoutes) {
  const stem = createRouteStem(route);
  const collisionCount = allRoutes.filter((other) => {
    const leadMs = route.startedAt - other.startedAt;
    const isEarlier = leadMs === 0 ? other.id < route.id : leadMs > 0 && leadMs < MINUTE_MS;
    return isEarlier && createRouteStem(other).toLowerCase() === stem.toLowerCase();
  }).length;
  return collisionCount === 0 ? stem : `${stem}_${collisionCount + 1}`;
}

function createSelectionStem(routes) {
  const first = minBy(routes, (route) => route.startedAt);
  const last = maxBy(routes, (route) => route.startedAt);
  const [firstDate, lastDate] = [first, last].map((route) => formatStart(route, 'yyyy-MM-dd'));
  const subject = routes.every(({ name }) => name === first.name)
    ? `${sanitizeName(first.name)}_${routes.length}-runs`
    : `Stoptrace_${routes.length}-routes`;
  const period = firstDate === lastDate ? formatStart(first, 'HHmm') : `to_${lastDate}`;
  return `${subject}_${firstDate}_${period}`;
}

/** Returns a portable name, ending in `suffix`, for the export of `routes` out of `allRoutes`. */
export function createFileName(routes, suffix, allRoutes) {
  const stem =
    routes.length === 1 ? createUniqueRouteStem(routes[0], allRoutes) : createSelectionStem(routes);
  return stem + suffix;
}
