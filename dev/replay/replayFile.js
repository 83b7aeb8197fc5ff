import { attemptAsync } from 'es-toolkit';
import { readFile } from 'node:fs/promises';

import { parseRide } from './parseRide.js';
import { playEvents } from './playEvents.js';
import { AppError } from '../../core/AppError.js';
import { getSnapStatus } from '../../core/route/getSnapStatus.js';
import { getJobId, jobsAtom } from '../../src/state/jobAtoms.js';
import { createTestDevice } from '../testing/createTestDevice.js';

async function recordRide(device, filePath, onStopError) {
  const [readError, text] = await attemptAsync(() => readFile(filePath, 'utf8'));
  if (readError) throw new AppError('RIDE_UNREADABLE', readError.message);
  const ride = parseRide(text);
  device.device.getTimeZone = () => ({ timeZone: null, utcOffsetMinutes: ride.utcOffsetMinutes });
  return playEvents(device, ride, onStopError);
}

async function importGpx({ importer }, gpxPreview) {
  if (gpxPreview.error) throw gpxPreview.error;
  return (await importer.importDrafts(gpxPreview)).map(({ id }) => id);
}

async function runRoadJobs({ network, clock, store }) {
  network.setValue(true);
  while ([...store.get(jobsAtom).values()].some((job) => job.lastError === null)) {
    await clock.advance();
  }
}

async function loadResult({ routes, store, database }, routeId) {
  const route = routes.getRoute(routeId);
  const snapStatus = getSnapStatus(route, store.get(jobsAtom).get(getJobId('SNAP', routeId)));
  return { route, snapStatus, ...(await database.loadTracks(route)) };
}

/**
 * Passes one ride file, or the `gpxPreview` of a GPX file, through a new device's services.
 * Returns { results, snapDurationMs, stopErrors }, with a result of
 * { route, snapStatus, rawTrack, snappedTrack } per route. stopErrors are the refused taps.
 */
export async function replayFile(
  filePath,
  { callRoadFunction = null, alignsStops = false, gpxPreview = null } = {}
) {
  let snapDurationMs = null;
  const device = await createTestDevice({
    async callFunction(name, body) {
      const startTime = performance.now();
      const result = await callRoadFunction(name, body);
      if (name === 'snapRoute') snapDurationMs = performance.now() - startTime;
      return result;
    },
  });
  await device.settings.updateSettings({ snapEnabled: false });

  const stopErrors = [];
  const routeIds = gpxPreview
    ? await importGpx(device, gpxPreview)
    : [await recordRide(device, filePath, (error) => stopErrors.push(error))];
  if (alignsStops) for (const routeId of routeIds) await device.editor.alignStops(routeId);
  if (callRoadFunction) {
    // Naming finishes first, so that it does not count towards snapDurationMs.
    await runRoadJobs(device);
    await device.settings.updateSettings({ snapEnabled: true });
    await runRoadJobs(device);
  }

  const results = await Promise.all(routeIds.map((routeId) => loadResult(device, routeId)));
  return { results, snapDurationMs, stopErrors };
}
