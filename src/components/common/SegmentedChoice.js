import { View } from 'react-native';
import { Text } from 'react-native-paper';

import Touchable from './Touchable.js';
import { radii, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** A radio group that wraps at large text sizes. `options` maps each value to its label. */
const SegmentedChoice = ({ label, options, value, columnCount = 3, onChange }) => {
  const styles = useStyles();
  // Less than an equal share, which leaves room for the gaps.
  const minWidth = `${100 / columnCount - 3}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {Object.entries(options).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.option, { minWidth }, isSelected && styles.selectedOption]}>
            <Text
              variant={isSelected ? 'titleSmall' : 'labelLarge'}
              style={isSelected && styles.selectedLabel}>
              {optionLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.outlineVariant,
    overflow: 'hidden',
  },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.primaryContainer },
  selectedLabel: { color: colors.onPrimaryContainer },
}));

export default SegmentedChoice;
