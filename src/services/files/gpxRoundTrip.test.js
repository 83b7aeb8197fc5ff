import { omit, pick, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import * as v from 'valibot';

import { AppError } from '../../../core/AppError.js';
import { describeFileError } from '../../../core/formats/describeFileError.js';
import { RESOLUTIONS } from '../../../core/route/routeFields.js';
import { liveRecordSchema, omitLocalFields } from '../../../core/sync/recordSchema.js';
import { DEFAULT_START_TIME } from '../../../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { importGpxText } from '../../../dev/testing/gpxFiles.js';
import { readGpx } from '../../../dev/testing/readExports.js';

const IDENTITY_FIELDS = [
  'id',
  'rawTrackId',
  'snappedTrackId',
  'revisionIds',
  'baseRevisionIds',
  'revisionAuthors',
  'updatedAt',
  'geocodedPosition',
  'local',
];

const text = fc.string({
  unit: fc.constantFrom(
    'a',
    '7',
    ' ',
    'é',
    '駅',
    '🚌',
    '&',
    '<',
    '"',
    ']]>',
    '&amp;',
    '\r\n',
    '\t',
    ' (2)'
  ),
});
const name = text.map((value) => `N${value}`.trim());
const count = fc.option(fc.nat(999));

const stopFields = fc.record({
  manualName: fc.option(fc.oneof(name, fc.constant('Stop 1')), { freq: 2 }),
  geocodedName: fc.constantFrom(null, 'Mill Road', 'Mill Road', '82 Avenue', 'Ring (4)'),
  mappedStopName: fc.option(name),
  notes: text,
  positionSource: fc.constantFrom('FIX', 'ESTIMATED', 'DWELL', 'MANUAL', 'NETWORK'),
  captureSource: fc.constantFrom('TAP', 'AUTOMATIC'),
  boardingCount: count,
  alightingCount: count,
  hasDwell: fc.boolean(),
});

const routeOptions = fc.record({
  name,
  origin: fc.constantFrom(
    { lat: 0, lon: -0.0000004 },
    { lat: -16.8, lon: 179.999 },
    { lat: 69.6, lon: 18.9 }
  ),
  startedAt: fc.integer({ min: 0, max: 1e9 }).map((offsetMs) => DEFAULT_START_TIME + offsetMs),
  waypointCount: fc.integer({ min: 2, max: 60 }),
  resolution: fc.constantFrom(...RESOLUTIONS),
  service: fc.constantFrom(
    { direction: 'LOOP' },
    { serviceType: 'SCHOOL', direction: null, session: 'PM' }
  ),
  zone: fc.constantFrom({}, { timeZone: 'Australia/Sydney', utcOffsetMinutes: 660 }),
  // An index that occurs twice gives a segment without waypoints.
  pauseIndexes: fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 4 }),
  isSnapped: fc.boolean(),
  stops: fc.array(stopFields, { maxLength: 6 }),
});

function createEntry({ service, zone, pauseIndexes, isSnapped, stops, ...options }) {
  const entry = createFinishedRoute({ ...options, ...service, ...zone, stopCount: stops.length });
  const { route, tracksById } = entry;
  const { waypoints, dwells } = tracksById[route.rawTrackId];

  const resumeTimes = pauseIndexes.flatMap((index) => waypoints[index]?.recordedAt ?? []).sort();
  for (const waypoint of waypoints) {
    waypoint.segmentIndex = resumeTimes.filter((time) => time <= waypoint.recordedAt).length;
  }
  route.segments = [route.startedAt, ...resumeTimes].map((startedAt, index) => ({
    startedAt,
    endedAt: resumeTimes[index] ? Math.max(startedAt, resumeTimes[index] - 1500) : route.finishedAt,
    ...(index === 1 && { isInterrupted: true }),
  }));

  stops.forEach(({ hasDwell, ...fields }, index) => {
    const stop = Object.assign(route.stops[index], fields);
    // The geocoded name of a renamed stop is not exported.
    if (stop.manualName) stop.geocodedName = null;
    if (!hasDwell || dwells.at(-1)?.arrivalTime === stop.passingTime) return;
    Object.assign(stop, { arrivalTime: stop.passingTime, departureTime: stop.passingTime + 400 });
    dwells.push(pick(stop, ['lat', 'lon', 'arrivalTime', 'departureTime']));
  });
  route.dismissedDwellTimes = dwells.slice(1).map(({ arrivalTime }) => arrivalTime);

  if (isSnapped) {
    route.snappedTrackId = `${route.rawTrackId}-snapped`;
    tracksById[route.snappedTrackId] = {
      waypoints: waypoints.map((waypoint) => ({ ...waypoint, lat: waypoint.lat + 0.00005 })),
      dwells: [],
    };
  }
  return entry;
}

