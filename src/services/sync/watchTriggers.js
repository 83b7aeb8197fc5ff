import { isForegroundAtom, isOnlineAtom } from '../../state/atoms.js';
import { invalidatedTrackCountAtom, waitingChangeCountAtom } from '../../state/syncAtoms.js';

const DEBOUNCE_MS = 300;
const LISTENER_RETRY_DELAY_MS = 30000;

/** Schedules a run now, on foreground, on reconnect, and after each local or remote change. */
export function watchTriggers({ store, cloudStore }, context, scheduler) {
  const { scheduleRun, isRunning, isBackingOff } = scheduler;
  let stopListener = null;

  function checkChanges() {
    // A run in progress handles new changes itself.
    if (isRunning()) return;
    if (context.isPullRequested || context.notifiedSequence > context.cursor) scheduleRun(0);
    else if (store.get(waitingChangeCountAtom) > 0) scheduleRun(DEBOUNCE_MS);
  }

  function handleChangeSequence(changeSequence) {
    // The sequence returns to 0 when the account's data is deleted.
    if (changeSequence === 0 && context.cursor > 0) context.isPullRequested = true;
    context.notifiedSequence = changeSequence;
    checkChanges();
  }

  function detachListener() {
    stopListener?.();
    stopListener = null;
  }

  // Firestore ends a listener after an error. The end of the next run restarts it.
  function handleListenerError() {
    detachListener();
    scheduleRun(LISTENER_RETRY_DELAY_MS);
  }

  function updateListener() {
    if (!store.get(isForegroundAtom) || !store.get(isOnlineAtom)) return detachListener();
    const { userId } = context;
    stopListener ??= cloudStore.watchChangeSequence(
      userId,
      handleChangeSequence,
      handleListenerError
    );
  }

  function handleAvailability(isAvailable) {
    updateListener();
    if (isAvailable) scheduleRun(0);
  }

  const unsubscribers = [
    store.sub(waitingChangeCountAtom, () => isBackingOff() || checkChanges()),
    store.sub(invalidatedTrackCountAtom, () => scheduleRun(0)),
    ...[isForegroundAtom, isOnlineAtom].map((conditionAtom) =>
      store.sub(conditionAtom, () => handleAvailability(store.get(conditionAtom)))
    ),
  ];
  handleAvailability(true);

  return {
    /** Restarts a failed listener, and schedules what changed during the end of a run. */
    checkTriggers() {
      updateListener();
      checkChanges();
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      detachListener();
    },
  };
}
