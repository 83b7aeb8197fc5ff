import { describeError } from '../text/describeError.js';

export const RECORDING_MESSAGES = {
  LOCATION_UNAVAILABLE: 'GPS could not be started. Check that Location is on, then try again.',
  RECORDING_IN_PROGRESS: 'Finish the route that you are recording first.',
  WAYPOINT_LIMIT_REACHED: 'This route is full. Finish it, and record the rest as a new route.',
};

export const describeRecordingError = (error) => describeError(error, RECORDING_MESSAGES);
