import { asyncNoop, omit } from 'es-toolkit';

import { createSignal } from './createSignal.js';

/**
 * A notifications adapter on `clock`. Its `state` signal holds { shown, scheduled }, each by kind.
 * Passing that value to the next instance lets notifications outlive a kill, as a phone's do.
 */
export function createSimulatedNotifications(clock, initialState = { shown: {}, scheduled: {} }) {
  const state = createSignal(initialState);
  const listeners = new Set();
  const cancelTimerByKind = {};

  function setEntry(listName, kind, entry) {
    const entries = {
      ...omit(state.getValue()[listName], [kind]),
      ...(entry && { [kind]: entry }),
    };
    state.setValue({ ...state.getValue(), [listName]: entries });
  }

  function scheduleNotification(kind, { content, dueTime }) {
    cancelTimerByKind[kind]?.();
    setEntry('scheduled', kind, { content, dueTime });
    cancelTimerByKind[kind] = clock.schedule(() => {
      setEntry('scheduled', kind, null);
      setEntry('shown', kind, content);
    }, dueTime - clock.now());
  }
  for (const entry of Object.entries(initialState.scheduled)) scheduleNotification(...entry);

  return {
    state,
    requestPermission: asyncNoop,

    postNotification(kind, content, delayMs = 0) {
      if (delayMs === 0) setEntry('shown', kind, content);
      else scheduleNotification(kind, { content, dueTime: clock.now() + delayMs });
    },

    removeNotification(kind) {
      cancelTimerByKind[kind]?.();
      setEntry('scheduled', kind, null);
      setEntry('shown', kind, null);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    pressAddStop: () =>
      Promise.all([...listeners].map((listener) => listener({ isAddStop: true }))),
  };
}
