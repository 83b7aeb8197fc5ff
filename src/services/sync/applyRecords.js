import { mapOwnedRecords } from './routeOwnership.js';
import { applyPushResult, applyServerRecord } from '../../../core/sync/applyResponse.js';
import { openEditorCountAtom } from '../../state/atoms.js';
import { updateCheckpoint } from '../../storage/syncStorage.js';

const isEditorOpen = (store) => store.get(openEditorCountAtom) > 0;

function waitForClosedEditors(store) {
  return new Promise((resolve) => {
    const unsubscribe = store.sub(openEditorCountAtom, checkEditors);
    function checkEditors() {
      if (isEditorOpen(store)) return;
      unsubscribe();
      resolve();
    }
    checkEditors();
  });
}

/** Returns a { previous, record } for each stored record that the response changes. */
function planWrites(storedRecords, userId, { response, transfers }) {
  const previousById = mapOwnedRecords(storedRecords, userId);
  const plannedById = new Map();
  const getRecord = (id) => plannedById.get(id) ?? previousById.get(id);
  for (const result of response.results) {
    const pushedRecord = transfers.find(({ record }) => record.id === result.id).record;
    plannedById.set(result.id, applyPushResult(getRecord(result.id), pushedRecord, result));
  }
  for (const record of response.records) {
    plannedById.set(record.id, applyServerRecord(getRecord(record.id), record, userId));
  }
  return [...plannedById.values()]
    .map((record) => ({ previous: previousById.get(record.id), record }))
    .filter(({ previous, record }) => previous !== record);
}

/** A form that shows `previous` would overwrite a new revision, and cannot save without a track. */
const affectsEditor = ({ previous, record }) =>
  previous?.deletedAt === null &&
  (previous.revisionIds[0] !== record.revisionIds[0] ||
    previous.snappedTrackId !== record.snappedTrackId);

/** Stores the records of a response, then its cursor. Waits while that would affect an editor. */
export async function applyRecords({ store, keyValueStore }, context, exchange) {
  async function attemptWrites(transaction) {
    const writes = planWrites(transaction.listRecords(), context.userId, exchange);
    const editorWrites = writes.filter(affectsEditor);
    const isBlocked = () => editorWrites.length > 0 && isEditorOpen(store);
    if (isBlocked()) return false;
    for (const { record } of writes) await transaction.writeRecord(record);
    if (!isBlocked()) return true;
    // An editor opened during the writes, on the records that are still published.
    for (const { previous } of editorWrites) await transaction.writeRecord(previous);
    return false;
  }

  while (!(await context.runExclusive(attemptWrites))) await waitForClosedEditors(store);
  const { cursor } = exchange.response;
  if (cursor === context.cursor) return;
  await context.runExclusive(() => updateCheckpoint(keyValueStore, context.userId, { cursor }));
  context.cursor = cursor;
}
