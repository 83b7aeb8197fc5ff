// `versions` is { original, copy }: a route and its conflict copy. A choice is one of those keys.
import { isEqual, pick, sortBy, unionBy } from 'es-toolkit';

import { createCopyName, removeCopySuffix } from './conflictCopy.js';
import { POSITION_FIELDS, SERVICE_FIELDS } from '../route/routeRecord.js';

/** Maps each kind of difference to the authored fields that are chosen together. */
const ROUTE_FIELD_GROUPS = {
  ROUTE_NAME: ['name'],
  SERVICE: SERVICE_FIELDS,
  TRIM_START: ['trimStartTime'],
  TRIM_END: ['trimEndTime'],
};
const STOP_FIELD_GROUPS = {
  STOP_NAME: ['manualName'],
  POSITION: POSITION_FIELDS,
  TIMES: ['passingTime', 'arrivalTime', 'departureTime'],
  NOTES: ['notes'],
  BOARDING: ['boardingCount'],
  ALIGHTING: ['alightingCount'],
};

/** Prefers a value to a blank, then the later edit. */
function selectDefaultChoice({ original, copy }, fields) {
  const isBlank = (value) => fields.every((field) => value[field] === null || value[field] === '');
  if (isBlank(original)) return 'copy';
  return !isBlank(copy) && copy.updatedAt > original.updatedAt ? 'copy' : 'original';
}

function compareFields(values, fieldGroups, stopId) {
  return Object.entries(fieldGroups)
    .filter(([, fields]) => !isEqual(pick(values.original, fields), pick(values.copy, fields)))
    .map(([kind, fields]) => {
      const defaultChoice = selectDefaultChoice(values, fields);
      return { key: `${stopId}:${kind}`, kind, stopId, fields, values, defaultChoice };
    });
}

function compareStops(stopId, values) {
  if (values.original && values.copy) return compareFields(values, STOP_FIELD_GROUPS, stopId);
  const defaultChoice = values.original ? 'original' : 'copy';
  return [{ key: `${stopId}:PRESENCE`, kind: 'PRESENCE', stopId, values, defaultChoice }];
}

/** Removes what differs without a user's choice: the name suffix, and trims that followed a stop. */
function normalizeCopy(original, copy) {
  const normalizeTrim = (field) => (copy[field] === null ? null : (original[field] ?? copy[field]));
  return {
    ...copy,
    name: copy.name === createCopyName(original.name) ? original.name : removeCopySuffix(copy.name),
    trimStartTime: normalizeTrim('trimStartTime'),
    trimEndTime: normalizeTrim('trimEndTime'),
  };
}

/**
 * Returns the differences, route fields first and then stops in time order. Each is
 * { key, kind, stopId, fields, values, defaultChoice }. `values` holds each version's route, or its
 * stop if `stopId` is set; for the kind PRESENCE, one of the stops is null.
 */
export function compareVersions({ original, copy }) {
  const stops = unionBy(original.stops, copy.stops, ({ id }) => id);
  const [originalStops, copyStops] = [original, copy].map(
    (route) => new Map(route.stops.map((stop) => [stop.id, stop]))
  );
  return [
    ...compareFields({ original, copy: normalizeCopy(original, copy) }, ROUTE_FIELD_GROUPS, null),
    ...sortBy(stops, ['passingTime']).flatMap(({ id }) =>
      compareStops(id, { original: originalStops.get(id) ?? null, copy: copyStops.get(id) ?? null })
    ),
  ];
}
