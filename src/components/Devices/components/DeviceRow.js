import { formatTimeAgo } from '../../../../core/text/formatTime.js';
import { joinLabels } from '../../../../core/text/typography.js';
import ListRow from '../../common/ListRow.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';

const REFRESH_INTERVAL_MS = 30000;
const PLATFORMS = {
  ios: { icon: 'apple', label: 'iOS' },
  android: { icon: 'android', label: 'Android' },
};
const OTHER_PLATFORM = { icon: 'monitor', label: 'Computer' };

const DeviceRow = ({ device: { name, platform, lastSyncedAt, isLinked }, right }) => {
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const { icon, label } = PLATFORMS[platform] ?? OTHER_PLATFORM;
  const syncText =
    lastSyncedAt === null ? 'Not synced yet' : `Synced ${formatTimeAgo(lastSyncedAt, now)}`;
  const description = joinLabels(label, isLinked && 'By link code', syncText);
  return <ListRow icon={icon} title={name} description={description} right={right} />;
};

export default DeviceRow;
