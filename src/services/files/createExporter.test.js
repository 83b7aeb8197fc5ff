import { sumBy } from 'es-toolkit';

import { describeFileError } from '../../../core/formats/describeFileError.js';
import { translatePoint } from '../../../core/geo/sphere.js';
import { DEFAULT_START_TIME } from '../../../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { importGpxText } from '../../../dev/testing/gpxFiles.js';
import { findSchemaErrors, readCsv, readGpx } from '../../../dev/testing/readExports.js';

const { GPX_SCHEMA_PATH } = process.env;
const MARKUP_NAME = 'King & Queen <north>';

let services;
beforeEach(async () => {
  services = await createTestDevice({ files: { shareFile: jest.fn() } });
});
afterEach(() => services.stop());

function createEntry(stopChanges, routeFields) {
  const entry = createFinishedRoute({ stopCount: stopChanges.length, ...routeFields });
  stopChanges.forEach((changes, index) => Object.assign(entry.route.stops[index], changes));
  return entry;
}

/** Returns an entry whose raw track zigzags around its straight snapped track of 1,000 m. */
function createSnappedEntry() {
  const createWaypoints = (amplitudeM) =>
    Array.from({ length: 51 }, (_, index) => ({
      ...translatePoint({ lat: 50, lon: 6 }, index * 20, (index % 2) * amplitudeM),
      recordedAt: DEFAULT_START_TIME + index * 2000,
      segmentIndex: 0,
      accuracyM: 5,
    }));
  const entry = createFinishedRoute({ waypoints: createWaypoints(15), snappedTrackId: 'snapped' });
  entry.tracksById.snapped = { waypoints: createWaypoints(0), dwells: [] };
  return entry;
}

function createEdgeCaseEntry() {
  const waypoints = [0, 0.001, 179.999, 180].map((lon, index) => ({
    lat: 51.5,
    lon,
    recordedAt: DEFAULT_START_TIME + index * 10000,
    segmentIndex: index >> 1,
    accuracyM: 5,
  }));
  const stop = { lon: -0.0000004, manualName: MARKUP_NAME, notes: 'a]]>b\vc\0\uD800 🚌' };
  return createEntry([stop], { name: MARKUP_NAME, waypoints });
}

async function exportEntries(entries, options) {
  const routes = await services.routes.addRoutes(entries);
  return services.exporter.createFile(
    routes.map(({ id }) => id),
    options
  );
}

describe('GPX', () => {
  const exportGpx = (...entries) => exportEntries(entries, { format: 'GPX' });

  test('keeps the visible text of names and notes', async () => {
    const { stops, tracks } = readGpx((await exportGpx(createEdgeCaseEntry())).content);
    expect(stops[0].properties).toMatchObject({ name: MARKUP_NAME, desc: 'a]]>b c 🚌' });
    expect(tracks[0].properties.name).toBe(MARKUP_NAME);
  });

  test('writes plain decimals, no unknown altitude and one trkseg per segment', async () => {
    const { content } = await exportGpx(createEdgeCaseEntry());
    expect(content).toContain('<wpt lat="51.5" lon="-0.0000004">');
    expect(content).not.toContain('<ele>');
    expect(readGpx(content).tracks[0].geometry.coordinates.map(({ length }) => length)).toEqual([
      2, 2,
    ]);
  });

  (GPX_SCHEMA_PATH ? test : test.skip)('conforms to the schema at GPX_SCHEMA_PATH', async () => {
    const entries = [
      createEdgeCaseEntry(),
      createSnappedEntry(),
      createEntry([]),
      createEntry([{ mappedStopName: 'Depot' }]),
    ];
    const { content } = await exportGpx(...entries);
    expect(await findSchemaErrors(content, GPX_SCHEMA_PATH)).toEqual([]);
    expect(await findSchemaErrors(content.replace('51.5', '5e1'), GPX_SCHEMA_PATH)).not.toEqual([]);
  });

  test('uses the local date in the file name and UTC inside', async () => {
    const passingTime = Date.parse('2027-02-02T07:45:00+11:00');
    const { fileName, content } = await exportGpx(
      createEntry([{ passingTime }], {
        startedAt: passingTime - 60000,
        timeZone: 'Australia/Sydney',
        utcOffsetMinutes: 660,
      })
    );
    expect(fileName).toBe('15-Belmont_inbound_2027-02-02_0744.gpx');
    expect(readGpx(content).stops[0].properties.time).toBe('2027-02-01T20:45:00Z');
  });

  test('holds nothing of a trimmed part, also not in its extensions', async () => {
    const trimEndTime = DEFAULT_START_TIME + 90000;
    const entry = createSnappedEntry();
    entry.route.trimEndTime = trimEndTime;
    entry.tracksById[entry.route.rawTrackId].dwells = [
      { lat: 50, lon: 6.014, arrivalTime: trimEndTime + 5000, departureTime: trimEndTime + 9000 },
    ];
    const [route] = await importGpxText(services, (await exportGpx(entry)).content);
    const { rawTrack } = await services.database.loadTracks(route);
    expect(route).toMatchObject({ distanceM: 900, finishedAt: trimEndTime });
    expect(rawTrack.waypoints.at(-1).recordedAt).toBe(trimEndTime);
    expect(rawTrack.dwells).toEqual([]);
  });
});

