import { HttpError } from './HttpError.js';
import { readTimetableAccount } from '../users/timetableAccount.js';

const MAX_PASSWORD_AGE_S = 300;

function requireAccount(caller) {
  if (caller.signInMethod === 'ANONYMOUS') {
    throw new HttpError(403, 'ACCOUNT_REQUIRED', 'The caller must not be anonymous');
  }
  return caller;
}

function requireRecentPassword(caller) {
  if (requireAccount(caller).signInMethod !== 'PASSWORD') {
    throw new HttpError(403, 'PASSWORD_REQUIRED', 'sign_in_provider must be password');
  }
  if (Date.now() / 1000 - caller.authTimeS > MAX_PASSWORD_AGE_S) {
    throw new HttpError(403, 'PASSWORD_REQUIRED', `auth_time is over ${MAX_PASSWORD_AGE_S} s old`);
  }
  return caller;
}

async function requireOperator(caller, firestore) {
  const timetableAccount = await readTimetableAccount(firestore, requireAccount(caller).userId);
  if (!timetableAccount) throw new HttpError(403, 'OPERATOR_REQUIRED', 'role must be operator');
  return { ...caller, timetableAccount };
}

/** Each policy takes (caller, firestore) and returns the caller, or throws HttpError 403. */
export const ACCESS_POLICIES = {
  ANY: (caller) => caller,
  ACCOUNT: requireAccount,
  OPERATOR: requireOperator,
  RECENT_PASSWORD: requireRecentPassword,
  ANONYMOUS_OR_RECENT_PASSWORD: (caller) =>
    caller.signInMethod === 'ANONYMOUS' ? caller : requireRecentPassword(caller),
};
