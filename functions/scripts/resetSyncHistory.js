import { initializeApp } from 'firebase-admin/app';
import { parseArgs } from 'node:util';

import { getAdminClients } from '../src/http/getAdminClients.js';
import { resetHistoryIds } from '../src/sync/createFirestoreSyncStore.js';

const USAGE = 'Usage: npm run sync:reset-history -- --project ID';

try {
  const { project: projectId } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!projectId) throw new Error(USAGE);
  initializeApp({ projectId });
  const accountCount = await resetHistoryIds(getAdminClients().firestore);
  console.log(`Accounts whose devices will sync everything again: ${accountCount}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
