import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { getJobId, jobsAtom } from '../../state/jobAtoms.js';

/** Returns the route's outstanding job of `kind`, or null. */
export function useJob(kind, routeId) {
  const jobId = getJobId(kind, routeId);
  return useAtomValue(useMemo(() => atom((get) => get(jobsAtom).get(jobId) ?? null), [jobId]));
}
