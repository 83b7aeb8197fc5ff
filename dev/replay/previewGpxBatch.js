import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';

import { describeFileError } from '../../core/formats/describeFileError.js';
import { createTestDevice } from '../testing/createTestDevice.js';

const isGpxPath = (filePath) => /\.(gpx|zip)$/i.test(filePath);

/** Returns the file at `filePath` as the files adapter's pickFiles would. */
export const openPickedFile = (filePath) => ({
  name: path.basename(filePath),
  sizeBytes: statSync(filePath, { throwIfNoEntry: false })?.size,
  readChunks: () => createReadStream(filePath),
});

/**
 * Previews the GPX and zip files among `filePaths` as one batch. Returns, per path, null or the
 * { drafts, labels, error, warnings } of that file; `error` is set if it has no ride.
 */
export async function previewGpxBatch(filePaths) {
  const gpxPaths = filePaths.filter(isGpxPath);
  const { importer } = await createTestDevice();
  const { drafts, labels, failures, truncatedFileNames } = await importer.previewFiles(
    gpxPaths.map(openPickedFile)
  );
  const previews = gpxPaths.map((_, index) => {
    const isOfFile = ({ pickedFileIndex }) => pickedFileIndex === index;
    const [fileDrafts, fileFailures] = [drafts.filter(isOfFile), failures.filter(isOfFile)];
    const warnings = [
      ...fileFailures.map(({ fileName, error }) => `${fileName}: ${describeFileError(error)}`),
      ...truncatedFileNames
        .filter((name) => fileDrafts.some(({ fileName }) => fileName === name))
        .map((name) => `The end of ${name} is missing.`),
    ];
    const error = fileDrafts.length === 0 ? fileFailures[0].error : null;
    return { drafts: fileDrafts, labels, error, warnings };
  });
  return filePaths.map((filePath) => (isGpxPath(filePath) ? previews.shift() : null));
}
