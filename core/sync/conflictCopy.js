import { deriveId } from './hashText.js';
import { MAX_ROUTE_NAME_LENGTH } from '../limits.js';
import { truncateText } from '../text/plainText.js';

const NAME_SUFFIX = ' (conflict copy)';

export function createCopyName(name) {
  return truncateText(name, MAX_ROUTE_NAME_LENGTH - NAME_SUFFIX.length).trimEnd() + NAME_SUFFIX;
}

export function removeCopySuffix(name) {
  return name.endsWith(NAME_SUFFIX) ? name.slice(0, -NAME_SUFFIX.length) : name;
}

/** Returns the new route that preserves `loser`, a live record that lost a conflict. */
export function createConflictCopy(loser) {
  const [head] = loser.revisionIds;
  return {
    ...loser,
    id: deriveId(loser.id, head),
    name: createCopyName(loser.name),
    conflictOfRouteId: loser.id,
    revisionIds: [head],
    remoteId: null,
    uploadedContentHash: null,
  };
}
