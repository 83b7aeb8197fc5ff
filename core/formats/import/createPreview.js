import { sortBy } from 'es-toolkit';

import { createOmissionCounter } from './describeOmissions.js';
import { proposeLines } from './lines/proposeLines.js';
import { listGpxFiles } from './listGpxFiles.js';
import { markDuplicates } from './markDuplicates.js';
import { readDrafts } from './readDrafts.js';
import { listStops } from './stops/listStops.js';
import { proposeLabels } from './stops/proposeLabels.js';
import { AppError } from '../../AppError.js';
import { MAX_STOP_COUNT } from '../../limits.js';
import { forEachItem, scaleProgress } from '../progress.js';

export const MAX_RIDE_COUNT = 2500;
const READ_FRACTION = 0.92;
const COMPARED_FRACTION = 0.94;
const PROPOSED_FRACTION = 0.99;

/** Returns, per GPX file, its { fileName, pickedFileIndex } with readDrafts' result or an `error`. */
async function readFiles(pickedFiles, { onProgress, ...options }) {
  const results = [];
  let pickedFileIndex = 0;
  let rideCount = 0;
  const addResult = (file, result) =>
    results.push({ ...result, fileName: file.name, pickedFileIndex });
  const recordFailure = (file, promise) =>
    promise.catch((error) => {
      if (!(error instanceof AppError) || error.code === 'CANCELLED') throw error;
      addResult(file, { error });
    });

  async function readGpxFile(file, onFileProgress) {
    if (rideCount >= MAX_RIDE_COUNT) {
      throw new AppError('TOO_MANY_RIDES', `rideCount has reached ${MAX_RIDE_COUNT}`);
    }
    const result = await readDrafts(file, { ...options, onProgress: onFileProgress });
    rideCount += result.drafts.length;
    addResult(file, result);
  }
  async function readPickedFile(pickedFile, onPickedProgress) {
    await forEachItem(
      (await recordFailure(pickedFile, listGpxFiles(pickedFile))) ?? [],
      (file, onFileProgress) => recordFailure(file, readGpxFile(file, onFileProgress)),
      onPickedProgress
    );
    pickedFileIndex++;
  }
  await forEachItem(pickedFiles, readPickedFile, onProgress);
  return results;
}

/**
 * Reads `pickedFiles`, GPX or zip, and returns { drafts, labels, omissionCounts, fileNames,
 * truncatedFileNames, failures }. A failure is the { fileName, error } of a file with no ride.
 * `routes`, `knownLines` and `storedLabels` are what the device already has.
 * Draft: { id, fileName, pickedFileIndex, sourceRouteId, fields, route, encodedTracks,
 * exportedStops, tapGroups, markerCount, excludedStopIds, duplicateOf, isSelected }, oldest first.
 */
export async function createPreview(pickedFiles, options) {
  const { routes, knownLines, storedLabels, loadRawTrack, onProgress } = options;
  const results = await readFiles(pickedFiles, {
    ...options,
    onProgress: scaleProgress(onProgress, 0, READ_FRACTION),
  });
  const files = results.filter(({ error }) => !error);
  const { omissionCounts, countOmission } = createOmissionCounter();
  for (const file of files) {
    for (const entry of Object.entries(file.omissionCounts)) countOmission(...entry);
  }

  const markedDrafts = await markDuplicates(
    sortBy(
      files.flatMap(({ drafts, pickedFileIndex }) =>
        drafts.map((draft) => ({ ...draft, pickedFileIndex }))
      ),
      [({ route }) => route.startedAt]
    ),
    routes,
    { loadRawTrack, onProgress: scaleProgress(onProgress, READ_FRACTION, COMPARED_FRACTION) }
  );
  const labels = proposeLabels(
    markedDrafts.filter(({ tapGroups }) => tapGroups.length > 0),
    storedLabels
  );
  const namedDrafts = await proposeLines(markedDrafts, {
    knownLines,
    labels,
    onProgress: scaleProgress(onProgress, COMPARED_FRACTION, PROPOSED_FRACTION),
  });

  const drafts = [];
  function addDraft(draft) {
    const stops = listStops(draft, labels, () => countOmission('NOTES_TRUNCATED', 1));
    const excludedStopIds = stops.slice(MAX_STOP_COUNT).map(({ id }) => id);
    countOmission('STOP_OVER_LIMIT', excludedStopIds.length);
    drafts.push({ ...draft, id: drafts.length, excludedStopIds, isSelected: !draft.duplicateOf });
  }
  await forEachItem(namedDrafts, addDraft, scaleProgress(onProgress, PROPOSED_FRACTION, 1));
  return {
    drafts,
    labels,
    omissionCounts,
    fileNames: files.map(({ fileName }) => fileName),
    truncatedFileNames: files.filter((file) => file.isTruncated).map(({ fileName }) => fileName),
    failures: results.filter(({ error }) => error),
  };
}
