import { attempt } from 'es-toolkit';

import { AppError } from '../AppError.js';
import { copyPaths } from './copyPaths.js';
import { checkStopCount } from '../route/stopEdits.js';
import { setTrim } from '../route/trimEdits.js';
import {
  areComparable,
  compareVersions,
  listOpenPaths,
  normalizeCopy,
} from '../sync/compareVersions.js';

/** Moves each trimmed boundary to its stop, or removes the trim if no path would remain. */
function retrimRoute(route, tracks) {
  const trimTimes = { START: route.trimStartTime, END: route.trimEndTime };
  let result = { ...route, trimStartTime: null, trimEndTime: null };
  for (const [boundary, time] of Object.entries(trimTimes)) {
    const [, trimmedRoute] = attempt(() => setTrim(result, tracks, boundary, time !== null));
    result = trimmedRoute ?? result;
  }
  return result;
}

function listDismissalPaths(versions) {
  const paths = new Set(listOpenPaths(versions));
  return versions.copy.dismissedDwellTimes
    .map((time) => `dismissedDwellTimes/${time}`)
    .filter((path) => paths.has(path));
}

/**
 * Returns the original with the copy's value for each difference whose path `choices` maps to
 * 'copy'; a difference without a choice takes its default. A suggestion that was dismissed in the
 * copy stays dismissed. Stops are ordered by passing time, and the trim range follows them.
 * Throws AppError ORIGINAL_NOT_SYNCED unless the versions areComparable.
 */
export function combineVersions(versions, choices, tracks) {
  if (!areComparable(versions)) {
    throw new AppError(
      'ORIGINAL_NOT_SYNCED',
      'versions.original lacks the merge that made versions.copy'
    );
  }
  const chosenPaths = compareVersions(versions)
    .filter(({ path, defaultChoice }) => (choices[path] ?? defaultChoice) === 'copy')
    .map(({ path }) => path);
  const paths = [...chosenPaths, ...listDismissalPaths(versions)];
  const route = copyPaths(versions.original, normalizeCopy(versions), paths);
  checkStopCount(route.stops.length);
  return retrimRoute(route, tracks);
}
