import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';

import { memoizeControl } from './memoizeControl.js';
import { radii, sizes } from '../../styles/theme.js';
import { useGuardedPress } from '../hooks/useTapGuard.js';

/**
 * An icon button of full touch size. `label` is its accessible name. A double tap acts once,
 * unless the button is `repeatable`, as a stepper is.
 */
const IconAction = ({ label, repeatable, style, onPress, ...buttonProps }) => {
  const handleGuardedPress = useGuardedPress(onPress);
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={useTheme().colors.onSurface}
      onPress={repeatable ? onPress : handleGuardedPress}
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    margin: 0,
  },
});

export default memoizeControl(IconAction);
