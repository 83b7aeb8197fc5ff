import { omit } from 'es-toolkit';
import murmurhash from 'murmurhash';

import { getAuthoredFields } from '../route/routeRecord.js';

/**
 * Returns a checksum of the JSON `value`. It only tells successive values of one route apart, and
 * SHA-256 of a route at the limits would block the screen.
 */
export function computeChecksum(value) {
  const text = JSON.stringify(value);
  return `${murmurhash.v3(text).toString(36)}.${text.length.toString(36)}`;
}

/** Returns a hash of what an upload takes from `route`, which has its computed fields. */
export function computeContentHash(route) {
  const authoredFields = omit(getAuthoredFields(route), ['dismissedDwellTimes']);
  const stopNames = route.stops.map((stop) => stop.name);
  return computeChecksum([authoredFields, stopNames, route.snappedTrackId]);
}
