import { signInAnonymously, signOut } from 'firebase/auth';

import { AppError } from '../../core/AppError.js';

/** Returns callFunction(name, body), which signs in anonymously if the device has no user. */
export function createFunctionCaller({ runOnPrimary }, postRequest) {
  const getCredentials = (forceRefresh) =>
    runOnPrimary(async (auth) => {
      const user = auth.currentUser ?? (await signInAnonymously(auth)).user;
      return { user, idToken: await user.getIdToken(forceRefresh) };
    });

  /** Signs out and returns true, unless `idToken` was replaced while the call was in flight. */
  const endSession = (idToken) =>
    runOnPrimary(async (auth) => {
      if (auth.currentUser && (await auth.currentUser.getIdToken()) !== idToken) return false;
      await signOut(auth);
      return true;
    });

  async function attemptCall(name, body, isRetry) {
    const { user, idToken } = await getCredentials(isRetry);
    try {
      return await postRequest(name, idToken, body);
    } catch (error) {
      // The sync engine releases a deleted account's routes before it signs out.
      const isDeletedAccount = error.code === 'ACCOUNT_DELETED' && !user.isAnonymous;
      if (error.details.status !== 401 || isDeletedAccount) throw error;
      const hasEnded = error.code !== 'UNAUTHENTICATED' && (await endSession(idToken));
      if (isRetry || (hasEnded && !user.isAnonymous)) {
        throw new AppError('UNAUTHENTICATED', error.message, error.details);
      }
      return attemptCall(name, body, true);
    }
  }

  return (name, body) => attemptCall(name, body, false);
}
