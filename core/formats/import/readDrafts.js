import { omit, uniqBy } from 'es-toolkit';

import { createDraft } from './createDraft.js';
import { createOmissionCounter } from './describeOmissions.js';
import { groupMarkers } from './stops/groupMarkers.js';
import { locateMarkers } from './stops/locateMarkers.js';
import { restoreStop } from './stops/restoreStop.js';
import { convertTrack } from './tracks/convertTrack.js';
import { packExportedTrack, restoreTrack } from './tracks/restoreTrack.js';
import { AppError } from '../../AppError.js';
import { decodeTrackInSteps } from '../../track/trackCodec.js';
import { getOffsetsInSteps } from '../../track/waypoints.js';
import { parseGpx } from '../gpx/parseGpx.js';
import { forEachItem, runStepsAt, scaleProgress } from '../progress.js';

const PARSED_FRACTION = 0.8;
const RESTORED_FRACTION = 0.95;
const MAX_LATE_MARKER_MS = 15000;

/** Returns the named track points, unless the logger names most points by a number or a constant. */
function selectPointMarkers({ namedPoints, pointCount }) {
  const distinctPoints = uniqBy(namedPoints, ({ fields }) => fields.name.replace(/[\d.]/g, ''));
  const isAutomatic =
    namedPoints.length > pointCount / 2 && distinctPoints.length <= namedPoints.length / 2;
  return isAutomatic ? [] : namedPoints;
}

/** Returns `markers` without those of the rides, or parts of a ride, that a truncated file lost. */
function removeOrphanMarkers(markers, drafts) {
  const endTime = Math.max(...drafts.map(({ timeSamples }) => timeSamples.endTime));
  const routeIds = new Set(drafts.map(({ sourceRouteId }) => sourceRouteId));
  return markers.filter(
    ({ fix, extensions: { routeId } }) =>
      !(fix?.fixTimestamp > endTime + MAX_LATE_MARKER_MS) && (!routeId || routeIds.has(routeId))
  );
}

/** A generator of a Map from each of `drafts` to its raw track, with its offsets measured. */
function* decodeRawTracks(drafts) {
  const rawTracks = new Map();
  for (const draft of drafts) {
    rawTracks.set(draft, yield* decodeTrackInSteps(draft.encodedTracks.rawTrack));
    yield* getOffsetsInSteps(rawTracks.get(draft).waypoints);
  }
  return rawTracks;
}

/** Returns `drafts`, each with its exportedStops, tapGroups and markerCount. */
async function addMarkers(drafts, allMarkers, { countOmission, onProgress }) {
  const markers = allMarkers.filter(({ fix }) => fix);
  const draftsBySourceId = new Map(drafts.map((draft) => [draft.sourceRouteId, draft]));
  const markersByDraft = new Map(drafts.map((draft) => [draft, { exported: [], located: [] }]));
  const otherMarkers = markers.filter((marker) => {
    const sourceDraft = marker.fix.fixTimestamp && draftsBySourceId.get(marker.extensions.routeId);
    markersByDraft.get(sourceDraft)?.exported.push(marker);
    return !sourceDraft;
  });

  const steps = decodeRawTracks(otherMarkers.length > 0 ? drafts : []);
  const rawTracks = await runStepsAt(0, steps, onProgress);
  const locatedMarkers = await locateMarkers(otherMarkers, drafts, {
    getWaypoints: (draft) => rawTracks.get(draft).waypoints,
    onProgress,
  });
  for (const marker of locatedMarkers) markersByDraft.get(marker.draft).located.push(marker);
  countOmission('MARKER_WITHOUT_POSITION', allMarkers.length - markers.length);
  countOmission('MARKER_OFF_PATH', otherMarkers.length - locatedMarkers.length);

  return drafts.map((draft) => {
    const { exported, located } = markersByDraft.get(draft);
    return {
      ...omit(draft, ['clocks']),
      exportedStops: exported.map((marker, index) => ({ ...restoreStop(marker), id: -1 - index })),
      tapGroups: located.length > 0 ? groupMarkers(located, rawTracks.get(draft)) : [],
      markerCount: exported.length + located.length,
    };
  });
}

/**
 * Reads one GPX `file` and returns { drafts, omissionCounts, isTruncated }: a draft per usable
 * ride, and the number of dropped items by reason. Throws an AppError that names the cause if the
 * file has no usable ride.
 */
export async function readDrafts(file, { resolution, getTimeZone, onProgress }) {
  const { omissionCounts, countOmission } = createOmissionCounter();
  let parsedFraction = 0;
  const reportParsing = () => onProgress(PARSED_FRACTION * parsedFraction);

  async function reduceTrack(gpxTrack) {
    const packedTrack = await runStepsAt(0, packExportedTrack(gpxTrack), reportParsing);
    const options = { resolution, countOmission, onProgress: reportParsing };
    const rides = packedTrack ? [] : await convertTrack(gpxTrack, options);
    return {
      ...omit(gpxTrack, ['segments', 'namedPoints']),
      // A route id stands for one ride.
      ...(rides.length > 1 && { extensions: {} }),
      packedTrack,
      rides,
      pointMarkers: rides.length > 0 ? selectPointMarkers(gpxTrack) : [],
    };
  }
  const gpx = await parseGpx(file, {
    convertTrack: reduceTrack,
    onProgress(fraction) {
      parsedFraction = fraction;
      return reportParsing();
    },
  });

  const drafts = [];
  const draftOptions = { fileName: file.name, gpxName: gpx.name, resolution, getTimeZone };
  function* addDrafts(track) {
    const { packedTrack, extensions } = track;
    const recording = gpx.recordingsByRouteId.get(extensions.routeId);
    const rides = packedTrack
      ? [yield* restoreTrack(packedTrack, extensions, recording)]
      : track.rides;
    for (const ride of rides) drafts.push(yield* createDraft(track, ride, draftOptions));
  }
  await forEachItem(
    gpx.tracks,
    (track, onTrackProgress) => runStepsAt(0, addDrafts(track), onTrackProgress),
    scaleProgress(onProgress, PARSED_FRACTION, RESTORED_FRACTION)
  );
  if (drafts.length === 0) {
    if (gpx.isTruncated) throw new AppError('XML_TRUNCATED', 'The file ends before any ride');
    throw new AppError('NO_USABLE_TRACK', `None of the ${gpx.tracks.length} tracks is usable`, {
      omissionCounts,
      markerCount: gpx.markers.length,
      plannedRouteCount: gpx.plannedRouteCount,
      timeText: gpx.tracks.findLast(({ firstTimeText }) => firstTimeText)?.firstTimeText,
    });
  }

  countOmission('CHARACTER_UNDECODABLE', gpx.undecodableCount);
  countOmission('PLANNED_ROUTE', gpx.plannedRouteCount);
  const fileMarkers = gpx.isTruncated ? removeOrphanMarkers(gpx.markers, drafts) : gpx.markers;
  countOmission('MARKER_AFTER_END', gpx.markers.length - fileMarkers.length);
  const markers = [...fileMarkers, ...gpx.tracks.flatMap(({ pointMarkers }) => pointMarkers)];
  return {
    drafts: await addMarkers(drafts, markers, {
      countOmission,
      onProgress: scaleProgress(onProgress, RESTORED_FRACTION, 1),
    }),
    omissionCounts,
    isTruncated: gpx.isTruncated,
  };
}
