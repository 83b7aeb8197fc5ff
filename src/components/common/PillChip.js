import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { memoizeControl } from './memoizeControl.js';
import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useGuardedPress } from '../hooks/useTapGuard.js';

/**
 * A chip for ChipRow. It is a button if `onPress` is set, and a toggle if `selected` is too.
 * `maxWidth` cuts the label, but not the `suffix` after it.
 */
const PillChip = ({ label, suffix, maxWidth, icon, selected, onPress }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const handlePress = useGuardedPress(onPress);
  const color = selected ? colors.onPrimaryContainer : colors.onSurface;
  const textProps = { variant: 'labelLarge', maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE };
  const renderPill = ({ pressed }) => (
    <View
      style={[styles.pill, { maxWidth }, selected && styles.selected, pressed && styles.pressed]}>
      {icon && <Icon source={icon} size={sizes.smallIcon} color={color} />}
      <Text {...textProps} numberOfLines={maxWidth && 1} style={[styles.label, { color }]}>
        {label}
      </Text>
      {suffix && (
        <Text {...textProps} style={[styles.suffix, { color }]}>
          {suffix}
        </Text>
      )}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{renderPill({ pressed: false })}</View>;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      onPress={handlePress}
      style={styles.target}>
      {renderPill}
    </Pressable>
  );
};

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  label: { flexShrink: 1 },
  suffix: { flexShrink: 0 },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  pressed: { backgroundColor: colors.surfaceVariant },
}));

export default memoizeControl(PillChip);
