import { IMPORT_ERROR_MESSAGES } from './import/importErrorMessages.js';
import { formatTimeZone } from './timeZones.js';
import { describeError } from '../text/describeError.js';

// A message is a text, or a function of the error's details.
const MESSAGES = {
  NO_STOPS: 'There are no stops to put in a table. Add stops, or export the path as GPX.',
  NO_COUNTED_RUNS:
    'No route here counts as a run of its line. Check it under Lines, or export it as GPX.',
  AGENCY_URL_INVALID: 'The agency’s web address is not valid. Correct it under Agency and service.',
  NO_TRIPS: 'A GTFS trip needs at least 2 stops. Add stops, or export the path as GPX.',
  MIXED_TIME_ZONES: ({ route, agencyRoute }) =>
    `A feed has one time zone, but “${route.name}” was recorded in ${formatTimeZone(route)} and other routes in ${formatTimeZone(agencyRoute)}. Export them separately.`,
  SHARE_FAILED: 'Could not share the file. This device may be full. Free some space and try again.',
  ...IMPORT_ERROR_MESSAGES,
};

/** Returns the user's text for an error of the exporter or the importer. */
export function describeFileError(error) {
  const message = describeError(error, MESSAGES);
  return typeof message === 'function' ? message(error.details) : message;
}
