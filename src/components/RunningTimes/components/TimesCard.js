import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import TimesGrid from './TimesGrid.js';
import { spacing } from '../../../styles/theme.js';
import Card from '../../common/Card.js';
import EmptyState from '../../common/EmptyState.js';
import TextButton from '../../common/TextButton.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { VIEWS } from '../createColumns.js';

/** The grid of `times`, which are null while they load, or why there is nothing to show. */
const TimesCard = ({ line, stops, times, view, panes, onClearFilter }) => {
  const [width, handleWidth] = useLayoutSize('width', 0);
  const [height, handleHeight] = useLayoutSize('height', 0);

  function handleLayout(event) {
    handleWidth(event);
    handleHeight(event);
  }

  function renderContent() {
    if (!times || width === 0) {
      return <ActivityIndicator aria-label="Loading" size="large" style={styles.spinner} />;
    }
    if (times.stops.length === 0) {
      return <EmptyState icon="bus-stop" message="No stops yet. Open a run and add its stops." />;
    }
    if (times.runs.length === 0) {
      return (
        <EmptyState icon="calendar-search" message="No run started at these times.">
          <TextButton label="Show all runs" onPress={onClearFilter} />
        </EmptyState>
      );
    }
    const hasLoads = times.stops.some(({ typicalLoad }) => typicalLoad !== null);
    if (view === VIEWS.LOADS && panes !== 'CHART' && !hasLoads) {
      return (
        <EmptyState
          icon="account-multiple-outline"
          message="No passengers were counted. Enter Got on and Got off at a run’s stops."
        />
      );
    }
    return (
      <TimesGrid
        line={line}
        stops={stops}
        times={times}
        view={view}
        panes={panes}
        width={width}
        height={height}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={[styles.area, panes === 'BOTH' && styles.wideArea]}>
      <Card style={styles.card}>{renderContent()}</Card>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  wideArea: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  card: { flexShrink: 1 },
  spinner: { margin: spacing.xxl },
});

export default TimesCard;
