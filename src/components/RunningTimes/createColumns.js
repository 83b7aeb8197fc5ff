import { compact, sum } from 'es-toolkit';

import { formatDuration } from '../../../core/text/formatTime.js';

export const NO_VALUE = '–';
export const UNKNOWN_VALUE = '?';

const reduceKnownValues = (values, reduceValues) => {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? reduceValues(knownValues) : null;
};
const findMin = (values) => Math.min(...values);
const findMax = (values) => Math.max(...values);

/**
 * What each view reads from computeRunningTimes. The last row holds the time of the whole run, unless
 * `reduceColumn` computes it from the column.
 */
export const VIEWS = {
  LEGS: {
    label: 'Between stops',
    totalLabel: 'Whole run',
    typicalField: 'typicalLegS',
    rangeFields: ['minLegS', 'maxLegS'],
    getValue: ({ legS }) => legS,
    formatValue: formatDuration,
  },
  PASSING_TIMES: {
    label: 'Passing times',
    totalLabel: 'Whole run',
    typicalLabel: 'From start',
    typicalField: 'typicalElapsedS',
    getValue: ({ visit }) => visit?.passingTime ?? null,
    formatValue: formatDuration,
    hasClockTimes: true,
  },
  WAITS: {
    label: 'Waits',
    totalLabel: 'All waits',
    typicalField: 'typicalWaitS',
    rangeFields: ['minWaitS', 'maxWaitS'],
    getValue: ({ waitS }) => waitS,
    formatValue: formatDuration,
    reduceColumn: sum,
  },
  LOADS: {
    label: 'On board',
    totalLabel: 'Most on board',
    typicalField: 'typicalLoad',
    rangeFields: ['minLoad', 'maxLoad'],
    getValue: ({ load }) => load,
    formatValue: String,
    reduceColumn: findMax,
  },
};

/**
 * Returns the columns that show `times` in `view`. A column is { kind, cells, total }, with a `title`
 * or, if its kind is RUN, the `run`. A cell is { text, hasPassed }: the bus did not stop there.
 */
export function createColumns(times, view, formatTime) {
  const { typicalLabel = 'Typical', rangeFields, reduceColumn } = view;
  const formatValue = (value) => (value === null ? NO_VALUE : view.formatValue(value));
  const formatRange = (min, max) =>
    min === max ? formatValue(min) : `${formatValue(min)}–${formatValue(max)}`;
  const getTotal = (values, totalS) =>
    reduceColumn ? reduceKnownValues(values, reduceColumn) : totalS;
  const totals = times.runs.map(({ cells, totalS }) => getTotal(cells.map(view.getValue), totalS));

  function createRunColumn(run, runIndex) {
    const values = run.cells.map(view.getValue);
    const hasValues = values.some((value) => value !== null);
    const firstIndex = run.cells.findIndex(({ visit }) => visit);
    const lastIndex = run.cells.findLastIndex(({ visit }) => visit);
    const cells = values.map((value, index) => {
      if (value === null) {
        const isUnknown = hasValues && index > firstIndex && index <= lastIndex;
        return { text: isUnknown ? UNKNOWN_VALUE : NO_VALUE };
      }
      return {
        text: view.hasClockTimes
          ? formatTime(value, run.route.utcOffsetMinutes)
          : formatValue(value),
        hasPassed: !run.cells[index].visit.hasStopped,
      };
    });
    return { kind: 'RUN', run, cells, total: formatValue(totals[runIndex]) };
  }

  const hasRepeats = times.runs.length > 1;
  const typicalValues = times.stops.map((stop) => stop[view.typicalField]);
  return compact([
    (hasRepeats || view.hasClockTimes) && {
      kind: 'TYPICAL',
      title: typicalLabel,
      cells: typicalValues.map((value) => ({ text: formatValue(value) })),
      total: formatValue(getTotal(typicalValues, times.typicalTotalS)),
    },
    hasRepeats &&
      rangeFields && {
        kind: 'RANGE',
        title: 'Range',
        cells: times.stops.map((stop) => ({
          text: formatRange(...rangeFields.map((field) => stop[field])),
        })),
        total: formatRange(reduceKnownValues(totals, findMin), reduceKnownValues(totals, findMax)),
      },
    ...times.runs.map(createRunColumn),
  ]);
}
