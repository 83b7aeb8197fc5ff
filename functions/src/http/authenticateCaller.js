import { HttpError } from './HttpError.js';
import { getDeletionMarkerReference, getDevicesReference } from '../users/userDocuments.js';

const SIGN_IN_METHODS = { anonymous: 'ANONYMOUS', password: 'PASSWORD' };

// verifyIdToken looks the user up only after the signature is verified.
const VERIFICATION_ERROR_CODES = {
  'auth/argument-error': 'UNAUTHENTICATED',
  'auth/invalid-id-token': 'UNAUTHENTICATED',
  'auth/id-token-expired': 'UNAUTHENTICATED',
  'auth/id-token-revoked': 'TOKEN_REVOKED',
  'auth/user-disabled': 'TOKEN_REVOKED',
  'auth/user-not-found': 'ACCOUNT_DELETED',
};

/** Returns when the Auth record `user` last had its tokens revoked or its password changed. */
export const getRevocationTimeS = (user) => Date.parse(user.tokensValidAfterTime) / 1000 || 0;

/** Returns whether access that the account `userId` granted at `timeS` still holds. */
export async function isGrantValid(auth, userId, timeS) {
  const [user] = (await auth.getUsers([{ uid: userId }])).users;
  return Boolean(user) && !user.disabled && timeS >= getRevocationTimeS(user);
}

/** Returns the refusal for a link user that has lost its access to `accountId`. */
async function createLinkError(firestore, accountId) {
  const { exists: isDeleted } = await getDeletionMarkerReference(firestore, accountId).get();
  const code = isDeleted ? 'ACCOUNT_DELETED' : 'TOKEN_REVOKED';
  return new HttpError(401, code, 'The link user no longer has access to accountId');
}

const decodeClaims = (idToken) => JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));

async function verifyToken({ auth, firestore }, idToken) {
  try {
    return await auth.verifyIdToken(idToken, true);
  } catch (error) {
    const code = VERIFICATION_ERROR_CODES[error.code];
    if (!code) throw error;
    // A link user is deleted when its device is signed out, while its account remains.
    const accountId = code === 'ACCOUNT_DELETED' && decodeClaims(idToken).accountId;
    if (accountId) throw await createLinkError(firestore, accountId);
    throw new HttpError(401, code, `ID token was refused: ${error.code}`);
  }
}

async function assertLinked({ auth, firestore }, { uid, accountId, redeemedAtS }) {
  const [device, isValid] = await Promise.all([
    getDevicesReference(firestore, accountId).doc(uid).get(),
    isGrantValid(auth, accountId, redeemedAtS),
  ]);
  if (!device.exists || !isValid) throw await createLinkError(firestore, accountId);
}

/**
 * Returns the caller, { userId, authUserId, signInMethod, authTimeS }, or throws HttpError 401.
 * `userId` is the account, and `authUserId` the token's uid; they differ for a link user.
 */
export async function authenticateCaller(clients, authorizationHeader = '') {
  const idToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  if (!idToken) {
    throw new HttpError(401, 'UNAUTHENTICATED', 'Authorization must be "Bearer <ID token>"');
  }
  const claims = await verifyToken(clients, idToken);
  const caller = { authUserId: claims.uid, authTimeS: claims.auth_time };
  // The claim decides, and not the provider, which a link user can change by adding a password.
  if (claims.accountId) {
    await assertLinked(clients, claims);
    return { ...caller, userId: claims.accountId, signInMethod: 'LINK_CODE' };
  }
  const provider = claims.firebase.sign_in_provider;
  // Version 1.0 answered a link code with a custom token for the account's own user.
  if (provider === 'custom') {
    throw new HttpError(401, 'TOKEN_REVOKED', 'A custom token must have the claim accountId');
  }
  return { ...caller, userId: claims.uid, signInMethod: SIGN_IN_METHODS[provider] };
}
