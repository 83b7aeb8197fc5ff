import { memoize } from 'es-toolkit';
import * as v from 'valibot';

import { createMemorySyncStore } from './createMemorySyncStore.js';
import { AppError } from '../../core/AppError.js';
import { handleSyncRequest } from '../../functions/src/sync/handleSyncRequest.js';
import { syncRequestSchema } from '../../functions/src/sync/syncRequestSchema.js';

const cloneThroughJson = (value) => JSON.parse(JSON.stringify(value));

/** The real syncRoutes handler over one memory store per user. */
export function createSyncServer() {
  const getStore = memoize(createMemorySyncStore);
  return {
    getStore,

    /** `tokenUserId` is the user of the call's ID token, or null without an account. */
    async handleRequest(tokenUserId, request) {
      if (!tokenUserId) throw new AppError('ACCOUNT_REQUIRED', 'The caller must be signed in');
      const body = v.parse(syncRequestSchema, cloneThroughJson(request));
      return cloneThroughJson(await handleSyncRequest(getStore(tokenUserId), body));
    },
  };
}
