import { noop, sortBy } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { createExportEntry } from '../../../core/formats/createExportEntry.js';
import { createFileName } from '../../../core/formats/createFileName.js';
import { EXPORT_FORMATS } from '../../../core/formats/exportFormats.js';
import { forEachItem, runStepsAt } from '../../../core/formats/progress.js';
import {
  createPatternEntry,
  listExportedItems,
  listSelectedPatterns,
} from '../../../core/formats/survey/patternEntries.js';
import { getLocalDate } from '../../../core/text/formatTime.js';
import { settingsAtom } from '../../state/atoms.js';
import { agencyAtom, routesAtom } from '../../state/selectors.js';

export function createExporter(services) {
  const { store, database, routes: routeService, transitNetwork, files, clock, device } = services;

  const getFileName = (routes, format) =>
    createFileName(routes, EXPORT_FORMATS[format].suffix, store.get(routesAtom));

  async function writeRoutes(writer, { network, routes, isRaw }, onProgress) {
    async function addRoute(route, onRouteProgress) {
      const tracks = await database.requireTracks(route);
      const steps = createExportEntry(network, route, tracks, { isRaw });
      await writer.addEntry(await runStepsAt(0, steps, onRouteProgress), onRouteProgress);
    }
    await forEachItem(routes, addRoute, onProgress);
  }

  async function writePatterns(writer, { network, routes, isRaw, patternParts }, onProgress) {
    const routeIds = new Set(routes.map(({ id }) => id));
    const patterns = listSelectedPatterns(network, routes);
    if (patterns.length === 0) {
      throw new AppError('NO_COUNTED_RUNS', `None of the ${routes.length} routes is on a pattern`);
    }
    if (!patternParts.includes('path') && patterns.every(({ stops }) => stops.length === 0)) {
      throw new AppError('NO_STOPS', `None of the ${patterns.length} patterns has a stop`);
    }
    async function addPattern(pattern, onPatternProgress) {
      const options = { parts: patternParts, isRaw, requiresTracks: true };
      const details = await transitNetwork.loadDetails(network, pattern, options);
      const entry = createPatternEntry(network, pattern, details, { routeIds, isRaw });
      await writer.addEntry(entry, onPatternProgress);
    }
    await forEachItem(patterns, addPattern, onProgress);
  }

  /**
   * Returns { fileName, mimeType, content } for the finished routes `routeIds`, oldest first.
   * Format GTFS requires the AGENCY record.
   */
  async function createFile(routeIds, { format, isRaw = false, onProgress = noop }) {
    const { mimeType, createWriter, hasIds, patternParts } = EXPORT_FORMATS[format];
    const listRoutes = () => sortBy(routeIds.map(routeService.getRoute), ['startedAt']);
    const network = await (hasIds
      ? transitNetwork.pinSelection(
          (latest) => listExportedItems(latest, listRoutes()),
          () => onProgress(0)
        )
      : transitNetwork.getNetwork());
    const routes = listRoutes();
    const writer = createWriter({
      network,
      routes,
      agency: store.get(agencyAtom),
      usesDecimalComma: store.get(settingsAtom).usesDecimalComma,
      languageCode: device.languageCode,
      createdAt: clock.now(),
    });
    const writeEntries = patternParts ? writePatterns : writeRoutes;
    await writeEntries(writer, { network, routes, isRaw, patternParts }, onProgress);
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
