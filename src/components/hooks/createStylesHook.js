import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { memoizeWeakly } from '../../../core/memoizeWeakly.js';

/** Returns a hook that gives `createStyles(theme)` as a style sheet, built once per theme. */
export function createStylesHook(createStyles) {
  const getStyles = memoizeWeakly((theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
