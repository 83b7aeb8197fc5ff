// Tells where a value from another device waits for a user to pick. A conflict in any other field,
// such as mergedIntoId, is never offered: the later value stands.
import { getPatternKey } from './queries.js';
import { listCombinedConflicts } from './recordGroups.js';

// A value that is hidden because a user merged two stops comes from no other device.
const isConcurrent = ({ isHidden, record }) => !isHidden || record.mergedIntoId === null;

const hasConflict = (records, paths) =>
  paths.some((path) => listCombinedConflicts(records, path).some(isConcurrent));

export const hasStopConflict = ({ records }) =>
  hasConflict(records, ['manualName', 'manualPosition', 'code', 'notes']);

export function hasServiceConflict({ linesById }, pattern) {
  const key = getPatternKey(pattern);
  const { records } = linesById.get(pattern.lineId);
  return hasConflict(records, [`headsigns/${key}`, `services/${key}`, 'color']);
}
