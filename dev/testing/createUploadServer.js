import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { AppError } from '../../core/AppError.js';
import {
  handleUploadRequest,
  uploadRequestSchema,
} from '../../functions/src/timetable/handleUploadRequest.js';
import { createTimetable } from '../scheduler/createTimetable.js';

const DEFAULT_ACCOUNT = { id: 'sample-transit', label: 'Sample Transit' };

/**
 * The real uploadRoute handler over memory. It sends to `scheduler`, which is `timetable` unless a
 * test replaces it. `timetableAccounts` maps a user to an { id, label } other than the default.
 */
export function createUploadServer() {
  const mutex = new Mutex();
  const timetable = createTimetable();
  let time = 0;

  const createUploadStore = (userId) => ({
    runTransaction: (operation) =>
      mutex.runExclusive(() =>
        operation({
          readUpload: async (routeId) => server.documents.get(`${userId}/${routeId}`),
          writeUpload: (routeId, upload) => server.documents.set(`${userId}/${routeId}`, upload),
        })
      ),
  });

  const server = {
    timetable,
    scheduler: timetable,
    documents: new Map(),
    timetableAccounts: new Map(),
    getTimetableAccount: (userId) => server.timetableAccounts.get(userId) ?? DEFAULT_ACCOUNT,

    /** `userId` is the user of the call's ID token, or null without an account. */
    async handleRequest(userId, request) {
      if (!userId) throw new AppError('ACCOUNT_REQUIRED', 'The caller must be signed in');
      return handleUploadRequest(
        {
          uploadStore: createUploadStore(userId),
          scheduler: server.scheduler,
          getTime: () => ++time,
        },
        { userId, timetableAccount: server.getTimetableAccount(userId) },
        v.parse(uploadRequestSchema, request)
      );
    },
  };
  return server;
}
