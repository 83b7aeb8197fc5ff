import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text, useTheme } from 'react-native-paper';

import Touchable from './Touchable.js';
import { memoizeControl } from './memoizeControl.js';
import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';

function getButtonColors(colors, variant, disabled) {
  if (disabled) return [colors.surfaceVariant, colors.surfaceVariant, colors.outline];
  if (variant === 'primary') return [colors.primary, colors.primary, colors.onPrimary];
  const labelColor = variant === 'destructive' ? colors.error : colors.onSurface;
  return [colors.surface, colors.outlineVariant, labelColor];
}

/**
 * A large pill button whose label wraps at large text sizes, unlike Paper's Button.
 * `variant` is primary, secondary or destructive. `fill` gives it an equal share of a row.
 */
const ActionButton = ({ label, icon, variant = 'primary', fill, loading, disabled, onPress }) => {
  const { colors } = useTheme();
  const [backgroundColor, borderColor, color] = getButtonColors(colors, variant, disabled);
  return (
    <Touchable
      borderless
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, fill && styles.fill, { backgroundColor, borderColor }]}>
      <View style={[styles.content, fill && styles.fillContent]}>
        {loading && <ActivityIndicator aria-label="Working" size={sizes.smallIcon} color={color} />}
        {icon && !loading && <Icon source={icon} size={sizes.icon} color={color} />}
        <Text
          variant="titleMedium"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    borderRadius: sizes.button / 2,
    borderWidth: 1,
  },
  fill: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  fillContent: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default memoizeControl(ActionButton);
