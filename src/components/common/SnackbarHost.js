import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconAction from './IconAction.js';
import TextButton from './TextButton.js';
import { snackbarAtom } from '../../state/atoms.js';
import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useServices } from '../hooks/useServices.js';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 10000;

/** Shows snackbarAtom under the top bar, where it covers neither Add Stop nor a footer. */
const SnackbarHost = () => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { dismissMessage } = useServices().snackbar;
  const snackbar = useAtomValue(snackbarAtom);
  const top = useSafeAreaInsets().top + sizes.topBar + spacing.md;

  useEffect(() => {
    if (!snackbar) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(dismissMessage, snackbar.action ? ACTION_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, dismissMessage]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  const handleAction = () => {
    dismissMessage();
    action.onPress();
  };
  return (
    <View style={[styles.container, { top }]}>
      <View role="alert" aria-live="polite" style={styles.snackbar}>
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton label={action.label} color={colors.inversePrimary} onPress={handleAction} />
        )}
        <IconAction
          icon="close"
          label="Hide message"
          iconColor={colors.inverseOnSurface}
          onPress={dismissMessage}
        />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: sizes.sidePanel,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.inverseSurface,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingVertical: spacing.sm, color: colors.inverseOnSurface },
}));

export default SnackbarHost;
