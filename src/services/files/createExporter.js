import { noop, sortBy } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { createCsvWriter } from '../../../core/formats/createCsvWriter.js';
import { createExportEntry } from '../../../core/formats/createExportEntry.js';
import { createFileName } from '../../../core/formats/createFileName.js';
import { createGpxWriter } from '../../../core/formats/gpx/createGpxWriter.js';
import { createGtfsWriter } from '../../../core/formats/gtfs/createGtfsWriter.js';
import { forEachItem } from '../../../core/formats/progress.js';
import { getLocalDate } from '../../../core/text/formatTime.js';
import { settingsAtom } from '../../state/atoms.js';
import { agencyAtom, routesAtom } from '../../state/selectors.js';

// A writer receives one route at a time, so that only that route's tracks need to be in memory.
const FORMATS = {
  GPX: { suffix: '.gpx', mimeType: 'application/gpx+xml', createWriter: createGpxWriter },
  CSV: { suffix: '_stops.csv', mimeType: 'text/csv', createWriter: createCsvWriter },
  GTFS: { suffix: '_gtfs.zip', mimeType: 'application/zip', createWriter: createGtfsWriter },
};

export function createExporter({ store, database, routes: routeService, files, clock, device }) {
  const getFileName = (routes, format) =>
    createFileName(routes, FORMATS[format].suffix, store.get(routesAtom));

  const loadEntry = async (route, isRaw) =>
    createExportEntry(route, await database.requireTracks(route), { isRaw });

  /**
   * Returns { fileName, mimeType, content } for the finished routes `routeIds`, oldest first.
   * Format GTFS requires the AGENCY record.
   */
  async function createFile(routeIds, { format, isRaw = false, onProgress = noop }) {
    const { mimeType, createWriter } = FORMATS[format];
    const routes = sortBy(routeIds.map(routeService.getRoute), ['startedAt']);
    const { usesDecimalComma } = store.get(settingsAtom);
    const feedDetails = store.get(agencyAtom);
    const writer = createWriter({ routes, feedDetails, usesDecimalComma, createdAt: clock.now() });
    const addRoute = async (route, onRouteProgress) =>
      writer.addEntry(await loadEntry(route, isRaw), onRouteProgress);
    await forEachItem(routes, addRoute, onProgress);
    return { fileName: getFileName(routes, format), mimeType, content: await writer.finishFile() };
  }

  /** Opens the share sheet with the result of createFile, and returns it. */
  async function shareRoutes(routeIds, options) {
    const file = await createFile(routeIds, options);
    try {
      await files.shareFile(file);
    } catch (error) {
      throw new AppError('SHARE_FAILED', `Sharing ${file.fileName} failed: ${error.message}`);
    }
    return file;
  }

  const getToday = () => getLocalDate(clock.now(), device.getTimeZone().utcOffsetMinutes);

  return { getToday, getFileName, createFile, shareRoutes };
}
