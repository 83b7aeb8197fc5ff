// Aligns the stop sequences of the runs of one course. A slot is one position in the combined
// sequence, with at most one visit from each run; a loop has two slots at its terminus.
import { clamp } from 'es-toolkit';

import { alignEntries, RELAXED_LIMIT_FACTOR } from './alignEntries.js';
import { splitSections } from './splitSections.js';
import { compareRuns, compareVisits } from './summarizeRun.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { memoizeWeakly } from '../../memoizeWeakly.js';
import { convertOffset } from '../comparePaths.js';
import { computeMeanHeadingDeg, estimatePosition, getVisitErrorM } from '../estimatePosition.js';
import { locateOnOutline } from '../outlinePasses.js';

// The farther apart a line's stops are, the less likely it is that two near taps are two stops.
const LIMIT_PER_SPACING = 0.35;
const MIN_LIMIT_M = 70;
const MAX_LIMIT_M = 100;
const MAX_TERMINUS_DISTANCE_M = 200;

/** Returns how far apart two visits of one line to one stop can be. */
export const getLineLimitM = (spacingM) =>
  clamp(LIMIT_PER_SPACING * spacingM, MIN_LIMIT_M, MAX_LIMIT_M);

const getEntryCache = memoizeWeakly(() => ({}));
// Keyed by the first visit of a section.
const getSectionCache = memoizeWeakly(() => ({}));
const getTerminusSlot = memoizeWeakly((slot) => ({ ...slot, isTerminus: true }));

function getEntries({ run, anchors }, outline) {
  const cache = getEntryCache(run);
  if (cache.anchors !== anchors || cache.outline !== outline) {
    const entries = run.visits.map((visit, index) => ({
      visit,
      offsetM: locateOnOutline(outline, visit, convertOffset(anchors, visit.stop.offsetM)),
      weight: 1 / getVisitErrorM(visit) ** 2,
      isEndpoint: index === 0 || index === run.visits.length - 1,
    }));
    Object.assign(cache, { anchors, outline, entries });
  }
  return cache.entries;
}

const areEqualEntries = (first, second) =>
  first === second ||
  (first.visit === second.visit &&
    first.offsetM === second.offsetM &&
    first.isEndpoint === second.isEndpoint);

/** Returns the slots that an equal section had the last time that it was aligned, or null. */
function findCachedSlots(entries, { lineKey, spacingM }) {
  const cache = getSectionCache(entries[0].visit);
  const isValid =
    cache.entries?.length === entries.length &&
    cache.slots[0].lineKey === lineKey &&
    cache.slots[0].spacingM === spacingM &&
    entries.every((entry, index) => areEqualEntries(entry, cache.entries[index]));
  return isValid ? cache.slots : null;
}

function createSlot({ entries, offsetM }, { lineKey, spacingM }) {
  const visits = entries.map(({ visit }) => visit).sort(compareVisits);
  const position = estimatePosition(visits);
  const headingDeg = computeMeanHeadingDeg(visits);
  return { ...position, visits, headingDeg, offsetM, spacingM, lineKey, isTerminus: false };
}

function* getSectionSlots(entryLists, lineFields) {
  const entries = [].concat(...entryLists);
  const cachedSlots = findCachedSlots(entries, lineFields);
  if (cachedSlots) return cachedSlots;
  const slots = [];
  for (const column of yield* alignEntries(entryLists, getLineLimitM(lineFields.spacingM))) {
    yield slots.push(createSlot(column, lineFields));
  }
  Object.assign(getSectionCache(entries[0].visit), { entries, slots });
  return slots;
}

/** Marks the slots at which the bus turns or lays over, so that its heading means little. */
function markTermini(slots, outline) {
  const [first, last] = [slots[0], slots.at(-1)];
  const isLoop = slots.length > 2 && computeDistanceM(first, last) <= MIN_LIMIT_M;
  const isNear = (slot, point = slot) =>
    isLoop || Math.abs(slot.offsetM - point.offsetM) <= MAX_TERMINUS_DISTANCE_M;
  const isTerminus = (slot) =>
    (slot === first && isNear(slot, outline[0])) || (slot === last && isNear(slot, outline.at(-1)));
  return slots.map((slot) => (isTerminus(slot) ? getTerminusSlot(slot) : slot));
}

/**
 * Returns the slots of `course` in order, each { visits, headingDeg, offsetM, spacingM, lineKey,
 * isTerminus } with the fields of estimatePosition. The slots of an unchanged section keep their
 * identity, so that an edit regroups only the stops near it.
 */
export function* alignVisits({ members, outline }) {
  const entryLists = [];
  for (const member of [...members].sort((first, second) => compareRuns(first.run, second.run))) {
    entryLists.push(getEntries(member, outline));
    yield;
  }
  // A run that misses stops overstates their spacing, so the least spacing is the best estimate.
  const spacingsM = members.map(({ run }) => run.spacingM).filter(Boolean);
  const spacingM = spacingsM.length > 0 ? Math.min(...spacingsM) : 0;
  const lineFields = { lineKey: members[0].run.lineKey, spacingM };
  const maxMatchDistanceM = RELAXED_LIMIT_FACTOR * getLineLimitM(spacingM);

  const slots = [];
  for (const section of splitSections(entryLists, maxMatchDistanceM)) {
    slots.push(...(yield* getSectionSlots(section, lineFields)));
  }
  return markTermini(slots, outline);
}
