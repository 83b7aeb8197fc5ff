// Multiple sequence alignment of entries, { visit, offsetM, weight, isEndpoint }, one list per run.
import { computeAngleDifferenceDeg } from '../../geo/sphere.js';
import { findHeaviestChain } from '../findHeaviestChain.js';

/** Applies to equal typed names, and to a position that was estimated without GPS. */
export const RELAXED_LIMIT_FACTOR = 2;
const MAX_HEADING_DIFFERENCE_DEG = 135;
// The first runs were aligned against few others, so they are aligned again against all.
const REALIGNED_RUN_COUNT = 10;

/** A column is a slot under construction. Its offsetM is the weighted mean of its entries. */
function updateColumn(column, entry, weight) {
  column.weight += weight;
  if (column.entries.length > 0) {
    column.offsetM += ((entry.offsetM - column.offsetM) * weight) / column.weight;
  }
}

function addEntry(entry, column = { entries: [], offsetM: 0, weight: 0 }) {
  column.entries.push(entry);
  updateColumn(column, entry, entry.weight);
  return column;
}

/** Returns `columns` without one run's `entries`, which they hold in the same order. */
function removeRun(columns, entries) {
  let row = 0;
  return columns.filter((column) => {
    const index = column.entries.indexOf(entries[row]);
    if (index >= 0) {
      const [entry] = column.entries.splice(index, 1);
      updateColumn(column, entry, -entry.weight);
      row++;
    }
    return column.entries.length > 0;
  });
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

/** Returns the columns of `entryLists` in order. Entries up to `limitM` apart can share one. */
export function* alignEntries(entryLists, limitM) {
  let columns = [];
  for (const entries of entryLists) {
    columns = insertRun(columns, entries, limitM);
    yield;
  }
  for (const entries of entryLists.length > 2 ? entryLists.slice(0, REALIGNED_RUN_COUNT) : []) {
    columns = insertRun(removeRun(columns, entries), entries, limitM);
    yield;
  }
  return columns;
}
