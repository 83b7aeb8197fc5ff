import { atom } from 'jotai/vanilla';

/** Maps the id of each uploaded run to its computeSharedStopHash. It changes only when one does. */
export const sharedStopHashesAtom = atom(new Map());
