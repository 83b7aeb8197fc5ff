import { atom } from 'jotai/vanilla';

/**
 * The progress of the unfinished route, or null if there is none:
 * - routeId.
 * - lastFix: { lat, lon, recordedAt, accuracyM, speedMps, headingDeg }, or null.
 * - distanceM.
 * - displayWaypoints: the path, simplified to a bounded number of waypoints.
 * - outages: [{ startTime, endTime }].
 * - writeError: the error of the last write if it failed, else null.
 * - isWaypointLimitReached.
 */
export const liveRecordingAtom = atom(null);
