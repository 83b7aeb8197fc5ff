import { View } from 'react-native';
import { Text } from 'react-native-paper';

import BrandLine from './BrandLine.js';
import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useIsShortLayout } from '../hooks/useIsShortLayout.js';

// In a shorter window the line would push the safety warnings out of view.
const MIN_HEIGHT_FOR_LINE = 700;

/** The app's name and slogan under a route line, on the banner colour. */
const BrandBanner = () => {
  const styles = useStyles();
  const isShort = useIsShortLayout(MIN_HEIGHT_FOR_LINE);
  return (
    <View style={[styles.banner, isShort && styles.shortBanner]}>
      {!isShort && <BrandLine />}
      <View style={styles.column}>
        <Text
          variant="displaySmall"
          role="heading"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.text}>
          Stoptrace
        </Text>
        <Text variant="bodyLarge" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.text}>
          Ride the route once.{'\n'}Keep every stop and its time.
        </Text>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  banner: { gap: spacing.lg, paddingVertical: spacing.xxl, backgroundColor: colors.banner },
  shortBanner: { paddingVertical: spacing.lg },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  text: { color: colors.onBanner },
}));

export default BrandBanner;
