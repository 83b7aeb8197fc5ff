import { atom } from 'jotai/vanilla';

import { accountAtom } from './atoms.js';
import { jobsAtom } from './jobAtoms.js';

/** The account whose session ended without the user signing out, or null. */
export const expiredAccountAtom = atom(null);

/** Whether the device holds an anonymous user, created for naming stops and snapping paths. */
export const hasGuestUserAtom = atom(false);

/**
 * The stored timetable link, { userId, timetableAccountId, accountLabel, linkedAt }, or null. A link
 * of format version 1 has no timetableAccountId until its next upload.
 */
export const storedLinkAtom = atom(null);

/** The stored link while its account is signed in, otherwise null. */
export const timetableLinkAtom = atom((get) => {
  const link = get(storedLinkAtom);
  return link && link.userId === get(accountAtom)?.userId ? link : null;
});

export const uploadJobsAtom = atom((get) =>
  [...get(jobsAtom).values()].filter((job) => job.kind === 'UPLOAD')
);
