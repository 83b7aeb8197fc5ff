import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_PINNED_FONT_SCALE, radii, spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** A bar as long as one grid cell, `bottom` points above the map's bottom edge. */
const GridScale = ({ label, cellSize, bottom, isSatellite }) => {
  const styles = useStyles();
  return (
    <View style={[styles.scale, { bottom }]}>
      <Text
        testID="grid-scale"
        variant="labelMedium"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.label}>
        {label}
        {isSatellite && ' · No satellite view on the grid'}
      </Text>
      <View style={[styles.bar, { width: cellSize }]} />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  scale: {
    position: 'absolute',
    left: spacing.lg,
    alignItems: 'flex-start',
    marginBottom: spacing.md,
    pointerEvents: 'none',
  },
  label: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.mapGround,
  },
  bar: {
    height: spacing.xs + spacing.xxs,
    borderWidth: spacing.xxs,
    borderTopWidth: 0,
    borderColor: colors.onSurfaceVariant,
  },
}));

export default GridScale;
