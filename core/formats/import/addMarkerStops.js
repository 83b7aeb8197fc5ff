import { sortBy } from 'es-toolkit';

import { createMarkerLocator } from './createMarkerLocator.js';
import { createLabelCounter, mergeMarkers, restoreStop } from './markerStops.js';
import { MAX_NOTES_LENGTH, MAX_STOP_COUNT, MAX_STOP_NAME_LENGTH } from '../../limits.js';
import { assignDwells } from '../../route/assignDwells.js';
import { truncateText } from '../../text/plainText.js';
import { forEachChunk } from '../progress.js';

const MARKER_CHUNK_SIZE = 100;

function limitStopText(stop, countOmission) {
  const manualName = stop.manualName && truncateText(stop.manualName, MAX_STOP_NAME_LENGTH);
  // Notes hold more text, so a name that is too long is kept there in full.
  const fullNotes =
    manualName === stop.manualName
      ? stop.notes
      : [stop.manualName, stop.notes].filter(Boolean).join('; ');
  const notes = truncateText(fullNotes, MAX_NOTES_LENGTH);
  if (notes !== fullNotes) countOmission('NOTES_TRUNCATED', 1);
  return { ...stop, manualName, notes };
}

/**
 * Returns `drafts`, each with the `stops` made of its markers, their `markerCount`, and the
 * `selectedStopIds`. The id of a draft's stop is its index.
 */
export async function addMarkerStops(drafts, allMarkers, { countOmission, onProgress }) {
  const markers = allMarkers.filter(({ fix }) => fix);
  countOmission('MARKER_WITHOUT_POSITION', allMarkers.length - markers.length);
  const draftsBySourceId = new Map(drafts.map((draft) => [draft.sourceRouteId, draft]));
  const markersByDraft = new Map(drafts.map((draft) => [draft, { exported: [], located: [] }]));
  const locateMarker = createMarkerLocator(drafts);

  function assignMarker(marker) {
    const sourceDraft = draftsBySourceId.get(marker.extensions.routeId);
    if (sourceDraft && marker.fix.fixTimestamp !== null) {
      markersByDraft.get(sourceDraft).exported.push(marker);
      return;
    }
    const { draft, passingTime } = locateMarker(marker.fix) ?? {};
    if (draft) markersByDraft.get(draft).located.push({ ...marker, passingTime });
    else countOmission('MARKER_OFF_PATH', 1);
  }
  await forEachChunk(
    markers,
    (chunk) => chunk.forEach(assignMarker),
    onProgress,
    MARKER_CHUNK_SIZE
  );

  const countLabelPositions = createLabelCounter(markers);
  return drafts.map((draft) => {
    const { exported, located } = markersByDraft.get(draft);
    const mergedStops = mergeMarkers(located, countLabelPositions);
    const stops = sortBy(
      [...exported.map(restoreStop), ...assignDwells(mergedStops, draft.tracks.rawTrack)],
      ['passingTime']
    ).map((stop, index) => ({ ...limitStopText(stop, countOmission), id: index }));
    countOmission('STOP_OVER_LIMIT', stops.length - MAX_STOP_COUNT);
    return {
      ...draft,
      stops,
      markerCount: exported.length + located.length,
      selectedStopIds: stops.slice(0, MAX_STOP_COUNT).map(({ id }) => id),
    };
  });
}
