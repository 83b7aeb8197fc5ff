import { MAX_ACCOUNT_BYTES } from './protocol.js';
import { MAX_STOP_COUNT } from '../limits.js';
import { describeError } from '../text/describeError.js';
import { formatCount } from '../text/formatQuantity.js';
import { formatTimeAgo } from '../text/formatTime.js';

const ERROR_MESSAGES = {
  APP_TOO_OLD: 'Update Stoptrace to keep syncing. Your routes are safe on this device.',
  ACCOUNT_FULL: `Your account has reached its limit of ${MAX_ACCOUNT_BYTES / 1e9} GB. New work is safe on this device. Export and delete old routes to sync it.`,
  SERVER_TOO_OLD: 'The server needs updating before this app can sync. Ask your administrator.',
};

const REJECTION_MESSAGES = {
  track: 'Its saved path is damaged, so the server cannot store it.',
  size: 'It is too large for the server. Export it to keep a copy.',
  name: 'The server did not accept its name. Edit the name to sync it.',
  stops: `The server accepts up to ${MAX_STOP_COUNT} separate stops. Remove some to sync it.`,
};
const STOP_FIELD_LABELS = {
  lat: 'position',
  lon: 'position',
  manualName: 'name',
  notes: 'notes',
  passingTime: 'passing time',
  boardingCount: 'passenger count',
  alightingCount: 'passenger count',
};

export const describeSyncError = (error) => describeError(error, ERROR_MESSAGES);

/** Returns the user's text for the `field` of a REJECTED result, such as "stops.3.notes". */
export function describeRejection(field) {
  // The path of a stop that is out of order ends at its index.
  const [routeField, stopIndex, stopField = 'passingTime'] = field.split('.');
  if (routeField === 'stops' && stopIndex) {
    const label = STOP_FIELD_LABELS[stopField] ?? 'details';
    return `The server did not accept the ${label} of stop ${Number(stopIndex) + 1}. Edit that stop to sync the route.`;
  }
  return (
    REJECTION_MESSAGES[routeField] ??
    'The server did not accept its details. Check them and try again.'
  );
}

/** Returns the one-line state of sync on a device where it is turned on. */
export function summarizeSync({ activity, isOnline, waitingCount, rejectedCount, now }) {
  const waitingText = waitingCount > 0 && `${formatCount(waitingCount, 'change')} waiting`;
  const problemText = isOnline ? activity.error && 'Could not sync' : 'Offline';
  if (activity.isSyncing) return 'Syncing…';
  if (problemText || waitingText) return [problemText, waitingText].filter(Boolean).join(' · ');
  if (rejectedCount > 0) return `${formatCount(rejectedCount, 'route')} could not be synced`;
  if (activity.lastSyncedAt === null) return 'Waiting to sync';
  return `Up to date · ${formatTimeAgo(activity.lastSyncedAt, now)}`;
}
