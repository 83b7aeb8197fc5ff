import { describeError } from '../text/describeError.js';

const MESSAGES = {
  STOP_NOT_FOUND: 'This stop has been deleted.',
  TRIM_RANGE_EMPTY: 'That would leave no path. Add the missing stops first.',
  UNDO_CONFLICT: 'That can no longer be undone, because the route has changed since.',
};

export const describeEditError = (error) => describeError(error, MESSAGES);
