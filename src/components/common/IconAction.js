import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';

import { radii, sizes } from '../../styles/theme.js';

/** An icon button of full touch size. `label` is its accessible name. */
const IconAction = ({ label, style, ...buttonProps }) => (
  <IconButton
    accessibilityLabel={label}
    iconColor={useTheme().colors.onSurface}
    style={[styles.button, style]}
    {...buttonProps}
  />
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    margin: 0,
  },
});

export default IconAction;
