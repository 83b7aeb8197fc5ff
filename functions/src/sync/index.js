import { createFirestoreSyncStore } from './createFirestoreSyncStore.js';
import { handleSyncRequest } from './handleSyncRequest.js';
import { syncRequestSchema } from './syncRequestSchema.js';
import { createEndpoint } from '../http/createEndpoint.js';

export const syncRoutes = createEndpoint({
  access: 'ACCOUNT',
  schema: syncRequestSchema,
  requestsPerMinute: 1200,
  // A request at the size limit decodes 200,000 waypoints.
  options: { memory: '1GiB', concurrency: 20 },
  handle: ({ body, caller, firestore }) =>
    handleSyncRequest(createFirestoreSyncStore(firestore, caller.userId), body),
});
