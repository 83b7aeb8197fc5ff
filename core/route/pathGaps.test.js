import { range } from 'es-toolkit';

import { describePathGap } from './describePathGap.js';
import { computePausedS, findPathGaps } from './pathGaps.js';
import { createStop } from './routeRecord.js';
import { getPlanarPoint } from '../../dev/testing/createPlanarRoute.js';

/** Each segment is [startS, endS, firstFixS, lastFixS, fields]. */
function createRide(segments, { tapTimesS = [], speedMps = 10 } = {}) {
  const route = {
    segments: segments.map(([startS, endS, , , fields]) => ({
      startedAt: 1000 * startS,
      endedAt: endS && 1000 * endS,
      ...fields,
    })),
    stops: tapTimesS.map((timeS) => createStop({ passingTime: 1000 * timeS })),
  };
  const waypoints = segments.flatMap(([, , firstFixS, lastFixS], segmentIndex) =>
    range(firstFixS, lastFixS + 1).map((timeS) => ({
      ...getPlanarPoint(speedMps * timeS, 0),
      recordedAt: 1000 * timeS,
      segmentIndex,
      speedMps,
    }))
  );
  return { route, gaps: findPathGaps(route, waypoints, 300000) };
}

const KILLED = { isInterrupted: true };

// prettier-ignore
test.each([
  ['fixes throughout', [[0, 300, 3, 299]], []],
  ['no GPS at the start and end', [[0, 300, 60, 200]], [['START', 0, 60], ['END', 200, 300]]],
  ['no GPS lately on an unfinished route', [[0, null, 0, 280]], [['END', 280, 300]]],
  ['no GPS at all', [[0, null, 0, -1]], [['START', 0, 300]]],
  ['a pause', [[0, 100, 0, 100], [200, 300, 201, 300]], []],
  ['no GPS after a pause', [[0, 100, 0, 100], [200, 300, 250, 300]], [['PAUSE', 200, 250]]],
  ['a kill', [[0, 100, 0, 100, KILLED], [200, 300, 201, 300]], [['INTERRUPTION', 100, 201]]],
  ['no GPS across two kills', [[0, 100, 0, 50, KILLED], [120, 150, 0, -1, KILLED], [200, 300, 250, 300]], [['INTERRUPTION', 50, 250]]],
  ['a kill that is not resumed', [[0, 100, 0, 100, KILLED]], [['INTERRUPTION', 100, 300]]],
])('finds the gaps of a ride with %s', (_, segments, expectedGaps) => {
  const { gaps } = createRide(segments);
  expect(gaps.map((gap) => [gap.kind, gap.startTime / 1000, gap.endTime / 1000])).toEqual(expectedGaps);
});

test('a short wait for GPS and a kill omit nothing while the bus stands', () => {
  const segments = [
    [0, 100, 20, 100, KILLED],
    [200, 300, 201, 300],
  ];
  expect(createRide(segments, { speedMps: 0 }).gaps).toEqual([]);
});

test('describes a gap with the stops that were tapped in it', () => {
  const { gaps } = createRide([[0, 300, 0, 210]], { tapTimesS: [100, 230, 280] });
  expect(describePathGap(gaps[0])).toMatch(
    /^No GPS for the last .*2 stops there need placing by hand\.$/
  );
});

test('counts only the paused time between two times', () => {
  const { route } = createRide([
    [0, 100, 0, 100],
    [190, 300, 190, 300],
  ]);
  expect([computePausedS(route, 0, 300000), computePausedS(route, 160000, 300000)]).toEqual([
    90, 30,
  ]);
});
