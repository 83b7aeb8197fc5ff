import { AppError } from '../../core/AppError.js';

const ERROR_CODES = {
  'auth/network-request-failed': 'NETWORK_UNAVAILABLE',
  'auth/timeout': 'TIMEOUT',
  'auth/too-many-requests': 'RATE_LIMITED',
  // Which of these three is reported depends on the project's email enumeration protection.
  'auth/invalid-credential': 'INVALID_CREDENTIALS',
  'auth/user-not-found': 'INVALID_CREDENTIALS',
  'auth/wrong-password': 'INVALID_CREDENTIALS',
  'auth/user-mismatch': 'INVALID_CREDENTIALS',
  'auth/invalid-email': 'INVALID_EMAIL',
  'auth/email-already-in-use': 'EMAIL_IN_USE',
  'auth/weak-password': 'WEAK_PASSWORD',
  'auth/password-does-not-meet-requirements': 'WEAK_PASSWORD',
  'auth/user-disabled': 'ACCOUNT_DISABLED',
  'auth/user-token-expired': 'UNAUTHENTICATED',
  'auth/invalid-user-token': 'UNAUTHENTICATED',
  'auth/admin-restricted-operation': 'BACKEND_NOT_CONFIGURED',
  'auth/configuration-not-found': 'BACKEND_NOT_CONFIGURED',
  'auth/operation-not-allowed': 'BACKEND_NOT_CONFIGURED',
};

/** Returns the AppError for an `error` of the Firebase Auth SDK. */
export function convertAuthError(error) {
  if (error instanceof AppError) return error;
  return new AppError(ERROR_CODES[error.code] ?? 'SERVER_ERROR', error.message);
}
