import { createColumns, VIEWS } from './createColumns.js';
import { planChart } from './planChart.js';
import { computeRunningTimes } from '../../../core/network/runningTimes.js';
import { startSurvey, tapAlong, tapAt } from '../../../dev/testing/planarRuns.js';

let times;
beforeAll(async () => {
  const survey = await startSurvey();
  const route = await survey.addRun(tapAlong(0, 600, 1200, 1800, 2400));
  await survey.addRun(tapAlong(1200, 1800, 2400));
  await survey.addRun([
    ...tapAlong(0, 600),
    [900, 0],
    [1500, 0, { gap: 'OUTAGE' }],
    tapAt(1800),
    tapAt(2400),
  ]);
  const { runs, stops } = await survey.loadDetails(route);
  times = computeRunningTimes(runs, stops);
});

test('a stop outside a run has no value, and one inside a GPS outage an unknown one', () => {
  const texts = createColumns(times, VIEWS.LEGS)
    .filter(({ kind }) => kind === 'RUN')
    .map(({ cells, total }) => [...cells.map(({ text }) => text), total]);
  expect(texts).toEqual([
    ['–', '1:20', '1:20', '1:20', '1:00', '5:00'],
    ['–', '–', '–', '1:20', '1:00', '–'],
    ['–', '1:20', '?', '?', '1:00', '4:40'],
  ]);
});

test('in the chart, a partial run starts at the typical time and an outage leaves a gap', () => {
  const { traces, endS, ticksMinutes } = planChart(times, 3);
  const [, partialTrace, brokenTrace] = traces;
  expect(partialTrace[0][0]).toEqual({ timeS: times.stops[2].typicalElapsedS, stopIndex: 2 });
  expect(brokenTrace.map((points) => points.map(({ timeS }) => timeS))).toEqual([
    [0, 0, 60, 80],
    [200, 220, 280, 280],
  ]);
  expect({ endS, ticksMinutes }).toEqual({ endS: 300, ticksMinutes: [0, 2, 4] });
});
