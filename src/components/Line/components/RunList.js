import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import RunRow from './RunRow.js';
import { spacing } from '../../../styles/theme.js';
import VirtualList from '../../common/VirtualList.js';
import FlaggedRunNotice from '../../network/FlaggedRunNotice.js';

/** A press on a flagged run draws it on the map; on any other, or the `drawnRun`, opens it. */
const RunList = ({ runs, drawnRun, isEditable, header, onDrawRun }) => {
  const navigation = useNavigation();
  function renderItem({ item: run }) {
    const onPress = () => navigation.navigate('RouteReview', { routeId: run.route.id });
    return run.status === 'FLAGGED' ? (
      <View style={styles.notice}>
        <FlaggedRunNotice
          run={run}
          isEditable={isEditable}
          detail={run === drawnRun && 'on the map'}
          icon={run === drawnRun ? undefined : 'map-search-outline'}
          onPress={run === drawnRun ? onPress : () => onDrawRun(run)}
        />
      </View>
    ) : (
      <RunRow run={run} isEditable={isEditable} onPress={onPress} />
    );
  }
  return (
    <VirtualList
      data={runs}
      renderItem={renderItem}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default RunList;
