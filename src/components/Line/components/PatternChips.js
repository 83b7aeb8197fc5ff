import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';
import { formatPatternName } from '../../network/patternLabels.js';

const PatternChips = ({ line, pattern, isSatellite, onSelectPattern, onToggleSatellite }) => (
  <ChipRow>
    {line.patterns.map((option) => (
      <PillChip
        key={option.id}
        label={formatPatternName(line, option)}
        selected={option === pattern}
        onPress={() => onSelectPattern(option)}
      />
    ))}
    <PillChip icon="earth" label="Satellite" selected={isSatellite} onPress={onToggleSatellite} />
  </ChipRow>
);

export default PatternChips;
