import { MAX_STOP_COUNT } from '../limits.js';

const MESSAGES = {
  STORAGE_WRITE_FAILED: 'Could not save. This device may be full. Free some space and try again.',
  STORAGE_TOO_NEW: 'Your routes were saved by a newer Stoptrace. Update the app to open them.',
  ROUTE_NOT_FOUND: 'This route has been deleted.',
  ROUTE_TOO_SHORT: 'Route too short',
  STOP_LIMIT_REACHED: `A route can hold ${MAX_STOP_COUNT} stops. Record the rest as a new route.`,
  TRACK_MISSING: 'The path of this route is still downloading. Try again once it has synced.',
  TRACK_CORRUPT: 'The saved path of this route cannot be read.',
  NETWORK_UNAVAILABLE: 'No connection. Check your network and try again.',
  TIMEOUT: 'The server took too long to answer. Try again.',
  RATE_LIMITED: 'Too many attempts. Wait a few minutes and try again.',
  REQUEST_TOO_LARGE: 'This route is too large to send.',
  UNAUTHENTICATED: 'You have been signed out. Sign in again.',
  SIGN_IN_REQUIRED: 'This belongs to an account that is signed out. Sign in to change it.',
  SERVER_ERROR: 'The server is not available. Try again later.',
  BACKEND_NOT_CONFIGURED: 'This copy of Stoptrace has no server set up. Ask your administrator.',
};

/** Returns the user's text for `error`. `messages` adds or overrides texts by error code. */
export function describeError(error, messages = {}) {
  return messages[error.code] ?? MESSAGES[error.code] ?? 'Something went wrong. Try again.';
}
