import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import { formatLocalTime } from '../../../../core/text/formatTime.js';
import { formatService } from '../../../../core/text/routeLabels.js';
import ListRow from '../../common/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRouteRecord } from '../../hooks/useRouteRecord.js';
import { useUploadJobText } from '../../status/useUploadJobText.js';

const UploadRow = ({ job }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatShortTime } = useFormatters();
  const route = useRouteRecord(job.routeId);
  const jobText = useUploadJobText(job);
  if (!route) return null;
  const { startedAt, utcOffsetMinutes } = route;
  const startText = `${formatLocalTime(startedAt, utcOffsetMinutes, 'd MMM')}, ${formatShortTime(startedAt, utcOffsetMinutes)}`;
  const hasFailed = job.nextAttemptAt === null;
  return (
    <ListRow
      icon={hasFailed ? 'alert-circle-outline' : 'clock-outline'}
      color={hasFailed ? colors.error : undefined}
      title={route.name}
      description={`${formatService(route)} · ${startText}\n${hasFailed ? 'Upload failed. ' : ''}${jobText}`}
      onPress={() => navigation.navigate('RouteReview', { routeId: route.id })}
    />
  );
};

export default UploadRow;
