import { range } from 'es-toolkit';

import { describeFileError } from '../../../core/formats/describeFileError.js';
import { translatePoint } from '../../../core/geo/sphere.js';
import { AGENCY_ID } from '../../../core/network/networkRecords.js';
import { createStop } from '../../../core/route/routeRecord.js';
import { DEFAULT_START_TIME } from '../../../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { readGtfs } from '../../../dev/testing/readExports.js';

const ORIGIN = { lat: 45.5, lon: -122.7 };
const SPACING_M = 10;
const EASTBOUND = [
  [0, 0],
  [1000, 0],
];
const FEED_DETAILS = {
  agencyName: 'Town Buses, Ltd',
  agencyUrl: 'https://buses.example.com',
  serviceDays: ['monday', 'saturday'],
  startDate: Date.UTC(2027, 0, 7),
  endDate: Date.UTC(2027, 11, 31),
};

/** Returns a run at 10 m/s through `corners` ([eastM, northM]), with a stop at each `atM`. */
function createRun(corners, stopFields, { startedAt = DEFAULT_START_TIME, ...routeFields } = {}) {
  const positions = corners.slice(1).flatMap(([eastM, northM], index) => {
    const [deltaEastM, deltaNorthM] = [eastM - corners[index][0], northM - corners[index][1]];
    const stepCount = Math.hypot(deltaEastM, deltaNorthM) / SPACING_M;
    return range(1 - stepCount, 1).map((step) => [
      eastM + (deltaEastM * step) / stepCount,
      northM + (deltaNorthM * step) / stepCount,
    ]);
  });
  const waypoints = [corners[0], ...positions].map((position, index) => ({
    ...translatePoint(ORIGIN, ...position),
    recordedAt: startedAt + index * 1000,
    segmentIndex: 0,
  }));
  const stops = stopFields.map(({ atM, ...fields }, index) => {
    const { lat, lon, recordedAt } = waypoints[atM / SPACING_M];
    return createStop({ id: `stop-${index}`, lat, lon, passingTime: recordedAt, ...fields });
  });
  return createFinishedRoute({ waypoints, stops, startedAt, ...routeFields });
}

const createStopsAt = (...offsetsM) => offsetsM.map((atM) => ({ atM }));
const getColumn = (rows, column) => rows.map((row) => row[column]);
const getStopIds = (feed) => getColumn(feed['stop_times.txt'], 'stop_id').join(' ');

async function exportFeed(...entries) {
  const services = await createTestDevice();
  services.stop();
  await services.records.updateRecord('AGENCY', AGENCY_ID, (agency) => ({
    ...agency,
    ...FEED_DETAILS,
  }));
  const routeIds = getColumn(await services.routes.addRoutes(entries), 'id');
  return readGtfs((await services.exporter.createFile(routeIds, { format: 'GTFS' })).content);
}

test('writes the agency, the calendar and one route for runs with one name', async () => {
  const stops = [
    { atM: 100, notes: 'Home of a pupil' },
    { atM: 900, manualName: 'Mill\nRoad' },
  ];
  const feed = await exportFeed(
    createRun(EASTBOUND, stops),
    createRun(EASTBOUND, stops, { name: '15  belmont', direction: 'OUTBOUND' }),
    createRun(EASTBOUND, stops, { name: 'Airport' }),
    createRun(EASTBOUND, createStopsAt(500), { name: 'One stop' })
  );
  expect(Object.keys(feed).sort()).toEqual(
    ['agency', 'calendar', 'routes', 'shapes', 'stop_times', 'stops', 'trips'].map(
      (name) => `${name}.txt`
    )
  );
  expect(feed).toMatchObject({
    'agency.txt': [{ agency_name: 'Town Buses, Ltd', agency_timezone: 'UTC' }],
    'calendar.txt': [
      { monday: '1', tuesday: '0', saturday: '1', start_date: '20270107', end_date: '20271231' },
    ],
    'routes.txt': [
      { route_id: 'R1', route_short_name: '15', route_long_name: 'Belmont', route_type: '3' },
      { route_id: 'R2', route_short_name: '', route_long_name: 'Airport' },
    ],
    'trips.txt': [
      { route_id: 'R1', direction_id: '1', trip_headsign: 'Mill Road' },
      { route_id: 'R1', direction_id: '0' },
      { route_id: 'R2' },
    ],
  });
  expect(JSON.stringify(feed)).not.toContain('pupil');
});

