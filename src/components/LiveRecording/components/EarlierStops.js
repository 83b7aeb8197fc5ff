import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import EmptyState from '../../common/EmptyState.js';
import ListRow from '../../common/ListRow.js';
import { useStopSummary } from '../useStopSummary.js';

/** The stops before the one in the banner, growing upwards from it. */
const EarlierStops = ({ route, onPressStop }) => {
  const summarizeStop = useStopSummary(route);
  const stops = useMemo(() => route.stops.slice(0, -1).reverse(), [route.stops]);
  if (stops.length === 0) {
    return <EmptyState icon="bus-stop" message="Earlier stops will be listed here." />;
  }
  return (
    <FlatList
      inverted
      data={stops}
      renderItem={({ item: stop }) => (
        <ListRow {...summarizeStop(stop)} onPress={() => onPressStop(stop.id)} />
      )}
      windowSize={3}
      style={styles.list}
    />
  );
};

const styles = StyleSheet.create({ list: { flex: 1 } });

export default EarlierStops;
