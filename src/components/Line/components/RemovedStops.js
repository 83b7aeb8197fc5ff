import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { networkAtom } from '../../../state/networkAtoms.js';
import { spacing } from '../../../styles/theme.js';
import Section from '../../common/Section.js';
import TextButton from '../../common/TextButton.js';
import { useNetworkEdit } from '../../network/useNetworkEdit.js';

const RemovedStops = ({ pattern }) => {
  const network = useAtomValue(networkAtom);
  const editNetwork = useNetworkEdit();
  if (pattern.removedStopIds.length === 0) return null;

  function renderStop(stopId) {
    const { name } = network.stopsById.get(stopId);
    return (
      <View key={stopId} style={styles.row}>
        <Text variant="bodyLarge" style={styles.name}>
          {name}
        </Text>
        <TextButton
          label="Put back"
          accessibilityLabel={`Put back ${name}`}
          onPress={() =>
            editNetwork(({ setStopRemoved }) => setStopRemoved(pattern.id, stopId, false))
          }
        />
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <Section title="Removed from this direction">
        {pattern.removedStopIds.map(renderStop)}
      </Section>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  name: { flex: 1 },
});

export default RemovedStops;
