import { groupBy, maxBy, sumBy } from 'es-toolkit';

import { convertMeasurements, selectSatelliteFixes } from './normalizeFixes.js';
import { repairTimes } from './repairTimes.js';
import { splitAtPauses, splitRides } from './splitTrack.js';
import { MAX_WAYPOINT_COUNT } from '../../../limits.js';
import { buildTrack } from '../../../recording/buildTrack.js';
import { getOffsetsM } from '../../../track/waypoints.js';
import { checkLimit, FOREIGN_LIMITS } from '../../gpx/gpxLimits.js';

// Beside a real ride, a shorter one is a logger that was switched on for a moment.
const MIN_RIDE_DISTANCE_M = 200;

function listTimedFixes(segments) {
  const timedFixes = [];
  segments.forEach(({ fixes }, segmentIndex) => {
    for (const fix of fixes) {
      if (!fix?.fixTimestamp) continue;
      fix.segmentIndex = segmentIndex;
      timedFixes.push(fix);
    }
  });
  return timedFixes;
}

/** Returns { startTime, endTime, shiftMs } per clock that dated `fixes`, with its own times. */
const listClocks = (fixes) =>
  Object.values(groupBy(fixes, ({ shiftMs = 0 }) => shiftMs)).map((clockFixes) => {
    const [{ shiftMs = 0, fixTimestamp }] = clockFixes;
    const endTime = clockFixes.at(-1).fixTimestamp - shiftMs;
    return { startTime: fixTimestamp - shiftMs, endTime, shiftMs };
  });

async function createRide(fixes, { resolution, onProgress }) {
  const fixLists = splitAtPauses(fixes);
  const { rejectedFixCount, ...rawTrack } = await buildTrack(fixLists, resolution, onProgress);
  const segments = fixLists.map((segmentFixes) => ({
    startedAt: segmentFixes[0].fixTimestamp,
    endedAt: segmentFixes.at(-1).fixTimestamp,
  }));
  return {
    routeFields: { segments },
    tracks: { rawTrack, snappedTrack: null },
    clocks: listClocks(fixes),
    fixCount: fixes.length,
    rejectedFixCount,
  };
}

function findRideFault({ routeFields: { segments }, tracks: { rawTrack } }) {
  if (segments[0].startedAt === segments.at(-1).endedAt) return 'TRACK_WITH_EQUAL_TIMES';
  if (rawTrack.waypoints.length < 2) return 'TRACK_INACCURATE';
  return rawTrack.waypoints.length >= MAX_WAYPOINT_COUNT ? 'TRACK_TOO_LONG' : null;
}

function findTrackFault({ pointCount, firstTimeText }, positionedCount, timedCount) {
  if (pointCount < 2) return 'TRACK_TOO_SHORT';
  if (positionedCount < 2) return 'TRACK_WITHOUT_POSITIONS';
  if (timedCount === 0 && firstTimeText) return 'TRACK_WITH_UNREADABLE_TIMES';
  return timedCount < 2 ? 'TRACK_WITHOUT_TIMES' : null;
}

function selectRides(rides) {
  const longRides = rides.filter(
    ({ tracks }) => getOffsetsM(tracks.rawTrack.waypoints).at(-1) >= MIN_RIDE_DISTANCE_M
  );
  return longRides.length > 0 ? longRides : [maxBy(rides, ({ fixCount }) => fixCount)];
}

/**
 * Passes another tool's `gpxTrack` through the recorder's filter, dwell detection and thinning.
 * Returns { routeFields, tracks, clocks } per usable ride in it, and reports what it drops to
 * `options.countOmission(reason, count)`. It changes the fixes of `gpxTrack`.
 */
export async function convertTrack(gpxTrack, options) {
  const { countOmission } = options;
  const positionedCount = sumBy(gpxTrack.segments, ({ fixes }) => fixes.filter(Boolean).length);
  const timedFixes = listTimedFixes(gpxTrack.segments);
  const trackFault = findTrackFault(gpxTrack, positionedCount, timedFixes.length);
  if (trackFault) {
    countOmission(trackFault, 1);
    return [];
  }

  const fixes = repairTimes(selectSatelliteFixes(timedFixes));
  convertMeasurements(fixes, gpxTrack.creator);
  const fixLists = splitRides(fixes);
  checkLimit(FOREIGN_LIMITS, 'trackCount', fixLists.length);
  const allRides = [];
  for (const rideFixes of fixLists) allRides.push(await createRide(rideFixes, options));
  const selectedRides = selectRides(allRides);
  const rides = selectedRides.filter((ride) => {
    const fault = findRideFault(ride);
    if (fault) countOmission(fault, 1);
    return !fault;
  });
  if (rides.length === 0) return [];

  const rejectedCount = sumBy(rides, ({ rejectedFixCount }) => rejectedFixCount);
  countOmission('POINT_WITHOUT_POSITION', gpxTrack.pointCount - positionedCount);
  countOmission('POINT_WITHOUT_TIME', positionedCount - timedFixes.length);
  countOmission('POINT_ISOLATED', fixes.length - sumBy(selectedRides, ({ fixCount }) => fixCount));
  countOmission('POINT_REJECTED', timedFixes.length - fixes.length + rejectedCount);
  return rides;
}
