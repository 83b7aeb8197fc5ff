import { initializeApp } from 'firebase-admin/app';
import { parseArgs } from 'node:util';
import * as v from 'valibot';

import { emailSchema } from '../../core/accounts/credentials.js';
import { getAdminClients } from '../src/http/getAdminClients.js';
import { setTimetableAccount } from '../src/users/timetableAccount.js';

const USAGE = `Usage:
  npm run operator:set -- EMAIL --project ID --account TIMETABLE_ACCOUNT_ID [--label NAME]
  npm run operator:set -- EMAIL --project ID --revoke`;
const ACCOUNT_ID_PATTERN = /^\w[\w.@-]{0,127}$/;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      project: { type: 'string' },
      account: { type: 'string' },
      label: { type: 'string' },
      revoke: { type: 'boolean', default: false },
    },
  });
  const { project, account, label, revoke } = values;
  if (positionals.length !== 1 || !project || Boolean(account) === revoke) throw new Error(USAGE);
  if (account && !ACCOUNT_ID_PATTERN.test(account)) {
    throw new Error(`--account must match ${ACCOUNT_ID_PATTERN}, got "${account}"`);
  }
  return {
    email: v.parse(emailSchema, positionals[0]),
    projectId: project,
    timetableAccount: revoke ? null : { id: account, label: label?.trim() || account },
  };
}

async function setOperatorRole({ email, projectId, timetableAccount }) {
  initializeApp({ projectId });
  const { auth, firestore } = getAdminClients();
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) throw new Error(`Project ${projectId} has no account with email ${email}`);
  // Anyone can create an account with another person's address.
  if (timetableAccount && !user.emailVerified) {
    throw new Error(
      `${email} is not verified. Its owner must open the link in the verification email, ` +
        'or reset the password from the sign-in screen.'
    );
  }
  await setTimetableAccount(firestore, user.uid, timetableAccount);
  console.log(
    timetableAccount
      ? `${email} is an operator of timetable account ${timetableAccount.id}`
      : `${email} is no longer an operator`
  );
}

try {
  await setOperatorRole(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
