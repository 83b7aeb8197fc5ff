// An upload result is the group of derived route fields that says what the scheduling service
// holds. docs/uploads.md explains the protocol.
import { pick } from 'es-toolkit';
import * as v from 'valibot';

const createTextSchema = (maxLength) => v.nullable(v.pipe(v.string(), v.maxLength(maxLength)));

export const uploadResultEntries = {
  remoteId: createTextSchema(256),
  uploadedAccountId: createTextSchema(256),
  uploadedVersion: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  // Null if a request may have replaced the content of uploadedVersion.
  uploadedContentHash: createTextSchema(64),
};

/** The result of a route that was never uploaded. */
export const EMPTY_UPLOAD_RESULT = {
  remoteId: null,
  uploadedAccountId: null,
  uploadedVersion: 0,
  uploadedContentHash: null,
};

const UPLOAD_RESULT_FIELDS = Object.keys(EMPTY_UPLOAD_RESULT);

/**
 * Returns the upload result fields of `first` or `second`: those with the greater uploadedVersion
 * or, for one version, those with a null uploadedContentHash.
 */
export function mergeUploadResults(first, second) {
  const isSecondLater =
    second.uploadedVersion === first.uploadedVersion
      ? first.uploadedContentHash !== null && second.uploadedContentHash === null
      : second.uploadedVersion > first.uploadedVersion;
  return pick(isSecondLater ? second : first, UPLOAD_RESULT_FIELDS);
}
