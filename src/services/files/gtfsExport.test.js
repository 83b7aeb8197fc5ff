import { describeFileError } from '../../../core/formats/describeFileError.js';
import { findFeedProblems } from '../../../core/formats/gtfs/findFeedProblems.js';
import { validateServiceForm } from '../../../core/network/service/serviceForm.js';
import { getPlanarPoint } from '../../../dev/testing/createPlanarRoute.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncServer } from '../../../dev/testing/createSyncServer.js';
import {
  createSurvey,
  haltAt,
  startSurvey,
  tapAlong,
  tapAt,
} from '../../../dev/testing/planarRuns.js';
import { exportFeed, storeAgency } from '../../../dev/testing/surveyExports.js';
import { routesAtom } from '../../state/selectors.js';

// The first run starts at 07:42 on a Thursday.
const SATURDAY_HOUR = 48;

const getColumn = (rows, column) => rows.map((row) => row[column]);
const listCalls = (feed, tripId) =>
  feed['stop_times.txt']
    .filter((row) => row.trip_id === tripId)
    .map((row) => `${row.arrival_time} ${row.departure_time} ${row.timepoint}`);

let survey;
beforeEach(async () => {
  survey = await startSurvey();
});

async function setService(route, form) {
  const { values } = validateServiceForm({
    headsign: '',
    color: '#1F62C4',
    schedules: [],
    ...form,
  });
  return survey.transitNetwork.updateService((await survey.getRun(route)).patternId, values);
}

test('writes one route per line, with its shared stops and no notes', async () => {
  const notes = 'Home of a pupil';
  await survey.addRun([tapAt(0, 0, { notes }), tapAt(900, 0, { geocodedName: 'Mill\nRoad' })]);
  await survey.addRun(tapAlong(900, 0), { name: '15  belmont', direction: 'OUTBOUND' });
  await survey.addRun([tapAt(5000), [6000, 0]], { name: 'One stop' });
  await survey.transitNetwork.updateStop((await survey.getStop(0)).id, { code: '0042', notes });
  const feed = await exportFeed(survey);
  expect(feed).toMatchObject({
    'agency.txt': [{ agency_name: 'Town Buses, Ltd', agency_timezone: 'UTC' }],
    'feed_info.txt': [
      {
        feed_publisher_url: 'https://buses.example.com',
        feed_lang: 'en',
        feed_end_date: '20271231',
      },
    ],
    'calendar.txt': [{ monday: '1', saturday: '0', start_date: '20270107', end_date: '20271231' }],
    'routes.txt': [{ route_short_name: '15', route_long_name: 'Belmont', route_color: '743BB0' }],
    'trips.txt': [
      { direction_id: '1', trip_headsign: 'Mill Road' },
      { direction_id: '0', trip_headsign: 'Stop 2' },
    ],
    'stops.txt': [{ stop_name: 'Stop 1', stop_code: '0042' }, { stop_name: 'Mill Road' }],
    'attributions.txt': [{ organization_name: 'OpenStreetMap contributors' }],
  });
  expect(JSON.stringify(feed)).not.toContain('pupil');
});

test.each([
  ['School run 7:30', '', 'School run 7:30'],
  ['3 PM', '', '3 PM'],
  ['5-Elm', '5', 'Elm'],
  ['#X4: Airport', 'X4', 'Airport'],
  ['21 AM', '21', 'AM'],
  ['5 Amsterdam 7.45', '5', 'Amsterdam 7.45'],
])('the line "%s" has the number "%s" and the name "%s"', async (name, shortName, longName) => {
  await survey.addRun(tapAlong(0, 900), { name });
  expect((await exportFeed(survey))['routes.txt']).toMatchObject([
    { route_short_name: shortName, route_long_name: longName },
  ]);
});

test('a position that was typed on one run is the stop’s position', async () => {
  const route = await survey.addRun(tapAlong(0, 500, 1000));
  for (const eastM of [495, 505, 510]) await survey.addRun(tapAlong(0, eastM, 1000));
  await survey.editor.updateStop(route.id, route.stops[1].id, { lat: 1.000045, lon: 30.004501 });
  expect((await exportFeed(survey))['stops.txt'][1]).toMatchObject({
    stop_lat: '1.000045',
    stop_lon: '30.004501',
  });
});

