import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import RepairDialog from './RepairDialog.js';
import { spacing } from '../../../styles/theme.js';
import PillChip from '../../common/PillChip.js';
import { useServices } from '../../hooks/useServices.js';

const StopTools = ({ route, tracks, stopRows, onRevealMap }) => {
  const { snackbar } = useServices();
  const [isRepairing, setIsRepairing] = useState(false);
  const { suggestions, showsSuggestions, toggleSuggestions } = stopRows;

  function explainInsertion() {
    onRevealMap();
    snackbar.showMessage('Tap the path where the stop is.');
  }

  return (
    <View style={styles.tools}>
      {suggestions.length > 0 && (
        <PillChip
          icon="map-marker-question-outline"
          label={`${suggestions.length} suggested`}
          selected={showsSuggestions}
          onPress={toggleSuggestions}
        />
      )}
      <PillChip icon="plus" label="Insert stop" onPress={explainInsertion} />
      <PillChip icon="auto-fix" label="Tidy up" onPress={() => setIsRepairing(true)} />
      {isRepairing && (
        <RepairDialog
          route={route}
          tracks={tracks}
          suggestions={suggestions}
          onClose={() => setIsRepairing(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxs,
  },
});

export default StopTools;
