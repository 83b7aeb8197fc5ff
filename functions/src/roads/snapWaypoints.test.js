import { mean, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { snapWaypoints } from './snapWaypoints.js';
import { projectPoint, translatePoint } from '../../../core/geo/sphere.js';
import { buildTrack } from '../../../core/recording/buildTrack.js';
import { getOffsetsM, locateTime, splitSegments } from '../../../core/track/waypoints.js';
import { createMemoryTileSource } from '../../../dev/roads/createMemoryTileSource.js';
import { createGridRoads, createRoadElements } from '../../../dev/roads/planarRoads.js';
import { simulateRide } from '../../../dev/simulation/simulateRide.js';
import {
  createPlanarRoute,
  getPlanarPoint,
  getPlanarTime,
} from '../../../dev/testing/createPlanarRoute.js';
import { createSampleTown } from '../../../dev/town/createSampleTown.js';
import { createTownElements } from '../../../dev/town/createTownElements.js';

const DRIFT_M = [3, 4];

/** Parses "eastM,northM" positions. A third value, PAUSE or OUTAGE, hides the way there. */
const parseCorners = (text) =>
  text.split(' ').map((corner) => {
    const [eastM, northM, gap] = corner.split(',');
    return [Number(eastM), Number(northM), { gap }];
  });

const createRoad = (text, tags) => ({
  positions: parseCorners(text).map((corner) => corner.slice(0, 2)),
  tags,
});

/** Returns the waypoints of a drive at 10 m/s, each displaced by DRIFT_M. */
function createDrive(text) {
  const { waypoints } = createPlanarRoute({ corners: parseCorners(text), spacingM: 20 }).tracks
    .rawTrack;
  return waypoints.map((waypoint) => ({ ...waypoint, ...translatePoint(waypoint, ...DRIFT_M) }));
}

const snapToRoads = async (waypoints, roads) =>
  snapWaypoints(waypoints, await createMemoryTileSource(createRoadElements(roads)));

function getPosition(point) {
  const { x, y } = projectPoint(getPlanarPoint(0, 0), point);
  return [Math.round(x) + 0, Math.round(y) + 0];
}

const getNorthingsM = (path) => [...new Set(path.map((point) => getPosition(point)[1]))];

function expectLength(path, expectedM, toleranceM = 5) {
  expect(Math.abs(getOffsetsM(path).at(-1) - expectedM)).toBeLessThanOrEqual(toleranceM);
}

describe('geometry and times', () => {
  test('the path holds the road nodes between sparse waypoints, at interpolated times', async () => {
    const waypoints = createDrive('0,0 330,0 330,300').filter((_, index) => index % 4 === 0);
    const path = await snapToRoads(waypoints, [createRoad('-50,0 330,0 330,400')]);
    const corner = path.find((point) => String(getPosition(point)) === '330,0');
    expect(Math.abs(corner.recordedAt - getPlanarTime(33))).toBeLessThan(1000);
    expectLength(path, 630);
  });

  test('a road is followed across tiles, also where a tile holds none of its nodes', async () => {
    const roads = [createRoad('0,0 9000,0'), createRoad('9000,0 9000,3000 9000,6000')];
    const path = await snapToRoads(createDrive('4000,0 9000,0 9000,5000'), roads);
    expect(path.map(getPosition).filter(([x, y]) => x !== 9000 && y !== 0)).toEqual([]);
    expectLength(path, 10000);
  });

  test('a ride across the antimeridian is snapped', async () => {
    const getPoint = (eastM, northM) => translatePoint({ lat: -16.8, lon: 179.995 }, eastM, northM);
    const elements = createRoadElements([createRoad('-50,0 500,0 600,0 1500,0')], getPoint);
    const waypoints = createDrive('0,0 1400,0').map((point) => ({
      ...point,
      ...getPoint(...getPosition(point)),
    }));
    const path = await snapWaypoints(waypoints, await createMemoryTileSource(elements));
    expect(new Set(path.map((point) => point.lat))).toEqual(new Set([-16.8]));
    expectLength(path, 1400);
  });

  test.each(['LOW', 'MEDIUM', 'HIGH'])(
    'passing times select the offsets of the stops at %s',
    async (resolution) => {
      const tileSource = await createMemoryTileSource(createTownElements());
      for (const line of createSampleTown().lines) {
        const { fixes, truth } = simulateRide(line, { seed: 5 });
        const { waypoints } = await buildTrack([fixes], resolution);
        const path = await snapWaypoints(waypoints, tileSource);
        const errorsM = truth.stops.map((stop) =>
          Math.abs(locateTime(path, stop.arrivalTime).offsetM - stop.offsetM)
        );
        expect(mean(errorsM)).toBeLessThan(10);
        expectLength(path, truth.distanceM, 20);
      }
    }
  );

  test('fixes reflected onto a parallel street do not move the path', async () => {
    const waypoints = createDrive('20,0 1100,0').map((point, index) =>
      index >= 20 && index < 24 ? { ...point, ...translatePoint(point, 0, 55) } : point
    );
    expect(getNorthingsM(await snapToRoads(waypoints, createGridRoads(1200, 120, 60)))).toEqual([
      0,
    ]);
  });

  test('a fix is trusted according to its accuracy', async () => {
    const snapWithAccuracy = (accuracyM) =>
      snapToRoads(
        createDrive('0,45 600,45').map((point) => ({ ...point, accuracyM })),
        [createRoad('0,0 700,0')]
      );
    expect(await snapWithAccuracy(3)).toBeNull();
    expect(getNorthingsM(await snapWithAccuracy(35))).toEqual([0]);
  });

  test.each([null, 0, 36])('a constant speedMps of %s at 10 m/s is ignored', async (speedMps) => {
    const waypoints = createDrive('50,0 800,0 800,750').map((point) => ({ ...point, speedMps }));
    expectLength(await snapToRoads(waypoints, createGridRoads(1000, 1000, 100)), 1500);
  });
});

describe('bus rules', () => {
  test('a bus-only road is preferred to an equally near public road', async () => {
    const roads = [
      createRoad('0,4 200,4 240,-2 760,-2 800,4 1000,4', { highway: 'primary' }),
      createRoad('200,4 240,10 760,10 800,4', { highway: 'service', access: 'no', bus: 'yes' }),
    ];
    expect((await snapToRoads(createDrive('0,0 1000,0'), roads)).map(getPosition)).toContainEqual([
      760, 10,
    ]);
  });

  test('the carriageway of the direction of travel is preferred to the nearer one', async () => {
    const roads = [
      createRoad('0,-10 900,-10', { oneway: 'yes' }),
      createRoad('900,5 0,5', { oneway: 'yes' }),
    ];
    expect(getNorthingsM(await snapToRoads(createDrive('0,0 800,0'), roads))).toEqual([-10]);
  });

  test.each(['residential', 'service'])(
    'a %s road 25 m beside a main road is kept',
    async (highway) => {
      const roads = [
        createRoad('0,0 300,0 1500,0 1800,0', { highway: 'primary' }),
        createRoad('300,0 360,25 1440,25 1500,0', { highway }),
      ];
      const path = await snapToRoads(
        createDrive('0,-4 300,-4 360,21 1440,21 1500,-4 1780,-4'),
        roads
      );
      expect(path.map(getPosition)).toContainEqual([1440, 25]);
    }
  );

  test('a terminus loop is driven once', async () => {
    const roads = [
      createRoad('0,0 400,0'),
      createRoad('400,0 440,-30 440,30 400,0', { highway: 'service', oneway: 'yes' }),
    ];
    expectLength(
      await snapToRoads(createDrive('100,0 400,0 440,-30 440,30 400,0 100,0'), roads),
      760,
      10
    );
  });

  test('a spur is driven to its end and back', async () => {
    const roads = [createRoad('0,0 400,0 800,0'), createRoad('400,0 400,150')];
    const path = await snapToRoads(createDrive('50,0 400,0 400,150 400,0 750,0'), roads);
    expect(path.map(getPosition)).toContainEqual([400, 150]);
    expectLength(path, 1000);
  });

  test('a U-turn far from any node stays where the bus turned', async () => {
    const path = await snapToRoads(createDrive('100,0 700,0 100,0'), [createRoad('0,0 2000,0')]);
    expect(getNorthingsM(path)).toEqual([0]);
    expectLength(path, 1200, 15);
  });
});

describe('gaps and missing roads', () => {
  test('an outage is routed along the roads', async () => {
    const waypoints = createDrive('0,0 2000,0 2000,2000').filter(
      (_, index) => index < 25 || index > 175
    );
    const path = await snapToRoads(waypoints, [createRoad('-50,0 2000,0 2000,2100')]);
    expect(path.map(getPosition)).toContainEqual([2000, 0]);
    expectLength(path, 4000);
  });

  test('an outage is left straight if the only road is too long for its duration', async () => {
    const roads = [createRoad('0,0 500,0 500,600 900,600 900,0 1500,0')];
    expectLength(await snapToRoads(createDrive('0,0 480,0 920,0,OUTAGE 1400,0'), roads), 1400);
  });

  test('segments are not joined across a pause', async () => {
    const path = await snapToRoads(createDrive('0,0 400,0 900,0,PAUSE 1300,0'), [
      createRoad('0,0 600,0 1400,0'),
    ]);
    expect(splitSegments(path)).toHaveLength(2);
    expect(path.map(getPosition)).not.toContainEqual([600, 0]);
    expectLength(path, 800);
  });

  const bypass = createRoad('0,0 400,0 400,80 600,80 600,0 1000,0');

  test('200 m against a one-way street follow that street, not the legal detour', async () => {
    const path = await snapToRoads(createDrive('0,0 980,0'), [
      bypass,
      createRoad('600,0 400,0', { oneway: 'yes' }),
    ]);
    expect(getNorthingsM(path)).toEqual([0]);
    expectLength(path, 980);
  });

  test('200 m of unmapped road keep the raw waypoints', async () => {
    const waypoints = createDrive('0,0 980,0');
    const path = await snapToRoads(waypoints, [bypass]);
    expect(path).toEqual(expect.arrayContaining(waypoints.slice(22, 29)));
    expect(Math.max(...getNorthingsM(path))).toBe(DRIFT_M[1]);
    expectLength(path, 980);
  });

  test('sparse waypoints on an unmapped road are not taken for reflections', async () => {
    const waypoints = createDrive('0,0 960,0').filter((_, index) => index % 3 === 0);
    const roads = [createRoad('0,0 400,0 400,60 600,60 600,0 1000,0')];
    expectLength(await snapToRoads(waypoints, roads), 960, 10);
  });

  test('an unmapped diversion is not replaced by the road that it avoids', async () => {
    const path = await snapToRoads(createDrive('0,0 400,0 400,60 600,60 600,0 980,0'), [
      createRoad('0,0 1000,0'),
    ]);
    expectLength(path, 1100, 25);
  });

  test('a ride that leaves the road data continues with its raw waypoints', async () => {
    const waypoints = createDrive('0,0 9000,0');
    const path = await snapToRoads(waypoints, [createRoad('0,0 1000,0')]);
    expect(getNorthingsM(path.slice(0, 45))).toEqual([0]);
    expect(path.slice(-390)).toEqual(waypoints.slice(-390));
  });

  test.each([300, 50000])(
    'the result is null if the nearest road is %i m away',
    async (distanceM) => {
      const road = createRoad(`0,${distanceM} 1000,${distanceM}`);
      expect(await snapToRoads(createDrive('0,0 1000,0'), [road])).toBeNull();
    }
  );
});

describe.each(['LOW', 'MEDIUM', 'HIGH'])('fixes without speeds, recorded at %s', (resolution) => {
  const ONE_WAY = { oneway: 'yes' };

  /** Resolves to the snapped recording of one fix a second, at 8 m/s. */
  async function snapFixes(text, roads, accuracyM = null) {
    const { rawTrack } = createPlanarRoute({ corners: parseCorners(text), spacingM: 8 }).tracks;
    const fixes = rawTrack.waypoints.map(({ lat, lon }, index) => ({
      lat,
      lon,
      accuracyM,
      fixTimestamp: getPlanarTime(index),
    }));
    return snapToRoads((await buildTrack([fixes], resolution)).waypoints, roads);
  }

  test.each(['0,45 500,45', '0,0 300,0 400,45 900,45 1000,0 1400,0'])(
    'a drift of 45 m for 500 m follows the road: %s',
    async (text) => {
      expect(getNorthingsM(await snapFixes(text, [createRoad('0,0 1500,0')]))).toEqual([0]);
    }
  );

  test('a drift that cuts a corner follows the corner', async () => {
    const path = await snapFixes('600,0 400,0 40,40 40,260', [createRoad('600,0 0,0 0,400')]);
    expect(path.map(getPosition)).toContainEqual([0, 0]);
    expect(path.map(getPosition).filter(([x, y]) => x !== 0 && y !== 0)).toEqual([]);
  });

  test.each([26, 34, 42])(
    'a drift of %i m beyond the opposite carriageway follows the direction of travel',
    async (northM) => {
      const roads = [createRoad('0,0 1000,0', ONE_WAY), createRoad('1000,13 0,13', ONE_WAY)];
      expect(getNorthingsM(await snapFixes(`100,${northM} 600,${northM}`, roads))).toEqual([0]);
    }
  );

  test('an unmapped turning loop is kept if the fixes are accurate', async () => {
    const path = await snapFixes(
      '0,0 600,0 600,55 630,55 630,0 0,0',
      [createRoad('0,0 1500,0')],
      5
    );
    expect(Math.max(...getNorthingsM(path))).toBe(55);
  });

  test('a drift that begins along a side street stays on the main road', async () => {
    const roads = [createRoad('0,0 500,0 1500,0'), createRoad('500,0 500,300')];
    expect(getNorthingsM(await snapFixes('400,0 490,15 505,70 700,90 850,0', roads))).toEqual([0]);
  });

  test.each([
    [120, 5],
    [200, 5],
    [800, 5],
    [200, null],
    [800, null],
  ])(
    '%i m of unmapped road beside a street are kept at accuracyM %s',
    async (lengthM, accuracyM) => {
      const road = createRoad(`0,0 400,0 400,50 ${400 + lengthM},50 ${400 + lengthM},0 1700,0`);
      expect(getNorthingsM(await snapFixes('0,0 1600,0', [road], accuracyM))).toEqual([0]);
    }
  );

  test.each([
    ['leaves a straight street', '0,50 1700,50', '0,50 400,50 400,0 900,0 900,50 1600,50'],
    ['runs on where the street swerves', '0,0 330,0 400,50 900,50 970,0 1700,0', '0,0 1600,0'],
    [
      'runs on where the street veers off gently',
      '0,0 300,0 450,50 850,50 1000,0 1700,0',
      '0,0 1600,0',
    ],
    ['cuts a short dogleg', '0,0 580,0 580,40 670,40 670,0 1700,0', '0,0 1600,0'],
    ['turns one street early', '400,-400 400,50 900,50 900,-400', '400,-400 400,0 900,0 900,-400'],
  ])('without accuracies, an unmapped road that %s is kept', async (_, roadText, fixText) => {
    const path = await snapFixes(fixText, [createRoad(roadText)]);
    const isBesideStreet = (point) => Math.abs(getPosition(point)[0] - 650) < 200;
    expect(getNorthingsM(path.filter(isBesideStreet))).toEqual([0]);
  });

  test('two sharp drifts with a closer stretch between them are no unmapped road', async () => {
    const fixText = '0,0 600,0 600,42 640,42 680,22 860,22 900,42 940,42 940,0 1600,0';
    expect(getNorthingsM(await snapFixes(fixText, [createRoad('0,0 1700,0')]))).toEqual([0]);
  });

  test('a drift that cuts a corner and fades gradually is no unmapped road', async () => {
    const road = createRoad('0,0 700,0 700,-70 1800,-70');
    const path = await snapFixes('0,0 840,0 980,-70 1700,-70', [road]);
    expect(path.map(getPosition)).toContainEqual([700, -70]);
  });
});

test('fixes that fit their roads poorly elsewhere show no unmapped road', async () => {
  const waypoints = createDrive('0,10 600,10 600,46 1000,46 1000,10 1600,10').map((point) => ({
    ...point,
    accuracyM: null,
    speedMps: null,
  }));
  expect(getNorthingsM(await snapToRoads(waypoints, [createRoad('0,0 1700,0')]))).toEqual([0]);
});

describe('a long halt', () => {
  /** Parses "timeS:eastM,northM" waypoints without accuracies or speeds. */
  const parseWaypoints = (text) =>
    text.split(' ').map((item) => {
      const [timeS, eastM, northM] = item.split(/[:,]/).map(Number);
      const recordedAt = getPlanarTime(timeS);
      return { ...getPlanarPoint(eastM, northM), recordedAt, segmentIndex: 0, speedMps: null };
    });
  const formatDrive = (startS, startM) =>
    range(11)
      .map((index) => `${startS + 5 * index}:${startM + 50 * index},0`)
      .join(' ');

  test('an hour of wander around one spot adds no distance, and keeps its times', async () => {
    const wander = range(1, 60).map(
      (index) =>
        `${100 + 60 * index}:${500 + 20 * Math.sin(2 * index)},${150 + 20 * Math.cos(3 * index)}`
    );
    const waypoints = parseWaypoints(
      `${formatDrive(0, 0)} 60:500,75 70:500,150 ${wander.join(' ')}`
    );
    const path = await snapToRoads(waypoints, [createRoad('0,0 500,0')]);
    expectLength(path, 650, 60);
    expect(path.at(-1).recordedAt).toBe(waypoints.at(-1).recordedAt);
  });

  test('a crawl around an unmapped terminal is kept', async () => {
    const loop = range(1, 25).map((index) => {
      const angleRad = (index * Math.PI) / 12;
      return `${50 + 40 * index}:${570 - 70 * Math.cos(angleRad)},${70 * Math.sin(angleRad)}`;
    });
    const waypoints = parseWaypoints(`${formatDrive(0, 0)} ${loop.join(' ')}`);
    expectLength(await snapToRoads(waypoints, [createRoad('0,0 500,0')]), 940, 30);
  });

  test('a bus turns back after a layover, instead of driving a loop that no fix shows', async () => {
    const roads = [createRoad('0,0 505,0 550,0 1200,0'), createRoad('505,0 505,-15 550,-15 550,0')];
    const layover = '60:505,-20 300:505,-20 309:522,0 312:543,0';
    const waypoints = parseWaypoints(`${formatDrive(0, 0)} ${layover} ${formatDrive(315, 570)}`);
    expect((await snapToRoads(waypoints, roads)).map(getPosition)).not.toContainEqual([550, -15]);
  });
});

test.each([null, 5, 12, 25])(
  'at accuracyM %s, laps of an unmapped yard move to no road before or beside it',
  async (accuracyM) => {
    const laps = range(8).map(() => '620,0 620,20 600,20 600,0');
    const waypoints = createDrive(`0,0 600,0 ${laps.join(' ')}`).map((point) => ({
      ...point,
      accuracyM,
      speedMps: null,
    }));
    const path = await snapToRoads(waypoints, [
      createRoad('0,0 300,0'),
      createRoad('610,105 610,900'),
    ]);
    expect(path.slice(-42)).toEqual(waypoints.slice(-42));
  }
);

test('a branch that fits the fixes but leads nowhere is given up for the one that continues', async () => {
  const roads = [createRoad('0,0 300,0 900,0'), createRoad('300,0 400,22 900,22 1000,0 1500,0')];
  const path = await snapToRoads(
    createDrive('0,-4 1400,-4').map((point) => ({ ...point, accuracyM: 12 })),
    roads
  );
  expect(path.map(getPosition)).toContainEqual([400, 22]);
});

test('any track gives finite positions, ordered times and the same segment bounds', async () => {
  const tileSource = await createMemoryTileSource(
    createRoadElements(createGridRoads(1000, 1000, 100))
  );
  const moves = fc.array(
    fc.record({
      deltasM: fc.tuple(...range(2).map(() => fc.constantFrom(0, 0, 5, -20, 25, 300))),
      intervalMs: fc.constantFrom(0, 1, 2000, 2000, 600000),
      isResume: fc.constantFrom(...range(9).map((index) => index === 8)),
      accuracyM: fc.constantFrom(null, -1, 0, 5, 1e9),
      speedMps: fc.constantFrom(null, -1, 0, 10, 1e9),
    }),
    { minLength: 2, maxLength: 40, size: 'max' }
  );
  const getBounds = (track) =>
    splitSegments(track).map((segment) => [segment[0].recordedAt, segment.at(-1).recordedAt]);
  const property = fc.asyncProperty(moves, async (steps) => {
    let last = { ...getPlanarPoint(200, 200), recordedAt: 0, segmentIndex: 0 };
    const waypoints = steps.map(({ deltasM, intervalMs, isResume, ...measurements }) => {
      const recordedAt = last.recordedAt + intervalMs;
      const segmentIndex = last.segmentIndex + Number(isResume);
      last = { ...translatePoint(last, ...deltasM), ...measurements, recordedAt, segmentIndex };
      return last;
    });
    const path = (await snapWaypoints(waypoints, tileSource)) ?? waypoints;
    const times = path.map((point) => point.recordedAt);
    expect(path.flatMap(getPosition).every((valueM) => Math.abs(valueM) < 15000)).toBe(true);
    expect(times).toEqual(times.toSorted((first, second) => first - second));
    expect(getBounds(path)).toEqual(getBounds(waypoints));
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
