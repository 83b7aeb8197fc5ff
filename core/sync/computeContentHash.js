import { omit } from 'es-toolkit';

import { computeTextChecksumInSteps } from './checksum.js';
import { getAuthoredFields } from '../route/routeRecord.js';

/** A generator of the hash of what an upload takes from `route`, which has its computed fields. */
export function* computeContentHash(route) {
  const authoredFields = omit(getAuthoredFields(route), ['dismissedDwellTimes']);
  // An estimated stop's position is not authored.
  const stopValues = route.stops.map(({ name, lat, lon }) => [name, lat, lon]);
  const text = JSON.stringify([authoredFields, stopValues, route.snappedTrackId]);
  return `${yield* computeTextChecksumInSteps(text)}.${text.length}`;
}
