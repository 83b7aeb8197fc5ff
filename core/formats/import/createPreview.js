import { pick } from 'es-toolkit';

import { addMarkerStops } from './addMarkerStops.js';
import { convertTrack } from './convertTrack.js';
import { pickValidRouteFields } from './pickValidFields.js';
import { restoreTrack } from './restoreTrack.js';
import { AppError } from '../../AppError.js';
import { MAX_ROUTE_NAME_LENGTH } from '../../limits.js';
import { computeRouteFields } from '../../route/computeRouteFields.js';
import { createRoute, SERVICE_FIELDS } from '../../route/routeRecord.js';
import { collapseWhitespace, truncateText } from '../../text/plainText.js';
import { parseGpx } from '../gpx/parseGpx.js';
import { parseDecimal } from '../gpx/parseValues.js';
import { forEachItem, scaleProgress } from '../progress.js';
import { selectTimeZone } from '../timeZones.js';

const PARSED_FRACTION = 0.7;
const CONVERTED_FRACTION = 0.95;
const REPLACEMENT_CHARACTER = '\uFFFD';
// OSMTracker gives every track one fixed name, and puts the user's name in the file name.
const DEFAULT_TRACK_NAME_PATTERN = /OSMTracker|^untitled$/i;
const TIMESTAMP_PATTERN = /\d{4}([ -]\d\d){2}(([ T-]\d\d){3})?/;

/** Returns the words of `fileName` without its timestamp, so that runs of one route share a name. */
function convertFileName(fileName) {
  const stem = fileName.replace(/\.\w+$/, '').replace(/_/g, ' ');
  return stem.replace(TIMESTAMP_PATTERN, ' ').trim() || stem;
}

function selectName({ fields: { name = '' }, extensions }, fallbackName) {
  if (extensions.routeId) return name;
  const isDescriptive = name.trim() && !DEFAULT_TRACK_NAME_PATTERN.test(name);
  return collapseWhitespace(isDescriptive ? name : fallbackName);
}

function createFields(gpxTrack, fallbackName) {
  const {
    serviceType = 'REGULAR',
    direction = null,
    session = null,
  } = pickValidRouteFields(pick(gpxTrack.extensions, SERVICE_FIELDS));
  return {
    name: truncateText(selectName(gpxTrack, fallbackName), MAX_ROUTE_NAME_LENGTH),
    serviceType,
    direction: serviceType === 'REGULAR' ? direction : null,
    session: serviceType === 'SCHOOL' ? session : null,
  };
}

function createDraft(gpxTrack, { routeFields, tracks }, { fallbackName, resolution, getTimeZone }) {
  const { routeId = null, timeZone, utcOffsetMinutes } = gpxTrack.extensions;
  const { startedAt } = routeFields.segments[0];
  const exportedZone = pickValidRouteFields({
    timeZone,
    utcOffsetMinutes: parseDecimal(utcOffsetMinutes),
  });
  const route = createRoute({
    state: 'FINISHED',
    resolution,
    startedAt,
    finishedAt: routeFields.segments.at(-1).endedAt,
    ...selectTimeZone(
      exportedZone.utcOffsetMinutes ?? gpxTrack.utcOffsetMinutes,
      getTimeZone(startedAt)
    ),
    ...exportedZone,
    ...routeFields,
  });
  return {
    sourceRouteId: routeId,
    fields: createFields(gpxTrack, fallbackName),
    route: computeRouteFields(route, tracks),
    tracks,
  };
}

/**
 * Reads the GPX `text` and returns { drafts, omissionCounts }: a draft per usable track, and the
 * number of dropped items by reason. Throws an AppError that names the cause if no track is usable.
 * Draft: { sourceRouteId, fields, route, tracks, stops, markerCount, selectedStopIds }.
 */
export async function createPreview(text, { fileName, resolution, getTimeZone, onProgress }) {
  const gpx = await parseGpx(text, scaleProgress(onProgress, 0, PARSED_FRACTION));
  const fallbackName = gpx.name?.trim() || convertFileName(fileName);
  const omissionCounts = {};
  const countOmission = (reason, count) => {
    if (count > 0) omissionCounts[reason] = (omissionCounts[reason] ?? 0) + count;
  };

  const drafts = [];
  async function addDraft(gpxTrack, onTrackProgress) {
    const result =
      restoreTrack(gpxTrack, gpx.recordingsByRouteId.get(gpxTrack.extensions.routeId)) ??
      (await convertTrack(gpxTrack, { resolution, countOmission, onProgress: onTrackProgress }));
    if (result) {
      drafts.push(createDraft(gpxTrack, result, { fallbackName, resolution, getTimeZone }));
    }
  }
  await forEachItem(
    gpx.tracks,
    addDraft,
    scaleProgress(onProgress, PARSED_FRACTION, CONVERTED_FRACTION)
  );
  if (drafts.length === 0) {
    throw new AppError('NO_USABLE_TRACK', `None of the ${gpx.tracks.length} tracks is usable`, {
      omissionCounts,
      markerCount: gpx.markers.length,
      plannedRouteCount: gpx.plannedRouteCount,
    });
  }

  countOmission('CHARACTER_UNDECODABLE', text.split(REPLACEMENT_CHARACTER).length - 1);
  countOmission('PLANNED_ROUTE', gpx.plannedRouteCount);
  return {
    drafts: await addMarkerStops(drafts, gpx.markers, {
      countOmission,
      onProgress: scaleProgress(onProgress, CONVERTED_FRACTION, 1),
    }),
    omissionCounts,
  };
}
