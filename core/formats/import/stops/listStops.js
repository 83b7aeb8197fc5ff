// Turns a draft's tap groups into stops, by the meanings of their labels.
import { compact, minBy, sortBy, uniq } from 'es-toolkit';

import { getFamilyKey, getLabelKey, startsInLowerCase } from './labelKeys.js';
import { findPartitionIndex } from '../../../findPartitionIndex.js';
import { computeDistanceM } from '../../../geo/sphere.js';
import { MAX_NOTES_LENGTH, MAX_STOP_NAME_LENGTH } from '../../../limits.js';
import { memoizeWeakly } from '../../../memoizeWeakly.js';
import { createStop } from '../../../route/routeRecord.js';
import { truncateText } from '../../../text/plainText.js';
import { MINUTE_MS } from '../../../units.js';

// The bus drives on while the surveyor types the name that belongs to a button's tap.
const MAX_TYPING_MS = MINUTE_MS;
const MAX_TYPING_DISTANCE_M = 150;
const MAX_SAME_STOP_DISTANCE_M = 70;

const mapLabels = memoizeWeakly((labels) => new Map(labels.map((label) => [label.key, label])));

function classifyTap(tap, labelsByKey) {
  if (!tap.label) return { ...tap, meaning: 'STOP' };
  const key = getLabelKey(tap.label);
  const { meaning = 'NAME', isOnlyAtStops } =
    labelsByKey.get(key) ?? labelsByKey.get(getFamilyKey(key)) ?? {};
  return { ...tap, meaning, isOnlyAtStops };
}

const marksStop = ({ meaning }) => meaning === 'STOP' || meaning === 'NAME';

/** Returns whether the notes in `taps` belong to the stop that `otherTaps` mark. */
function isAtSameStop([tap], otherTaps = []) {
  if (!otherTaps.some(marksStop)) return false;
  const distanceM = computeDistanceM(tap, otherTaps[0]);
  const isTypedLate =
    Math.abs(otherTaps[0].passingTime - tap.passingTime) <= MAX_TYPING_MS &&
    !otherTaps.some(({ meaning }) => meaning === 'NOTE');
  return distanceM <= (isTypedLate ? MAX_TYPING_DISTANCE_M : MAX_SAME_STOP_DISTANCE_M);
}

/** A note that is only ever made at stops, such as the load, marks one unless it was cancelled. */
const isStopGroup = (taps, index, tapLists) =>
  taps.some(marksStop) ||
  (taps.some(({ isOnlyAtStops }) => isOnlyAtStops) &&
    taps.every(({ meaning }) => meaning === 'NOTE') &&
    !isAtSameStop(taps, tapLists[index - 1]) &&
    !isAtSameStop(taps, tapLists[index + 1]));

/** Returns { id, taps, noteTaps } per stop. A group of notes alone goes to the nearest stop. */
function assignTaps(tapLists) {
  const stops = [];
  const noteGroups = [];
  tapLists.forEach((allTaps, id) => {
    const taps = allTaps.filter(({ meaning }) => meaning !== 'NOT_STOP');
    if (isStopGroup(allTaps, id, tapLists)) stops.push({ id, taps, noteTaps: [] });
    else if (taps.length === allTaps.length) noteGroups.push({ id, taps });
    else noteGroups.push({ id, taps: taps.filter(({ isOnlyAtStops }) => !isOnlyAtStops) });
  });
  for (const { id, taps } of noteGroups.filter((group) => group.taps.length > 0)) {
    const nextIndex = findPartitionIndex(0, stops.length, (index) => stops[index].id < id);
    const neighbors = stops.slice(Math.max(0, nextIndex - 1), nextIndex + 1);
    minBy(neighbors, (stop) => computeDistanceM(stop.taps[0], taps[0]))?.noteTaps.push(...taps);
  }
  return stops;
}

function createTappedStop({ id, taps, noteTaps }, index) {
  const names = taps.filter(({ meaning }) => meaning === 'NAME').map(({ label }) => label);
  const manualName = names.find((name) => !startsInLowerCase(name)) ?? names[0] ?? null;
  const texts = [...taps, ...noteTaps].flatMap(({ label, descriptions }) => [
    label,
    ...descriptions,
  ]);
  const [{ lat, lon, accuracyM, isTapped, passingTime }] = taps;
  // A wait at the origin is no part of the first leg.
  const lastTime = taps.at(-1).passingTime;
  const isOriginWait = index === 0 && lastTime - passingTime > MAX_TYPING_MS;
  return createStop({
    id,
    lat,
    lon,
    accuracyM,
    positionSource: isTapped ? 'FIX' : 'MANUAL',
    passingTime: isOriginWait ? lastTime : passingTime,
    manualName,
    notes: uniq(texts)
      .filter((text) => text && text !== manualName)
      .join('; '),
  });
}

function limitStopText(stop, onTruncate) {
  const manualName = stop.manualName && truncateText(stop.manualName, MAX_STOP_NAME_LENGTH);
  // Notes hold more text, so a name that is too long is kept there in full.
  const fullNotes =
    manualName === stop.manualName
      ? stop.notes
      : [stop.manualName, stop.notes].filter(Boolean).join('; ');
  const notes = truncateText(fullNotes, MAX_NOTES_LENGTH);
  if (notes !== fullNotes) onTruncate?.();
  return { ...stop, manualName, notes };
}

/**
 * Returns the stops of `draft` in time order, excluded ones too. The id of a stop made of a tap
 * group is that group's index. `onTruncate` is called for each stop whose notes are cut.
 */
export function listStops({ exportedStops, tapGroups }, labels, onTruncate) {
  const labelsByKey = mapLabels(labels);
  const tapLists = tapGroups.map(({ taps }) => taps.map((tap) => classifyTap(tap, labelsByKey)));
  const stops = [...exportedStops, ...assignTaps(tapLists).map(createTappedStop)];
  return sortBy(stops, ['passingTime']).map((stop) => limitStopText(stop, onTruncate));
}

/** Returns the stops that importing `draft` stores. */
export function listIncludedStops(draft, labels) {
  const excludedIds = new Set(draft.excludedStopIds);
  return listStops(draft, labels).filter(({ id }) => !excludedIds.has(id));
}

/** Returns the first and the last stop name of `draft`, or [] unless it has two. */
export function listTerminusNames(draft, labels) {
  const names = compact(
    listStops(draft, labels).map((stop) => stop.manualName ?? stop.geocodedName)
  );
  return names.length > 1 ? [names[0], names.at(-1)] : [];
}
