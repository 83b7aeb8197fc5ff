import { range } from 'es-toolkit';

const TICK_STEPS_MINUTES = [1, 2, 5, 10, 15, 30, 60];

/** Returns a run's polylines of { timeS, stopIndex }. A wait is level, and an unknown visit a gap. */
function traceRun({ cells }) {
  const startTime = cells.find(({ visit }) => visit)?.visit.departureTime;
  const polylines = [[]];
  cells.forEach(({ visit, elapsedS }, stopIndex) => {
    if (!visit) {
      polylines.push([]);
      return;
    }
    const arrivalS = Math.min(elapsedS, Math.max(0, (visit.arrivalTime - startTime) / 1000));
    polylines.at(-1).push({ timeS: arrivalS, stopIndex }, { timeS: elapsedS, stopIndex });
  });
  return polylines.filter((points) => points.length > 0);
}

/**
 * Returns { traces, endS, ticksMinutes } of the time–distance chart of `times`, with one trace per run
 * and from two to `maxTickCount` ticks. A run that joins part-way starts at the typical time of its
 * first stop.
 */
export function planChart(times, maxTickCount) {
  const traces = times.runs.map((run) => {
    const polylines = traceRun(run);
    const offsetS = times.stops[polylines[0]?.[0].stopIndex]?.typicalElapsedS ?? 0;
    return polylines.map((points) =>
      points.map(({ timeS, stopIndex }) => ({ timeS: timeS + offsetS, stopIndex }))
    );
  });
  const endS = Math.max(60, ...traces.map((polylines) => polylines.at(-1)?.at(-1).timeS ?? 0));
  const minStepMinutes = endS / 60 / Math.max(1, maxTickCount);
  const stepMinutes =
    TICK_STEPS_MINUTES.find((step) => step > minStepMinutes) ??
    60 * Math.floor(minStepMinutes / 60 + 1);
  const endMinutes = Math.floor(endS / 60);
  return {
    traces,
    endS,
    ticksMinutes: range(0, endMinutes + 1, Math.min(stepMinutes, endMinutes)),
  };
}
