// The faults of other loggers' tracks. Each input is the same ride of 1,000 m and 130 s.
import { chunk, range } from 'es-toolkit';

import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createGpxText, importGpxText, previewGpxText } from '../../../dev/testing/gpxFiles.js';
import {
  createMarkers,
  createPoint,
  createRide,
  createRideText,
  shiftTimes,
  START_TIME,
} from '../../../dev/testing/gpxRides.js';

const DAY_S = 86400;
const RIDE = createRide();
const STOP_NAMES = { 10: 'Quay', 60: 'Market', 120: 'School' };
const EXPECTED_ROUTE = {
  distanceM: expect.closeTo(1000, -1),
  durationS: 130,
  stops: [
    { name: 'Quay' },
    { name: 'Market', timeFromPrevS: 50 },
    { name: 'School', timeFromPrevS: 60 },
  ],
};

let services;
beforeEach(async () => {
  services = await createTestDevice();
});
afterEach(() => services.stop());

const importPoints = (points, markerPoints = points) =>
  importGpxText(services, createRideText(createMarkers(markerPoints, STOP_NAMES), points));
const importSegments = (segments, markers) =>
  importGpxText(services, createGpxText({ tracks: [{ segments }], markers }));
const loadWaypoints = async (route) =>
  (await services.database.loadTracks(route)).rawTrack.waypoints;

describe('times', () => {
  test.each([
    ['back an hour while moving', -3600, 100],
    ['forward an hour while moving', 3600, 100],
    ['back an hour in a dwell', -3600, 70],
    ['forward an hour in a dwell', 3600, 70],
    ['back 18 s', -18, 100],
    ['back 437 s in a dwell', -437, 70],
    ['forward 437 s while moving', 437, 100],
    ['1,024 weeks early for the first fixes', -1024 * 7 * DAY_S, 0, 30],
    ['a day early for the first fix', -DAY_S, 0, 1],
    ['a day late for the last fix', DAY_S, 130],
    ['a day late for one fix', DAY_S, 30, 31],
    ['wrong by an odd amount for ten fixes of a dwell', 123456, 55, 65],
  ])('a clock that goes %s changes nothing', async (_, shiftS, ...indexRange) => {
    expect(await importPoints(shiftTimes(RIDE, shiftS, ...indexRange))).toMatchObject([
      { ...EXPECTED_ROUTE, startedAt: START_TIME },
    ]);
  });

  test.each([
    ['newest first', RIDE.toReversed()],
    ['with a late batch', [0, 2, 1, 3, 4, 5, 6].flatMap((index) => chunk(RIDE, 20)[index])],
    ['with a repeated batch', [...RIDE.slice(0, 35), ...RIDE.slice(30)]],
    ['twice', [...RIDE, ...RIDE]],
    ['in no order', range(131).map((index) => RIDE[(index * 47) % 131])],
  ])('points written %s are ordered by time', async (_, points) => {
    expect(await importPoints(points, RIDE)).toMatchObject([EXPECTED_ROUTE]);
  });

  test('a wait during which the logger wrote nothing is not a clock step', async () => {
    const [route] = await importPoints(shiftTimes(RIDE, 1234, 70));
    expect(route.durationS).toBe(130 + 1234);
  });

  test.each([
    ['a day', DAY_S],
    ['hours', 7 * 3600],
  ])('rides %s apart in one track become two routes', async (_, startS) => {
    const rides = [RIDE, createRide([1000, 500, 0], startS)];
    const markers = rides.flatMap((ride) => createMarkers(ride, STOP_NAMES));
    expect(await importSegments([rides.flat()], markers)).toMatchObject([
      { ...EXPECTED_ROUTE, direction: 'OUTBOUND' },
      { ...EXPECTED_ROUTE, direction: 'INBOUND', startedAt: START_TIME + startS * 1000 },
    ]);
  });

  test('a few points from the day before make no route, and are counted', async () => {
    const earlierPoints = range(5).map((index) => createPoint(9000, index - DAY_S));
    expect(
      await previewGpxText(services, createRideText([], [...earlierPoints, ...RIDE]))
    ).toMatchObject({
      drafts: [{ route: { durationS: 130 } }],
      omissionCounts: { POINT_ISOLATED: 5 },
    });
  });
});

