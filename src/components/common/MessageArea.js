import { useAtomValue } from 'jotai';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import IconAction from './IconAction.js';
import TextButton from './TextButton.js';
import { snackbarAtom } from '../../state/atoms.js';
import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useIsTopMessageArea } from '../hooks/useIsTopMessageArea.js';
import { useServices } from '../hooks/useServices.js';

/**
 * Shows snackbarAtom at `top` or `bottom` in its parent, where it covers no control. Of the areas in
 * view, only the one with the narrowest `scope` shows it: DIALOG, else SCREEN, else APP.
 */
const MessageArea = ({ scope = 'SCREEN', top, bottom }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { dismissMessage } = useServices().snackbar;
  const snackbar = useAtomValue(snackbarAtom);
  if (!useIsTopMessageArea(scope) || !snackbar) return null;

  const { message, action } = snackbar;
  const handleAction = () => {
    dismissMessage();
    action.onPress();
  };
  return (
    <View style={[styles.container, { top, bottom }]}>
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

export default MessageArea;
