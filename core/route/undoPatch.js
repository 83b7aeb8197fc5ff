// An undo patch holds the previous values of only what one edit changed, so applying it later
// keeps every other change, including those that sync delivered in between.
import { difference, differenceBy, isEqual, pick, union, without } from 'es-toolkit';

import {
  AUTHORED_ROUTE_FIELDS,
  AUTHORED_STOP_FIELDS,
  DERIVED_STOP_FIELDS,
  POSITION_FIELDS,
  SERVICE_FIELDS,
} from './routeRecord.js';
import { assignStopFields, insertStop, removeStop } from './stopEdits.js';

const POSITION_GROUP = [...POSITION_FIELDS, ...DERIVED_STOP_FIELDS];
const SCALAR_ROUTE_FIELDS = without(AUTHORED_ROUTE_FIELDS, 'dismissedDwellTimes');

const getId = ({ id }) => id;

/** If one field of `group` has changed, all of them are picked. */
function pickPreviousValues(previous, current, fields, group) {
  const changedFields = fields.filter((field) => !isEqual(previous[field], current[field]));
  const isGroupChanged = changedFields.some((field) => group.includes(field));
  return pick(previous, isGroupChanged ? [...changedFields, ...group] : changedFields);
}

/** Returns the patch that undoes the edit from `previousRoute` to `route`. */
export function createUndoPatch(previousRoute, route) {
  const stopsById = new Map(route.stops.map((stop) => [stop.id, stop]));
  const changedStops = [];
  const removedStops = [];
  previousRoute.stops.forEach((previousStop, index) => {
    const stop = stopsById.get(previousStop.id);
    if (!stop) {
      removedStops.push({ stop: previousStop, index });
    } else if (stop !== previousStop) {
      const fields = pickPreviousValues(previousStop, stop, AUTHORED_STOP_FIELDS, POSITION_GROUP);
      changedStops.push({ stopId: stop.id, fields });
    }
  });
  return {
    routeFields: pickPreviousValues(previousRoute, route, SCALAR_ROUTE_FIELDS, SERVICE_FIELDS),
    addedDwellTimes: difference(route.dismissedDwellTimes, previousRoute.dismissedDwellTimes),
    removedDwellTimes: difference(previousRoute.dismissedDwellTimes, route.dismissedDwellTimes),
    addedStopIds: differenceBy(route.stops, previousRoute.stops, getId).map(getId),
    changedStops,
    removedStops,
  };
}

/** Returns `route` with `patch` applied. Throws if a later edit removed or reordered its stop. */
export function applyUndoPatch(route, patch, now) {
  const dismissedDwellTimes = union(
    difference(route.dismissedDwellTimes, patch.addedDwellTimes),
    patch.removedDwellTimes
  );
  let result = { ...route, ...patch.routeFields, dismissedDwellTimes };
  for (const stopId of patch.addedStopIds) result = removeStop(result, stopId);
  for (const { stopId, fields } of patch.changedStops) {
    result = assignStopFields(result, stopId, fields, now);
  }
  for (const { stop, index } of patch.removedStops) {
    const isAbsent = result.stops.every(({ id }) => id !== stop.id);
    if (isAbsent) result = insertStop(result, { ...stop, updatedAt: now }, index);
  }
  return result;
}
