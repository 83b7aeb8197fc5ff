// Aligns the stop sequences of the runs of one course. A slot is one position in the combined
// sequence, with at most one visit from each run; a loop has two slots at its terminus.
import { clamp, memoize } from 'es-toolkit';

import { compareRuns, compareVisits } from './summarizeRun.js';
import { computeAngleDifferenceDeg, computeDistanceM } from '../../geo/sphere.js';
import { convertOffset } from '../comparePaths.js';
import { computeMeanHeadingDeg, estimatePosition, getVisitErrorM } from '../estimatePosition.js';
import { findHeaviestChain } from '../findHeaviestChain.js';
import { locateOnOutline } from '../outlinePasses.js';

// The farther apart a line's stops are, the less likely it is that two near taps are two stops.
const LIMIT_PER_SPACING = 0.35;
const MIN_LIMIT_M = 70;
const MAX_LIMIT_M = 100;
// Applies to equal typed names, and to a position that was estimated without GPS.
const RELAXED_LIMIT_FACTOR = 2;
const MAX_HEADING_DIFFERENCE_DEG = 135;
const MAX_TERMINUS_DISTANCE_M = 200;
const SWEEP_COUNT = 2;

/** Returns how far apart two visits of one line to one stop can be. */
export const getLineLimitM = (spacingM) =>
  clamp(LIMIT_PER_SPACING * spacingM, MIN_LIMIT_M, MAX_LIMIT_M);

const getOffsetCache = memoize(() => ({}), { cache: new WeakMap() });

function createEntries({ run, anchors }, outline) {
  const cache = getOffsetCache(run);
  if (cache.anchors !== anchors || cache.outline !== outline) {
    const locateVisit = (visit) =>
      locateOnOutline(outline, visit, convertOffset(anchors, visit.stop.offsetM));
    Object.assign(cache, { anchors, outline, offsetsM: run.visits.map(locateVisit) });
  }
  return run.visits.map((visit, index) => ({
    visit,
    offsetM: cache.offsetsM[index],
    weight: 1 / getVisitErrorM(visit) ** 2,
    isEndpoint: index === 0 || index === run.visits.length - 1,
    column: null,
  }));
}

/** A column is a slot under construction. Its offsetM is the weighted mean of its entries. */
function updateColumn(column, entry, weight) {
  column.weight += weight;
  if (column.entries.length > 0) {
    column.offsetM += ((entry.offsetM - column.offsetM) * weight) / column.weight;
  }
}

function addEntry(entry, column = { entries: [], offsetM: 0, weight: 0 }) {
  entry.column = column;
  column.entries.push(entry);
  updateColumn(column, entry, entry.weight);
  return column;
}

function removeEntry(entry) {
  const { column } = entry;
  if (!column) return;
  column.entries.splice(column.entries.indexOf(entry), 1);
  updateColumn(column, entry, -entry.weight);
}

/** Returns how well `entry` fits `column`; it does not if the result is 0 or less. */
function scoreMatch(entry, column, limitM) {
  const { nameKey, positionSource, headingDeg } = entry.visit;
  const [other] = column.entries;
  const isOpposite =
    !entry.isEndpoint &&
    !other.isEndpoint &&
    headingDeg !== null &&
    computeAngleDifferenceDeg(headingDeg, other.visit.headingDeg ?? headingDeg) >
      MAX_HEADING_DIFFERENCE_DEG;
  if (isOpposite) return 0;
  const hasEqualName =
    nameKey !== null && column.entries.some(({ visit }) => visit.nameKey === nameKey);
  const isEstimated =
    positionSource === 'ESTIMATED' ||
    column.entries.every(({ visit }) => visit.positionSource === 'ESTIMATED');
  const maxDistanceM = hasEqualName || isEstimated ? RELAXED_LIMIT_FACTOR * limitM : limitM;
  const score = 1 - Math.abs(entry.offsetM - column.offsetM) / maxDistanceM;
  return hasEqualName ? RELAXED_LIMIT_FACTOR * score : score;
}

function listMatches(entries, columns, limitM) {
  const searchRadiusM = RELAXED_LIMIT_FACTOR * limitM;
  const matches = [];
  let startIndex = 0;
  entries.forEach((entry, row) => {
    while (columns[startIndex]?.offsetM < entry.offsetM - searchRadiusM) startIndex++;
    const maxOffsetM = entry.offsetM + searchRadiusM;
    for (let column = startIndex; columns[column]?.offsetM <= maxOffsetM; column++) {
      const weight = scoreMatch(entry, columns[column], limitM);
      if (weight > 0) matches.push({ row, column, weight });
    }
  });
  return matches;
}

/** Returns `columns` with one run's `entries` added, each to its column or to a new one. */
function insertRun(columns, entries, limitM) {
  const chain = findHeaviestChain(listMatches(entries, columns, limitM));
  const mergedColumns = [];
  let row = 0;
  let column = 0;
  for (const match of [...chain, { row: entries.length, column: columns.length }]) {
    while (row < match.row || column < match.column) {
      const isEntryNext =
        column === match.column ||
        (row < match.row && entries[row].offsetM < columns[column].offsetM);
      mergedColumns.push(isEntryNext ? addEntry(entries[row++]) : columns[column++]);
    }
    if (row < entries.length) mergedColumns.push(addEntry(entries[row++], columns[column++]));
  }
  return mergedColumns;
}

/** Marks the slots at which the bus turns or lays over, so that its heading means little. */
function markTermini(slots, outline) {
  const [first, last] = [slots[0], slots.at(-1)];
  if (!first) return;
  const isLoop = slots.length > 2 && computeDistanceM(first, last) <= MIN_LIMIT_M;
  const isNear = (slot, point = slot) =>
    Math.abs(slot.offsetM - point.offsetM) <= MAX_TERMINUS_DISTANCE_M;
  first.isTerminus = isLoop || isNear(first, outline[0]);
  last.isTerminus ||= isLoop || isNear(last, outline.at(-1));
}

/**
 * Returns the slots of `course` in order, each { visits, lat, lon, headingDeg, offsetM, spacingM,
 * lineKey, isTerminus }. Later sweeps align each run again, against all the others.
 */
export function* alignVisits({ members, outline }) {
  const entryLists = [];
  for (const member of [...members].sort((first, second) => compareRuns(first.run, second.run))) {
    if (member.run.visits.length > 0) entryLists.push(createEntries(member, outline));
    yield;
  }
  // A run that misses stops overstates their spacing, so the least spacing is the best estimate.
  const spacingsM = entryLists.map(([{ visit }]) => visit.spacingM).filter(Boolean);
  const spacingM = spacingsM.length > 0 ? Math.min(...spacingsM) : 0;

  let columns = [];
  for (let sweep = 0; sweep < (entryLists.length > 2 ? SWEEP_COUNT : 1); sweep++) {
    for (const entries of entryLists) {
      entries.forEach(removeEntry);
      const otherColumns = columns.filter((column) => column.entries.length > 0);
      columns = insertRun(otherColumns, entries, getLineLimitM(spacingM));
      yield;
    }
  }

  const { lineKey } = members[0].run;
  const slots = [];
  for (const { entries, offsetM } of columns) {
    const visits = entries.map(({ visit }) => visit).sort(compareVisits);
    const { lat, lon } = estimatePosition(visits);
    const headingDeg = computeMeanHeadingDeg(visits);
    slots.push({ visits, lat, lon, headingDeg, offsetM, spacingM, lineKey, isTerminus: false });
    yield;
  }
  markTermini(slots, outline);
  return slots;
}
