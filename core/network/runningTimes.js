import { median, sum, sumBy } from 'es-toolkit';

import { getLocalDate } from '../text/formatTime.js';
import { MINUTE_MS } from '../units.js';

const DAY_TYPES = ['WEEKDAY', 'SATURDAY', 'SUNDAY'];
const WEEKEND_DAY_TYPES = { 0: 'SUNDAY', 6: 'SATURDAY' };

// Times are truncated as they are displayed, so that a table's columns agree.
const measureIntervalS = (startTime, endTime) =>
  Math.max(0, Math.floor(endTime / 1000) - Math.floor(startTime / 1000));

/** Returns the kind of day of a local date, as getLocalDate gives it. */
export const getDayType = (date) => WEEKEND_DAY_TYPES[new Date(date).getUTCDay()] ?? 'WEEKDAY';

/** Returns { dayType, minute }: the local kind of day and minute at which a timed run departs. */
export function getRunStart({ route, visits }) {
  const time = visits.find(Boolean)?.departureTime ?? route.startedAt;
  const date = getLocalDate(time, route.utcOffsetMinutes);
  return {
    dayType: getDayType(date),
    minute: Math.floor((time - date) / MINUTE_MS) + route.utcOffsetMinutes,
  };
}

/** Returns the runs that start on `dayTypes` in [startMinute, endMinute), which can span midnight. */
export function filterRuns(runs, { dayTypes = DAY_TYPES, startMinute = 0, endMinute = Infinity }) {
  return runs.filter((run) => {
    const { dayType, minute } = getRunStart(run);
    const [isAfterStart, isBeforeEnd] = [minute >= startMinute, minute < endMinute];
    const isInRange =
      startMinute < endMinute ? isAfterStart && isBeforeEnd : isAfterStart || isBeforeEnd;
    return isInRange && dayTypes.includes(dayType);
  });
}

function timeRun({ route, visits }) {
  const firstVisit = visits.find(Boolean);
  const lastVisit = visits.findLast(Boolean);
  const getTime = (visit) =>
    visit === lastVisit && visit !== firstVisit ? visit.arrivalTime : visit.departureTime;
  const containsPause = (startTime, endTime) =>
    route.segments.some(
      ({ startedAt }, index) =>
        startedAt > startTime && route.segments[index - 1]?.endedAt < endTime
    );
  const measureS = (from, to) =>
    from && to && from !== to && !containsPause(getTime(from), getTime(to))
      ? measureIntervalS(getTime(from), getTime(to))
      : null;

  const hasCounts = visits.some((visit) => (visit?.boardingCount ?? visit?.alightingCount) != null);
  let load = 0;
  const cells = visits.map((visit, index) => {
    if (!visit) return { visit, legS: null, elapsedS: null, waitS: null, load: null };
    load = Math.max(0, load + visit.boardingCount - visit.alightingCount);
    return {
      visit,
      legS: measureS(visits[index - 1], visit),
      elapsedS: measureIntervalS(getTime(firstVisit), getTime(visit)),
      waitS: measureIntervalS(visit.arrivalTime, visit.departureTime),
      load: hasCounts ? load : null,
    };
  });
  return { route, cells, totalS: measureS(visits[0], visits.at(-1)) };
}

function summarizeValues(values) {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return { typical: null, min: null, max: null };
  const [min, max] = [Math.min(...knownValues), Math.max(...knownValues)];
  return { typical: Math.round(median(knownValues)), min, max };
}

/** Scales `legsS` to add up to `totalS`. Each stays within its one of `ranges`, if that is possible. */
function scaleLegs(legsS, ranges, totalS) {
  const legs = legsS.map((legS, index) => ({ ...ranges[index], legS }));
  const sumLegsS = (summedLegs) => sumBy(summedLegs, ({ legS }) => legS);
  let freeLegs = legs;
  while (sumLegsS(freeLegs) > 0) {
    const scale = 1 + (totalS - sumLegsS(legs)) / sumLegsS(freeLegs);
    const getLimitS = ({ min, max }) => (scale > 1 ? (max ?? Infinity) : (min ?? 0));
    const applyLimit = scale > 1 ? Math.min : Math.max;
    for (const leg of freeLegs) leg.legS = applyLimit(leg.legS * scale, getLimitS(leg));
    if (Math.round(sumLegsS(legs)) === totalS) return legs.map(({ legS }) => legS);
    freeLegs = freeLegs.filter((leg) => leg.legS !== getLimitS(leg));
  }
  const scale = totalS / (sum(legsS) || 1);
  return legsS.map((legS) => legS * scale);
}

/**
 * Returns the typical time from the first stop to each, or nulls if no run times any leg. A leg
 * that no run times gets its share by length; then all are scaled to add up to `totalS`.
 */
function computeTypicalElapsedS(legs, legLengthsM, totalS) {
  const medianLegsS = legs.map(({ typical }) => typical);
  const sumLegs = (values, isTimed) =>
    sum(values.filter((_, index) => (medianLegsS[index] !== null) === isTimed));
  const timedS = sumLegs(medianLegsS, true);
  if (timedS === 0 && totalS === null) return [0, ...medianLegsS.map(() => null)];
  const paceSPerM =
    totalS > timedS
      ? (totalS - timedS) / sumLegs(legLengthsM, false)
      : timedS / (sumLegs(legLengthsM, true) || 1);
  const legsS = medianLegsS.map((legS, index) => legS ?? paceSPerM * legLengthsM[index]);
  const scaledLegsS = totalS === null ? legsS : scaleLegs(legsS, legs, totalS);
  let elapsedS = 0;
  return [0, ...scaledLegsS.map((legS) => Math.round((elapsedS += legS)))];
}

/**
 * Returns the running times of `runs`, each { route, visits }, at the listPatternStops `stops`.
 * A leg is departure to departure, and to arrival at a run's last stop. An unknown value is null.
 */
export function computeRunningTimes(runs, stops) {
  const timedRuns = runs.map(timeRun);
  const summarizeCells = (field) =>
    stops.map((_, index) => summarizeValues(timedRuns.map(({ cells }) => cells[index][field])));
  const [legs, waits, loads] = ['legS', 'waitS', 'load'].map(summarizeCells);
  const total = summarizeValues(timedRuns.map(({ totalS }) => totalS));
  const elapsedS = computeTypicalElapsedS(
    legs.slice(1),
    stops.slice(1).map(({ offsetM }, index) => Math.max(1, offsetM - stops[index].offsetM)),
    total.typical
  );
  return {
    stops: stops.map((_, index) => ({
      visitCount: runs.filter(({ visits }) => visits[index]).length,
      stoppedCount: runs.filter(({ visits }) => visits[index]?.hasStopped).length,
      typicalLegS: legs[index].typical === null ? null : elapsedS[index] - elapsedS[index - 1],
      minLegS: legs[index].min,
      maxLegS: legs[index].max,
      typicalElapsedS: elapsedS[index],
      typicalWaitS: waits[index].typical,
      minWaitS: waits[index].min,
      maxWaitS: waits[index].max,
      typicalLoad: loads[index].typical,
      minLoad: loads[index].min,
      maxLoad: loads[index].max,
    })),
    runs: timedRuns,
    typicalTotalS: total.typical ?? (stops.length > 1 ? elapsedS.at(-1) : null),
    minTotalS: total.min,
    maxTotalS: total.max,
    completeRunCount: timedRuns.filter(({ totalS }) => totalS !== null).length,
  };
}
