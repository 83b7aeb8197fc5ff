import { atom } from 'jotai/vanilla';

/**
 * The edits that can be undone, oldest first: { type, changes, ... }. An edit of one route also has
 * its `routeId`.
 */
export const editHistoryAtom = atom([]);
