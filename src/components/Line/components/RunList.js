import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import RunRow from './RunRow.js';
import { spacing } from '../../../styles/theme.js';
import VirtualList from '../../common/VirtualList.js';
import FlaggedRunNotice from '../../network/FlaggedRunNotice.js';

const RunList = ({ runs, isEditable, header }) => {
  const navigation = useNavigation();
  function renderItem({ item: run }) {
    const onPress = () => navigation.navigate('RouteReview', { routeId: run.route.id });
    return run.status === 'FLAGGED' ? (
      <View style={styles.notice}>
        <FlaggedRunNotice run={run} isEditable={isEditable} onPress={onPress} />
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
