import { IMPORT_ERROR_MESSAGES } from './import/importErrorMessages.js';
import { describeError } from '../text/describeError.js';

// A message is a text, or a function of the error's details.
const MESSAGES = {
  NO_STOPS: 'There are no stops to put in a table. Add stops, or export the path as GPX.',
  NO_TRIPS: 'A GTFS trip needs at least 2 stops. Add stops, or export the path as GPX.',
  MIXED_TIME_ZONES: ({ routeName, timeZone, agencyTimeZone }) =>
    `A feed has one time zone, but “${routeName}” was recorded in ${timeZone} and other routes in ${agencyTimeZone}. Export them separately.`,
  SHARE_FAILED: 'Could not share the file. This device may be full. Free some space and try again.',
  ...IMPORT_ERROR_MESSAGES,
};

/** Returns the user's text for an error of the exporter or the importer. */
export function describeFileError(error) {
  const message = describeError(error, MESSAGES);
  return typeof message === 'function' ? message(error.details) : message;
}
