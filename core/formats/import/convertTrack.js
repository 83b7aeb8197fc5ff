import { sumBy } from 'es-toolkit';

import { MAX_WAYPOINT_COUNT } from '../../limits.js';
import { buildTrack } from '../../recording/buildTrack.js';
import { DAY_MS } from '../../units.js';

// Segments are stored in the route record, whose size is limited by the store and by sync.
export const MAX_SEGMENT_COUNT = 1000;
// A fix dated this far from the rest of its segment comes from a receiver without a valid date.
const MAX_TIME_SPREAD_MS = 30 * DAY_MS;

const countFixes = (fixLists) => sumBy(fixLists, (fixes) => fixes.length);

function selectTimedFixes(fixes) {
  const timedFixes = fixes
    .filter((fix) => fix.fixTimestamp !== null)
    .sort((first, second) => first.fixTimestamp - second.fixTimestamp);
  const medianTime = timedFixes[timedFixes.length >> 1]?.fixTimestamp;
  return timedFixes.filter((fix) => Math.abs(fix.fixTimestamp - medianTime) < MAX_TIME_SPREAD_MS);
}

/** Returns the non-empty lists in time order, without the fixes that overlap an earlier list. */
function orderFixLists(fixLists) {
  let endTime = -Infinity;
  return fixLists
    .filter((fixes) => fixes.length > 0)
    .sort((first, second) => first[0].fixTimestamp - second[0].fixTimestamp)
    .map((fixes) => {
      const laterFixes = fixes.filter((fix) => fix.fixTimestamp > endTime);
      endTime = Math.max(endTime, fixes.at(-1).fixTimestamp);
      return laterFixes;
    })
    .filter((fixes) => fixes.length > 0);
}

/** Some loggers start a segment at every fix. Such breaks are not pauses, so they are removed. */
function joinFragments(fixLists) {
  const isFragmented =
    fixLists.length > MAX_SEGMENT_COUNT || countFixes(fixLists) < 2 * fixLists.length;
  return isFragmented ? [fixLists.flat()] : fixLists;
}

function findSkipReason({ pointCount, positionedCount, timedCount, segments, waypointCount }) {
  if (pointCount < 2) return 'TRACK_TOO_SHORT';
  if (positionedCount < 2) return 'TRACK_WITHOUT_POSITIONS';
  if (timedCount < 2) return 'TRACK_WITHOUT_TIMES';
  if (segments[0].startedAt === segments.at(-1).endedAt) return 'TRACK_WITH_EQUAL_TIMES';
  if (waypointCount < 2) return 'TRACK_INACCURATE';
  return waypointCount >= MAX_WAYPOINT_COUNT ? 'TRACK_TOO_LONG' : null;
}

/**
 * Passes another tool's `gpxTrack` through the recorder's filter, dwell detection and thinning.
 * Returns { routeFields, tracks }, or null if it is unusable. Reports what it drops to
 * `countOmission(reason, count)`.
 */
export async function convertTrack(gpxTrack, { resolution, countOmission, onProgress }) {
  const allLists = gpxTrack.segments.map(({ fixes }) => fixes);
  const positionedLists = allLists.map((fixes) => fixes.filter(Boolean));
  const timedLists = positionedLists.map(selectTimedFixes);
  const fixLists = joinFragments(orderFixLists(timedLists));
  const segments = fixLists.map((fixes) => ({
    startedAt: fixes[0].fixTimestamp,
    endedAt: fixes.at(-1).fixTimestamp,
  }));
  const { waypoints, dwells, rejectedFixCount } = await buildTrack(
    fixLists,
    resolution,
    onProgress
  );

  const [pointCount, positionedCount, timedCount] = [allLists, positionedLists, timedLists].map(
    countFixes
  );
  const waypointCount = waypoints.length;
  const reason = findSkipReason({
    pointCount,
    positionedCount,
    timedCount,
    segments,
    waypointCount,
  });
  if (reason) {
    countOmission(reason, 1);
    return null;
  }
  countOmission('POINT_WITHOUT_POSITION', pointCount - positionedCount);
  countOmission('POINT_WITHOUT_TIME', positionedCount - timedCount);
  countOmission('POINT_REJECTED', timedCount - countFixes(fixLists) + rejectedFixCount);
  return {
    routeFields: { segments },
    tracks: { rawTrack: { waypoints, dwells }, snappedTrack: null },
  };
}
