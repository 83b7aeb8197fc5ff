import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import SecondaryText from './SecondaryText.js';
import { radii, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** A labelled input. `detail` follows the label, `right` holds buttons, `error` stands below. */
const TextField = ({ label, detail, error, right, style, onFocus, onBlur, ...inputProps }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const createFocusHandler = (hasFocus, listener) => (event) => {
    setIsFocused(hasFocus);
    listener?.(event);
  };
  return (
    <View style={style}>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        <View style={styles.column}>
          <SecondaryText variant="bodySmall" style={styles.label}>
            {detail ? `${label} · ${detail}` : label}
          </SecondaryText>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            onFocus={createFocusHandler(true, onFocus)}
            onBlur={createFocusHandler(false, onBlur)}
            style={styles.input}
            {...inputProps}
          />
        </View>
        {right}
      </View>
      {error ? (
        <Text variant="bodyMedium" role="alert" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, fonts }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  column: { flex: 1 },
  label: { marginTop: spacing.sm, marginHorizontal: spacing.md },
  // The input extends under the label, so that the whole box is its touch target.
  input: {
    ...fonts.bodyLarge,
    // With a lineHeight, iOS draws the text too low and hides the last words of a long value.
    ...Platform.select({ ios: { lineHeight: undefined } }),
    marginTop: -spacing.xl,
    paddingTop: spacing.xl + spacing.xxs,
    paddingBottom: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.md,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { marginTop: spacing.xs, marginHorizontal: spacing.md, color: colors.error },
}));

export default TextField;
