// What one GPX file may hold. The element counts bound the memory that reading it can take.
import { AppError } from '../../AppError.js';
import { MAX_IMPORT_BYTES } from '../../limits.js';

/** The limits for other tools' files. `pointCount` applies to each track. */
export const FOREIGN_LIMITS = {
  sizeBytes: MAX_IMPORT_BYTES,
  trackCount: 1000,
  pointCount: 400000,
  emptySegmentCount: 10000,
  markerCount: 100000,
};

/** Stoptrace's own export may hold a whole library. */
export const EXPORT_LIMITS = {
  ...FOREIGN_LIMITS,
  sizeBytes: 10 * MAX_IMPORT_BYTES,
  trackCount: 2500,
};

/** Throws AppError GPX_OVER_LIMIT if `value` exceeds `limits[limitName]`. */
export function checkLimit(limits, limitName, value) {
  const limit = limits[limitName];
  if (value <= limit) return;
  throw new AppError('GPX_OVER_LIMIT', `${limitName} ${value} exceeds ${limit}`, {
    limitName,
    limit,
  });
}
