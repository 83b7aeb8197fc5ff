import { TouchableRipple } from 'react-native-paper';

import { useGuardedPress } from '../hooks/useTapGuard.js';

/** Paper's TouchableRipple, except that the second tap of a double tap does nothing. */
const Touchable = ({ onPress, ...rippleProps }) => (
  <TouchableRipple onPress={useGuardedPress(onPress)} {...rippleProps} />
);

export default Touchable;
