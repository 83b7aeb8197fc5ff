import { createHash, randomBytes } from 'node:crypto';

import { addLinkedDevice } from './devices.js';
import {
  encodeLinkCode,
  formatLinkCode,
  LINK_CODE_LENGTH,
  LINK_CODE_TTL_MS,
} from '../../../core/accounts/linkCode.js';
import { MINUTE_MS } from '../../../core/units.js';
import { HttpError } from '../http/HttpError.js';
import { isGrantValid } from '../http/authenticateCaller.js';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = 10 * MINUTE_MS;

const getCodeReference = (firestore, code) =>
  firestore.collection('linkCodes').doc(createHash('sha256').update(code).digest('hex'));

// Firestore's TTL policy deletes expired documents up to a day late.
const getUnexpiredData = (snapshot) =>
  snapshot.get('expiresAt')?.toMillis() > Date.now() ? snapshot.data() : null;

/** Stores the hash of a new code for `userId`, and returns the formatted code. */
export async function issueLinkCode(firestore, userId) {
  const code = encodeLinkCode(randomBytes(LINK_CODE_LENGTH));
  const createdAt = Date.now();
  const expiresAt = new Date(createdAt + LINK_CODE_TTL_MS);
  await getCodeReference(firestore, code).create({ userId, createdAt, expiresAt });
  return formatLinkCode(code);
}

export async function deleteLinkCodes(firestore, userId) {
  const { docs } = await firestore.collection('linkCodes').where('userId', '==', userId).get();
  await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
}

/**
 * Returns { userId } of the account that created `code`. With a `device`, it also exchanges the
 * code for a device document, and adds { linkUserId, redeemedAtS }.
 * Throws HttpError 403 for an unusable code, and 429 once `callerId` has failed too often.
 */
export async function consumeLinkCode({ firestore, auth }, { code, device, callerId }) {
  const codeReference = getCodeReference(firestore, code);
  const attemptsReference = firestore.collection('linkCodeAttempts').doc(callerId);
  const redeemedAtS = Math.floor(Date.now() / 1000);
  const result = await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(codeReference, attemptsReference);
    const [linkCode, attempts] = snapshots.map(getUnexpiredData);
    const failureCount = attempts?.failureCount ?? 0;
    if (failureCount >= MAX_FAILURE_COUNT) {
      throw new HttpError(429, 'RATE_LIMITED', `Limit is ${MAX_FAILURE_COUNT} failed attempts`);
    }
    if (linkCode && (await isGrantValid(auth, linkCode.userId, linkCode.createdAt / 1000))) {
      const { userId } = linkCode;
      if (!device) return { userId };
      transaction.delete(codeReference);
      const linkUserId = addLinkedDevice(firestore, transaction, { userId, device, redeemedAtS });
      return { userId, linkUserId, redeemedAtS };
    }
    const expiresAt = attempts?.expiresAt ?? new Date(Date.now() + FAILURE_WINDOW_MS);
    transaction.set(attemptsReference, { failureCount: failureCount + 1, expiresAt });
    return null;
  });
  if (!result) throw new HttpError(403, 'INVALID_LINK_CODE', 'code is unknown, expired or used');
  return result;
}
