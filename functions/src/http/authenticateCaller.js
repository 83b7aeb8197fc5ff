import { HttpError } from './HttpError.js';

const SIGN_IN_METHODS = { anonymous: 'ANONYMOUS', password: 'PASSWORD', custom: 'LINK_CODE' };

// verifyIdToken looks the user up only after the signature is verified.
const VERIFICATION_ERROR_CODES = {
  'auth/argument-error': 'UNAUTHENTICATED',
  'auth/invalid-id-token': 'UNAUTHENTICATED',
  'auth/id-token-expired': 'UNAUTHENTICATED',
  'auth/id-token-revoked': 'TOKEN_REVOKED',
  'auth/user-disabled': 'TOKEN_REVOKED',
  'auth/user-not-found': 'ACCOUNT_DELETED',
};

/** Returns whether the tokens of the Auth record `user` were revoked after `timeS`. */
export function isRevokedSince(user, timeS) {
  return timeS * 1000 < Date.parse(user.tokensValidAfterTime);
}

async function verifyToken(auth, idToken) {
  try {
    return await auth.verifyIdToken(idToken, true);
  } catch (error) {
    const code = VERIFICATION_ERROR_CODES[error.code];
    throw code ? new HttpError(401, code, `ID token was refused: ${error.code}`) : error;
  }
}

/** Returns the caller, { userId, signInMethod, authTimeS }, or throws HttpError 401. */
export async function authenticateCaller(auth, authorizationHeader = '') {
  const idToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  if (!idToken) {
    throw new HttpError(401, 'UNAUTHENTICATED', 'Authorization must be "Bearer <ID token>"');
  }
  const claims = await verifyToken(auth, idToken);
  // A custom token can be replayed for an hour, with a new auth_time each time.
  if (claims.redeemedAtS && isRevokedSince(await auth.getUser(claims.uid), claims.redeemedAtS)) {
    throw new HttpError(401, 'TOKEN_REVOKED', 'redeemedAtS precedes the last revocation');
  }
  return {
    userId: claims.uid,
    signInMethod: SIGN_IN_METHODS[claims.firebase.sign_in_provider],
    authTimeS: claims.auth_time,
  };
}