describe('CSV', () => {
  const exportCsv = async (...entries) => (await exportEntries(entries, { format: 'CSV' })).content;

  test('has a byte order mark and a row per stop in local time, oldest run first', async () => {
    const startedAt = Date.parse('2027-01-06T23:58:00-08:00');
    const stopChanges = {
      manualName: 'École, "nord"',
      notes: 'Abri\nvitré',
      arrivalTime: startedAt + 220000,
      departureTime: startedAt + 230000,
      boardingCount: 3,
      alightingCount: 0,
    };
    const content = await exportCsv(
      createEntry([{}], { serviceType: 'SCHOOL', direction: null, session: 'PM' }),
      createEntry([]),
      createEntry([{}, stopChanges], { startedAt, utcOffsetMinutes: -480 })
    );
    expect(content).toMatch(/^\uFEFFroute,/);
    expect(readCsv(content)).toMatchObject([
      {
        service: 'School',
        direction_or_session: 'PM',
        order: '1',
        arrival_time: '',
        boardings: '',
      },
      { route: '15 Belmont', date: '2027-01-06', passing_time: '23:59:14', leg_distance_m: '0' },
      {
        direction_or_session: 'Inbound',
        date: '2027-01-07',
        order: '2',
        name: 'École, "nord"',
        passing_time: '00:01:44',
        arrival_time: '00:01:40',
        departure_time: '00:01:50',
        leg_distance_m: '1500',
        leg_time_s: '150',
        boardings: '3',
        alightings: '0',
        notes: 'Abri\nvitré',
      },
    ]);
  });

  test.each(['=1+1', '+1', '-1\n+2', '@SUM(A1)', ' =1', '007', '12/12', '1E5'])(
    'the text %j stays text while coordinates stay numbers',
    async (text) => {
      const stop = { manualName: text, notes: text, lat: -0.0000004, lon: -1.5 };
      const [row] = readCsv(await exportCsv(createEntry([stop], { name: text })));
      const cell = `'${text}`;
      expect(row).toMatchObject({
        route: cell,
        name: cell,
        notes: cell,
        latitude: '0',
        longitude: '-1.5',
      });
    }
  );

  test('uses semicolons and decimal commas if the setting is on', async () => {
    await services.settings.updateSettings({ usesDecimalComma: true });
    const content = await exportCsv(
      createEntry([{ manualName: 'St. Ives', lat: 52.3, lon: -1.5 }])
    );
    expect(content).toContain(';name;latitude;longitude;');
    expect(content).toContain(';St. Ives;52,3;-1,5;');
  });

  test('refuses routes without any stop', async () => {
    expect(await exportCsv(createEntry([])).catch(describeFileError)).toContain('no stops');
  });

  test('measures legs on the chosen path', async () => {
    const [{ id }] = await services.routes.addRoutes([createSnappedEntry()]);
    async function sumLegsM(isRaw) {
      const { content } = await services.exporter.createFile([id], { format: 'CSV', isRaw });
      return sumBy(readCsv(content), (row) => Number(row.leg_distance_m));
    }
    expect([await sumLegsM(false), await sumLegsM(true)]).toEqual([34 * 20, 34 * 25]);
  });
});

describe.each(['GPX', 'CSV'])('%s credits OpenStreetMap', (format) => {
  test.each([
    ['for a snapped path', createSnappedEntry(), false, true],
    ['for a geocoded name', createEntry([{ geocodedName: 'Mill Road' }]), true, true],
    ['not for the recorded path of a snapped route', createSnappedEntry(), true, false],
  ])('%s', async (_, entry, isRaw, expected) => {
    const { content } = await exportEntries([entry], { format, isRaw });
    expect(content.includes('OpenStreetMap contributors')).toBe(expected);
  });
});

test('progress rises to 1 within a single long route', async () => {
  const fractions = [];
  const onProgress = (fraction) => fractions.push(fraction);
  await exportEntries([createFinishedRoute({ waypointCount: 4000 })], {
    format: 'GPX',
    onProgress,
  });
  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('a failing share sheet gives a message', async () => {
  const [{ id }] = await services.routes.addRoutes([createFinishedRoute()]);
  services.files.shareFile.mockRejectedValue(new Error('ENOSPC'));
  const message = await services.exporter
    .shareRoutes([id], { format: 'GPX' })
    .catch(describeFileError);
  expect(message).toContain('Could not share');
});
