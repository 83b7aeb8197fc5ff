import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Touchable from './Touchable.js';
import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '../../styles/theme.js';

/** A text-only button of full touch size. */
const TextButton = ({ label, accessibilityLabel, color, disabled, onPress }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      borderless
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}>
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={{ color: disabled ? colors.outline : (color ?? colors.primary) }}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
  },
});

export default TextButton;
