import { attempt, compact, pick, sortBy, union } from 'es-toolkit';

import { compareVersions } from './compareVersions.js';
import { DERIVED_STOP_FIELDS } from '../route/routeRecord.js';
import { checkStopCount } from '../route/stopEdits.js';
import { setTrim } from '../route/trimEdits.js';

function takeStopFields(stop, { kind, fields, values }, updatedAt) {
  if (kind === 'PRESENCE') return values.copy;
  const derivedFields = kind === 'POSITION' ? DERIVED_STOP_FIELDS : [];
  return { ...stop, ...pick(values.copy, [...fields, ...derivedFields]), updatedAt };
}

/** Moves each trimmed boundary to its stop, or removes the trim if no path would remain. */
function retrimRoute(route, tracks) {
  const trimTimes = { START: route.trimStartTime, END: route.trimEndTime };
  let result = { ...route, trimStartTime: null, trimEndTime: null };
  for (const [boundary, time] of Object.entries(trimTimes)) {
    const [, trimmedRoute] = attempt(() => setTrim(result, tracks, boundary, time !== null));
    result = trimmedRoute ?? result;
  }
  return result;
}

/**
 * Returns the original with the copy's value for each difference that `choices` maps to 'copy' by
 * its key; a difference without a choice takes its default. Stops are ordered by passing time, and
 * the trim range follows them.
 */
export function combineVersions(versions, choices, { tracks, now }) {
  const route = { ...versions.original };
  const stopsById = new Map(route.stops.map((stop) => [stop.id, stop]));
  for (const difference of compareVersions(versions)) {
    const { key, stopId, fields, values, defaultChoice } = difference;
    if ((choices[key] ?? defaultChoice) === 'original') continue;
    if (stopId === null) Object.assign(route, pick(values.copy, fields));
    else stopsById.set(stopId, takeStopFields(stopsById.get(stopId), difference, now));
  }

  const stops = sortBy(compact([...stopsById.values()]), ['passingTime']);
  checkStopCount(stops.length);
  const dismissedDwellTimes = union(route.dismissedDwellTimes, versions.copy.dismissedDwellTimes);
  return retrimRoute({ ...route, stops, dismissedDwellTimes }, tracks);
}
