// A tap is a located marker: { lat, lon, accuracyM, passingTime, isTapped, label, descriptions }.
// A tap group is the taps that a surveyor made at one spot: { taps, hasDwell }.
import { compact, sortBy } from 'es-toolkit';

import { computeDistanceM } from '../../../geo/sphere.js';
import { assignDwells } from '../../../route/assignDwells.js';
import { createStop } from '../../../route/routeRecord.js';
import { collapseWhitespace } from '../../../text/plainText.js';
import { findIndexAtTime } from '../../../track/waypoints.js';
import { parseDecimal } from '../../gpx/parseValues.js';

// Labels are compared in pairs within a group.
const MAX_TAP_COUNT = 50;
const MAX_GROUP_RADIUS_M = 35;
const MAX_WAIT_DRIFT_M = 80;
// Two quick taps may span a moving bus.
const MAX_QUICK_INTERVAL_MS = 5000;
const MAX_QUICK_DISTANCE_M = 70;
// Loggers can append the fix's accuracy, as in "Bus stop (4.0m)".
const ACCURACY_SUFFIX_PATTERN = / ?\(±?(\d+[.,]\d+|\d\d?) ?[mм]\)$/;

function createTap({ marker: { fix, fields }, passingTime, isTapped }) {
  const name = collapseWhitespace(fields.name ?? '').normalize();
  const [suffix = '', accuracyText] = ACCURACY_SUFFIX_PATTERN.exec(name) ?? [];
  return {
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: isTapped ? (fix.accuracyM ?? (parseDecimal(accuracyText) || null)) : null,
    passingTime,
    isTapped,
    label: name.slice(0, name.length - suffix.length),
    descriptions: compact([fields.desc?.trim(), fields.cmt?.trim()]),
  };
}

/** Returns whether the vehicle stayed at `firstTap` from `previousTap` until `tap`. */
function isSameWait(firstTap, previousTap, tap, waypoints) {
  if (computeDistanceM(firstTap, tap) > MAX_GROUP_RADIUS_M) return false;
  return waypoints
    .slice(...[previousTap, tap].map(({ passingTime }) => findIndexAtTime(waypoints, passingTime)))
    .every((waypoint, _, [first]) => computeDistanceM(first, waypoint) <= MAX_WAIT_DRIFT_M);
}

const isQuickTap = (firstTap, previousTap, tap) =>
  tap.passingTime - previousTap.passingTime <= MAX_QUICK_INTERVAL_MS &&
  computeDistanceM(firstTap, tap) <= MAX_QUICK_DISTANCE_M;

/** Returns, in time order, the tap groups of one ride's results of locateMarkers. */
export function groupMarkers(locatedMarkers, rawTrack) {
  const tapLists = [];
  for (const tap of sortBy(locatedMarkers.map(createTap), ['passingTime'])) {
    const taps = tapLists.at(-1);
    const isJoined = (isNear) => isNear(taps[0], taps.at(-1), tap, rawTrack.waypoints);
    if (taps?.length < MAX_TAP_COUNT && [isQuickTap, isSameWait].some(isJoined)) taps.push(tap);
    else tapLists.push([tap]);
  }
  const stops = assignDwells(
    tapLists.map(([{ lat, lon, passingTime }]) => createStop({ lat, lon, passingTime })),
    rawTrack
  );
  return tapLists.map((taps, index) => ({ taps, hasDwell: stops[index].arrivalTime !== null }));
}
