import { dirtyRecordsAtom, isForegroundAtom, isOnlineAtom } from '../../state/atoms.js';
import { invalidatedTrackCountAtom, waitingChangeCountAtom } from '../../state/syncAtoms.js';

const DEBOUNCE_MS = 300;
const LISTENER_RETRY_DELAY_MS = 30000;

/**
 * Requests a run now, on foreground, on reconnect, and after each local or remote change.
 * `dispatchEvent(type, fields)` takes the events of sessionState.js.
 */
export function watchTriggers({ store, clock, cloudStore }, userId, dispatchEvent) {
  let stopListener = null;
  let lastSequence = 0;

  const requestRun = (delayMs = 0) =>
    dispatchEvent('RUN_REQUESTED', { dueTime: clock.now() + delayMs });

  function checkRecords(delayMs = DEBOUNCE_MS) {
    if (store.get(waitingChangeCountAtom) === 0) return;
    dispatchEvent('RECORDS_CHANGED', { dueTime: clock.now() + delayMs });
  }

  function handleChangeSequence(changeSequence) {
    // The sequence falls when the account is deleted, or the database is restored.
    if (changeSequence < lastSequence) requestRun();
    lastSequence = changeSequence;
    dispatchEvent('SEQUENCE_NOTIFIED', { changeSequence });
  }

  function detachListener() {
    stopListener?.();
    stopListener = null;
  }

  // Firestore ends a listener after an error. The end of the next run restarts it.
  function handleListenerError() {
    detachListener();
    requestRun(LISTENER_RETRY_DELAY_MS);
  }

  function updateListener() {
    if (!store.get(isForegroundAtom) || !store.get(isOnlineAtom)) return detachListener();
    stopListener ??= cloudStore.watchChangeSequence(
      userId,
      handleChangeSequence,
      handleListenerError
    );
  }

  function handleAvailability(isAvailable) {
    updateListener();
    if (isAvailable) requestRun();
  }

  const unsubscribers = [
    store.sub(dirtyRecordsAtom, checkRecords),
    store.sub(invalidatedTrackCountAtom, requestRun),
    ...[isForegroundAtom, isOnlineAtom].map((conditionAtom) =>
      store.sub(conditionAtom, () => handleAvailability(store.get(conditionAtom)))
    ),
  ];
  handleAvailability(true);

  return {
    /** Restarts a failed listener, and requests a run in `delayMs` if a change still waits. */
    checkTriggers(delayMs) {
      updateListener();
      checkRecords(delayMs);
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      detachListener();
    },
  };
}
