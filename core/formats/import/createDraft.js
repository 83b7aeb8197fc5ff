// A draft is a ride that has been read but not stored. Its tracks are encoded, so that a batch of
// drafts takes little memory.
import { pick } from 'es-toolkit';

import { createTimeSamples } from './markDuplicates.js';
import { pickValidRouteFields } from './pickValidFields.js';
import { MAX_ROUTE_NAME_LENGTH } from '../../limits.js';
import { computeRouteFieldsInSteps } from '../../route/computeRouteFields.js';
import { createRoute } from '../../route/routeRecord.js';
import { collapseWhitespace, truncateText } from '../../text/plainText.js';
import { encodeTrackInSteps } from '../../track/trackCodec.js';
import { parseDecimal } from '../gpx/parseValues.js';
import { selectTimeZone } from '../timeZones.js';

// OSMTracker gives every track one fixed name, and puts the user's name in the file name.
const DEFAULT_TRACK_NAME_PATTERN = /OSMTracker|^untitled$/i;
const TIMESTAMP_PATTERN =
  /(?<!\d)(?:19|20)\d\d[ ./-]?[01]\d[ ./-]?[0-3]\d(?:[ T-]?\d\d(?:[ :.h-]?\d\d){1,2}Z?)?(?!\d)/;

/** Returns `text` without its timestamp, so that runs of one route share a name. */
const removeTimestamp = (text) =>
  collapseWhitespace(text.replace(TIMESTAMP_PATTERN, ' ')).replace(/^[ -]+|[ -]+$/g, '');

/** Returns the name that the user gave the ride, or ''. */
function selectName({ fields: { name = '' }, extensions }, { gpxName = '', fileName }) {
  if (extensions.routeId && name.trim()) return name;
  const texts = [name, gpxName, fileName.replace(/\.\w+$/, '').replace(/_/g, ' ')]
    .map(collapseWhitespace)
    .filter((text) => text && !DEFAULT_TRACK_NAME_PATTERN.test(text));
  return texts.map(removeTimestamp).find(Boolean) ?? '';
}

function createFields(gpxTrack, options) {
  const {
    serviceType = 'REGULAR',
    direction = null,
    session = null,
  } = pickValidRouteFields(pick(gpxTrack.extensions, ['serviceType', 'direction', 'session']));
  return {
    name: truncateText(selectName(gpxTrack, options), MAX_ROUTE_NAME_LENGTH),
    serviceType,
    direction: serviceType === 'REGULAR' ? direction : null,
    session: serviceType === 'SCHOOL' ? session : null,
  };
}

/**
 * A generator of the draft, still without stops, for a result of convertTrack or restoreTrack.
 * `sourceRouteId` is the id of the route that Stoptrace exported as `gpxTrack`, or null.
 */
export function* createDraft(gpxTrack, { routeFields, tracks, clocks }, options) {
  const { routeId, timeZone, utcOffsetMinutes } = gpxTrack.extensions;
  const { startedAt } = routeFields.segments[0];
  const finishedAt = routeFields.segments.at(-1).endedAt;
  const exportedZone = pickValidRouteFields({
    timeZone,
    utcOffsetMinutes: parseDecimal(utcOffsetMinutes),
  });
  const route = createRoute({
    state: 'FINISHED',
    resolution: options.resolution,
    startedAt,
    finishedAt,
    ...selectTimeZone(
      exportedZone.utcOffsetMinutes ?? gpxTrack.utcOffsetMinutes,
      options.getTimeZone(startedAt)
    ),
    ...exportedZone,
    ...routeFields,
  });
  return {
    fileName: options.fileName,
    sourceRouteId: pickValidRouteFields({ id: routeId }).id ?? null,
    fields: createFields(gpxTrack, options),
    route: yield* computeRouteFieldsInSteps(route, tracks),
    encodedTracks: {
      rawTrack: yield* encodeTrackInSteps(tracks.rawTrack),
      snappedTrack: tracks.snappedTrack && (yield* encodeTrackInSteps(tracks.snappedTrack)),
    },
    timeSamples: createTimeSamples(tracks.rawTrack.waypoints),
    clocks: clocks ?? [{ startTime: startedAt, endTime: finishedAt, shiftMs: 0 }],
  };
}
