// Derives the network, { linesById, runsByRouteId, stopsById, stopGrid }, from routes and records. It
// depends only on its input; the builder keeps earlier work so that a change costs only its part.
// Generators here yield no values: each yield is a point at which the caller may pause.
import { createStopGrouper } from './grouping/createStopGrouper.js';
import { assembleLine } from './lines/assembleLine.js';
import { draftLine } from './lines/draftLine.js';
import { compareRuns, isRun, summarizeRun } from './lines/summarizeRun.js';
import { compareRecords, deriveFreeId } from './recordGroups.js';
import { listLineKeys } from '../records/networkRecords.js';

/** Returns the values that are in only one of two Maps, compared by identity. */
function diffMaps(previousMap, map) {
  const [removed, added] = [[], []];
  if (previousMap === map) return { removed, added };
  previousMap.forEach((value, key) => map.get(key) !== value && removed.push(value));
  map.forEach((value, key) => previousMap.get(key) !== value && added.push(value));
  return { removed, added };
}

const listSlots = (draft) => new Set(draft?.courses.flatMap(({ slots }) => slots));
const hasAnchor = (record) => record.lat !== null;

export function createNetworkBuilder() {
  const grouper = createStopGrouper();
  const runsByLineKey = new Map();
  const draftsByLineKey = new Map();
  const linesByKey = new Map();
  let input = { routesById: new Map(), lineRecordsById: new Map(), stopRecordsById: new Map() };
  const copyStops = () => ({
    stopsById: new Map(grouper.stopsById),
    stopGrid: grouper.stopGrid.copyGrid(),
  });
  let network = { linesById: new Map(), runsByRouteId: new Map(), ...copyStops() };

  /** Updates runsByLineKey, and adds the keys of the lines that changed to `lineKeys`. */
  function* indexRuns({ removed, added }, lineKeys) {
    for (const run of removed.filter(isRun).map((route) => summarizeRun(route))) {
      runsByLineKey.get(run.lineKey).delete(run);
      lineKeys.add(run.lineKey);
    }
    for (const route of added.filter(isRun)) {
      const run = summarizeRun(route);
      runsByLineKey.set(run.lineKey, (runsByLineKey.get(run.lineKey) ?? new Set()).add(run));
      lineKeys.add(run.lineKey);
      yield;
    }
  }

  const listRuns = (lineKey) => [...(runsByLineKey.get(lineKey) ?? [])];

  /** Of several keys, a record takes that of the oldest run, so that no new line can claim it. */
  function selectLineKey(record) {
    if (record.alternatives.length === 0) return record.lineKey;
    return listLineKeys(record).flatMap(listRuns).sort(compareRuns)[0]?.lineKey;
  }

  function* updateDraft(lineKey, lineRecords) {
    const runs = listRuns(lineKey).sort(compareRuns);
    const records = lineRecords
      .filter((record) => selectLineKey(record) === lineKey)
      .sort(compareRecords);
    const previousDraft = draftsByLineKey.get(lineKey);
    const draft = runs.length > 0 ? yield* draftLine(runs, records, previousDraft) : null;
    const [previousSlots, slots] = [listSlots(previousDraft), listSlots(draft)];
    for (const slot of previousSlots) if (!slots.has(slot)) grouper.removeNode(slot);
    for (const slot of slots) if (!previousSlots.has(slot)) grouper.addNode(slot);
    if (draft) draftsByLineKey.set(lineKey, draft);
    else draftsByLineKey.delete(lineKey);
    yield;
  }

  function* assembleLines(lineKeys) {
    if (lineKeys.size === 0) return network;
    const linesById = new Map(network.linesById);
    const runsByRouteId = new Map(network.runsByRouteId);
    for (const line of [...lineKeys].map((lineKey) => linesByKey.get(lineKey)).filter(Boolean)) {
      linesByKey.delete(line.key);
      linesById.delete(line.id);
      for (const { route } of line.runs) runsByRouteId.delete(route.id);
    }
    // A renamed line keeps the id that its first name gave.
    const isTaken = (id) => Boolean(input.lineRecordsById.get(id)?.lineKey);
    for (const lineKey of lineKeys) {
      const draft = draftsByLineKey.get(lineKey);
      if (!draft) continue;
      const lineId = draft.records[0]?.id ?? deriveFreeId('L', lineKey, isTaken);
      const line = assembleLine(lineId, draft, grouper);
      linesByKey.set(lineKey, line);
      linesById.set(lineId, line);
      for (const run of line.runs) runsByRouteId.set(run.route.id, run);
      yield;
    }
    return { linesById, runsByRouteId };
  }

  /** `nextInput` is { routesById, lineRecordsById, stopRecordsById }. One call runs at a time. */
  function* buildNetwork(nextInput) {
    const [routes, lineRecords, stopRecords] = Object.keys(input).map((name) =>
      diffMaps(input[name], nextInput[name])
    );
    input = { ...input, ...nextInput };

    const lineKeys = new Set();
    yield* indexRuns(routes, lineKeys);
    const addKeys = (record) => listLineKeys(record).forEach((lineKey) => lineKeys.add(lineKey));
    for (const record of [...lineRecords.removed, ...lineRecords.added]) {
      addKeys(record);
      lineKeys.add(network.linesById.get(record.id)?.key ?? record.lineKey);
    }
    if (lineKeys.size + stopRecords.removed.length + stopRecords.added.length === 0) return network;

    const allLineRecords = [...input.lineRecordsById.values()];
    for (const record of allLineRecords.filter(({ alternatives }) => alternatives.length > 0)) {
      if (listLineKeys(record).some((lineKey) => lineKeys.has(lineKey))) addKeys(record);
    }
    for (const lineKey of lineKeys) yield* updateDraft(lineKey, allLineRecords);
    for (const record of stopRecords.removed.filter(hasAnchor)) yield grouper.removeNode(record);
    for (const record of stopRecords.added.filter(hasAnchor)) yield grouper.addNode(record);
    for (const lineKey of yield* grouper.regroupNodes()) lineKeys.add(lineKey);
    network = { ...(yield* assembleLines(lineKeys)), ...copyStops() };
    return network;
  }

  return { buildNetwork };
}
