import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import Card from './Card.js';
import { MAX_HEADLINE_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** The heading card of an account screen. `children` are rows under its banner. */
const BannerCard = ({ icon, title, message, children }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card>
      <View style={styles.banner}>
        <View style={styles.titleRow}>
          <Icon source={icon} size={sizes.icon} color={colors.accent} />
          <Text
            variant="titleLarge"
            maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
            style={styles.title}>
            {title}
          </Text>
        </View>
        <Text variant="bodyMedium" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  banner: { gap: spacing.xs, padding: spacing.lg, backgroundColor: colors.banner },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, color: colors.onBanner },
  message: { color: colors.onBannerVariant },
}));

export default BannerCard;
