import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createReport, exportResults } from './formatResults.js';
import { previewGpxBatch } from './previewGpxBatch.js';
import { replayFile } from './replayFile.js';
import { createMemoryTileSource } from '../roads/createMemoryTileSource.js';
import { simulateRide } from '../simulation/simulateRide.js';
import { createRoadFunctions } from '../testing/createRoadFunctions.js';
import { createMarkers, createRide, createRideText } from '../testing/gpxRides.js';
import { createSampleTown } from '../town/createSampleTown.js';
import { createTownElements } from '../town/createTownElements.js';

const directory = mkdtempSync(path.join(tmpdir(), 'stoptrace-replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeInputFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, typeof content === 'string' ? content : JSON.stringify(content));
  return filePath;
}

const { fixes, truth } = simulateRide(createSampleTown().lines[0]);
const servedStops = truth.stops.filter(({ isServed }) => isServed);
const ride = {
  name: '15 Belmont',
  resolution: 'MEDIUM',
  utcOffsetMinutes: -480,
  events: [
    { type: 'start', receivedAt: fixes[0].fixTimestamp },
    ...fixes.map((fix) => ({ type: 'fix', receivedAt: fix.fixTimestamp, ...fix })),
    { type: 'addStop', receivedAt: servedStops[0].departureTime, name: 'Depot', notes: 'Gate 2' },
    { type: 'addStop', receivedAt: servedStops[1].departureTime + 8000 },
  ].sort((first, second) => first.receivedAt - second.receivedAt),
};
const ridePath = writeInputFile('ride.json', ride);

test('prints one line per file, and exits with 1 if a file is refused', () => {
  const filePaths = [
    writeInputFile('short.json', { ...ride, events: ride.events.slice(0, 2) }),
    ridePath,
    writeInputFile('invalid.json', { ...ride, events: [{ type: 'start' }] }),
  ];
  const { stdout, status } = spawnSync(process.execPath, ['dev/replay/index.js', ...filePaths]);
  expect(
    String(stdout)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
  ).toMatchObject([
    { error: 'Route too short' },
    {
      route: { name: '15 Belmont', durationS: truth.durationS, snapStatus: 'NONE' },
      snappedWaypoints: null,
      stops: [
        { name: 'Depot', nameSource: 'MANUAL', notes: 'Gate 2', distFromPrevM: 0 },
        { name: 'Stop 2', positionSource: 'FIX' },
      ],
      suggestedStops: expect.arrayContaining(
        servedStops
          .slice(2)
          .map(({ arrivalTime }) =>
            expect.objectContaining({ arrivalTime: expect.closeTo(arrivalTime, -4) })
          )
      ),
    },
    { error: expect.stringContaining('events.0.receivedAt') },
  ]);
  expect(status).toBe(1);
});

test('aligns, snaps and names on request', async () => {
  const callRoadFunction = createRoadFunctions(await createMemoryTileSource(createTownElements()));
  const report = createReport(await replayFile(ridePath, { callRoadFunction, alignsStops: true }));
  expect(report.route.snapStatus).toBe('DONE');
  expect(report.route.distanceM / truth.distanceM).toBeCloseTo(1, 1);
  expect(report.stops).toMatchObject([
    { nameSource: 'MANUAL', positionSource: 'DWELL' },
    { nameSource: 'GEOCODED', positionSource: 'DWELL' },
  ]);
});

test('exports in the local time of the ride, and reads its own GPX back', async () => {
  const replay = await replayFile(ridePath);
  expect(await exportResults(replay.results, 'CSV')).toContain('2027-01-06 23:42:00');
  const gpxPath = writeInputFile('ride.GPX', await exportResults(replay.results, 'GPX'));
  const [gpxPreview] = await previewGpxBatch([gpxPath]);
  const report = createReport(await replayFile(gpxPath, { gpxPreview }));
  expect(report.waypoints).toEqual(createReport(replay).waypoints);
  expect(report.stops.map(({ name }) => name)).toEqual(['Depot', 'Stop 2']);
});

test('reads GPX files as one batch, and reports them in argument order', () => {
  const writeRide = (fileName, positions, startS) => {
    const points = createRide(positions, startS);
    return writeInputFile(
      fileName,
      createRideText(createMarkers(points, { 60: 'Market' }), points, '')
    );
  };
  const filePaths = [
    writeRide('54_back.gpx', [1000, 500, 0], 600),
    path.join(directory, 'absent.gpx'),
    writeRide('54_out.gpx', [0, 500, 1000], 0),
  ];
  const { stdout } = spawnSync(process.execPath, ['dev/replay/index.js', ...filePaths]);
  expect(JSON.parse(`[${String(stdout).trim().split('\n')}]`)).toMatchObject([
    { route: { name: '54', direction: 'INBOUND' } },
    { error: expect.stringContaining('Could not read') },
    { route: { name: '54', direction: 'OUTBOUND' } },
  ]);
});
