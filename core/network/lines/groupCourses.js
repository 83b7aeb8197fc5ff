// A course is the runs of one line and direction that follow one path:
// { members: [{ run, anchors }], outline, range, pathParts }. Its offsets are those of its first
// member, so they are negative where another run extends the path at its start.
import { median, sortBy } from 'es-toolkit';

import { createPathPart, extendCourse } from './extendCourse.js';
import { memoizeWeakly } from '../../memoizeWeakly.js';
import { comparePaths } from '../comparePaths.js';

// Bounds the comparisons per run when unrelated routes share a name.
const MAX_CANDIDATE_COUNT = 10;
// The reference is chosen among the oldest runs, so that each new run does not replace it.
const REFERENCE_RUN_COUNT = 15;

const NO_ANCHORS = [];

const getComparisonCache = memoizeWeakly(() => new WeakMap());

/** Returns `runs` with the most typical first: snapped, without gaps, and of median length. */
function rankRuns(runs) {
  const oldestRuns = runs.slice(0, REFERENCE_RUN_COUNT);
  const medianDistanceM = median(oldestRuns.map(({ route }) => route.distanceM));
  const criteria = [
    ({ outline }) => outline.length === 0,
    ({ route }) => route.snappedTrackId === null,
    ({ outline }) => outline.filter(({ followsGap }) => followsGap).length,
    (run) => !oldestRuns.includes(run),
    ({ route }) => Math.abs(route.distanceM - medianDistanceM),
    ({ route }) => route.distanceM,
  ];
  const entries = runs.map((run) => [...criteria.map((getValue) => getValue(run)), run]);
  return sortBy(entries, [...criteria.keys()]).map((entry) => entry.at(-1));
}

const createCourse = (run) => ({
  members: [{ run, anchors: NO_ANCHORS }],
  outline: run.outline,
  range: run.range,
  pathParts: [createPathPart(run)],
});

/** Returns the result of comparePaths for two runs or courses. */
export function compareCourses({ outline, range }, reference) {
  // A route has no outline while its tracks are downloading, which is no reason to flag it.
  if (outline.length === 0 || reference.outline.length === 0) {
    return { relation: 'SAME', anchors: NO_ANCHORS };
  }
  const comparisons = getComparisonCache(outline);
  const rangeKey = `${range} ${reference.range}`;
  if (comparisons.get(reference.outline)?.rangeKey !== rangeKey) {
    const options = { range, referenceRange: reference.range };
    comparisons.set(reference.outline, {
      rangeKey,
      ...comparePaths(outline, reference.outline, options),
    });
  }
  return comparisons.get(reference.outline);
}

function* joinCourse(courses, run) {
  for (const course of courses.slice(0, MAX_CANDIDATE_COUNT)) {
    yield;
    const { relation, anchors } = compareCourses(run, course);
    if (relation !== 'SAME') continue;
    course.members.push({ run, anchors });
    extendCourse(course, run, anchors);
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
