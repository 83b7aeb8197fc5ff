import { atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';

import { networkAtom } from './networkAtoms.js';
import { indexSharedStopHashes } from '../../core/timetable/sharedStopFields.js';

const hashIndexAtom = selectAtom(networkAtom, indexSharedStopHashes);

/** Maps the id of each run to its computeSharedStopHash. It changes only when a hash does. */
export const sharedStopHashesAtom = atom((get) => get(hashIndexAtom).hashesByRouteId);
