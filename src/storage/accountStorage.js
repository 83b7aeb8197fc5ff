import * as v from 'valibot';

import { readJsonValue, writeJsonValue } from './entries.js';
import { STORAGE_KEYS } from './storageKeys.js';

const accountSchema = v.looseObject({ userId: v.string() });
const stateSchema = v.object({
  account: v.fallback(v.nullable(accountSchema), null),
  expiredAccount: v.fallback(v.nullable(accountSchema), null),
  previousAccounts: v.fallback(v.array(accountSchema), []),
});

/** Returns { account, expiredAccount, previousAccounts }, the values of the atoms of those names. */
export async function readAccountState(keyValueStore) {
  return v.parse(stateSchema, { ...(await readJsonValue(keyValueStore, STORAGE_KEYS.account)) });
}

export const writeAccountState = (keyValueStore, state) =>
  writeJsonValue(keyValueStore, STORAGE_KEYS.account, state);