test('ids stay the same after a repair, a rename and a deletion, in a subset and on another device', async () => {
  const server = createSyncServer();
  const devices = [await createSyncDevice(server), await createSyncDevice(server)];
  for (const device of devices) await device.signIn('surveyor');
  const [phone, tablet] = devices.map(({ services }) => createSurvey(services));
  const otherRoute = await phone.addRun(tapAlong(0, 500, 1500), { name: '1 Airport' });
  const route = await phone.addRun([tapAt(0), tapAt(500, 0, getPlanarPoint(590, 0)), tapAt(1000)]);
  const listIds = (feed) => [
    feed['trips.txt'].find((row) => row.trip_id === route.id).route_id,
    ...getColumn(
      feed['stop_times.txt'].filter((row) => row.trip_id === route.id),
      'stop_id'
    ),
  ];
  const ids = listIds(await exportFeed(phone));

  await phone.editor.alignStops(route.id);
  await phone.transitNetwork.renameLine(ids[0], '16 Belmont');
  expect(listIds(await exportFeed(phone, [route]))).toEqual(ids);
  await phone.routes.deleteRoute(otherRoute.id);
  for (const device of devices) await device.sync();
  expect(listIds(await exportFeed(tablet))).toEqual(ids);
});

describe('recorded runs', () => {
  test('every trip calls at every stop, with typical times where its run has none', async () => {
    await survey.addRun(tapAlong(0, 500, 1000, 1500));
    const untappedRoute = await survey.addRun([haltAt(0), haltAt(500), haltAt(1500)]);
    const partialRoute = await survey.addRun([
      tapAt(500),
      [700, 0],
      [1300, 0, { gap: 'OUTAGE' }],
      tapAt(1500),
    ]);
    const feed = await exportFeed(survey);
    expect(listCalls(feed, untappedRoute.id)).toEqual([
      '08:42:20 08:42:20 1',
      '08:43:10 08:43:30 1',
      '08:44:20 08:44:20 1',
      '08:45:10 08:45:10 1',
    ]);
    expect(listCalls(feed, partialRoute.id)).toEqual([
      '09:40:50 09:40:50 0',
      '09:42:00 09:42:20 1',
      '09:43:14 09:43:14 0',
      '09:44:00 09:44:00 1',
    ]);
  });

  test('a run operates on its own kind of day', async () => {
    for (const hour of [0, SATURDAY_HOUR, SATURDAY_HOUR + 24]) {
      await survey.addRun(tapAlong(0, 900), { hour });
    }
    const feed = await exportFeed(survey);
    expect(getColumn(feed['trips.txt'], 'service_id')).toEqual(['MonTueWedThuFri', 'Sat', 'Sun']);
    expect(feed['calendar.txt'][1]).toMatchObject({
      service_id: 'Sat',
      friday: '0',
      saturday: '1',
    });
  });

  test('weekday runs stand in on the agency’s weekend days that have no run', async () => {
    await storeAgency(survey, { serviceDays: ['monday', 'saturday', 'sunday'] });
    for (const hour of [0, SATURDAY_HOUR]) await survey.addRun(tapAlong(0, 900), { hour });
    expect(getColumn((await exportFeed(survey))['trips.txt'], 'service_id')).toEqual([
      'MonSun',
      'Sat',
    ]);
  });

  test('times are local and pass 24:00:00', async () => {
    const route = await survey.addRun(tapAlong(0, 12000), { hour: 0, utcOffsetMinutes: -480 });
    expect(listCalls(await exportFeed(survey), route.id)).toEqual([
      '23:42:20 23:42:20 1',
      '24:02:20 24:02:20 1',
    ]);
  });
});

describe('a line’s service', () => {
  test('departures replace the runs, with the typical times of the nearest hours', async () => {
    const route = await survey.addRun(tapAlong(0, 1000, 2000), { speedMps: 5 });
    await survey.addRun(tapAlong(0, 1000, 2000), { hour: 6 });
    const schedules = [
      { serviceDays: ['monday', 'tuesday'], departures: '06:00 to 20:00 every 15 min' },
      { serviceDays: ['tuesday', 'wednesday', 'sunday'], departures: '8:00' },
    ];
    await setService(route, { schedules });
    const feed = await exportFeed(survey);
    const findTrip = (suffix) => feed['trips.txt'].find((row) => row.trip_id.endsWith(suffix));
    expect(feed['trips.txt']).toHaveLength(58);
    expect([findTrip('WEEKDAY-0800').service_id, findTrip('SUNDAY-0800').service_id]).toEqual([
      'MonTueWed',
      'Sun',
    ]);
    expect(listCalls(feed, findTrip('WEEKDAY-0800').trip_id)).toEqual([
      '08:00:00 08:00:00 1',
      '08:03:20 08:03:40 0',
      '08:07:00 08:07:00 0',
    ]);
    expect(listCalls(feed, findTrip('WEEKDAY-1400').trip_id).at(-1)).toBe('14:03:40 14:03:40 0');
  });

  test('the headsign and colour reach the feed, until the edit is undone', async () => {
    const route = await survey.addRun(tapAlong(0, 1000));
    const edit = await setService(route, { headsign: ' City  Centre', color: 'fc0' });
    expect(await exportFeed(survey)).toMatchObject({
      'routes.txt': [{ route_color: 'FFCC00', route_text_color: '000000' }],
      'trips.txt': [{ trip_headsign: 'City Centre' }],
    });
    await survey.editor.undoEdit(edit);
    expect((await exportFeed(survey))['trips.txt']).toMatchObject([{ trip_headsign: 'Stop 2' }]);
  });
});

