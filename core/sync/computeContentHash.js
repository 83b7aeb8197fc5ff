import { hashText } from './hashText.js';
import { getAuthoredFields } from '../route/routeRecord.js';

/** Returns a hash of what an upload sends: authored fields, stop names and snappedTrackId. */
export function computeContentHash(route) {
  const stopNames = route.stops.map((stop) => stop.manualName ?? stop.geocodedName);
  return hashText(JSON.stringify([getAuthoredFields(route), stopNames, route.snappedTrackId]));
}