describe('segments', () => {
  test('a gap that the bus drove across is an outage, in any order of segments', async () => {
    const [route] = await importSegments(
      [RIDE.slice(118), RIDE.slice(0, 85)],
      createMarkers(RIDE, STOP_NAMES)
    );
    expect(route).toMatchObject(EXPECTED_ROUTE);
    expect(route.stops[2].legGap).toBe('OUTAGE');
  });

  test.each([
    ['every point', chunk(RIDE, 1)],
    ['a halt', [RIDE.slice(0, 53), RIDE.slice(78)]],
  ])('a segment that starts at %s is joined', async (_, segments) => {
    expect(await importSegments(segments)).toMatchObject([
      { distanceM: 1000, durationS: 130, segments: [{}] },
    ]);
  });

  test('a layover between two segments is a pause', async () => {
    const [route] = await importSegments(chunk(shiftTimes(RIDE, 600, 70), 70));
    expect(route).toMatchObject({ distanceM: 1000, durationS: 129, segments: [{}, {}] });
  });
});

describe('measurements', () => {
  const createSparseText = (acceptedXml, rejectedXml) =>
    createRideText(
      [],
      range(0, 301, 20).map((timeS) =>
        timeS === 140 || timeS === 160
          ? createPoint([timeS * 10, 150], timeS, { xml: rejectedXml })
          : createPoint(timeS * 10, timeS, { xml: acceptedXml })
      )
    );

  test.each([
    ['<src>gps</src>', '<src>network</src>'],
    ['<fix>3d</fix>', '<fix>none</fix>'],
    ['<hdop>1.1</hdop>', '<hdop>14</hdop>'],
    ['<hdop>12</hdop>', '<hdop>200</hdop>'],
  ])('among fixes with %s, those with %s are dropped', async (acceptedXml, rejectedXml) => {
    expect(await importGpxText(services, createSparseText(acceptedXml, rejectedXml))).toMatchObject(
      [{ distanceM: 3000 }]
    );
  });

  test.each(['<src>network</src>', '<hdop>99</hdop>'])(
    'a ride with %s throughout is kept',
    async (xml) => {
      expect(await importGpxText(services, createSparseText(xml, xml))).toMatchObject([
        { durationS: 300 },
      ]);
    }
  );

  test('OsmAnd’s hdop is an accuracy in metres', async () => {
    const text = createSparseText('<hdop>3</hdop>', '<hdop>3</hdop>');
    const [route] = await importGpxText(services, text.replace('Test logger', 'OsmAnd+ 5'));
    expect((await loadWaypoints(route))[0].accuracyM).toBe(3);
  });

  test.each([
    ['m/s', 10],
    ['knots', 19.44],
    ['mph', 22.37],
    ['km/h', 36],
  ])('speeds in %s are stored in m/s', async (_, speed) => {
    const points = RIDE.map((point, index) => ({
      ...point,
      speedMps: index >= 50 && index <= 80 ? 0 : speed,
    }));
    const [route] = await importPoints(points);
    expect(Math.max(...(await loadWaypoints(route)).map(({ speedMps }) => speedMps))).toBe(10);
  });

  test.each([183.995, 360, -176.005])('longitudes moved by %s° are wrapped', async (shiftDeg) => {
    const [route] = await importPoints(
      RIDE.map((point) => ({ ...point, lon: point.lon + shiftDeg }))
    );
    expect(route).toMatchObject(EXPECTED_ROUTE);
    expect(Math.max(...route.stops.map(({ lon }) => Math.abs(lon)))).toBeLessThanOrEqual(180);
  });
});
