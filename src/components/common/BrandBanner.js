import { View, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';

import BrandLine from './BrandLine.js';
import { sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

// In a shorter window the line would push the safety warnings out of view.
const MIN_HEIGHT_FOR_LINE = 700;

/** The app's name and slogan under a route line, on the banner colour. */
const BrandBanner = () => {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.banner}>
      {height / fontScale >= MIN_HEIGHT_FOR_LINE && <BrandLine />}
      <View style={styles.column}>
        <Text variant="displaySmall" role="heading" maxFontSizeMultiplier={1.4} style={styles.text}>
          Stoptrace
        </Text>
        <Text variant="bodyLarge" style={styles.text}>
          Ride the route once.{'\n'}Keep every stop and its time.
        </Text>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  banner: { gap: spacing.lg, paddingVertical: spacing.xxl, backgroundColor: colors.banner },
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
