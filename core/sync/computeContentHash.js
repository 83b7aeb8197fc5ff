import { omit } from 'es-toolkit';
import murmurhash from 'murmurhash';

import { getAuthoredFields } from '../route/routeRecord.js';

/**
 * Returns a hash of what an upload takes from `route`, which has its computed fields. It only tells
 * successive versions of one route apart, and SHA-256 at the limits would block the screen.
 */
export function computeContentHash(route) {
  const authoredFields = omit(getAuthoredFields(route), ['dismissedDwellTimes']);
  // An estimated stop's position is not authored.
  const stopValues = route.stops.map(({ name, lat, lon }) => [name, lat, lon]);
  const text = JSON.stringify([authoredFields, stopValues, route.snappedTrackId]);
  return `${murmurhash.v3(text)}.${text.length}`;
}
