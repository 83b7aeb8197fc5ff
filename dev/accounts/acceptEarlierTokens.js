import { PROJECT_ID, getLocalUrl } from '../ports.js';

/**
 * Makes the Auth emulator accept tokens of `userId` that predate the account, so that a device
 * stays signed in to a test login when the emulators are restarted and seeded again.
 */
export async function acceptEarlierTokens({ userId }) {
  const path = `identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;
  const response = await fetch(`${getLocalUrl('auth')}/${path}`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ localId: userId, validSince: '1' }),
  });
  if (!response.ok) throw new Error(`Updating user ${userId} failed with ${response.status}`);
}
