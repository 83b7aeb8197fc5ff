// A trip is { id, serviceDays, calls }, with a call { arrivalS, departureS, isMeasured } at every
// stop of its pattern. Its times count from the local midnight before it departs.
import { difference, intersection, memoize, sortBy, union } from 'es-toolkit';

import { DAY_MINUTES, formatMinute, listDepartureMinutes } from './departures.js';
import { getSchedules } from './serviceForm.js';
import { DAYS_BY_TYPE, WEEKDAYS } from '../../records/serviceDays.js';
import { computeRunningTimes, getDayType, getRunStart } from '../runningTimes.js';

const DAY_S = 60 * DAY_MINUTES;
// Only used where no run times any leg of a pattern.
const DEFAULT_SPEED_MPS = 5;
// Runs count as equally near a departure within this much of the nearest one.
const NEAR_RUN_MARGIN_MINUTES = 60;

/** Returns { elapsedS, waitS } at each of `stops`, typical of `runs`. */
function computeProfile(runs, stops) {
  return computeRunningTimes(runs, stops).stops.map(({ typicalElapsedS, typicalWaitS }, index) => ({
    elapsedS: typicalElapsedS ?? (stops[index].offsetM - stops[0].offsetM) / DEFAULT_SPEED_MPS,
    waitS: typicalWaitS ?? 0,
  }));
}

/** Rounds the times, keeps them from decreasing, and drops the layover at both ends. */
function orderCalls(calls) {
  let latestS = -Infinity;
  const advanceTo = (timeS) => (latestS = Math.max(latestS, Math.floor(timeS)));
  return calls.map(({ arrivalS, departureS, isMeasured }, index) => ({
    arrivalS: advanceTo(index === 0 ? departureS : arrivalS),
    departureS: advanceTo(index === calls.length - 1 ? arrivalS : departureS),
    isMeasured,
  }));
}

/** Returns the local time, in epoch seconds, of each call. Typical times fill what a run missed. */
function completeCalls({ route, visits }, profile) {
  const getLocalS = (time) => time / 1000 + 60 * route.utcOffsetMinutes;
  return visits.map((visit, index) => {
    if (visit) {
      return {
        arrivalS: getLocalS(visit.arrivalTime),
        departureS: getLocalS(visit.departureTime),
        isMeasured: true,
      };
    }
    const fromIndex = visits.findLastIndex((other, otherIndex) => other && otherIndex < index);
    const toIndex = visits.findIndex((other, otherIndex) => other && otherIndex > index);
    const measureMs = (startIndex, endIndex) =>
      1000 * (profile[endIndex].elapsedS - profile[startIndex].elapsedS);
    const [fromTime, toTime] = [visits[fromIndex]?.departureTime, visits[toIndex]?.arrivalTime];
    const scale =
      fromIndex < 0 || toIndex < 0 ? 1 : (toTime - fromTime) / (measureMs(fromIndex, toIndex) || 1);
    const timeS = getLocalS(
      fromIndex < 0
        ? toTime - measureMs(index, toIndex)
        : fromTime + scale * measureMs(fromIndex, index)
    );
    return { arrivalS: timeS, departureS: timeS, isMeasured: false };
  });
}

function planRecordedTrips({ runs, selectedRuns, stops }, weekdayServiceDays) {
  const profile = computeProfile(runs, stops);
  const trips = selectedRuns
    .filter(({ visits }) => visits.some(Boolean))
    .map((run) => {
      const calls = orderCalls(completeCalls(run, profile));
      const midnightS = Math.floor(calls[0].departureS / DAY_S) * DAY_S;
      for (const call of calls) {
        call.arrivalS -= midnightS;
        call.departureS -= midnightS;
      }
      return { id: run.route.id, serviceDays: DAYS_BY_TYPE[getDayType(1000 * midnightS)], calls };
    });
  // Weekday runs stand in on a Saturday or Sunday of the agency's only if it has no run of its own.
  const isWeekday = ({ serviceDays }) => serviceDays === DAYS_BY_TYPE.WEEKDAY;
  const weekendDays = trips.flatMap((trip) => (isWeekday(trip) ? [] : trip.serviceDays));
  const serviceDays = difference(weekdayServiceDays, weekendDays);
  return trips.map((trip) =>
    isWeekday(trip) && serviceDays.length > 0 ? { ...trip, serviceDays } : trip
  );
}

/** Returns the runs nearest to `minute` among those of `dayType`, or among all if it has none. */
function selectNearRuns(runs, dayType, minute) {
  const dayRuns = runs.filter(({ start }) => start.dayType === dayType);
  const candidates = dayRuns.length > 0 ? dayRuns : runs;
  const gapsMinutes = candidates.map(({ start }) => {
    const gapMinutes = Math.abs(start.minute - minute) % DAY_MINUTES;
    return Math.min(gapMinutes, DAY_MINUTES - gapMinutes);
  });
  const maxGapMinutes = Math.min(...gapsMinutes) + NEAR_RUN_MARGIN_MINUTES;
  return candidates.filter((_, index) => gapsMinutes[index] <= maxGapMinutes);
}

function planScheduledTrips({ pattern, runs, stops }, schedules) {
  const timedRuns = computeRunningTimes(runs, stops).runs;
  const completeRuns = runs
    .filter((_, index) => timedRuns[index].totalS !== null)
    .map((run) => ({ ...run, start: getRunStart(run) }));
  const getProfile = memoize(
    (nearRuns) => computeProfile(nearRuns.length > 0 ? nearRuns : runs, stops),
    {
      getCacheKey: (nearRuns) => nearRuns.map(({ route }) => route.id).join(),
    }
  );

  return Object.entries(DAYS_BY_TYPE).flatMap(([dayType, typeDays]) => {
    const daysByMinute = new Map();
    for (const { serviceDays, departures } of schedules) {
      const days = intersection(typeDays, serviceDays);
      for (const minute of days.length > 0 ? listDepartureMinutes(departures) : []) {
        daysByMinute.set(minute, union(daysByMinute.get(minute) ?? [], days));
      }
    }
    return [...daysByMinute].map(([minute, days]) => {
      const profile = getProfile(selectNearRuns(completeRuns, dayType, minute));
      const calls = profile.map(({ elapsedS, waitS }, index) => {
        const departureS = 60 * minute + elapsedS;
        const arrivalS = index === stops.length - 1 ? departureS : departureS - waitS;
        return { arrivalS, departureS, isMeasured: index === 0 };
      });
      const id = `${pattern.id}-${dayType}-${formatMinute(minute).replace(':', '')}`;
      return { id, serviceDays: intersection(WEEKDAYS, days), calls: orderCalls(calls) };
    });
  });
}

/**
 * Returns the trips of a pattern entry by departure: those of its schedules, or else its selected
 * runs, of which the weekday ones operate on `weekdayServiceDays`.
 */
export function planTrips(entry, weekdayServiceDays) {
  const schedules = getSchedules(entry.line, entry.pattern);
  const trips =
    schedules.length > 0
      ? planScheduledTrips(entry, schedules)
      : planRecordedTrips(entry, weekdayServiceDays);
  return sortBy(trips, [({ calls }) => calls[0].departureS]);
}
