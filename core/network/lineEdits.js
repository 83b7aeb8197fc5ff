// Each edit returns record edits, { type, id, update }. All but pinLine need a pinned line.
import { getLineKey } from './lineKey.js';
import { listRemovalKeys } from './lines/assembleLine.js';
import { getPatternKey } from './queries.js';
import { setCombinedEntries, setCombinedFields } from './recordGroups.js';
import { getReturnTripFields } from '../route/returnTrip.js';
import { updateRouteFields } from '../route/routeFields.js';

const editRoute = ({ id }, changes) => ({
  type: 'ROUTE',
  id,
  update: (route) => updateRouteFields(route, changes),
});

/** Gives `line` a record, so that it keeps its id when it is renamed. */
export function pinLine({ id, key, records }, now) {
  const update = (record) => ({ ...record, lineKey: key, createdAt: now });
  return records.length > 0 ? [] : [{ type: 'LINE', id, update }];
}

/** Renames every run of `line`. If another line has that name, the two become one. */
export function renameLine(line, name) {
  const lineKey = getLineKey(updateRouteFields(line.runs[0].route, { name }));
  const update = (record) => ({ ...record, lineKey });
  return [
    ...line.records.map(({ id }) => ({ type: 'LINE', id, update })),
    ...line.runs.map(({ route }) => editRoute(route, { name })),
  ];
}

/** `override` is EXCLUDED, BRANCH or null. */
export const setRunOverride = (line, routeId, override) =>
  setCombinedEntries(line.records, 'runOverrides', [routeId], override && { [routeId]: override });

export function reverseRun({ route }) {
  const { direction, session } = getReturnTripFields(route);
  return [editRoute(route, { direction, session })];
}

/** Takes the pinned `stop` off one direction of `line`, or puts it back. Runs keep their taps. */
export function setStopRemoved(line, direction, stop, isRemoved) {
  const keys = listRemovalKeys(direction, stop);
  return setCombinedEntries(line.records, 'removedStops', keys, isRemoved && { [keys[0]]: true });
}

/** `changes` holds any of the values of validateServiceForm. The colour is the whole line's. */
export function updateService({ records }, pattern, { headsign, schedules, color }) {
  const key = getPatternKey(pattern);
  const setEntry = (field, value) =>
    setCombinedEntries(records, field, [key], value && { [key]: value });
  return [
    ...(headsign === undefined ? [] : setEntry('headsigns', headsign)),
    ...(schedules === undefined ? [] : setEntry('services', schedules.length > 0 && schedules)),
    ...(color === undefined ? [] : setCombinedFields(records, { color })),
  ];
}
