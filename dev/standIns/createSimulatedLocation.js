const POLL_INTERVAL_MS = 200;
// As on Android.
const LOCKED_BATCH_SIZE = 30;

/** A location adapter fed by the simulated `bus`. `controls.permission` is the user's answer. */
export function createSimulatedLocation({ bus, controls, onFixes, onOpenSettings }) {
  const watchers = new Set();
  const deferredFixes = [];
  let isUpdating = false;

  async function deliverFixes(fixes = bus.collectFixes()) {
    if (fixes.length > 0) watchers.forEach((watcher) => watcher(fixes.at(-1)));
    if (!isUpdating) return;
    deferredFixes.push(...fixes);
    const batchSize = controls.getValue().isLocked ? LOCKED_BATCH_SIZE : 1;
    if (deferredFixes.length >= batchSize) await onFixes(deferredFixes.splice(0));
  }
  setInterval(deliverFixes, POLL_INTERVAL_MS);
  // On a fast clock the last polled fix is seconds old, which would make a tapped stop estimated.
  window.addEventListener('click', () => deliverFixes(), { capture: true });

  async function getAccess() {
    const { permission } = controls.getValue();
    return {
      isServiceEnabled: permission !== 'SERVICE_OFF',
      status: permission === 'DENIED' ? 'denied' : 'granted',
      isPrecise: permission !== 'APPROXIMATE',
      isBackgroundGranted: permission === 'ALWAYS',
    };
  }

  return {
    deliverFixes,
    getAccess,
    requestForegroundPermission: getAccess,
    requestBackgroundPermission: getAccess,
    openSettings: async () => onOpenSettings(),
    async watchFixes(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    async startUpdates() {
      await deliverFixes();
      isUpdating = true;
      bus.depart();
    },
    async stopUpdates() {
      isUpdating = false;
    },
  };
}
