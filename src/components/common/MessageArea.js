import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import Snackbar from './Snackbar.js';
import { snackbarAtom } from '../../state/atoms.js';
import { spacing } from '../../styles/theme.js';
import { useIsTopMessageArea } from '../hooks/useIsTopMessageArea.js';

/**
 * Shows snackbarAtom in a row that takes its height from its siblings, so that it covers nothing.
 * Each screen has one, after the part that scrolls. A dialog's, with `isModal`, takes precedence.
 */
const MessageArea = ({ isModal = false, style, onHeightChange }) => {
  const snackbar = useAtomValue(snackbarAtom);
  const isOnTop = useIsTopMessageArea(isModal);
  return (
    <View
      style={[styles.area, style]}
      onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}>
      {isOnTop && snackbar && <Snackbar {...snackbar} />}
    </View>
  );
};

const styles = StyleSheet.create({
  area: { alignItems: 'center', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});

export default MessageArea;