test('distances increase strictly, also across a pause and for stops at one position', async () => {
  const tapBay = (manualName) => tapAt(1000, 0, { manualName });
  await survey.addRun([
    [0, 0],
    tapAt(300),
    [600, 0, { gap: 'PAUSE' }],
    tapAt(620),
    tapBay('Bay A'),
    tapBay('Bay B'),
  ]);
  const feed = await exportFeed(survey);
  const [stopDistancesM, shapeDistancesM] = ['stop_times.txt', 'shapes.txt'].map((fileName) =>
    getColumn(feed[fileName], 'shape_dist_traveled').map(Number)
  );
  expect(stopDistancesM.map(Math.round)).toEqual([300, 620, 1000, 1000]);
  expect(stopDistancesM.at(-1)).toBeLessThanOrEqual(shapeDistancesM.at(-1));
  for (const distancesM of [stopDistancesM, shapeDistancesM]) {
    expect(distancesM.filter((distanceM, index) => distanceM <= distancesM[index - 1])).toEqual([]);
  }
});

test('accepts summer and winter runs of one zone, and names another zone as its user knows it', async () => {
  const addZonedRun = (timeZone, utcOffsetMinutes) =>
    survey.addRun(tapAlong(0, 900), { timeZone, utcOffsetMinutes });
  await addZonedRun('Europe/Lisbon', 0);
  await addZonedRun('Europe/London', 0);
  await addZonedRun('Europe/London', 60);
  expect((await exportFeed(survey))['agency.txt'][0].agency_timezone).toBe('Europe/London');
  await addZonedRun('Etc/GMT-2', 120);
  expect(await exportFeed(survey).catch(describeFileError)).toContain(
    'recorded in UTC+2 and other routes in Europe/London'
  );
});

test('a stored web address is escaped or refused', async () => {
  await survey.addRun(tapAlong(0, 900));
  await storeAgency(survey, { agencyUrl: 'https://münchen-bus.de' });
  expect((await exportFeed(survey))['agency.txt'][0].agency_url).toBe(
    'https://xn--mnchen-bus-9db.de'
  );
  await storeAgency(survey, { agencyUrl: 'https://www.townbuses' });
  expect(await exportFeed(survey).catch(describeFileError)).toContain('web address is not valid');
});

test('refuses a feed without a trip', async () => {
  await survey.addRun([tapAt(0), [900, 0]]);
  expect(await exportFeed(survey).catch(describeFileError)).toContain('at least 2 stops');
});

test('lists what a journey planner would reject, and leaves a flagged run out', async () => {
  const distantStop = { ...getPlanarPoint(500, 130), positionSource: 'MANUAL', manualName: 'Far' };
  const route = await survey.addRun([
    tapAt(0, 0, { manualName: 'Depot' }),
    tapAt(500, 0, distantStop),
    tapAt(2000),
  ]);
  const flaggedRoute = await survey.addRun(tapAlong(2000, 0));
  await survey.addRun([tapAt(5000), [6000, 0]], { name: 'One stop' });
  const problems = findFeedProblems(
    await survey.transitNetwork.getNetwork(),
    survey.store.get(routesAtom)
  );
  expect(problems).toMatchObject({
    otherZoneRoutes: [],
    flaggedRuns: [{ route: { id: flaggedRoute.id } }],
    unnamedStops: [{ id: (await survey.getStop(2000)).id }],
    distantStops: [{ name: 'Far' }],
    shortPatterns: [{ direction: 'INBOUND' }],
  });
  expect(getColumn((await exportFeed(survey))['trips.txt'], 'trip_id')).toEqual([route.id]);
});
