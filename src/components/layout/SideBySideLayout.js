import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import MapFrame from './MapFrame.js';
import { radii, sizes, spacing } from '../../styles/theme.js';
import MessageArea from '../common/MessageArea.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { usePanelWidth } from '../hooks/usePanelWidth.js';

/**
 * The wide form of a map screen: `topBar`, `children` and `footer` beside `map` and its `chips`. The
 * children stand on a card, unless they are cards themselves and `isBare` is set.
 */
const SideBySideLayout = ({ topBar, chips, map, footer, isBare, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const panelWidth = usePanelWidth();
  const chipsBottom = top + (chips ? sizes.chipRow + spacing.xs : spacing.sm);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView
        edges={['top', 'bottom', 'left']}
        style={{ width: panelWidth + 2 * spacing.lg }}>
        {topBar}
        <View style={[styles.content, !isBare && styles.card]}>
          {children}
          <MessageArea />
          {footer}
        </View>
      </SafeAreaView>
      <View style={styles.mapArea}>
        <MapFrame top={chipsBottom} bottom={bottom}>
          {map}
        </MapFrame>
        <SafeAreaView edges={['top']} style={styles.chips}>
          {chips}
        </SafeAreaView>
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  content: { flex: 1 },
  card: {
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
