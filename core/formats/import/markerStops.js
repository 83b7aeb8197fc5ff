// Turns GPX markers into stops.
import { minBy, sortBy, uniq } from 'es-toolkit';

import { pickValidStopFields } from './pickValidFields.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { createStop } from '../../route/routeRecord.js';
import { collapseWhitespace } from '../../text/plainText.js';
import { parseDecimal, parseTime } from '../gpx/parseValues.js';

// Typing a name takes up to a minute at one position; two quick taps may span a moving bus.
const MERGE_LIMITS = [
  { intervalMs: 60000, distanceM: 35 },
  { intervalMs: 5000, distanceM: 70 },
];
// A label used at this many separate positions is a button ("Bus stop", "full"), not a stop's name.
const PRESET_POSITION_COUNT = 3;
const SEPARATE_POSITION_DISTANCE_M = 150;

const getLabel = ({ fields }) => collapseWhitespace(fields.name ?? '');

/** Returns the name fields of an exported stop. A name edited in another tool becomes manual. */
function restoreName({ fields, extensions: { nameSource, isNameNumbered } }) {
  const name = fields.name ?? '';
  if (!name.trim() || (nameSource === 'FALLBACK' && /^Stop \d+$/.test(name))) return {};
  if (nameSource !== 'GEOCODED') return { manualName: name };
  return pickValidStopFields({
    geocodedName: isNameNumbered ? name.replace(/ \(\d+\)$/, '') : name,
  });
}

/** Returns the stop that Stoptrace exported as `marker`. */
export function restoreStop(marker) {
  const { fix, fields, extensions } = marker;
  const [arrivalTime, departureTime] = [extensions.arrivalTime, extensions.departureTime].map(
    parseTime
  );
  return createStop({
    lat: fix.lat,
    lon: fix.lon,
    passingTime: fix.fixTimestamp,
    notes: fields.desc ?? '',
    ...(arrivalTime && arrivalTime <= departureTime && { arrivalTime, departureTime }),
    ...restoreName(marker),
    ...pickValidStopFields({
      accuracyM: parseDecimal(extensions.accuracyM),
      positionSource: extensions.positionSource,
      boardingCount: parseDecimal(extensions.boardingCount),
      alightingCount: parseDecimal(extensions.alightingCount),
      mappedStopName: fields.cmt,
    }),
  });
}

/** Returns a function that gives the number of separate positions at which a label is used. */
export function createLabelCounter(markers) {
  const positionsByLabel = new Map();
  for (const marker of markers) {
    const label = getLabel(marker).toLowerCase();
    const positions = positionsByLabel.get(label) ?? [];
    const isSeparate = (position) =>
      computeDistanceM(position, marker.fix) > SEPARATE_POSITION_DISTANCE_M;
    if (positions.length < PRESET_POSITION_COUNT && positions.every(isSeparate)) {
      positionsByLabel.set(label, [...positions, marker.fix]);
    }
  }
  return (label) => positionsByLabel.get(label.toLowerCase()).length;
}

function groupMarkers(markers) {
  const groups = [];
  for (const marker of sortBy(markers, ['passingTime'])) {
    const group = groups.at(-1);
    const isWithin = ({ intervalMs, distanceM }) =>
      marker.passingTime - group.at(-1).passingTime <= intervalMs &&
      computeDistanceM(group[0].fix, marker.fix) <= distanceM;
    if (group && MERGE_LIMITS.some(isWithin)) group.push(marker);
    else groups.push([marker]);
  }
  return groups;
}

const startsInLowerCase = (label) => label[0] !== label[0].toUpperCase();

function createGroupStop(group, countLabelPositions) {
  const labels = group.map(getLabel).filter(Boolean);
  // Keyboards capitalize a typed name, so a lower-case label is more likely a button's.
  const scoreLabel = (label) => countLabelPositions(label) + (startsInLowerCase(label) ? 1 : 0);
  const names = labels.filter((label) => scoreLabel(label) < PRESET_POSITION_COUNT);
  const manualName = minBy(names, scoreLabel) ?? null;
  const descriptions = group.flatMap(({ fields }) => [fields.desc?.trim(), fields.cmt?.trim()]);
  const [{ fix, passingTime }] = group;
  const isTapped = passingTime === fix.fixTimestamp;
  return createStop({
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: isTapped ? fix.accuracyM : null,
    positionSource: isTapped ? 'FIX' : 'MANUAL',
    passingTime,
    manualName,
    notes: uniq([...labels, ...descriptions])
      .filter((text) => text && text !== manualName)
      .join('; '),
  });
}

/**
 * Returns one stop per group of `markers` (each with a passingTime) made at one position within
 * seconds. The most specific label names the stop; the other texts become its notes.
 */
export const mergeMarkers = (markers, countLabelPositions) =>
  groupMarkers(markers).map((group) => createGroupStop(group, countLabelPositions));
