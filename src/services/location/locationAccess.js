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
 * Requests "always" access and the recording notification. A refusal of either does not block
 * recording. `confirmBackgroundRequest` resolves to whether the user agrees to the first request.
 */
export async function requestOptionalAccess(location, access, confirmBackgroundRequest) {
  if (!access.isBackgroundGranted && (await confirmBackgroundRequest())) {
    await location.requestBackgroundPermission();
  }
  await location.requestNotificationPermission();
}
