import { StyleSheet } from 'react-native';

import KnownStopsChip from './KnownStopsChip.js';
import LookupNotice from './LookupNotice.js';
import RepairDialog from './RepairDialog.js';
import { spacing } from '../../../styles/theme.js';
import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';

const StopTools = ({ route, tracks, stopRows, isInserting, onToggleInsertion }) => {
  const { suggestions, lookupStatus, showsSuggestions, isRepairing, setIsRepairing } = stopRows;
  return (
    <>
      <ChipRow>
        {suggestions.length > 0 && (
          <PillChip
            icon="map-marker-question-outline"
            label={`${suggestions.length} suggested`}
            selected={showsSuggestions}
            onPress={stopRows.toggleSuggestions}
          />
        )}
        <PillChip
          icon="plus"
          label="Insert stop"
          selected={isInserting}
          onPress={onToggleInsertion}
        />
        <PillChip icon="auto-fix" label="Tidy up" onPress={() => setIsRepairing(true)} />
      </ChipRow>
      <KnownStopsChip route={route} />
      {showsSuggestions && <LookupNotice status={lookupStatus} style={styles.notice} />}
      {isRepairing && (
        <RepairDialog
          route={route}
          tracks={tracks}
          suggestions={suggestions}
          lookupStatus={lookupStatus}
          onClose={() => setIsRepairing(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

export default StopTools;
