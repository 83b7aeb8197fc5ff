import { atom } from 'jotai/vanilla';

/** The edits made since launch that can be undone, oldest first: { routeId, type, ... }. */
export const editHistoryAtom = atom([]);
