/** Returns a candidate of account.verifyCredentials, for a device that runs on createFakeAuth. */
export function createTestCandidate({ auth }, userId) {
  return {
    account: { userId, email: `${userId}@example.com`, signInMethod: 'PASSWORD' },
    timetableAccountId: 'sample-transit',
    timetableLabel: 'Sample Transit',
    openSession: async () => auth.createSession(userId),
  };
}

/** Signs a device that runs on createFakeAuth in as `userId`, and turns cloud sync on. */
export async function signInTestDevice(services, userId) {
  await services.account.completeSignIn(createTestCandidate(services, userId));
  await services.settings.updateSettings({ cloudSync: true });
}
