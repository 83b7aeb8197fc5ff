import { attemptAsync } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parseRide } from './parseRide.js';
import { playEvents } from './playEvents.js';
import { AppError } from '../../core/AppError.js';
import { getSnapStatus } from '../../src/services/roads/getSnapStatus.js';
import { getJobId, jobsAtom } from '../../src/state/jobAtoms.js';
import { createTestDevice } from '../testing/createTestDevice.js';

async function recordRide(device, text, onStopError) {
  const ride = parseRide(text);
  device.device.getTimeZone = () => ({ timeZone: null, utcOffsetMinutes: ride.utcOffsetMinutes });
  return playEvents(device, ride, onStopError);
}

/** Imports the first track of a GPX file. */
async function importGpx({ importer }, name, bytes) {
  const file = { name, sizeBytes: bytes.length, readText: async () => bytes.toString() };
  const { drafts } = await importer.previewFile(file);
  const { fields } = drafts[0];
  const direction = fields.serviceType === 'REGULAR' ? (fields.direction ?? 'OUTBOUND') : null;
  const [route] = await importer.importDrafts([{ ...drafts[0], fields: { ...fields, direction } }]);
  return route.id;
}

async function runRoadJobs({ network, clock, store }) {
  network.setValue(true);
  while ([...store.get(jobsAtom).values()].some((job) => job.lastError === null)) {
    await clock.advance();
  }
}

/**
 * Passes one ride or GPX file through a new device's services.
 * Returns { route, rawTrack, snappedTrack, snapStatus, snapDurationMs, stopErrors }.
 */
export async function replayFile(filePath, { callRoadFunction = null, alignsStops = false } = {}) {
  const [readError, bytes] = await attemptAsync(() => readFile(filePath));
  if (readError) throw new AppError('RIDE_UNREADABLE', readError.message);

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
  const routeId = /\.gpx$/i.test(filePath)
    ? await importGpx(device, path.basename(filePath), bytes)
    : await recordRide(device, bytes.toString(), (error) => stopErrors.push(error));
  if (alignsStops) await device.editor.alignStops(routeId);
  if (callRoadFunction) {
    // Naming finishes first, so that it does not count towards snapDurationMs.
    await runRoadJobs(device);
    await device.settings.updateSettings({ snapEnabled: true });
    await runRoadJobs(device);
  }

  const route = device.routes.getRoute(routeId);
  const snapStatus = getSnapStatus(
    route,
    device.store.get(jobsAtom).get(getJobId('SNAP', routeId))
  );
  const tracks = await device.database.loadTracks(route);
  return { route, ...tracks, snapStatus, snapDurationMs, stopErrors };
}
