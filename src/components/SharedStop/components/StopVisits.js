import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, Icon, useTheme } from 'react-native-paper';

import StopSection from './StopSection.js';
import { formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { sizes, spacing } from '../../../styles/theme.js';
import PagedList from '../../common/PagedList.js';
import { useServices } from '../../hooks/useServices.js';
import TimesNotice from '../../network/TimesNotice.js';
import VisitRow from '../../network/VisitRow.js';
import { useTrackResult } from '../../network/useTrackResult.js';

const PAGE_SIZE = 10;

function describeVisit({ hasStopped, arrivalTime, departureTime, boardingCount, alightingCount }) {
  if (!hasStopped) return 'Passed without stopping';
  const waitS = Math.floor(departureTime / 1000) - Math.floor(arrivalTime / 1000);
  return joinLabels(
    waitS > 0 ? `Waited ${formatRoundedDuration(waitS)}` : 'No wait recorded',
    compact([
      boardingCount !== null && `${boardingCount} on`,
      alightingCount !== null && `${alightingCount} off`,
    ]).join(', ')
  );
}

const StopVisits = ({ stop }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const {
    value: visits,
    error,
    retry,
  } = useTrackResult(useServices().transitNetwork.loadStopVisits, stop.id);
  const renderVisit = (visit, index) => (
    <VisitRow
      key={index}
      role="button"
      route={visit.route}
      time={visit.passingTime}
      description={describeVisit(visit)}
      onPress={() => navigation.navigate('RouteReview', { routeId: visit.route.id })}>
      <Icon source="chevron-right" size={sizes.icon} color={colors.onSurfaceVariant} />
    </VisitRow>
  );
  return (
    <StopSection title="Runs that call here">
      {visits && <PagedList items={visits} pageSize={PAGE_SIZE} renderItem={renderVisit} />}
      {!visits && !error && <ActivityIndicator aria-label="Loading" style={styles.status} />}
      <TimesNotice error={error} onRetry={retry} style={styles.status} />
    </StopSection>
  );
};

const styles = StyleSheet.create({ status: { margin: spacing.lg } });

export default StopVisits;
