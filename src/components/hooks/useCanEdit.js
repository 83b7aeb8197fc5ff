import { useAtomValue } from 'jotai';

import { canEditAtom } from '../../state/accessAtoms.js';

/** Returns canEdit(record), which is false for the records of an account that has signed out. */
export const useCanEdit = () => useAtomValue(canEditAtom);
