import { Animated } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { sizes, spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** What a swipe reveals behind a row. `progress` is an Animated value from 0 to 1. */
const DeleteUnderlay = ({ progress }) => (
  <Animated.View aria-hidden style={[useStyles().underlay, { opacity: progress }]}>
    <Icon source="delete-outline" size={sizes.icon} color={useTheme().colors.onError} />
  </Animated.View>
);

const useStyles = createStylesHook(({ colors }) => ({
  underlay: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl + spacing.lg,
    backgroundColor: colors.error,
  },
}));

export default DeleteUnderlay;
