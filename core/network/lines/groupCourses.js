// A course is the runs of one line and direction that follow one path:
// { members: [{ run, anchors }], outline, range, pathParts }. Its offsets are those of its first
// member, so they are negative where another run extends the path at its start.
import { median, sortBy } from 'es-toolkit';

import { comparePaths, convertOffset } from '../comparePaths.js';

// Bounds the comparisons per run when unrelated routes share a name.
const MAX_CANDIDATE_COUNT = 10;
// A stop this near the end of the path is on it, within GPS error and the length of a terminus.
const MIN_EXTENSION_M = 50;

/** Returns `runs` with the most typical first: snapped, without gaps, and of median length. */
function rankRuns(runs) {
  const medianDistanceM = median(runs.map(({ route }) => route.distanceM));
  return sortBy(runs, [
    ({ outline }) => outline.length === 0,
    ({ route }) => route.snappedTrackId === null,
    ({ outline }) => outline.filter(({ followsGap }) => followsGap).length,
    ({ route }) => Math.abs(route.distanceM - medianDistanceM),
    ({ route }) => route.distanceM,
  ]);
}

const createCourse = (run) => ({
  members: [{ run, anchors: [] }],
  outline: run.outline,
  range: run.range,
  pathParts: [{ route: run.route, startOffsetM: 0, endOffsetM: Infinity }],
});

/** Extends the path of `course` with the parts of `run` that lead to stops beyond its ends. */
function extendPath(course, run, anchors) {
  if (run.visits.length === 0 || anchors.length === 0) return;
  const [firstOffsetM, lastOffsetM] = [0, -1].map((index) => run.visits.at(index).stop.offsetM);
  const [startShiftM, endShiftM] = [0, -1].map(
    (index) => anchors.at(index).column - anchors.at(index).row
  );
  const startOffsetM = course.outline[0].offsetM - startShiftM;
  const endOffsetM = course.outline.at(-1).offsetM - endShiftM;
  const shiftPoints = (points, shiftM, { segmentIndex }) =>
    points.map((point) => ({ ...point, offsetM: point.offsetM + shiftM, segmentIndex }));

  if (firstOffsetM < startOffsetM - MIN_EXTENSION_M) {
    const points = run.outline.filter(({ offsetM }) => offsetM < startOffsetM);
    course.outline = [...shiftPoints(points, startShiftM, course.outline[0]), ...course.outline];
    course.pathParts.unshift({ route: run.route, startOffsetM: 0, endOffsetM: startOffsetM });
    course.range = [convertOffset(anchors, firstOffsetM), course.range[1]];
  }
  if (lastOffsetM > endOffsetM + MIN_EXTENSION_M) {
    const points = run.outline.filter(({ offsetM }) => offsetM > endOffsetM);
    course.outline = [...course.outline, ...shiftPoints(points, endShiftM, course.outline.at(-1))];
    course.pathParts.push({ route: run.route, startOffsetM: endOffsetM, endOffsetM: Infinity });
    course.range = [course.range[0], convertOffset(anchors, lastOffsetM)];
  }
}

/** Returns the result of comparePaths for two runs or courses. */
export function compareCourses({ outline, range }, reference) {
  // A route has no outline while its tracks are downloading, which is no reason to flag it.
  if (outline.length === 0 || reference.outline.length === 0) {
    return { relation: 'SAME', anchors: [] };
  }
  return comparePaths(outline, reference.outline, { range, referenceRange: reference.range });
}

function* joinCourse(courses, run) {
  for (const course of courses.slice(0, MAX_CANDIDATE_COUNT)) {
    yield;
    const { relation, anchors } = compareCourses(run, course);
    if (relation !== 'SAME') continue;
    course.members.push({ run, anchors });
    extendPath(course, run, anchors);
    return;
  }
  courses.unshift(createCourse(run));
}

function* addRuns(courses, runs) {
  for (const run of runs) {
    yield* joinCourse(courses, run);
    courses.sort((first, second) => second.members.length - first.members.length);
  }
  return courses;
}

/** Returns the courses of `runs`, which are in time order, the largest first. */
export function* groupCourses(runs) {
  const rankedRuns = rankRuns(runs);
  const courses = yield* addRuns([], rankedRuns);
  if (courses.length <= 1) return courses;
  // The largest course may have started, or grown, only after some of the others were compared.
  const joinedRuns = new Set(courses[0].members.map(({ run }) => run));
  const otherRuns = rankedRuns.filter((run) => !joinedRuns.has(run));
  return yield* addRuns([courses[0]], otherRuns);
}
