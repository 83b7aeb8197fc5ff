import { EMPTY_UPLOAD_RESULT, mergeUploadResults } from './uploadResult.js';

const createResult = (uploadedVersion, uploadedContentHash, uploadedAccountId = 'north') => ({
  remoteId: `${uploadedAccountId}-1`,
  uploadedAccountId,
  uploadedVersion,
  uploadedContentHash,
});

test.each([
  ['any result over none', createResult(1, 'a'), EMPTY_UPLOAD_RESULT],
  ['the greater version', createResult(2, 'a'), createResult(1, 'b')],
  ['a whole result of another account', createResult(2, 'a', 'south'), createResult(1, 'a')],
  ['a withdrawn hash over the same version', createResult(1, null), createResult(1, 'a')],
  ['a greater version over a withdrawn hash', createResult(2, 'a'), createResult(1, null)],
])('mergeUploadResults selects %s, in either order', (_description, expected, other) => {
  expect(mergeUploadResults(expected, other)).toEqual(expected);
  expect(mergeUploadResults(other, expected)).toEqual(expected);
});
