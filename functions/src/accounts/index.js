import * as v from 'valibot';

import { createDeletedError, deleteAccountData, findDeletedUserIds } from './accountDeletion.js';
import { consumeLinkCode, deleteLinkCodes, issueLinkCode } from './linkCodes.js';
import { readTimetableAccount } from './timetableAccount.js';
import { getUserReference } from './userDocuments.js';
import { linkCodeSchema } from '../../../core/accounts/linkCode.js';
import { idSchema } from '../../../core/schemas.js';
import { createEndpoint } from '../http/createEndpoint.js';

const emptySchema = v.object({});
/** The accounts that own routes on the calling device. */
const ownerIdsSchema = v.optional(v.pipe(v.array(idSchema), v.maxLength(1000)), []);

const getTimeS = () => Math.floor(Date.now() / 1000);

/**
 * Returns what a device shows before it signs in as `userId`. A device whose token expired cannot
 * tell revocation from deletion, so `deletedUserIds` tells it which of `ownerIds` are gone.
 */
async function describeAccount({ firestore, auth }, userId, ownerIds) {
  const [{ email }, timetableAccount, deletedUserIds] = await Promise.all([
    auth.getUser(userId),
    readTimetableAccount(firestore, userId),
    findDeletedUserIds(firestore, [userId, ...ownerIds]),
  ]);
  if (deletedUserIds.includes(userId)) {
    // Completes an interrupted deletion.
    await deleteAccountData({ firestore, auth }, userId);
    throw createDeletedError();
  }
  return { userId, email, timetableLabel: timetableAccount?.label ?? null, deletedUserIds };
}

export const getAccount = createEndpoint({
  access: 'ACCOUNT',
  schema: v.object({ ownerIds: ownerIdsSchema }),
  requestsPerMinute: 60,
  handle: ({ body, caller, ...clients }) => describeAccount(clients, caller.userId, body.ownerIds),
});

export const createLinkCode = createEndpoint({
  access: 'RECENT_PASSWORD',
  schema: emptySchema,
  requestsPerMinute: 10,
  handle: async ({ caller, firestore }) => ({
    code: await issueLinkCode(firestore, caller.userId),
  }),
});

export const redeemLinkCode = createEndpoint({
  access: 'ANY',
  schema: v.object({
    code: linkCodeSchema,
    isPreview: v.optional(v.boolean(), false),
    ownerIds: ownerIdsSchema,
  }),
  requestsPerMinute: 20,
  async handle({ body: { code, isPreview, ownerIds }, caller, ...clients }) {
    const redeemedAtS = getTimeS();
    const userId = await consumeLinkCode(clients, { code, isPreview, callerId: caller.userId });
    if (isPreview) return describeAccount(clients, userId, ownerIds);
    return { customToken: await clients.auth.createCustomToken(userId, { redeemedAtS }) };
  },
});

export const signOutOtherDevices = createEndpoint({
  access: 'RECENT_PASSWORD',
  schema: emptySchema,
  requestsPerMinute: 10,
  async handle({ caller: { userId }, firestore, auth }) {
    const user = getUserReference(firestore, userId);
    // Firestore does not check revocation itself; the rules compare tokens with revokedAtS.
    await user.set({ revokedAtS: getTimeS() }, { merge: true });
    await Promise.all([
      auth.revokeRefreshTokens(userId),
      deleteLinkCodes(firestore, userId),
      firestore.recursiveDelete(user.collection('devices')),
    ]);
  },
});

export const deleteAccount = createEndpoint({
  access: 'ANONYMOUS_OR_RECENT_PASSWORD',
  schema: emptySchema,
  requestsPerMinute: 10,
  options: { timeoutSeconds: 540 },
  handle: ({ caller: { userId, signInMethod }, firestore, auth }) =>
    signInMethod === 'ANONYMOUS'
      ? auth.deleteUser(userId)
      : deleteAccountData({ firestore, auth }, userId),
});
