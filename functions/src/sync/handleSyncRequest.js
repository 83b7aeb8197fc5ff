import { mergePushedRecords } from './mergePushedRecords.js';
import { readPage } from './readPage.js';
import { isCursorAhead, readLiveState } from './syncState.js';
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

/** Like mergePushedRecords, but without a transaction if there is nothing to write. */
async function applyRequest(store, request) {
  if (request.records.length === 0) {
    const state = await readLiveState(store);
    if (!isCursorAhead(state, request)) return { results: [], state, returnedSequences: [] };
  }
  return mergePushedRecords(store, request);
}

/**
 * Answers one syncRoutes `request`. `store` holds the data of the authenticated user;
 * createFirestoreSyncStore documents its interface.
 */
export async function handleSyncRequest(store, request) {
  checkRequest(request, store);
  const { results, state, returnedSequences } = await applyRequest(store, request);
  const { changeSequence, historyId } = state;
  // A cursor is a position in one history only.
  const cursor = request.historyId === historyId ? request.cursor : 0;
  const page = await readPage(store, { ...request, cursor }, { changeSequence, returnedSequences });
  return { results, historyId, ...page };
}
