// Each edit returns record edits, { type, id, update }. All but pinLine need a pinned line.
import { getLineKey } from './lineKey.js';
import { listRemovalKeys } from './lines/assembleLine.js';
import { setCombinedEntries } from './recordGroups.js';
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
