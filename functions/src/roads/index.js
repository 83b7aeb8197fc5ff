import * as v from 'valibot';

import { handleSnapRequest } from './handleSnapRequest.js';
import { getFirestoreTileSource } from './tiles/firestoreTiles.js';
import { createEndpoint } from '../http/createEndpoint.js';

export const snapRoute = createEndpoint({
  access: 'ANY',
  schema: v.object({ track: v.string() }),
  requestsPerMinute: 60,
  cpuMsPerMinute: 15000,
  // Matching is bound by the CPU, and each running request holds its tiles in memory.
  options: { memory: '2GiB', concurrency: 4 },
  handle: ({ body, firestore }) => handleSnapRequest(body, getFirestoreTileSource(firestore)),
});
