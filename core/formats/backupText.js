import { compact } from 'es-toolkit';

import { describeFileError } from './describeFileError.js';
import { BACKUP_EXTENSION } from '../backup/backupFile.js';
import { formatCount } from '../text/formatQuantity.js';

const MESSAGES = {
  NOT_A_BACKUP: `This is not a Stoptrace backup, whose name ends in ${BACKUP_EXTENSION}. To open a GPX file, use Import in the list of routes.`,
  BACKUP_TOO_NEW: 'A newer Stoptrace made this backup. Update the app to restore it.',
  BACKUP_TRUNCATED: 'The end of this backup is missing or damaged. Copy or download it again.',
  BACKUP_DAMAGED: 'This backup is damaged or has been edited. Try another copy of it.',
};

export const describeBackupError = (error) => MESSAGES[error.code] ?? describeFileError(error);

const ROUTE_OUTCOMES = {
  ADDED: { icon: 'plus-circle-outline', label: 'added' },
  REVIVED: { icon: 'delete-restore', label: 'brought back' },
  MERGED: { icon: 'call-merge', label: 'updated', description: 'Later changes are kept too' },
  CONFLICT: {
    icon: 'call-split',
    label: 'with a conflict',
    description: 'Both versions are kept, for you to compare',
  },
  UNCHANGED: { icon: 'check', label: 'already here' },
};

const OTHER_OUTCOMES = {
  DETAILS: { icon: 'bus-stop', title: 'Line, stop and agency details restored' },
  LOCKED: {
    icon: 'lock-outline',
    title: 'Some changes need a sign-in',
    description: 'They are for an account that is signed out. Sign in, then restore again.',
  },
  INVALID: {
    icon: 'alert-circle-outline',
    title: 'Some entries could not be read',
    description: 'They are invalid, and were left out.',
  },
};

/** Returns { icon, title, description } for each outcome in the `counts` of a restore. */
export const describeRestore = (counts) =>
  compact([
    ...Object.entries(ROUTE_OUTCOMES).map(
      ([outcome, { label, ...row }]) =>
        counts[outcome] && { ...row, title: `${formatCount(counts[outcome], 'route')} ${label}` }
    ),
    ...Object.entries(OTHER_OUTCOMES).map(([outcome, row]) => counts[outcome] && row),
  ]);
