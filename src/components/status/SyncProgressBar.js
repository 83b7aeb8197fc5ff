import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';

import { syncActivityAtom } from '../../state/syncAtoms.js';
import { radii } from '../../styles/theme.js';
import Card from '../common/Card.js';

const MIN_ROUTE_COUNT = 10;

/** Shows how far a long sync has come. Renders nothing for an ordinary one. */
const SyncProgressBar = ({ style }) => {
  const { progress } = useAtomValue(syncActivityAtom);
  if (!progress || progress.totalCount < MIN_ROUTE_COUNT) return null;
  const { doneCount, totalCount } = progress;
  return (
    <Card padded style={style}>
      <Text variant="titleSmall">{`Syncing routes · ${doneCount} of ${totalCount}`}</Text>
      <View>
        <ProgressBar
          aria-label="Sync progress"
          progress={doneCount / totalCount}
          style={styles.bar}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ bar: { borderRadius: radii.pill } });

export default SyncProgressBar;
