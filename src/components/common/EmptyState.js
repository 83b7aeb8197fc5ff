import { View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import SecondaryText from './SecondaryText.js';
import { radii, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useIsShortLayout } from '../hooks/useIsShortLayout.js';

const MIN_HEIGHT_FOR_ICON = 400;

/** Fills an area that has no content. `children` hold the next action, if there is one. */
const EmptyState = ({ icon, message, children }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasIcon = !useIsShortLayout(MIN_HEIGHT_FOR_ICON);
  return (
    <View style={styles.container}>
      {hasIcon && (
        <View style={styles.disc}>
          <Icon source={icon} size={sizes.touchTarget} color={colors.primary} />
        </View>
      )}
      <SecondaryText variant="bodyLarge" style={styles.message}>
        {message}
      </SecondaryText>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  disc: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
  message: { maxWidth: sizes.sidePanel, textAlign: 'center' },
}));

export default EmptyState;
