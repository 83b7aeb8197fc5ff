import { signInAnonymously, signOut } from 'firebase/auth';

import { TOKEN_ERROR_CODES } from './postToFunction.js';
import { AppError } from '../../core/AppError.js';

const ANONYMOUS_FUNCTION_NAMES = [
  'snapRoute',
  'reverseGeocode',
  'redeemLinkCode',
  'checkCloudCopy',
];

/** Returns callFunction(name, body), which signs in anonymously if the function needs no account. */
export function createFunctionCaller({ runOnPrimary }, postRequest) {
  const getCredentials = (name, forceRefresh) =>
    runOnPrimary(async (auth) => {
      const hasAccount = auth.currentUser?.isAnonymous === false;
      if (!hasAccount && !ANONYMOUS_FUNCTION_NAMES.includes(name)) {
        throw new AppError('UNAUTHENTICATED', `Function ${name} requires an account`);
      }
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
    const { user, idToken } = await getCredentials(name, isRetry);
    try {
      return await postRequest(name, idToken, body);
    } catch (error) {
      // A deleted account's routes are released before it is signed out.
      const isDeletedAccount = error.code === 'ACCOUNT_DELETED' && !user.isAnonymous;
      if (!TOKEN_ERROR_CODES.includes(error.code) || isDeletedAccount) throw error;
      const hasEnded = error.code !== 'UNAUTHENTICATED' && (await endSession(idToken));
      if (isRetry || (hasEnded && !user.isAnonymous)) {
        throw new AppError('UNAUTHENTICATED', error.message, error.details);
      }
      return attemptCall(name, body, true);
    }
  }

  return (name, body) => attemptCall(name, body, false);
}
