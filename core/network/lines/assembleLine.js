import { pull, sortBy } from 'es-toolkit';

import { compareRuns, MIN_REVISIT_DISTANCE_M } from './summarizeRun.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { collapseWhitespace } from '../../text/plainText.js';
import { estimatePosition } from '../estimatePosition.js';
import { findMostFrequent } from '../findMostFrequent.js';
import { locateOnOutline } from '../outlinePasses.js';
import { deriveFreeId, isCorrection } from '../recordGroups.js';

const DIRECTION_ORDER = ['INBOUND', 'OUTBOUND', 'LOOP', 'AM', 'PM'];
const STATUSES = { MAIN: 'COUNTED', BRANCH: 'COUNTED', EXCLUDED: 'EXCLUDED' };

/** Returns the keys of a LINE record's removedStops that stand for `stop`; the first is current. */
export const listRemovalKeys = (direction, stop) =>
  [stop, ...stop.records].map(({ id }) => `${direction}:${id}`);

/** A false stop that was removed and then merged into a true one does not take that with it. */
function isStopRemoved(removedStops, direction, stop) {
  const records = stop.records.filter(({ mergedIntoId }) => mergedIntoId === null);
  return listRemovalKeys(direction, { id: stop.id, records }).some((key) => removedStops[key]);
}

/** Appends `call` at `stop` to `calls`, or joins it with the previous one there on the same pass. */
function addCall(calls, call, stop) {
  const previousCall = calls.findLast(({ stopId }) => stopId === stop.id);
  const gapM = call.offsetM - previousCall?.offsetM;
  const joinVisits = () => [...previousCall.visits, ...call.visits];
  if (gapM < MIN_REVISIT_DISTANCE_M) {
    previousCall.visits = joinVisits();
    return;
  }
  calls.push(call);
  if (!previousCall || !stop.records.some(isCorrection)) return;

  // The way between two stops that a user merged is no detour, however long it is.
  const locateCall = ({ visits }) => estimatePosition(visits);
  const detourM = gapM - computeDistanceM(locateCall(previousCall), locateCall(call));
  if (detourM >= MIN_REVISIT_DISTANCE_M) return;
  const [nearCall, farCall] = sortBy(
    [previousCall, call],
    [(candidate) => computeDistanceM(stop, locateCall(candidate))]
  );
  nearCall.visits = joinVisits();
  pull(calls, [farCall]);
}

/** Returns { stopId, offsetM, headingDeg, visits } for each call of `course` at a shared stop. */
function listCalls({ slots, outline }, { stopsById, assignmentsBySlot }) {
  const calls = [];
  for (const slot of slots) {
    const slotCalls = assignmentsBySlot.get(slot).map(({ stopId, visits }) => {
      const offsetM =
        visits === slot.visits
          ? slot.offsetM
          : locateOnOutline(outline, estimatePosition(visits), slot.offsetM);
      return { stopId, offsetM, headingDeg: slot.headingDeg, visits };
    });
    for (const call of slotCalls.sort((first, second) => first.offsetM - second.offsetM)) {
      addCall(calls, call, stopsById.get(call.stopId));
    }
  }
  return calls;
}

/** Returns the path and stops of `course`, with offsets that start at 0. */
function createItinerary(course, { removedStops }, grouping) {
  const { direction } = course.runs[0];
  const startOffsetM = course.outline[0]?.offsetM ?? 0;
  const shiftItems = (items) =>
    startOffsetM === 0
      ? items
      : items.map((item) => ({ ...item, offsetM: item.offsetM - startOffsetM }));
  const calls = shiftItems(listCalls(course, grouping));
  const removedStopIds = [...new Set(calls.map(({ stopId }) => stopId))].filter((stopId) =>
    isStopRemoved(removedStops, direction, grouping.stopsById.get(stopId))
  );
  const outline = shiftItems(course.outline);
  return {
    direction,
    outline,
    pathParts: course.pathParts,
    distanceM: Math.round(outline.at(-1)?.offsetM ?? course.runs[0].route.distanceM),
    stops: calls.filter(({ stopId }) => !removedStopIds.includes(stopId)),
    removedStopIds,
    calls,
  };
}

/** Unlike its id, the start of `route` survives a restore and the deletion of its account. */
export function deriveBranchId({ lineId, direction }, route, otherPatterns) {
  const isTaken = (id) => otherPatterns.some((pattern) => pattern.id === id);
  return deriveFreeId(`${lineId}-${direction}-`, route.startedAt, isTaken);
}

function getPatternId(lineId, { role, runs }, { runOverrides }, otherPatterns) {
  const [{ direction }] = runs;
  if (role !== 'BRANCH') return role === 'MAIN' ? `${lineId}-${direction}` : null;
  const { route } = runs.find((run) => runOverrides[run.route.id] === 'BRANCH');
  return deriveBranchId({ lineId, direction }, route, otherPatterns);
}

/** Returns the line of `draft`, now that `grouping`, a stop grouper, has assigned its slots. */
export function assembleLine(lineId, draft, grouping) {
  const { fields, records } = draft;
  const patterns = [];
  const runs = [];
  for (const course of draft.courses) {
    const { calls, ...itinerary } = createItinerary(course, fields, grouping);
    const patternId = getPatternId(lineId, course, fields, patterns);
    const stopIdsByVisitKey = new Map();
    for (const { stopId, visits } of calls) {
      for (const { key } of visits) stopIdsByVisitKey.set(key, stopId);
    }
    const courseRuns = course.runs.map(({ route, direction }) => ({
      route,
      lineId,
      direction,
      patternId,
      status: STATUSES[course.role] ?? 'FLAGGED',
      flag: course.role in STATUSES ? null : course.role,
      override: fields.runOverrides[route.id] ?? null,
      itinerary,
      stopIdsByVisitKey,
    }));
    runs.push(...courseRuns);
    const isBranch = course.role === 'BRANCH';
    if (patternId) {
      patterns.push({ ...itinerary, id: patternId, lineId, isBranch, runs: courseRuns });
    }
  }
  const [{ lineKey, route }] = draft.runs;
  return {
    id: lineId,
    key: lineKey,
    // The first spelling wins a tie, so one new run does not rename the line.
    name: collapseWhitespace(findMostFrequent(draft.runs.map((run) => run.route.name).reverse())),
    serviceType: route.serviceType,
    patterns: sortBy(patterns, [({ direction }) => DIRECTION_ORDER.indexOf(direction), 'isBranch']),
    runs: runs.sort(compareRuns),
    fields,
    records,
  };
}
