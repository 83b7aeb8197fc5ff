import { atom } from 'jotai/vanilla';

/** Maps the id of each run to its computeSharedStopHash. It changes only when a hash does. */
export const sharedStopHashesAtom = atom(new Map());
