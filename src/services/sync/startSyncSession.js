import { noop } from 'es-toolkit';

import { runSync } from './runSync.js';
import { getTimerTime, INITIAL_SESSION_STATE, reduceSessionState } from './sessionState.js';
import { createTimeoutTracker } from './transfers.js';
import { watchTriggers } from './watchTriggers.js';
import { AppError } from '../../../core/AppError.js';
import { HOUR_MS } from '../../../core/units.js';
import { isOnlineAtom } from '../../state/atoms.js';
import { IDLE_SYNC_ACTIVITY, syncActivityAtom } from '../../state/syncAtoms.js';
import { readCheckpoint } from '../../storage/syncStorage.js';

const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 300000;
const FULL_ACCOUNT_RETRY_DELAY_MS = HOUR_MS;

/** `jitter` is in [0, 1). */
function computeBackoffMs(error, failureCount, jitter) {
  if (error.code === 'APP_TOO_OLD') return Infinity;
  const ceilingMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return (ceilingMs * (1 + jitter)) / 2;
}

/** Schedules the sync runs of `userId`, one at a time, until `close` is called. */
export function startSyncSession(services, { userId, onAccountDeleted }) {
  const { store, clock, database, keyValueStore, sampleJitter = Math.random } = services;
  let state = INITIAL_SESSION_STATE;
  let pendingRuns = null;
  let cancelTimer = noop;

  function dispatchEvent(type, fields) {
    const previousTimerTime = getTimerTime(state);
    state = reduceSessionState(state, { type, now: clock.now(), ...fields });
    const timerTime = getTimerTime(state);
    if (timerTime === previousTimerTime) return;
    cancelTimer();
    if (timerTime === Infinity) return;
    const handleTimer = () => (store.get(isOnlineAtom) ? runNow() : dispatchEvent('RUN_SKIPPED'));
    cancelTimer = clock.schedule(handleTimer, Math.max(0, timerTime - clock.now()));
  }

  const isClosed = () => state.status === 'CLOSED';

  function updateActivity(changes) {
    if (!isClosed()) store.set(syncActivityAtom, (activity) => ({ ...activity, ...changes }));
  }

  /** What a run may use of its session. */
  const session = {
    userId,
    timeouts: createTimeoutTracker(),
    reportProgress: (progress) => updateActivity({ progress, error: null }),

    /** database.runExclusive for `operation(transaction, checkpoint)`, if the session is open. */
    runExclusive: (operation) =>
      database.runExclusive(async (transaction) => {
        const checkpoint = await readCheckpoint(keyValueStore, userId);
        if (isClosed()) throw new AppError('SYNC_CANCELLED', `The session of ${userId} is closed`);
        if (checkpoint.isAccountDeleted) {
          throw new AppError('ACCOUNT_DELETED', `The account ${userId} has been deleted`);
        }
        return operation(transaction, checkpoint);
      }),
  };

  function handleSuccess({ cursor, lastSyncedAt, isAccountFull }) {
    if (isClosed()) return;
    dispatchEvent('RUN_SUCCEEDED', { cursor });
    const error = isAccountFull ? new AppError('ACCOUNT_FULL', `Account ${userId} is full`) : null;
    updateActivity({ lastSyncedAt, error });
    triggers.checkTriggers(isAccountFull ? FULL_ACCOUNT_RETRY_DELAY_MS : undefined);
  }

  async function handleFailure(error) {
    if (isClosed()) return;
    if (!(error instanceof AppError)) console.error(error);
    if (error.code === 'ACCOUNT_DELETED') await onAccountDeleted().catch(noop);
    const backoffMs = computeBackoffMs(error, state.failureCount, sampleJitter());
    dispatchEvent('RUN_FAILED', { retryTime: clock.now() + backoffMs });
    updateActivity({ error });
  }

  async function executeRuns() {
    updateActivity({ isSyncing: true });
    do {
      dispatchEvent('RUN_STARTED');
      const options = { isFirstRun: !state.hasSucceeded };
      await runSync(services, session, options).then(handleSuccess, handleFailure);
    } while (state.dueTime === -Infinity);
    pendingRuns = null;
    updateActivity({ isSyncing: false, progress: null });
  }

  /** Resolves after a run that starts at or after this call, or after a run that fails. */
  function runNow() {
    if (pendingRuns) dispatchEvent('RUN_REQUESTED', { dueTime: -Infinity });
    pendingRuns ??= executeRuns();
    return pendingRuns;
  }

  const triggers = watchTriggers(services, userId, dispatchEvent);
  readCheckpoint(keyValueStore, userId).then(({ lastSyncedAt }) =>
    updateActivity({ lastSyncedAt })
  );

  return {
    runNow,
    close() {
      updateActivity(IDLE_SYNC_ACTIVITY);
      dispatchEvent('CLOSED');
      triggers.stop();
    },
  };
}
