import { StyleSheet, View } from 'react-native';

import { radii } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** A rounded surface that floats over the map. */
const MapSurface = ({ style, children }) => (
  <View style={[useStyles().surface, style]}>{children}</View>
);

const useStyles = createStylesHook(({ colors, dark, floatingShadow }) => ({
  surface: {
    borderRadius: radii.xl,
    borderWidth: StyleSheet.hairlineWidth,
    // A shadow does not show on a dark map.
    borderColor: dark ? colors.outline : colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));

export default MapSurface;
