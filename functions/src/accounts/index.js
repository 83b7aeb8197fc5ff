import * as v from 'valibot';

import { createDeletedError, deleteAccountData, findDeletedUserIds } from './accountDeletion.js';
import { checkCloudState, listCloudTracks } from './cloudCopy.js';
import { deleteDevice, deleteDevices } from './devices.js';
import { consumeLinkCode, deleteLinkCodes, issueLinkCode } from './linkCodes.js';
import { linkCodeSchema } from '../../../core/accounts/linkCode.js';
import { idSchema } from '../../../core/schemas.js';
import { MAX_DEVICE_NAME_LENGTH } from '../../../core/sync/protocol.js';
import { HttpError } from '../http/HttpError.js';
import { getRevocationTimeS } from '../http/authenticateCaller.js';
import { createEndpoint } from '../http/createEndpoint.js';
import { createFirestoreSyncStore } from '../sync/createFirestoreSyncStore.js';
import { readTimetableAccount } from '../users/timetableAccount.js';
import { getDevicesReference, getUserReference } from '../users/userDocuments.js';

const emptySchema = v.object({});
/** The accounts that own routes on the calling device. */
const ownerIdsSchema = v.optional(v.pipe(v.array(idSchema), v.maxLength(1000)), []);

const MAX_PLATFORM_LENGTH = 20;
const createTextSchema = (maxLength) => v.pipe(v.string(), v.nonEmpty(), v.maxLength(maxLength));
const deviceSchema = v.object({
  name: createTextSchema(MAX_DEVICE_NAME_LENGTH),
  platform: createTextSchema(MAX_PLATFORM_LENGTH),
});

/**
 * Returns what a device shows before it signs in as `userId`. A device whose token expired cannot
 * tell revocation from deletion, so `deletedUserIds` tells it which of `ownerIds` are gone.
 */
async function describeAccount({ firestore, auth }, userId, ownerIds) {
  const [user, timetableAccount, deletedUserIds] = await Promise.all([
    auth.getUser(userId),
    readTimetableAccount(firestore, userId),
    findDeletedUserIds(firestore, [userId, ...ownerIds]),
  ]);
  if (deletedUserIds.includes(userId)) {
    // Completes an interrupted deletion.
    await deleteAccountData({ firestore, auth }, userId);
    throw createDeletedError();
  }
  // Auth reports a password change to no function, so the devices that it signed out are unlisted here.
  const devices = getDevicesReference(firestore, userId);
  await deleteDevices(auth, devices.where('redeemedAtS', '<', getRevocationTimeS(user)));
  return {
    userId,
    email: user.email,
    timetableAccountId: timetableAccount?.id ?? null,
    timetableLabel: timetableAccount?.label ?? null,
    deletedUserIds,
  };
}

export const getAccount = createEndpoint({
  access: 'ACCOUNT',
  schema: v.object({ ownerIds: ownerIdsSchema }),
  requestsPerMinute: 60,
  handle: ({ body, caller, ...clients }) => describeAccount(clients, caller.userId, body.ownerIds),
});

// A guest may ask, because routes can be removed after their account has signed out.
export const checkCloudCopy = createEndpoint({
  access: 'ANY',
  schema: v.object({ userId: idSchema, historyId: v.nullable(idSchema), cursor: v.number() }),
  requestsPerMinute: 20,
  handle: ({ body, firestore }) =>
    checkCloudState(createFirestoreSyncStore(firestore, body.userId), body),
});

export const listCloudContents = createEndpoint({
  access: 'ACCOUNT',
  schema: emptySchema,
  requestsPerMinute: 20,
  async handle({ caller: { userId }, firestore }) {
    const [{ changeSequence, historyId }, tracks] = await Promise.all([
      createFirestoreSyncStore(firestore, userId).readState(),
      listCloudTracks(firestore, userId),
    ]);
    return { changeSequence, historyId, tracks };
  },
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
  schema: v.variant('isPreview', [
    v.object({ code: linkCodeSchema, isPreview: v.literal(true), ownerIds: ownerIdsSchema }),
    v.object({ code: linkCodeSchema, isPreview: v.literal(false), device: deviceSchema }),
  ]),
  requestsPerMinute: 20,
  async handle({ body: { code, isPreview, ownerIds, device }, caller, ...clients }) {
    const request = { code, device, callerId: caller.authUserId };
    const { userId, linkUserId, redeemedAtS } = await consumeLinkCode(clients, request);
    if (isPreview) return describeAccount(clients, userId, ownerIds);
    const claims = { accountId: userId, redeemedAtS };
    return { linkUserId, customToken: await clients.auth.createCustomToken(linkUserId, claims) };
  },
});

export const removeDevice = createEndpoint({
  access: 'ACCOUNT',
  schema: v.object({ deviceId: idSchema }),
  requestsPerMinute: 60,
  async handle({ body: { deviceId }, caller, firestore, auth }) {
    if (caller.signInMethod !== 'PASSWORD' && deviceId !== caller.authUserId) {
      throw new HttpError(403, 'PASSWORD_REQUIRED', "deviceId must be the link user's own");
    }
    const snapshot = await getDevicesReference(firestore, caller.userId).doc(deviceId).get();
    await deleteDevice(auth, snapshot);
  },
});

export const signOutOtherDevices = createEndpoint({
  access: 'RECENT_PASSWORD',
  schema: emptySchema,
  requestsPerMinute: 10,
  async handle({ caller: { userId }, firestore, auth }) {
    await auth.revokeRefreshTokens(userId);
    // Firestore does not check revocation itself; the rules compare tokens with revokedAtS.
    const revokedAtS = getRevocationTimeS(await auth.getUser(userId));
    await getUserReference(firestore, userId).set({ revokedAtS }, { merge: true });
    await deleteLinkCodes(firestore, userId);
    // Last, because each device checks its sign-in when its document disappears.
    await deleteDevices(auth, getDevicesReference(firestore, userId));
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
