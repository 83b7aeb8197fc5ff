// When a sync session runs, as pure transitions. docs/sync.md has the diagram.
//
// IDLE         Nothing is due.
// SCHEDULED    A run starts at dueTime.
// RUNNING      A run is in progress. dueTime, if finite, is when the next one was requested for.
// BACKING_OFF  The last run failed, and is repeated at dueTime. Local changes do not hasten it.
// CLOSED       The session has ended, and ignores every event.

const MAX_REQUEST_DELAY_MS = 30000;

export const INITIAL_SESSION_STATE = {
  status: 'IDLE',
  dueTime: Infinity,
  failureCount: 0,
  hasSucceeded: false,
  // The cursor after the last run, and the listener's last report since that run started.
  cursor: 0,
  notifiedSequence: 0,
};

function requestRun(state, dueTime) {
  if (dueTime >= state.dueTime) return state;
  return { ...state, dueTime, status: state.status === 'IDLE' ? 'SCHEDULED' : state.status };
}

const TRANSITIONS = {
  RUN_REQUESTED: (state, { dueTime }) => requestRun(state, dueTime),

  // A run in progress pushes new changes itself.
  RECORDS_CHANGED: (state, { dueTime }) =>
    state.status === 'IDLE' || state.status === 'SCHEDULED' ? requestRun(state, dueTime) : state,

  SEQUENCE_NOTIFIED(state, { changeSequence, now }) {
    if (state.status === 'RUNNING') return { ...state, notifiedSequence: changeSequence };
    return changeSequence > state.cursor ? requestRun(state, now) : state;
  },

  // The device was offline at dueTime. Reconnecting requests the next run.
  RUN_SKIPPED: (state) => ({ ...state, status: 'IDLE', dueTime: Infinity }),

  RUN_STARTED: (state) => ({ ...state, status: 'RUNNING', dueTime: Infinity, notifiedSequence: 0 }),

  RUN_SUCCEEDED(state, { cursor, now }) {
    // The clock may have been set back since the request.
    const requestedTime =
      state.dueTime === Infinity ? Infinity : Math.min(state.dueTime, now + MAX_REQUEST_DELAY_MS);
    const dueTime = Math.min(requestedTime, state.notifiedSequence > cursor ? now : Infinity);
    return requestRun({ ...INITIAL_SESSION_STATE, hasSucceeded: true, cursor }, dueTime);
  },

  // retryTime is Infinity for a failure that only a user can end.
  RUN_FAILED: (state, { retryTime }) => ({
    ...state,
    status: 'BACKING_OFF',
    dueTime: retryTime,
    failureCount: state.failureCount + 1,
  }),

  CLOSED: (state) => ({ ...state, status: 'CLOSED', dueTime: Infinity }),
};

/** Returns the state after `event`, whose `type` is a key of TRANSITIONS. */
export function reduceSessionState(state, event) {
  return state.status === 'CLOSED' ? state : TRANSITIONS[event.type](state, event);
}

/** Returns when the session's timer must fire, or Infinity. */
export const getTimerTime = ({ status, dueTime }) => (status === 'RUNNING' ? Infinity : dueTime);
