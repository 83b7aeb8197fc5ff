import { useSyncStatus } from './useSyncStatus.js';
import StatusBadge from '../common/StatusBadge.js';

const BADGES = {
  LOCAL: { icon: 'cellphone', label: 'On this device' },
  PENDING: { icon: 'cloud-upload-outline', label: 'Waiting to sync', tone: 'warning' },
  INCOMPLETE: { icon: 'cloud-download-outline', label: 'Waiting for path', tone: 'info' },
  SYNCED: { icon: 'cloud-check', label: 'Synced', tone: 'success' },
  CONFLICT: { icon: 'call-split', label: 'Conflict', tone: 'error' },
  REJECTED: { icon: 'cloud-alert', label: 'Could not sync', tone: 'error' },
};

const SyncBadge = ({ route }) => <StatusBadge {...BADGES[useSyncStatus(route)]} />;

export default SyncBadge;
