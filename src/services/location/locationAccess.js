// The permission flow, over the `location` adapter.

/** Returns why `access` does not allow recording, or null if it does. */
export function getAccessProblem({ isServiceEnabled, status, isPrecise }) {
  if (!isServiceEnabled) return 'SERVICE_OFF';
  if (status === 'undetermined') return 'UNDETERMINED';
  if (status === 'denied') return 'DENIED';
  return isPrecise ? null : 'APPROXIMATE';
}

/** Requests precise while-in-use access unless it is granted. Returns the resulting access. */
export async function requestForegroundAccess(location) {
  const access = await location.getAccess();
  if (!access.isServiceEnabled || getAccessProblem(access) === null) return access;
  await location.requestForegroundPermission();
  const newAccess = await location.getAccess();
  // Dismissing the system prompt leaves the status undetermined.
  return newAccess.status === 'granted' ? newAccess : { ...newAccess, status: 'denied' };
}

/**
 * Requests "always" access, whose refusal does not block recording. `confirmRequest` resolves to
 * whether the user agrees to be asked.
 */
export async function requestBackgroundAccess(location, access, confirmRequest) {
  if (!access.isBackgroundGranted && (await confirmRequest())) {
    await location.requestBackgroundPermission();
  }
}
