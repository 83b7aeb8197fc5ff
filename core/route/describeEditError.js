import { describeError } from '../text/describeError.js';

const MESSAGES = {
  STOP_NOT_FOUND: 'This stop has been deleted.',
  SHARED_STOP_NOT_FOUND: 'No run calls at this stop any more.',
  LINE_NOT_FOUND: 'This line has been renamed, or its runs have been deleted.',
  TRIM_RANGE_EMPTY: 'That would leave no path. Add the missing stops first.',
  UNDO_CONFLICT: 'That can no longer be undone without losing a later change.',
  RECORD_EXISTS: 'That has already been undone on another device.',
  CONFLICT_RESOLVED: 'This conflict has already been resolved.',
  EDIT_CONFLICT: 'Another device has just changed this. Check it, then try again.',
};

export const describeEditError = (error, messages) =>
  describeError(error, { ...MESSAGES, NETWORK_EDIT_REFUSED: error.details?.reason, ...messages });
