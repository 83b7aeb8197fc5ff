/** Returns a candidate of account.verifyCredentials, for a device that runs on createFakeAuth. */
export function createTestCandidate({ auth }, userId) {
  return {
    account: { userId, email: `${userId}@example.com`, signInMethod: 'PASSWORD' },
    timetableAccountId: 'sample-transit',
    timetableLabel: 'Sample Transit',
    addsRoutes: true,
    openSession: async () => auth.createSession(userId),
  };
}

/**
 * Signs a device that runs on createFakeAuth in as `userId`. Unless `choices` for completeSignIn say
 * otherwise, it turns cloud sync on and adds the unowned routes.
 */
export async function signInTestDevice(services, userId, choices) {
  const candidate = createTestCandidate(services, userId);
  await services.account.completeSignIn({ ...candidate, enablesSync: true, ...choices });
}
