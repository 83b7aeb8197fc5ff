import { randomUUID } from 'node:crypto';

import { HttpError } from '../http/HttpError.js';

/** Returns the user's state from `reader`, a store or a transaction. Refuses a deleted account. */
export async function readLiveState(reader) {
  const { isDeleted, ...state } = await reader.readState();
  if (isDeleted) throw new HttpError(410, 'ACCOUNT_DELETED', 'The account has been deleted');
  return state;
}

/** Returns whether `request` has a cursor that the store never issued, as after a restore. */
export const isCursorAhead = (state, request) =>
  request.historyId === state.historyId && request.cursor > state.changeSequence;

/** Returns a new id for an account's first changes, and for a store that has lost changes. */
export function selectHistoryId(state, request) {
  const isEmpty = state.historyId === null && state.changeSequence === 0;
  return isEmpty || isCursorAhead(state, request) ? randomUUID() : state.historyId;
}
