import { mapValues, range, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { computeRouteFields, computeRouteFieldsInSteps } from './computeRouteFields.js';
import { createRoute, createStop } from './routeRecord.js';
import { createFinishedRoute } from '../../dev/testing/createFinishedRoute.js';
import { createPlanarRoute, getPlanarTime } from '../../dev/testing/createPlanarRoute.js';
import { PLANAR_RIDES } from '../../dev/testing/planarRides.js';

// prettier-ignore
const PATHS = {
  straight: [[0, 0], [5000, 0]],
  spur: [[0, 0], [1000, 0], [1000, 10], [0, 10]],
  loop: [[0, 0, { waitS: 360 }], [500, 0], [500, 500], [0, 500], [0, 0]],
  figureOfEight: [[-500, 0], [500, 0], [500, 500], [0, 500], [0, -500], [-500, -500], [-500, 0]],
};

function computeRoute(options) {
  const { route, tracks } = createPlanarRoute(options);
  return computeRouteFields(route, tracks);
}

const lateTapFields = {
  positionSource: 'DWELL',
  arrivalTime: getPlanarTime(94),
  departureTime: getPlanarTime(96),
};

// prettier-ignore
const OFFSET_CASES = [
  ['a stop nearer to the other side of a spur', 'spur', [[800, 0, 80], [200, 3, 181]], [800, 1810]],
  ['opposite stops at the tip of a spur', 'spur', [[985, 6, 98], [985, 4, 103]], [985, 1025]],
  ['a stop moved along its side of a spur', 'spur', [[100, 0, 10], [850, 2, 181]], [100, 1160]],
  ['a time edited by a minute', 'spur', [[100, 0, 70], [200, 3, 121]], [100, 1810]],
  ['a late tap made after the turn of a spur', 'spur', [[950, 0, 109, lateTapFields]], [950]],
  ['a long wait at the terminus of a loop', 'loop', [[0, 4, 350], [4, 0, 560]], [0, 2000]],
  ['the crossing of a figure of eight', 'figureOfEight', [[0, 5, 50], [5, 0, 250]], [500, 2500]],
  ['a stop between two waypoints', 'straight', [[1234, 20, 120]], [1234]],
  ['a stop far from the path', 'straight', [[1000, 3000, 300]], [1000]],
  ['a stop without a position', 'straight', [[0, 0, 12, { lat: null, lon: null }]], [120]],
  ['a stop moved past later stops', 'straight', [[4000, 0, 10], [500, 0, 50], [900, 0, 90]], [500, 500, 900]],
  ['a stop moved before earlier stops', 'straight', [[500, 0, 50], [900, 0, 90], [0, 0, 200]], [500, 900, 900]],
];

describe.each([8, 50, 5000])('with waypoints up to %d m apart', (spacingM) => {
  test.each(OFFSET_CASES)('offsets are right for %s', (_, pathName, stops, expectedOffsetsM) => {
    const route = computeRoute({ corners: PATHS[pathName], stops, spacingM });
    expect(route.stops.map(({ offsetM }) => offsetM)).toEqual(expectedOffsetsM);
  });
});

test('the leg around a spur measures 1,010 m and 101 s', () => {
  const [, pathName, stops] = OFFSET_CASES[0];
  expect(computeRoute({ corners: PATHS[pathName], stops }).stops).toMatchObject([
    { distFromPrevM: 0, timeFromPrevS: 0 },
    { distFromPrevM: 1010, timeFromPrevS: 101 },
  ]);
});

test('legs across a pause or an outage are marked, also on a snapped track', () => {
  const { route, tracks } = createPlanarRoute(PLANAR_RIDES.gaps);
  const snappedCorners = PLANAR_RIDES.gaps.corners.filter(
    ([, , options]) => options?.gap !== 'OUTAGE'
  );
  const snappedTrack = createPlanarRoute({ corners: snappedCorners }).tracks.rawTrack;
  const { stops: legs } = computeRouteFields(route, { ...tracks, snappedTrack });
  expect(legs.map(({ legGap }) => legGap)).toEqual([null, null, 'PAUSE', 'OUTAGE', null]);
  expect(legs.map(({ distFromPrevM }) => distFromPrevM)).toEqual([0, 500, 300, 3700, 400]);
});

test('any stops, track and trim range give ordered offsets and legs within the total', () => {
  const coordinateM = fc.oneof(
    fc.integer({ min: -60, max: 60 }),
    fc.integer({ min: -3e3, max: 3e3 })
  );
  const timeS = fc.integer({ min: -100, max: 3000 });
  const gap = fc.constantFrom(undefined, undefined, 'PAUSE', 'OUTAGE');
  const options = fc.record({
    corners: fc.array(fc.tuple(coordinateM, coordinateM, fc.record({ gap })), { minLength: 1 }),
    stops: fc.array(fc.tuple(fc.oneof(coordinateM, fc.nat(4e7)), coordinateM, timeS)),
    spacingM: fc.constantFrom(40, 1000),
    trimStartTime: fc.option(timeS.map(getPlanarTime), { freq: 2 }),
    trimEndTime: fc.option(timeS.map(getPlanarTime), { freq: 2 }),
  });
  const transformWaypoints = fc.constantFrom(
    ...range(3).map(() => (waypoints) => waypoints),
    (waypoints) => waypoints.toReversed(),
    () => []
  );
  const property = fc.property(options, transformWaypoints, (routeOptions, transform) => {
    const { route, tracks } = createPlanarRoute(routeOptions);
    tracks.rawTrack.waypoints = transform(tracks.rawTrack.waypoints);
    const { stops, distanceM } = computeRouteFields(route, tracks);
    expect(stops.every((stop) => stop.distFromPrevM >= 0 && stop.timeFromPrevS >= 0)).toBe(true);
    expect(sumBy(stops, (stop) => stop.distFromPrevM)).toBeLessThanOrEqual(distanceM);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('extreme, unordered and null values in a delivered route give finite results', () => {
  const createNumber = (max) =>
    fc.oneof(fc.constantFrom(-max, 0, max), fc.double({ min: -max, max, noNaN: true }));
  const [lat, lon, time] = [90, 180, 2.5e14].map(createNumber);
  const waypoint = fc.record(
    mapValues({ lat, lon, recordedAt: time, segmentIndex: fc.nat(1) }, (value) => fc.option(value))
  );
  const routeFields = fc.record({
    stops: fc.array(fc.record({ lat, lon, passingTime: time }).map(createStop)),
    segments: fc.array(fc.record({ startedAt: time, endedAt: time })),
    trimStartTime: fc.option(time, { freq: 2 }),
    trimEndTime: fc.option(time, { freq: 2 }),
  });
  const property = fc.property(routeFields, fc.array(waypoint), (fields, waypoints) => {
    const route = computeRouteFields(createRoute(fields), {
      rawTrack: { waypoints, dwells: [] },
      snappedTrack: null,
    });
    expect(route.stops.every(({ offsetM }) => offsetM >= 0 && offsetM <= route.distanceM)).toBe(
      true
    );
    expect(Number.isFinite(route.distanceM + route.durationS)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('no step of the computation reads a path four times, with all stops far off it', () => {
  const { route, tracksById } = createFinishedRoute({ waypointCount: 20000, stopCount: 400 });
  const { waypoints } = tracksById[route.rawTrackId];
  const readCounts = [0];
  const createCountedTrack = () => ({
    dwells: [],
    waypoints: new Proxy(waypoints, {
      get(target, key) {
        if (key !== 'length') readCounts[readCounts.length - 1]++;
        return target[key];
      },
    }),
  });
  const stops = route.stops.map((stop) => ({ ...stop, lat: stop.lat + 0.01 }));
  const tracks = { rawTrack: createCountedTrack(), snappedTrack: createCountedTrack() };
  const steps = computeRouteFieldsInSteps({ ...route, stops }, tracks);
  while (!steps.next().done) readCounts.push(0);
  expect(Math.max(...readCounts)).toBeLessThan(4 * waypoints.length);
});
