import { TEST_LOGINS } from './testLogins.js';
import { setTimetableAccount } from '../../functions/src/accounts/setTimetableAccount.js';
import { getAdminClients } from '../../functions/src/http/getAdminClients.js';

/** Creates TEST_LOGINS on the emulators that the environment names. It can be repeated. */
export async function seedAccounts() {
  if (!process.env.FIREBASE_AUTH_EMULATOR_HOST || !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST must be set');
  }
  const { auth, firestore } = getAdminClients();
  for (const { userId, email, password, timetableAccount = null } of TEST_LOGINS) {
    await auth.createUser({ uid: userId, email, password, emailVerified: true }).catch((error) => {
      if (!error.code?.endsWith('-already-exists')) throw error;
    });
    await setTimetableAccount(firestore, userId, timetableAccount);
  }
}
