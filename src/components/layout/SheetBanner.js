import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_PINNED_FONT_SCALE, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** The two lines of text in the banner of a MapSheetLayout. */
const SheetBanner = ({ title, subtitle, testID }) => {
  const styles = useStyles();
  return (
    <View style={styles.text}>
      <Text
        variant="titleMedium"
        testID={testID}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.title}>
        {title}
      </Text>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.subtitle}>
        {subtitle}
      </Text>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  text: { flex: 1, paddingVertical: spacing.sm + spacing.xxs },
  title: { color: colors.onBanner },
  subtitle: { color: colors.onBannerVariant },
}));

export default SheetBanner;
