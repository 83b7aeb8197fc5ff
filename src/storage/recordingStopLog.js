// The stops of an unfinished route are stored as a log of splices, so that a tap writes a constant
// number of bytes however many stops there are. A stop log is { pageCount, splices }: full pages
// are sealed under `recording:<routeId>:stops:<pageIndex>`, and the rest is in the route record.
// A splice, { index, deletedIds, stops }, deletes by id, so that it holds without the pages before it.
import { omit, range, sortBy, sumBy } from 'es-toolkit';
import * as v from 'valibot';

import { readJsonEntries, writeJsonValue } from './entries.js';
import { getRoutePrefix } from './recordingStorage.js';

const STOPS_PER_PAGE = 5;

const pageSchema = v.array(
  v.object({
    index: v.number(),
    deletedIds: v.optional(v.array(v.string())),
    stops: v.array(v.object({ id: v.string(), passingTime: v.number() })),
  })
);

const getIds = (stops) => stops.map(({ id }) => id);
const isUnfinished = ({ state }) => state === 'RECORDING' || state === 'PAUSED';
const getPageKey = (routeId, pageIndex) => `${getRoutePrefix(routeId)}stops:${pageIndex}`;

/** Returns the splices, at most one, that turn `oldStops` into `newStops`, compared by identity. */
function diffStops(oldStops, newStops) {
  const maxEqualCount = Math.min(oldStops.length, newStops.length);
  let index = 0;
  while (index < maxEqualCount && oldStops[index] === newStops[index]) index++;
  let suffixCount = 0;
  while (
    index + suffixCount < maxEqualCount &&
    oldStops.at(-1 - suffixCount) === newStops.at(-1 - suffixCount)
  ) {
    suffixCount++;
  }
  const deletedIds = getIds(oldStops.slice(index, oldStops.length - suffixCount));
  const stops = newStops.slice(index, newStops.length - suffixCount);
  return deletedIds.length + stops.length > 0 ? [{ index, deletedIds, stops }] : [];
}

/**
 * Returns `record` with `local.stopLog` extended from that of `previousRecord`, if it is unfinished.
 * A page that this seals takes effect only once the returned record is stored.
 */
export async function updateStopLog(keyValueStore, record, previousRecord) {
  if (!isUnfinished(record)) {
    return { ...record, local: omit(record.local, ['stopLog', 'hasUnreadableStops']) };
  }
  const previousLog = previousRecord?.local.stopLog;
  const newSplices = diffStops(previousLog ? previousRecord.stops : [], record.stops);
  let { pageCount, splices } = previousLog ?? { pageCount: 0, splices: [] };
  if (sumBy(splices, ({ stops }) => stops.length) >= STOPS_PER_PAGE) {
    await writeJsonValue(keyValueStore, getPageKey(record.id, pageCount), splices);
    pageCount++;
    splices = [];
  }
  const stopLog = { pageCount, splices: [...splices, ...newSplices] };
  return { ...record, local: { ...record.local, stopLog } };
}

function applySplice(stops, { index, deletedIds, deleteCount, stops: insertedStops }) {
  // A splice of format version 1 has deleteCount in place of deletedIds.
  const removedIds = new Set(deletedIds ?? getIds(stops.slice(index, index + deleteCount)));
  const result = stops.filter(({ id }) => !removedIds.has(id));
  result.splice(index, 0, ...insertedStops);
  return result;
}

/**
 * Returns a stored `record` with the stops of its log, if it has one. An unreadable page is skipped,
 * and sets `local.hasUnreadableStops`.
 */
export async function restoreLoggedStops(keyValueStore, record) {
  const { stopLog } = record.local;
  if (!stopLog) return record;
  const keys = range(stopLog.pageCount).map((pageIndex) => getPageKey(record.id, pageIndex));
  const pagesByKey = new Map(
    keys.length > 0 ? (await readJsonEntries(keyValueStore, keys)).entries : []
  );
  const pages = [...keys.map((key) => pagesByKey.get(key)), stopLog.splices];
  const readablePages = pages.filter((page) => v.is(pageSchema, page));
  return {
    ...record,
    stops: sortBy(readablePages.flat().reduce(applySplice, []), ['passingTime']),
    local: { ...record.local, hasUnreadableStops: readablePages.length < pages.length },
  };
}
