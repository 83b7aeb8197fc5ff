import { noop } from 'es-toolkit';

import { runSync } from './runSync.js';
import { watchTriggers } from './watchTriggers.js';
import { AppError } from '../../../core/AppError.js';
import { isOnlineAtom } from '../../state/atoms.js';
import { IDLE_SYNC_ACTIVITY, syncActivityAtom } from '../../state/syncAtoms.js';
import { readCheckpoint } from '../../storage/syncStorage.js';

const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 300000;

/** `jitter` is in [0, 1). */
function computeBackoffMs(failureCount, jitter) {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return (ceilingMs * (1 + jitter)) / 2;
}

/** Schedules the sync runs of `userId`, one at a time, until `close` is called. */
export function startSyncSession(services, { userId, devices, onAccountDeleted }) {
  const { store, clock, database, keyValueStore, sampleJitter = Math.random } = services;
  let isClosed = false;
  let currentRun = null;
  let failureCount = 0;
  let timer = null;

  function updateActivity(changes) {
    if (!isClosed) store.set(syncActivityAtom, (activity) => ({ ...activity, ...changes }));
  }

  /** The state that the phases of a run share. */
  const context = {
    userId,
    updateActivity,
    // The last stored cursor, and the last changeSequence that the listener reported.
    cursor: 0,
    notifiedSequence: 0,
    isPullRequested: false,
    // Maps a route id to the number of timed-out calls that carried it.
    timeoutCounts: new Map(),

    /** database.runExclusive for `operation(transaction, checkpoint)`, if the session is open. */
    runExclusive: (operation) =>
      database.runExclusive(async (transaction) => {
        const checkpoint = await readCheckpoint(keyValueStore, userId);
        if (isClosed) throw new AppError('SYNC_CANCELLED', `The session of ${userId} is closed`);
        if (checkpoint.isAccountDeleted) {
          throw new AppError('ACCOUNT_DELETED', `The account ${userId} has been deleted`);
        }
        return operation(transaction, checkpoint);
      }),
  };

  function cancelTimer() {
    timer?.cancel();
    timer = null;
  }

  /** Starts a run after `delayMs` if the device is online, unless one is due sooner. */
  function scheduleRun(delayMs) {
    const dueTime = clock.now() + delayMs;
    if (isClosed || timer?.dueTime <= dueTime) return;
    cancelTimer();
    const handleTimer = () => (store.get(isOnlineAtom) ? runNow() : cancelTimer());
    timer = { dueTime, cancel: clock.schedule(handleTimer, delayMs) };
  }

  async function handleFailure(error) {
    if (isClosed) return;
    if (!(error instanceof AppError)) console.error(error);
    if (error.code === 'ACCOUNT_DELETED') await onAccountDeleted().catch(noop);
    updateActivity({ error });
    if (error.code !== 'APP_TOO_OLD') {
      scheduleRun(computeBackoffMs(failureCount, sampleJitter()));
    }
    failureCount++;
  }

  async function executeRun() {
    updateActivity({ isSyncing: true });
    try {
      const lastSyncedAt = await runSync(services, context, devices);
      failureCount = 0;
      updateActivity({ lastSyncedAt, error: null });
    } catch (error) {
      await handleFailure(error);
    }
    currentRun = null;
    updateActivity({ isSyncing: false, progress: null });
    if (failureCount === 0 && !isClosed) triggers.checkTriggers();
  }

  function runNow() {
    cancelTimer();
    context.isPullRequested = true;
    currentRun ??= executeRun();
    return currentRun;
  }

  const triggers = watchTriggers(services, context, {
    scheduleRun,
    isRunning: () => currentRun !== null,
    isBackingOff: () => failureCount > 0,
  });
  readCheckpoint(keyValueStore, userId).then(({ lastSyncedAt }) =>
    updateActivity({ lastSyncedAt })
  );

  return {
    runNow,
    close() {
      updateActivity(IDLE_SYNC_ACTIVITY);
      isClosed = true;
      cancelTimer();
      triggers.stop();
    },
  };
}
