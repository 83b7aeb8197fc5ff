import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import IconAction from './IconAction.js';
import TextButton from './TextButton.js';
import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useServices } from '../hooks/useServices.js';

const Snackbar = ({ message, action }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { dismissMessage } = useServices().snackbar;
  const handleAction = () => {
    dismissMessage();
    action.onPress();
  };
  return (
    <View role="alert" aria-live="polite" testID="message" style={styles.snackbar}>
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
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  snackbar: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: spacing.xs, color: colors.inverseOnSurface },
}));

export default Snackbar;
