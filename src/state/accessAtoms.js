import { atom } from 'jotai/vanilla';

import { accountAtom } from './atoms.js';
import { getRecordAccess } from '../../core/accounts/recordAccess.js';

/** The accounts that have left this device, { userId, email, cloudSync }, the latest first. */
export const previousAccountsAtom = atom([]);

const userIdAtom = atom((get) => get(accountAtom)?.userId ?? null);
const lastUserIdAtom = atom((get) => get(previousAccountsAtom)[0]?.userId ?? null);

/** The `viewer` of getRecordAccess. */
export const viewerAtom = atom((get) => ({
  userId: get(userIdAtom),
  lastUserId: get(lastUserIdAtom),
}));

/** A function that returns whether the user may edit or delete a stored record. */
export const canEditAtom = atom((get) => {
  const viewer = get(viewerAtom);
  return (record) => getRecordAccess(record, viewer) === 'EDIT';
});
