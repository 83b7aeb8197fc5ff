import { isEqual, noop } from 'es-toolkit';

import {
  describeInterruption,
  describeMissingFixes,
  describeStatus,
} from '../../../core/recording/notificationTexts.js';
import { createTimeFormatters } from '../../../core/text/formatTime.js';
import { isForegroundAtom } from '../../state/atoms.js';
import { liveRecordingAtom } from '../../state/recordingAtoms.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';

const WATCHDOG_TIMEOUT_MS = 120000;
const WATCHDOG_RESET_INTERVAL_MS = 15000;

/**
 * Keeps two notifications in step with the recording. STATUS has the Add stop action. WARNING is a
 * watchdog: it is always scheduled ahead and each fix postpones it, so it also outlives a kill.
 */
export function createRecordingNotifier({ store, notifications, recorder, device }) {
  const formatters = createTimeFormatters(device.uses24HourClock);
  let unsubscribers = [];
  /** RECORDING, INTERRUPTED or IDLE; null until the notifications of an earlier process are replaced. */
  let mode = null;
  let status = null;
  let watchdog = null;

  function updateStatus(route, isSaved) {
    if (status?.route === route && status.isSaved === isSaved) return;
    const content = describeStatus(route, isSaved, formatters);
    if (!isEqual(content, status?.content)) notifications.postNotification('STATUS', content);
    status = { route, isSaved, content };
  }

  function updateWatchdog(route, isSaved, lastFix) {
    const fixTime = Math.max(lastFix?.recordedAt ?? 0, route.segments.at(-1).startedAt);
    const stopCount = route.stops.length;
    const isCurrent =
      fixTime - watchdog?.fixTime < WATCHDOG_RESET_INTERVAL_MS &&
      watchdog.stopCount === stopCount &&
      watchdog.isSaved === isSaved;
    if (isCurrent) return;
    const getDelayMs = (time) => time + WATCHDOG_TIMEOUT_MS - recorder.getTime();
    const delayMs = getDelayMs(fixTime);
    if (delayMs <= 0) return;
    if (getDelayMs(watchdog?.fixTime) <= 0) notifications.removeNotification('WARNING');
    const content = describeMissingFixes(route, isSaved, fixTime, formatters);
    notifications.postNotification('WARNING', content, delayMs);
    watchdog = { fixTime, stopCount, isSaved };
  }

  function selectMode(route) {
    if (route?.state === 'RECORDING') return 'RECORDING';
    // The system relaunched the killed app in the background, and the user has not seen it since.
    const isUnseen = !store.get(isForegroundAtom) && (mode === null || mode === 'INTERRUPTED');
    return route?.segments.at(-1).isInterrupted && isUnseen ? 'INTERRUPTED' : 'IDLE';
  }

  function enterMode(newMode, route) {
    mode = newMode;
    status = null;
    watchdog = null;
    notifications.removeNotification('STATUS');
    notifications.removeNotification('WARNING');
    if (mode === 'INTERRUPTED') {
      notifications.postNotification('WARNING', describeInterruption(route, formatters));
    }
  }

  function updateNotifications() {
    const route = store.get(unfinishedRouteAtom);
    const newMode = selectMode(route);
    if (newMode !== mode) enterMode(newMode, route);
    if (mode !== 'RECORDING') return;
    const { lastFix, writeError } = store.get(liveRecordingAtom) ?? {};
    updateStatus(route, !writeError);
    updateWatchdog(route, !writeError, lastFix);
  }

  // iOS removes a notification that is used, and its lock screen omits those from before locking.
  function repostStatus() {
    status = null;
    updateNotifications();
  }

  // A response that was queued while the process was dead finds the route paused, and adds nothing.
  async function handleResponse({ isAddStop }) {
    // STATUS says why a stop was refused.
    if (isAddStop) await recorder.addStop().catch(noop);
    repostStatus();
  }

  return {
    start() {
      unsubscribers = [
        store.sub(unfinishedRouteAtom, updateNotifications),
        store.sub(liveRecordingAtom, updateNotifications),
        store.sub(isForegroundAtom, repostStatus),
        notifications.subscribe(handleResponse),
      ];
      updateNotifications();
    },

    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
