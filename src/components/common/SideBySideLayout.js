import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

const CHIP_ROW_HEIGHT = sizes.touchTarget + spacing.md;

/** The wide form of a map screen: `topBar` and `children` beside `renderMap(insets)` and `chips`. */
const SideBySideLayout = ({ topBar, chips, renderMap, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.panel}>
        {topBar}
        <View style={styles.card}>{children}</View>
      </SafeAreaView>
      <View style={styles.mapArea}>
        <View style={StyleSheet.absoluteFill}>
          {renderMap({ top: top + CHIP_ROW_HEIGHT, bottom })}
        </View>
        <SafeAreaView edges={['top']} style={styles.chips}>
          {chips}
        </SafeAreaView>
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  panel: { width: sizes.sidePanel + 2 * spacing.lg },
  card: {
    flex: 1,
    margin: spacing.lg,
    marginTop: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  mapArea: { flex: 1, backgroundColor: colors.mapGround },
  chips: { paddingTop: spacing.xs, pointerEvents: 'box-none' },
}));

export default SideBySideLayout;
