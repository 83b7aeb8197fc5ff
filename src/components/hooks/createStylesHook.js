import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a hook that gives `createStyles(theme)` as a style sheet, built once per theme. */
export function createStylesHook(createStyles) {
  const getStyles = memoize((theme) => StyleSheet.create(createStyles(theme)), {
    cache: new WeakMap(),
  });
  return function useStyles() {
    return getStyles(useTheme());
  };
}
