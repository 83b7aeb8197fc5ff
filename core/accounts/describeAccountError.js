import { describeError } from '../text/describeError.js';

const MESSAGES = {
  INVALID_CREDENTIALS: 'The email or password is not right. Check both and try again.',
  INVALID_EMAIL: 'That email address cannot be used. Check it and try again.',
  EMAIL_IN_USE: 'This email already has an account. Sign in, or reset its password.',
  WEAK_PASSWORD: 'That password is too easy to guess. Choose a longer, more varied one.',
  ACCOUNT_DISABLED: 'This account has been switched off. Ask your administrator.',
  ACCOUNT_DELETED: 'This account has been deleted.',
  ACCOUNT_REQUIRED: 'You have been signed out. Sign in again.',
  PASSWORD_REQUIRED: 'Sign in with your password to do this.',
  CLOUD_COPY_INCOMPLETE:
    'The cloud may no longer have all of these routes, so none was removed. Sync them first.',
  INVALID_LINK_CODE:
    'This code is wrong, has expired or has been used. Check it, or get a new one.',
  OPERATOR_REQUIRED:
    'This account cannot upload to a timetable. Ask your administrator for operator access. You can still use it for Cloud sync.',
  SCHEDULER_NOT_CONFIGURED: 'No timetable service is set up. Ask your administrator.',
  SCHEDULER_UNAVAILABLE: 'The timetable service is not answering.',
};

const UPLOAD_MESSAGES = {
  ...MESSAGES,
  NETWORK_UNAVAILABLE: 'The server could not be reached.',
  TIMEOUT: 'The server took too long to answer.',
  SERVER_ERROR: 'The server is not available.',
  RATE_LIMITED: 'The server is busy.',
  UPLOAD_SUPERSEDED:
    'The timetable has a different version of this route. Sync to get it if it is in the cloud, or edit this route to replace it.',
  UPLOAD_CONTESTED:
    'Another device keeps uploading this route with other stop names, because it has other runs. Sync both, then retry.',
  UPLOAD_VERSION_STALE: 'Another device is uploading this route.',
  INVALID_REQUEST: 'The server could not read this route. Update Stoptrace, then retry.',
};

export function describeAccountError(error) {
  if (error.code !== 'ROUTE_UNFINISHED') return describeError(error, MESSAGES);
  return `Finish or discard ${error.details.name} first. It belongs to the account that started it.`;
}

/** For a failed removal of synced routes, which needs the server. */
export const describeRemovalError = (error) =>
  error.code === 'NETWORK_UNAVAILABLE'
    ? 'Go online to remove routes: Stoptrace first checks that the cloud still has them.'
    : describeAccountError(error);

export function describeUploadError(error) {
  if (error.code !== 'UPLOAD_REFUSED') return describeError(error, UPLOAD_MESSAGES);
  return `The timetable service refused this route. ${error.details.reason || 'Ask your administrator.'}`;
}