async function createStoppedDevice() {
  const services = await createTestDevice();
  services.stop();
  return services;
}

async function exportGpx({ exporter }, routes) {
  const routeIds = routes.map(({ id }) => id);
  return (await exporter.createFile(routeIds, { format: 'GPX' })).content;
}

const loadContents = ({ database }, routes) =>
  Promise.all(
    sortBy(routes, ['startedAt']).map(async (route) => ({
      ...omit(route, IDENTITY_FIELDS),
      stops: route.stops.map((stop) => omit(stop, IDENTITY_FIELDS)),
      tracks: await database.loadTracks(route),
    }))
  );

test('export then import gives the same routes, stops, segments and tracks', async () => {
  const selection = fc.array(routeOptions, { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(selection, async (optionsList) => {
    const [source, target] = [await createStoppedDevice(), await createStoppedDevice()];
    const routes = await source.routes.addRoutes(optionsList.map(createEntry));
    const importedRoutes = await importGpxText(target, await exportGpx(source, routes));
    expect(await loadContents(target, importedRoutes)).toEqual(await loadContents(source, routes));
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('a route trimmed between waypoints keeps its stops, distance and duration', async () => {
  const services = await createStoppedDevice();
  const entry = createFinishedRoute({
    trimStartTime: DEFAULT_START_TIME + 50700.4,
    trimEndTime: DEFAULT_START_TIME + 249300,
  });
  const routes = await services.routes.addRoutes([entry]);
  const importedRoutes = await importGpxText(services, await exportGpx(services, routes));
  const [expected] = await loadContents(services, routes);
  expect(await loadContents(services, importedRoutes)).toMatchObject([
    pick(expected, ['stops', 'distanceM', 'durationS']),
  ]);
});

test('a stop renamed in another tool gets a manual name', async () => {
  const services = await createStoppedDevice();
  const entry = createFinishedRoute();
  entry.route.stops[0].geocodedName = 'Mill Road';
  const gpx = await exportGpx(services, await services.routes.addRoutes([entry]));
  const [{ stops }] = await importGpxText(
    services,
    gpx.replace('Mill Road', 'Depot').replace('Stop 2', 'Market')
  );
  expect(stops.map((stop) => stop.name)).toEqual(['Depot', 'Market', 'Stop 3']);
});

test('a corrupted file gives a specific message, or routes that sync and export', async () => {
  const replacement = fc.constantFrom(
    '',
    ' ',
    '-1',
    '0',
    '0.5',
    '7',
    '1e999',
    '1e30',
    'NaN',
    'length',
    '__proto__',
    'AQID',
    'x'.repeat(600),
    '2027-13-45T00:00:00Z',
    '2020-01-01T00:00:00Z',
    '<',
    '&',
    '<trk>',
    '</trkseg><trkseg>',
    '<trkpt/>',
    '<recording/>'
  );
  const mutations = fc.array(fc.tuple(fc.nat(), replacement), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(routeOptions, mutations, async (options, changes) => {
    const services = await createStoppedDevice();
    const gpx = await exportGpx(services, await services.routes.addRoutes([createEntry(options)]));
    // Element texts and attribute values are at the odd indexes.
    const parts = gpx.split(/((?<=>)[^<\n]+(?=<)|(?<==")[^"]*)/);
    for (const [index, value] of changes) parts[2 * (index % (parts.length >> 1)) + 1] = value;

    const result = await importGpxText(services, parts.join('')).catch((error) => error);
    if (Array.isArray(result)) {
      for (const route of result) v.assert(liveRecordSchema, omitLocalFields(route));
      expect(readGpx(await exportGpx(services, result)).stops).toHaveLength(result[0].stops.length);
    } else {
      expect(result).toBeInstanceOf(AppError);
      expect(describeFileError(result)).not.toBe(describeFileError(new Error()));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
