import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import MapFrame from './MapFrame.js';
import SideBySideLayout from './SideBySideLayout.js';
import { radii, sizes, spacing } from '../../styles/theme.js';
import MessageArea from '../common/MessageArea.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';

const MAP_HEIGHT_FRACTION = 0.36;
const MIN_MAP_HEIGHT = 232;
// With the map and the status bar, this fills a phone that is 568 high.
const MIN_SHEET_HEIGHT = 312;

/**
 * A `map` above a form or list and its `footer`. Over a keyboard, the form covers the map before it
 * shrinks. Set `isBare` for a list of cards, which needs the page's background.
 */
const FormSheetLayout = (props) => {
  const { topBar, chips, map, footer, isBare, children } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const topBarBottom = top + spacing.sm + sizes.topBar;
  const [controlsHeight, handleControlsLayout] = useLayoutSize(
    'height',
    topBarBottom + sizes.chipRow
  );
  if (useIsWideLayout()) return <SideBySideLayout {...props} />;

  const mapHeight = Math.max(top + MIN_MAP_HEIGHT, Math.round(windowHeight * MAP_HEIGHT_FRACTION));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <MapFrame
        top={controlsHeight}
        bottom={radii.lg}
        style={[styles.layer, styles.map, { height: mapHeight + radii.lg }]}>
        {map}
      </MapFrame>
      <SafeAreaView
        edges={['top', 'left', 'right']}
        onLayout={handleControlsLayout}
        style={[styles.layer, styles.controls]}>
        {topBar}
        {chips}
      </SafeAreaView>
      <View
        style={[styles.spacer, { flexBasis: mapHeight, minHeight: topBarBottom + spacing.xs }]}
      />
      <SafeAreaView
        edges={['bottom', 'left', 'right']}
        style={[styles.sheet, isBare && styles.bareSheet]}>
        {children}
        <MessageArea />
        {footer}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  layer: { position: 'absolute', top: 0, left: 0, right: 0 },
  map: { backgroundColor: colors.mapGround },
  controls: { pointerEvents: 'box-none' },
  spacer: { flexShrink: 1000, pointerEvents: 'none' },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_SHEET_HEIGHT,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}`,
    overflow: 'hidden',
  },
  bareSheet: { paddingTop: spacing.xs, backgroundColor: colors.background },
}));

export default FormSheetLayout;
