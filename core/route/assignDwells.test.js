import { range } from 'es-toolkit';

import { assignDwells, findPossibleDwells, findStopDwells } from './assignDwells.js';
import { createStop } from './routeRecord.js';
import {
  createPlanarRoute,
  getPlanarPoint,
  getPlanarTime,
} from '../../dev/testing/createPlanarRoute.js';
import { locateTime } from '../track/waypoints.js';

const WAIT_S = 20;

/** Returns the track of a drive at 10 m/s that waits WAIT_S at each of `haltOffsetsM`. */
function createTrack(haltOffsetsM) {
  return createPlanarRoute({
    corners: [
      [0, 0],
      ...haltOffsetsM.map((offsetM) => [offsetM, 0, { waitS: WAIT_S }]),
      [haltOffsetsM.at(-1) + 2000, 0],
    ],
    dwells: haltOffsetsM.map((offsetM, index) => {
      const arrivalS = offsetM / 10 + index * WAIT_S;
      return [offsetM, 0, arrivalS, arrivalS + WAIT_S];
    }),
  }).tracks.rawTrack;
}

function createTap({ waypoints }, timeS) {
  const passingTime = getPlanarTime(timeS);
  const { lat, lon } = locateTime(waypoints, passingTime);
  return createStop({ lat, lon, passingTime, positionSource: 'FIX' });
}

function findDwellIndexes(track, tapTimesS, findDwells = findStopDwells) {
  const stops = assignDwells(
    tapTimesS.map((timeS) => createTap(track, timeS)),
    track
  );
  return findDwells(stops, track).map((dwell) => track.dwells.indexOf(dwell));
}

// The dwells are at 100 to 120 s and 135 to 155 s.
const TRACK = createTrack([1000, 1150]);

test.each([
  ['a tap inside a dwell', [110], [0]],
  ['a tap 15 s early', [85], [0]],
  ['a tap 25 s late', [180], [1]],
  ['taps far from any dwell', [60, 205], [-1, -1]],
  ['two taps inside one dwell', [105, 115], [0, 0]],
  ['a tap between two free dwells', [131], [1]],
  ['a tap whose nearest dwell is taken', [110, 125], [0, 1]],
  ['a tap between two taken dwells', [110, 127, 140], [0, -1, 1]],
  ['a late tap that is nearer to the next, taken dwell', [133, 140], [0, 1]],
  ['a late tap that falls inside the next dwell', [136, 150], [0, 1]],
])('matches %s', (_, tapTimesS, expectedDwellIndexes) => {
  expect(findDwellIndexes(TRACK, tapTimesS)).toEqual(expectedDwellIndexes);
});

describe('on a line with a stop every 400 m', () => {
  const stopOffsetsM = range(400, 4001, 400);
  const tapTimesS = stopOffsetsM.map((offsetM, index) => offsetM / 10 + index * WAIT_S + 5);

  test('a tap 35 s late takes its dwell', () => {
    expect(
      findDwellIndexes(createTrack(stopOffsetsM), tapTimesS.with(4, tapTimesS[4] + 50))
    ).toEqual(range(10));
  });

  test('a stop that is driven past 25 s after a red light takes none', () => {
    const track = createTrack(stopOffsetsM.with(4, 1750));
    expect(findDwellIndexes(track, tapTimesS.with(4, 300))).toEqual(range(10).with(4, -1));
  });
});

test('a tap at a crawl does not take the dwell 20 s before it, which is only offered', () => {
  const slowTime = (time) => time + 4 * Math.max(0, time - getPlanarTime(172));
  const waypoints = TRACK.waypoints.map((point) => ({
    ...point,
    recordedAt: slowTime(point.recordedAt),
  }));
  expect(findDwellIndexes({ ...TRACK, waypoints }, [175])).toEqual([-1]);
  expect(findDwellIndexes({ ...TRACK, waypoints }, [175], findPossibleDwells)).toEqual([1]);
});

test('a stop with a typed time keeps the dwell at its position, but not its times', () => {
  const stops = [{ ...createTap(TRACK, 110), passingTime: getPlanarTime(140) }];
  expect(findStopDwells(stops, TRACK)).toEqual([TRACK.dwells[0]]);
  expect(assignDwells(stops, TRACK)[0].arrivalTime).toBeNull();
});

test.each([
  [980, 0],
  [950, -1],
])('a stop set by hand at %d m has dwell %d', (eastM, expectedIndex) => {
  const stop = createStop({
    ...getPlanarPoint(eastM, 0),
    passingTime: getPlanarTime(eastM / 10),
    positionSource: 'MANUAL',
  });
  expect(TRACK.dwells.indexOf(findStopDwells([stop], TRACK)[0])).toBe(expectedIndex);
});
