import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';

import { sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

// The drawing is wider than any screen and is cropped equally on both sides.
const DRAWING_WIDTH = 3000;
const DRAWING_HEIGHT = 100;
const LINE_PATH = 'M-1500 40H-340l40 40H-84l60-60H76l40 40H290l20 20H1500';
const STOP_CENTERS = [
  [-410, 40],
  [-122, 80],
  [26, 20],
  [138, 60],
  [400, 80],
];

/** The app's name and slogan under a route line, on the banner colour. */
const BrandBanner = ({ style }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, style]}>
      <Svg
        aria-hidden
        width="100%"
        height={DRAWING_HEIGHT}
        viewBox={`${-DRAWING_WIDTH / 2} 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice">
        <Path
          d={LINE_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={9}
          strokeLinejoin="round"
        />
        {STOP_CENTERS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={13}
            fill={colors.banner}
            stroke={colors.onBanner}
            strokeWidth={6}
          />
        ))}
      </Svg>
      <View style={styles.column}>
        <Text variant="displaySmall" role="heading" maxFontSizeMultiplier={1.4} style={styles.text}>
          Stoptrace
        </Text>
        <Text variant="bodyLarge" style={styles.text}>
          Ride the route once. Keep every stop and its time.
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
