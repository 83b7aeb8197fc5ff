import { HttpError } from '../http/HttpError.js';

/**
 * Returns the user's last changeSequence from `reader`, a store or a transaction. Refuses a deleted
 * account, and a `cursor` that the store never issued, as after a restore from a backup.
 */
export async function readChangeSequence(reader, cursor) {
  const { changeSequence, isDeleted } = await reader.readState();
  if (isDeleted) throw new HttpError(410, 'ACCOUNT_DELETED', 'The account has been deleted');
  if (cursor > changeSequence) {
    throw new HttpError(409, 'CURSOR_AHEAD', `cursor ${cursor} exceeds ${changeSequence}`);
  }
  return changeSequence;
}
