import { MAX_NOTES_LENGTH, MAX_STOP_COUNT } from '../../limits.js';
import { formatCount } from '../../text/formatQuantity.js';

// Maps a reason to [noun, qualifier].
const OMISSION_TEXTS = {
  TRACK_TOO_SHORT: ['track', 'with too few points'],
  TRACK_WITHOUT_POSITIONS: ['track', 'with no valid positions'],
  TRACK_WITHOUT_TIMES: ['track', 'with no times'],
  TRACK_WITH_UNREADABLE_TIMES: ['track', 'with times that cannot be read'],
  TRACK_WITH_EQUAL_TIMES: ['track', 'with too few points at different times'],
  TRACK_INACCURATE: ['track', 'with too few accurate points'],
  TRACK_TOO_LONG: ['track', 'with too many points for one route'],
  PLANNED_ROUTE: ['planned route', 'with no recorded track'],
  POINT_WITHOUT_POSITION: ['point', 'with no valid position'],
  POINT_WITHOUT_TIME: ['point', 'with no valid time'],
  POINT_ISOLATED: ['point', 'dated over an hour from any ride'],
  POINT_REJECTED: ['point', 'with poor accuracy, a wrong time or an impossible jump'],
  MARKER_WITHOUT_POSITION: ['waypoint', 'with no valid position'],
  MARKER_OFF_PATH: ['waypoint', 'far from the path'],
  MARKER_AFTER_END: ['waypoint', 'on the missing part of a file'],
  STOP_OVER_LIMIT: ['waypoint', `over the limit of ${MAX_STOP_COUNT} stops a route`],
  NOTES_TRUNCATED: ['note', `cut to ${MAX_NOTES_LENGTH} characters`],
  CHARACTER_UNDECODABLE: ['letter', 'that cannot be read unless the file is saved as UTF-8'],
};

/** Returns `omissionCounts`, and `countOmission(reason, count)`, which adds to it. */
export function createOmissionCounter() {
  const omissionCounts = {};
  function countOmission(reason, count) {
    if (count > 0) omissionCounts[reason] = (omissionCounts[reason] ?? 0) + count;
  }
  return { omissionCounts, countOmission };
}

/** Returns one phrase per reason in `omissionCounts`, such as "2 tracks with no times". */
export const describeOmissions = (omissionCounts) =>
  Object.entries(OMISSION_TEXTS)
    .filter(([reason]) => omissionCounts[reason])
    .map(
      ([reason, [noun, qualifier]]) => `${formatCount(omissionCounts[reason], noun)} ${qualifier}`
    );
