/** Every edit appends a unique token to a stop's notes, so a route shows the edits that it holds. */
export const listTokens = (route) => route.stops.flatMap(({ notes }) => notes.match(/\S+/g) ?? []);

/** What the users did and saw. The invariants are judged by this, and not by revision ancestry. */
export function createHistory() {
  let tokenCount = 0;
  return {
    createToken: () => `e${++tokenCount}`,

    /** Saved changes: { routeId, rawTrackId, token, seenTokens, revisionId, isDeletion }. */
    changes: [],
    /** Tokens that a user deleted while seeing them, or with the account that held them. */
    discardedTokens: new Set(),
    /** Maps a rawTrackId, which a route shares with its copies, to the id of their owner. */
    ownerIds: new Map(),
    deletedUserIds: new Set(),
    /** The rawTrackIds of deleted accounts. Each device may take those to a different account. */
    releasedTrackIds: new Set(),
    conflictCopyIds: new Set(),
  };
}
