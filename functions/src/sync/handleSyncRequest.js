import { mergePushedRecords } from './mergePushedRecords.js';
import { readChangeSequence } from './readChangeSequence.js';
import { readPage } from './readPage.js';
import { PROTOCOL_VERSION } from '../../../core/sync/protocol.js';
import { HttpError } from '../http/HttpError.js';

function checkRequest({ protocolVersion, userId }, store) {
  if (protocolVersion !== PROTOCOL_VERSION) {
    const code = protocolVersion < PROTOCOL_VERSION ? 'APP_TOO_OLD' : 'SERVER_TOO_OLD';
    const message = `protocolVersion must be ${PROTOCOL_VERSION}, got ${protocolVersion}`;
    throw new HttpError(400, code, message);
  }
  if (userId !== store.userId) {
    throw new HttpError(403, 'USER_MISMATCH', 'userId differs from the user of the ID token');
  }
}

/**
 * Answers one syncRoutes `request`. `store` holds the data of the authenticated user;
 * createFirestoreSyncStore documents its interface.
 */
export async function handleSyncRequest(store, request) {
  checkRequest(request, store);
  const { results, changeSequence, returnedSequences } =
    request.records.length > 0
      ? await mergePushedRecords(store, request)
      : { results: [], changeSequence: await readChangeSequence(store, request.cursor) };
  return { results, ...(await readPage(store, request, { changeSequence, returnedSequences })) };
}
