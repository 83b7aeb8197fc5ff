// The entry of routes in the record type table.
import * as v from 'valibot';

import { createConflictCopy } from './conflictCopy.js';
import { rebaseImportedCopy } from './importedCopy.js';
import { mergeDerivedFields } from './mergeDerivedFields.js';
import { MAX_STOP_COUNT } from '../limits.js';
import { routeFieldsSchema } from '../route/routeFields.js';
import { getTrackIds, getTrimRange, ROUTE_FIELDS } from '../route/routeRecord.js';

/** Returns whether the stops that both `sources` hold are still in the order of one of them. */
function keepsStopOrder(route, sources) {
  const passingTimes = new Map(route.stops.map((stop) => [stop.id, stop.passingTime]));
  const idSets = sources.map(({ stops }) => new Set(stops.map(({ id }) => id)));
  return idSets.some((ids) =>
    [...ids]
      .filter((id) => idSets.every((otherIds) => otherIds.has(id)))
      .map((id) => passingTimes.get(id))
      .every((time, index, times) => index === 0 || times[index - 1] <= time)
  );
}

function hasTrimRange(route) {
  const [startTime, endTime] = getTrimRange(route);
  return startTime < endTime;
}

export const ROUTE_TYPE = {
  declaration: ROUTE_FIELDS,
  checks: [
    v.forward(
      v.check(
        (route) => v.is(routeFieldsSchema, route),
        'direction and session must match serviceType'
      ),
      ['serviceType']
    ),
  ],
  constraints: [
    { pathPattern: /^stops\/[^/]+$/, isSatisfied: ({ stops }) => stops.length <= MAX_STOP_COUNT },
    { pathPattern: /^stops\/.+\/times$/, isSatisfied: keepsStopOrder },
    { pathPattern: /^trim(Start|End)Time$/, isSatisfied: hasTrimRange },
  ],
  isComplete: (route) => route.state === 'FINISHED',
  getTrackIds,
  alignVersions: rebaseImportedCopy,
  mergeDerivedFields,
  createConflictCopy,

  remapIds: ({ id, conflictOfRouteId, replacedRouteId }, mapRouteId) => ({
    id: mapRouteId(id),
    conflictOfRouteId: conflictOfRouteId && mapRouteId(conflictOfRouteId),
    replacedRouteId: replacedRouteId && mapRouteId(replacedRouteId),
  }),
};
