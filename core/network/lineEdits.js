// Each edit returns record edits, { type, id, update }. All but pinLine need a pinned line.
import { partition, without } from 'es-toolkit';

import { getLineKey } from './lineKey.js';
import { deriveBranchId, listRemovalKeys } from './lines/assembleLine.js';
import { isRun, summarizeRun } from './lines/summarizeRun.js';
import { getPatternKey } from './queries.js';
import { setCombinedEntries, setCombinedFields } from './recordGroups.js';
import { listLineKeys } from '../records/networkRecords.js';
import { getReturnTripFields } from '../route/returnTrip.js';
import { updateRouteFields } from '../route/routeFields.js';

const editRoute = ({ id }, changes) => ({
  type: 'ROUTE',
  id,
  update: (route) => updateRouteFields(route, changes),
});

/** Also closes a conflict in lineKey. */
function setLineKey(records, lineKey) {
  const update = (record) => ({
    ...record,
    lineKey,
    alternatives: record.alternatives.filter(({ path }) => path !== 'lineKey'),
  });
  return records.map(({ id }) => ({ type: 'LINE', id, update }));
}

/** Gives `line` a record, so that it keeps its id when it is renamed, or settles its records' key. */
export function pinLine({ id, key, records }, now) {
  const update = (record) => ({ ...record, lineKey: key, createdAt: now });
  if (records.length === 0) return [{ type: 'LINE', id, update }];
  const conflictingRecords = records.filter((record) => listLineKeys(record).length > 1);
  return setLineKey(conflictingRecords, key);
}

/** The oldest record gives a line its id and its fields, so `records` become newer than those of `line`. */
function appendRecords(line, records) {
  const createdAt = line.records.at(-1).createdAt + 1;
  return records.map(({ id }, index) => ({
    type: 'LINE',
    id,
    update: (record) => ({ ...record, createdAt: createdAt + index }),
  }));
}

/** Renames every run of `line`. If another line of `network` has that name, `line` joins it. */
export function renameLine(network, line, name) {
  const lineKey = getLineKey(updateRouteFields(line.runs[0].route, { name }));
  const otherLine = [...network.linesById.values()].find(
    (other) => other.key === lineKey && other !== line && other.records.length > 0
  );
  return [
    ...setLineKey(line.records, lineKey),
    ...(otherLine ? appendRecords(otherLine, line.records) : []),
    ...line.runs.map(({ route }) => editRoute(route, { name })),
  ];
}

/**
 * Giving a line's only run a new name renames the line, so its records follow. They stay if the run
 * joins another line, which must keep its own id.
 */
export function moveLineRecords({ routesById, lineRecordsById }, route, editedRoute) {
  const [previousKey, lineKey] = [route, editedRoute].map(getLineKey);
  if (previousKey === lineKey || !isRun(route)) return [];
  const listRecords = (key) =>
    [...lineRecordsById.values()].filter((record) => listLineKeys(record).includes(key));
  const isSibling = (other) =>
    other.id !== route.id &&
    isRun(other) &&
    [previousKey, lineKey].includes(summarizeRun(other).lineKey);
  if (listRecords(lineKey).length > 0 || [...routesById.values()].some(isSibling)) return [];
  return setLineKey(listRecords(previousKey), lineKey);
}

/**
 * A branch has its id from the first run with the override BRANCH. If that run is one of the
 * `removedRouteIds`, the override passes to a remaining run, and the service to the new id.
 */
export function transferBranches({ records, fields, patterns }, removedRouteIds) {
  const isRemoved = ({ route }) => removedRouteIds.has(route.id);
  const findMarkedRun = (runs) => runs.find(({ override }) => override === 'BRANCH');
  return patterns.flatMap((pattern) => {
    const markedRun = pattern.isBranch && findMarkedRun(pattern.runs);
    const [removedRuns, keptRuns] = partition(pattern.runs, isRemoved);
    if (!removedRuns.includes(markedRun) || keptRuns.length === 0) return [];

    const { route } = findMarkedRun(keptRuns) ?? keptRuns[0];
    const id = deriveBranchId(pattern, route, without(patterns, pattern));
    const [previousKey, key] = [pattern, { ...pattern, id }].map(getPatternKey);
    const moveEntry = (field) => {
      const value = fields[field][previousKey];
      return setCombinedEntries(records, field, [previousKey], value && { [key]: value });
    };
    const removedIds = removedRuns.map((run) => run.route.id);
    return [
      ...setCombinedEntries(records, 'runOverrides', removedIds, { [route.id]: 'BRANCH' }),
      ...['headsigns', 'services'].flatMap(moveEntry),
    ];
  });
}

/** `override` is EXCLUDED, BRANCH or null. */
export const setRunOverride = (line, routeId, override) => [
  ...(override === 'EXCLUDED' ? transferBranches(line, new Set([routeId])) : []),
  ...setCombinedEntries(
    line.records,
    'runOverrides',
    [routeId],
    override && { [routeId]: override }
  ),
];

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
