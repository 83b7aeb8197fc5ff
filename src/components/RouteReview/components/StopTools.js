import { useState } from 'react';

import RepairDialog from './RepairDialog.js';
import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';

const StopTools = ({ route, tracks, stopRows, isInserting, onToggleInsertion }) => {
  const [isRepairing, setIsRepairing] = useState(false);
  const { suggestions, showsSuggestions, toggleSuggestions } = stopRows;

  return (
    <ChipRow>
      {suggestions.length > 0 && (
        <PillChip
          icon="map-marker-question-outline"
          label={`${suggestions.length} suggested`}
          selected={showsSuggestions}
          onPress={toggleSuggestions}
        />
      )}
      <PillChip
        icon="plus"
        label="Insert stop"
        selected={isInserting}
        onPress={onToggleInsertion}
      />
      <PillChip icon="auto-fix" label="Tidy up" onPress={() => setIsRepairing(true)} />
      {isRepairing && (
        <RepairDialog
          route={route}
          tracks={tracks}
          suggestions={suggestions}
          onClose={() => setIsRepairing(false)}
        />
      )}
    </ChipRow>
  );
};

export default StopTools;
