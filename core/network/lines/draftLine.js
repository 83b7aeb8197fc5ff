// A draft is what a line's own runs and records determine, before its slots join other lines'.
import { groupBy, partition, sortBy } from 'es-toolkit';

import { alignVisits } from './alignVisits.js';
import { compareCourses, groupCourses } from './groupCourses.js';
import { compareRuns } from './summarizeRun.js';
import { LINE_FIELDS } from '../../records/networkRecords.js';
import { OPPOSITE_DIRECTIONS } from '../../route/returnTrip.js';
import { combineRecords } from '../recordGroups.js';

const hasSameItems = (first, second) =>
  first.length === second.length && first.every((item, index) => item === second[index]);

function* createCourses(runs) {
  const courses = [];
  for (const course of yield* groupCourses(runs)) {
    const courseRuns = course.members.map(({ run }) => run).sort(compareRuns);
    courses.push({ ...course, runs: courseRuns, slots: yield* alignVisits(course) });
  }
  return courses;
}

/** A run that is left out still visits shared stops, but no longer helps to locate them. */
const excludeRun = (run) => ({
  ...run,
  visits: run.visits.map((visit) => ({ ...visit, isExcluded: true })),
});

/** Returns the course with most runs. In a tie, one that repeats the opposite direction loses. */
function selectMainCourse(courses, oppositeCourse, isBranch) {
  if (courses.length === 1) return courses[0];
  const repeatsOpposite = (course) =>
    oppositeCourse !== undefined && compareCourses(course, oppositeCourse).relation === 'SAME';
  const [first, second] = sortBy(courses, [
    isBranch,
    ({ runs }) => -runs.length,
    ({ slots }) => slots.length === 0,
    ({ runs }) => runs[0].route.startedAt,
  ]);
  const isTie = first.runs.length === second.runs.length && isBranch(first) === isBranch(second);
  return isTie && repeatsOpposite(first) && !repeatsOpposite(second) ? second : first;
}

/**
 * Returns { runs, records, fields, groups, courses } for the time-ordered `runs` of one line. Each
 * course has a `role`: MAIN, BRANCH, EXCLUDED, or the flag OPPOSITE or OTHER_ROADS. A direction
 * whose runs are those of `previousDraft` keeps its slots.
 */
export function* draftLine(runs, records, previousDraft) {
  const fields = combineRecords(LINE_FIELDS, records);
  const hasOverride = (override) => (run) => fields.runOverrides[run.route.id] === override;
  const isBranch = (course) => course.runs.some(hasOverride('BRANCH'));
  const [excludedRuns, includedRuns] = partition(runs, hasOverride('EXCLUDED'));

  const groups = new Map();
  function* addGroup(key, groupRuns, prepareRuns = () => groupRuns) {
    const previousGroup = previousDraft?.groups.get(key);
    const isUnchanged = previousGroup && hasSameItems(previousGroup.runs, groupRuns);
    const groupCourses = isUnchanged ? previousGroup.courses : yield* createCourses(prepareRuns());
    groups.set(key, { runs: groupRuns, courses: groupCourses });
  }

  const courses = [];
  for (const entry of Object.entries(groupBy(includedRuns, (run) => run.direction))) {
    yield* addGroup(...entry);
  }
  for (const [direction, group] of groups) {
    const oppositeCourse = groups.get(OPPOSITE_DIRECTIONS[direction])?.courses[0];
    const mainCourse = selectMainCourse(group.courses, oppositeCourse, isBranch);
    const findRole = (course) => {
      if (course === mainCourse) return 'MAIN';
      if (isBranch(course)) return 'BRANCH';
      const { relation } = compareCourses(course, mainCourse);
      return relation === 'OPPOSITE' ? relation : 'OTHER_ROADS';
    };
    for (const course of group.courses) {
      courses.push({ ...course, role: findRole(course) });
      yield;
    }
  }
  for (const run of excludedRuns) {
    yield* addGroup(run.route.id, [run], () => [excludeRun(run)]);
    courses.push({ ...groups.get(run.route.id).courses[0], role: 'EXCLUDED' });
  }
  return { runs, records, fields, groups, courses };
}