describe('stop identity', () => {
  const createFirstRun = () => createRun(EASTBOUND, createStopsAt(200, 600));

  test('runs in one direction share a stop, at its mean position and with its best name', async () => {
    const feed = await exportFeed(
      createFirstRun(),
      createRun(EASTBOUND, [{ atM: 240, geocodedName: 'Mill Road' }, { atM: 600 }], { name: '77' })
    );
    expect(getStopIds(feed)).toBe('S1 S2 S1 S2');
    expect(feed['stops.txt'][0].stop_name).toBe('Mill Road');
    expect(Number(feed['stops.txt'][0].stop_lon)).toBeCloseTo(
      translatePoint(ORIGIN, 220, 0).lon,
      5
    );
    expect(feed['attributions.txt'][0].organization_name).toBe('OpenStreetMap contributors');
  });

  test.each([
    [
      'across the road',
      [
        [1000, 5],
        [0, 5],
      ],
      createStopsAt(400, 800),
      { direction: 'OUTBOUND' },
    ],
    [
      'on a parallel street',
      [
        [0, 50],
        [1000, 50],
      ],
      createStopsAt(200, 600),
      { name: '77' },
    ],
    [
      'on the cross street',
      [
        [200, -500],
        [200, 500],
      ],
      createStopsAt(490, 900),
      { name: '77' },
    ],
  ])('a stop %s keeps its own id', async (_, corners, stops, routeFields) => {
    const feed = await exportFeed(createFirstRun(), createRun(corners, stops, routeFields));
    expect(getStopIds(feed)).toBe('S1 S2 S3 S4');
  });

  test('close consecutive stops stay apart in every run', async () => {
    const feed = await exportFeed(
      createRun(EASTBOUND, createStopsAt(200, 250)),
      createRun(EASTBOUND, createStopsAt(230, 260))
    );
    expect(getStopIds(feed)).toBe('S1 S2 S1 S2');
  });

  test('a loop ends at its first stop, and a spur has a stop on each side', async () => {
    const loop = [
      [0, 0],
      [300, 0],
      [300, 300],
      [-300, 300],
      [-300, 0],
      [0, 0],
    ];
    expect(getStopIds(await exportFeed(createRun(loop, createStopsAt(0, 900, 1800))))).toBe(
      'S1 S2 S1'
    );
    const spur = [
      [0, 0],
      [500, 0],
      [500, 10],
      [0, 10],
    ];
    const spurRuns = range(2).map(() => createRun(spur, createStopsAt(100, 910)));
    expect(getStopIds(await exportFeed(...spurRuns))).toBe('S1 S2 S1 S2');
  });
});

test('times are local, pass 24:00:00, and use a dwell unless the passing time was edited', async () => {
  const startedAt = Date.parse('2027-01-07T23:59:00-08:00');
  const dwell = { arrivalTime: startedAt + 5000, departureTime: startedAt + 25000 };
  const stops = [
    { atM: 100, ...dwell },
    { atM: 200, ...dwell },
    { atM: 900, ...dwell },
  ];
  const feed = await exportFeed(createRun(EASTBOUND, stops, { startedAt, utcOffsetMinutes: -480 }));
  expect(feed['stop_times.txt'].map((row) => [row.arrival_time, row.departure_time])).toEqual([
    ['23:59:05', '23:59:25'],
    ['23:59:25', '23:59:25'],
    ['24:00:30', '24:00:30'],
  ]);
});

test('distances increase strictly, also across a pause and for stops at one position', async () => {
  const entry = createRun(EASTBOUND, createStopsAt(300, 300, 600, 1000, 1000));
  const track = entry.tracksById[entry.route.rawTrackId];
  track.waypoints = [
    ...track.waypoints.slice(0, 31),
    { ...track.waypoints[30], recordedAt: track.waypoints[31].recordedAt },
    ...track.waypoints.slice(60).map((waypoint) => ({ ...waypoint, segmentIndex: 1 })),
  ];
  const feed = await exportFeed(entry);
  const [stopDistancesM, shapeDistancesM] = ['stop_times.txt', 'shapes.txt'].map((fileName) =>
    getColumn(feed[fileName], 'shape_dist_traveled').map(Number)
  );
  expect(stopDistancesM.map(Math.round)).toEqual([300, 300, 600, 1000, 1000]);
  expect(stopDistancesM.at(-1)).toBeLessThanOrEqual(shapeDistancesM.at(-1));
  for (const distancesM of [stopDistancesM, shapeDistancesM]) {
    expect(distancesM.filter((distanceM, index) => distanceM <= distancesM[index - 1])).toEqual([]);
  }
});

test('accepts summer and winter runs of one zone, and refuses two zones', async () => {
  const createZonedRun = (timeZone, utcOffsetMinutes) =>
    createRun(EASTBOUND, createStopsAt(0, 900), { timeZone, utcOffsetMinutes });
  const parisRuns = [createZonedRun('Europe/Paris', 60), createZonedRun('Europe/Paris', 120)];
  const feed = await exportFeed(createZonedRun('Europe/Berlin', 60), ...parisRuns);
  expect(feed['agency.txt'][0].agency_timezone).toBe('Europe/Paris');
  const message = await exportFeed(...parisRuns, createZonedRun('Asia/Tokyo', 540)).catch(
    describeFileError
  );
  expect(message).toContain('recorded in Asia/Tokyo');
});

test('refuses a feed without a trip', async () => {
  const message = await exportFeed(createRun(EASTBOUND, createStopsAt(0))).catch(describeFileError);
  expect(message).toContain('at least 2 stops');
});
