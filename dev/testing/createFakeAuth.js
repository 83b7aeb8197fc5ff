import { asyncNoop } from 'es-toolkit';

import { createSignal } from '../standIns/createSignal.js';

/** An `auth` adapter that holds a user and checks no credentials. See signInTestDevice. */
export function createFakeAuth() {
  const user = createSignal(null);
  return {
    subscribe: user.subscribe,
    callDetached: asyncNoop,
    signOut: async () => user.setValue(null),

    /** Returns the user whose token a function call would carry, or null. */
    getUserId: () => user.getValue()?.userId ?? null,
    createSession: (userId) => ({
      activate: async () => user.setValue({ userId, isAnonymous: false }),
    }),
  };
}
