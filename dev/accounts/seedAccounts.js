import { TEST_LOGINS } from './testLogins.js';
import { issueLinkCode } from '../../functions/src/accounts/linkCodes.js';
import { setTimetableAccount } from '../../functions/src/users/timetableAccount.js';
import { getAdminServices } from '../testing/emulators.js';

/** Creates an account, in the shape of TEST_LOGINS, on the emulators. It can be repeated. */
async function seedAccount({ userId, email, password, timetableAccount = null }) {
  const { auth, firestore } = getAdminServices();
  await auth.createUser({ uid: userId, email, password, emailVerified: true }).catch((error) => {
    if (!error.code?.endsWith('-already-exists')) throw error;
  });
  await setTimetableAccount(firestore, userId, timetableAccount);
}

export const seedAccounts = () => Promise.all(TEST_LOGINS.map(seedAccount));

export function issueOperatorLinkCode() {
  const { userId } = TEST_LOGINS.find((login) => login.role === 'operator');
  return issueLinkCode(getAdminServices().firestore, userId);
}
