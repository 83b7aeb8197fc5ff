import { StyleSheet } from 'react-native';

import KnownStopsChip from './KnownStopsChip.js';
import LookupNotice from './LookupNotice.js';
import RepairDialog from './RepairDialog.js';
import { spacing } from '../../../styles/theme.js';
import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useIsShortLayout } from '../../hooks/useIsShortLayout.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';

const StopTools = ({ route, tracks, stopRows, isInserting, onToggleInsertion }) => {
  const { suggestions, lookupStatus, showsSuggestions, isRepairing, setIsRepairing } = stopRows;
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const hasIcons = !useIsNarrowLayout();
  return (
    <>
      <ChipRow wraps={isWide || !isShort}>
        {suggestions.length > 0 && (
          <PillChip
            icon={hasIcons && 'map-marker-question-outline'}
            label={`${suggestions.length} suggested`}
            selected={showsSuggestions}
            onPress={stopRows.toggleSuggestions}
          />
        )}
        <PillChip
          icon={hasIcons && 'plus'}
          label="Insert stop"
          selected={isInserting}
          onPress={onToggleInsertion}
        />
        <PillChip
          icon={hasIcons && 'auto-fix'}
          label="Tidy up"
          onPress={() => setIsRepairing(true)}
        />
        <KnownStopsChip route={route} />
      </ChipRow>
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
