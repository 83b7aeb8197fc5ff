import { previewSignIn, shouldResumeSync } from './previewSignIn.js';
import { describeOwnDevice } from './watchOwnDevice.js';
import { ownerIdsAtom } from '../../state/selectors.js';

/**
 * Returns verifyCredentials(mode, values), for the output of validateCredentials. It changes nothing
 * on the device, and resolves with a candidate for completeSignIn: the result of previewSignIn, and
 * { account, timetableAccountId, timetableLabel, resumesSync, openSession }.
 */
export function createCredentialVerifier(services) {
  const { store, device, auth, callFunction } = services;

  async function createCandidate(description, signInMethod, openSession) {
    const { userId, email, timetableAccountId, timetableLabel } = description;
    return {
      ...previewSignIn(services, description),
      account: { userId, email, signInMethod },
      timetableAccountId,
      timetableLabel,
      resumesSync: await shouldResumeSync(services, userId),
      openSession,
    };
  }

  async function describeSession(session) {
    const description = await session.callFunction('getAccount', {
      ownerIds: store.get(ownerIdsAtom),
    });
    return createCandidate(description, 'PASSWORD', async () => session);
  }

  // An earlier attempt may have created the account and lost the response.
  async function createAccount(email, password) {
    try {
      return await auth.createAccount(email, password);
    } catch (error) {
      if (error.code !== 'EMAIL_IN_USE') throw error;
      return auth.verifyPassword(email, password).catch(() => Promise.reject(error));
    }
  }

  async function redeemLinkCode(code) {
    const request = { code, isPreview: false, device: describeOwnDevice(device) };
    const { customToken, linkUserId } = await callFunction('redeemLinkCode', request);
    return { ...(await auth.verifyCustomToken(customToken)), linkUserId };
  }

  // The code is consumed only once the user has agreed.
  async function previewLinkCode(code) {
    const request = { code, isPreview: true, ownerIds: store.get(ownerIdsAtom) };
    const description = await callFunction('redeemLinkCode', request);
    return createCandidate(description, 'LINK_CODE', () => redeemLinkCode(code));
  }

  return async function verifyCredentials(mode, { email, password, code }) {
    if (mode === 'LINK_CODE') return previewLinkCode(code);
    const openSession = mode === 'NEW_ACCOUNT' ? createAccount : auth.verifyPassword;
    return describeSession(await openSession(email, password));
  };
}
