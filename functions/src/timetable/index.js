import { defineSecret, defineString } from 'firebase-functions/params';
import * as v from 'valibot';

import { createSchedulerClient } from './createSchedulerClient.js';
import { deliverRoute } from './deliverRoute.js';
import { liveRecordSchema } from '../../../core/sync/recordSchema.js';
import { HttpError } from '../http/HttpError.js';
import { createEndpoint } from '../http/createEndpoint.js';

const schedulerUrl = defineString('SCHEDULER_URL', {
  default: '',
  description: 'Base URL of the scheduling service. Leave it empty if there is none.',
});
const schedulerSecret = defineSecret('SCHEDULER_SECRET');

export const uploadRoute = createEndpoint({
  access: 'OPERATOR',
  schema: v.object({ userId: v.string(), record: liveRecordSchema, encodedTrack: v.string() }),
  requestsPerMinute: 1200,
  options: { secrets: [schedulerSecret], memory: '1GiB', concurrency: 16 },
  async handle({ body, caller, firestore }) {
    // The device may have switched accounts after it built the request.
    if (body.userId !== caller.userId) {
      throw new HttpError(403, 'USER_MISMATCH', 'userId must equal the uid of the ID token');
    }
    const scheduler = createSchedulerClient({
      url: schedulerUrl.value(),
      secret: schedulerSecret.value(),
    });
    return { remoteId: await deliverRoute({ firestore, scheduler }, caller, body) };
  },
});
