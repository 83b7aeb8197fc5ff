import { describeError } from '../text/describeError.js';

const MESSAGES = {
  NO_STOPS: 'There are no stops to put in a table. Add stops, or export the path as GPX.',
  SHARE_FAILED: 'Could not share the file. This device may be full. Free some space and try again.',
};

/** Returns the user's text for an error of the exporter or the importer. */
export const describeFileError = (error) => describeError(error, MESSAGES);
