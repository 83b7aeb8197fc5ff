import { defineSecret, defineString } from 'firebase-functions/params';

import { createFirestoreUploadStore } from './createFirestoreUploadStore.js';
import { createSchedulerClient } from './createSchedulerClient.js';
import { handleUploadRequest, uploadRequestSchema } from './handleUploadRequest.js';
import { createEndpoint } from '../http/createEndpoint.js';

const schedulerUrl = defineString('SCHEDULER_URL', {
  default: '',
  description: 'Base URL of the scheduling service. Leave it empty if there is none.',
});
const schedulerSecret = defineSecret('SCHEDULER_SECRET');

export const uploadRoute = createEndpoint({
  access: 'OPERATOR',
  schema: uploadRequestSchema,
  requestsPerMinute: 1200,
  options: { secrets: [schedulerSecret], memory: '1GiB', concurrency: 16 },
  handle({ body, caller, firestore }) {
    const uploadStore = createFirestoreUploadStore(firestore, caller.userId);
    const scheduler = createSchedulerClient({
      url: schedulerUrl.value(),
      secret: schedulerSecret.value(),
    });
    return handleUploadRequest({ uploadStore, scheduler, getTime: Date.now }, caller, body);
  },
});
