import { Pressable, View } from 'react-native';

import TimelineDisc from './TimelineDisc.js';
import { sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** A table row beside its TimelineDisc, which selects it: `onSelect` receives { key } or null. */
const TimelineRow = ({ rowKey, onSelect, children, ...discProps }) => {
  const { seq, isSelected } = discProps;
  const styles = useStyles();
  return (
    <View
      testID={seq ? 'stop-row' : 'suggestion-row'}
      style={[styles.row, !seq && styles.suggestedRow, isSelected && styles.selectedRow]}>
      <Pressable
        role="checkbox"
        aria-label={`Show ${seq ? `stop ${seq}` : 'suggestion'} on the map`}
        aria-checked={isSelected}
        onPress={() => onSelect(isSelected ? null : { key: rowKey })}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}>
        <TimelineDisc {...discProps} />
      </Pressable>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', paddingLeft: spacing.xs },
  suggestedRow: { backgroundColor: colors.warningContainer },
  selectedRow: { backgroundColor: colors.primaryContainer },
  target: { width: sizes.touchTarget, flexDirection: 'row', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
}));

export default TimelineRow;
