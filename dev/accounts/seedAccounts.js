import { TEST_LOGINS } from './testLogins.js';
import { issueLinkCode } from '../../functions/src/accounts/linkCodes.js';
import { setTimetableAccount } from '../../functions/src/accounts/setTimetableAccount.js';
import { getAdminClients } from '../../functions/src/http/getAdminClients.js';

function getEmulatorClients() {
  if (!process.env.FIREBASE_AUTH_EMULATOR_HOST || !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST must be set');
  }
  return getAdminClients();
}

/** Creates an account, in the shape of TEST_LOGINS, on the emulators. It can be repeated. */
async function seedAccount({ userId, email, password, timetableAccount = null }) {
  const { auth, firestore } = getEmulatorClients();
  await auth.createUser({ uid: userId, email, password, emailVerified: true }).catch((error) => {
    if (!error.code?.endsWith('-already-exists')) throw error;
  });
  await setTimetableAccount(firestore, userId, timetableAccount);
}

export const seedAccounts = () => Promise.all(TEST_LOGINS.map(seedAccount));

export function issueOperatorLinkCode() {
  const { userId } = TEST_LOGINS.find((login) => login.role === 'operator');
  return issueLinkCode(getEmulatorClients().firestore, userId);
}
