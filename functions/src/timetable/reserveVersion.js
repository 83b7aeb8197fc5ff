// An upload document holds the last request that was let through for one route:
// { timetableRouteId, timetableAccountId, version, contentHash, revisionIds, successorRouteId }.
import { isSubset } from 'es-toolkit';

import { isUneditedImport } from '../../../core/sync/importedCopy.js';
import { HttpError } from '../http/HttpError.js';

async function readUpload(transaction, routeId) {
  const defaults = { timetableRouteId: routeId, version: 0, revisionIds: [] };
  return { ...defaults, ...(await transaction.readUpload(routeId)) };
}

/**
 * Returns { upload, replacedUpload }. The first kept copy of a deleted route continues that route
 * at the scheduling service; `replacedUpload` is then the deleted route's new document.
 */
async function findUpload(transaction, { id, replacedRouteId }) {
  const upload = await readUpload(transaction, id);
  if (upload.version > 0 || replacedRouteId === null) return { upload };
  const replacedUpload = await readUpload(transaction, replacedRouteId);
  if (replacedUpload.successorRouteId) return { upload };
  const { timetableRouteId, version } = replacedUpload;
  return {
    upload: { ...upload, timetableRouteId, version },
    replacedUpload: { ...replacedUpload, successorRouteId: id },
  };
}

const isAncestor = (record, upload) =>
  record.revisionIds.length < upload.revisionIds.length &&
  isSubset(upload.revisionIds, record.revisionIds);

/** A GPX file does not tell which revisions it holds, so it counts as older than any other version. */
const isOlderImport = ({ record, timetableAccountId }, upload) =>
  isUneditedImport(record) &&
  upload.timetableAccountId === timetableAccountId &&
  !isSubset(record.revisionIds, upload.revisionIds);

/**
 * Returns the upload document under whose version `record` may be sent. A new version is granted
 * only to a record that has seen the previous one, so a delayed request cannot outdate a result
 * that devices rely on. Throws HttpError UPLOAD_SUPERSEDED, or UPLOAD_VERSION_STALE with `version`.
 */
export async function reserveVersion(transaction, request, now) {
  const { record, contentHash, timetableAccountId } = request;
  const { upload, replacedUpload } = await findUpload(transaction, record);
  const isRepeat =
    upload.contentHash === contentHash && upload.timetableAccountId === timetableAccountId;
  const isOutdated = isAncestor(record, upload) || isOlderImport(request, upload);
  if (upload.successorRouteId || (isOutdated && !isRepeat)) {
    const message = `A version that supersedes record ${record.id} has been uploaded`;
    throw new HttpError(409, 'UPLOAD_SUPERSEDED', message);
  }
  if (record.uploadedVersion < upload.version && !replacedUpload) {
    if (isRepeat) return upload;
    const { version } = upload;
    const message = `record.uploadedVersion must be ${version}, got ${record.uploadedVersion}`;
    throw new HttpError(409, 'UPLOAD_VERSION_STALE', message, { version });
  }

  const reservation = {
    timetableRouteId: upload.timetableRouteId,
    timetableAccountId,
    // The time keeps versions increasing over a restore of the database.
    version: Math.max(now, upload.version + 1),
    contentHash,
    revisionIds: record.revisionIds,
  };
  transaction.writeUpload(record.id, reservation);
  if (replacedUpload) transaction.writeUpload(record.replacedRouteId, replacedUpload);
  return reservation;
}
