import { describeError } from '../../../core/text/describeError.js';

const MESSAGES = {
  LOCATION_UNAVAILABLE: 'GPS could not be started. Check that Location is on, then try again.',
};

export const describeRecordingError = (error) => describeError(error, MESSAGES);
