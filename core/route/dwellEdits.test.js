import { assignDwells } from './assignDwells.js';
import { computeRouteFields } from './computeRouteFields.js';
import { alignStops, editStop, getDwellPosition } from './dwellEdits.js';
import { getStopTimes } from './stopTimes.js';
import {
  createPlanarRoute,
  getPlanarPoint,
  getPlanarTime,
} from '../../dev/testing/createPlanarRoute.js';
import { PLANAR_RIDES } from '../../dev/testing/planarRides.js';
import { computeDistanceM } from '../geo/sphere.js';
import { suggestStops } from '../recording/suggestStops.js';

/** Returns a ride whose only dwell is at 500 m from 50 to 70 s, with a tap at `tapTimeS`. */
function createRide(tapTimeS, fields) {
  const stops = [
    [500 + 10 * Math.max(0, tapTimeS - 70), 0, tapTimeS, fields],
    [1500, 0, 170],
  ];
  const { route, tracks } = createPlanarRoute({ ...PLANAR_RIDES.lateTap, stops });
  const { rawTrack } = tracks;
  return { route: { ...route, stops: assignDwells(route.stops, rawTrack) }, tracks, rawTrack };
}

function getTimesS({ stops }) {
  const { arrivalTime, passingTime, departureTime } = getStopTimes(stops[0]);
  return [arrivalTime, passingTime, departureTime].map((time) => (time - getPlanarTime(0)) / 1000);
}

const typeTime = (route, timeS, rawTrack) =>
  editStop(route, 'stop1', { passingTime: getPlanarTime(timeS) }, rawTrack, 0);

test.each([83, 90])('a tap at %d s keeps its time until it is moved to its dwell', (tapTimeS) => {
  const { route, rawTrack } = createRide(tapTimeS);
  expect(getTimesS(route)).toEqual([50, tapTimeS, 70]);
  expect(suggestStops(route, rawTrack)).toEqual([]);
  const movedRoute = editStop(route, 'stop1', getDwellPosition(rawTrack.dwells[0]), rawTrack, 0);
  expect(getTimesS(movedRoute)).toEqual([50, 70, 70]);
  expect(alignStops(route, rawTrack, 0)).toEqual(movedRoute);
});

describe('a time typed outside the dwell', () => {
  const { route, rawTrack } = createRide(60);

  test.each([72, 150])('at %d s replaces arrival and departure, and frees no dwell', (timeS) => {
    const editedRoute = typeTime(route, timeS, rawTrack);
    expect(getTimesS(editedRoute)).toEqual([timeS, timeS, timeS]);
    expect(suggestStops(editedRoute, rawTrack)).toEqual([]);
  });

  test('survives moving all stops', () => {
    expect(getTimesS(alignStops(typeTime(route, 72, rawTrack), rawTrack, 0))).toEqual([72, 72, 72]);
  });

  test('gives way to the dwell when it is typed inside again', () => {
    expect(getTimesS(typeTime(typeTime(route, 150, rawTrack), 55, rawTrack))).toEqual([50, 55, 70]);
  });

  test('overrides a dwell that an earlier release left on the stop', () => {
    const stop = { ...route.stops[0], passingTime: getPlanarTime(150) };
    expect(getStopTimes(stop)).toMatchObject({ dwell: null, departureTime: stop.passingTime });
  });
});

test('heading and dwell position are the same before and after a move by hand', () => {
  const { route, tracks, rawTrack } = createRide(83);
  for (const variant of [route, editStop(route, 'stop1', getPlanarPoint(520, 9), rawTrack, 0)]) {
    const { stops } = computeRouteFields(variant, tracks);
    expect(stops).toMatchObject([{ headingDeg: 90 }, { headingDeg: 90, dwellPosition: null }]);
    expect(computeDistanceM(stops[0].dwellPosition, rawTrack.dwells[0])).toBeLessThan(0.2);
  }
});

test.each([
  [504, 'Mill Road'],
  [1400, 'Stop 1'],
])('a stop moved from 500 m to %d m is named %s until new names arrive', (eastM, expectedName) => {
  const { route, tracks, rawTrack } = createRide(60, { geocodedName: 'Mill Road' });
  const movedRoute = editStop(route, 'stop1', getPlanarPoint(eastM, 0), rawTrack, 0);
  expect(computeRouteFields(movedRoute, tracks).stops[0].name).toBe(expectedName);
});
