import { createStopTableWriter } from './createStopTableWriter.js';
import { createGpxWriter } from './gpx/createGpxWriter.js';
import { createGtfsWriter } from './gtfs/createGtfsWriter.js';
import { createRunningTimesWriter } from './survey/createRunningTimesWriter.js';
import { createGeoJsonWriter, createStopListWriter } from './survey/stopList.js';

/**
 * A writer receives one entry at a time, so that few tracks are in memory: a route, or a pattern if
 * the format has `patternParts`, which names what it needs beyond the stops. `hasIds` tells that
 * the file holds the ids of shared stops and lines.
 */
export const EXPORT_FORMATS = {
  GPX: { suffix: '.gpx', mimeType: 'application/gpx+xml', createWriter: createGpxWriter },
  CSV: {
    suffix: '_stops.csv',
    mimeType: 'text/csv',
    createWriter: createStopTableWriter,
    hasIds: true,
  },
  STOP_LIST: {
    suffix: '_stop-list.csv',
    mimeType: 'text/csv',
    createWriter: createStopListWriter,
    hasIds: true,
    patternParts: [],
  },
  GEOJSON: {
    suffix: '.geojson',
    mimeType: 'application/geo+json',
    createWriter: createGeoJsonWriter,
    hasIds: true,
    patternParts: ['path'],
  },
  RUNNING_TIMES: {
    suffix: '_running-times.csv',
    mimeType: 'text/csv',
    createWriter: createRunningTimesWriter,
    hasIds: true,
    patternParts: ['runs'],
  },
  GTFS: {
    suffix: '_gtfs.zip',
    mimeType: 'application/zip',
    createWriter: createGtfsWriter,
    hasIds: true,
    patternParts: ['path', 'runs'],
  },
};
