import { Animated, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import RouteBanner from './RouteBanner.js';
import { radii, sizes, spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useSheetDrag } from '../useSheetDrag.js';

const HALF_HEIGHT_FRACTION = 0.52;

/** A map under a sheet that its banner drags to a `position`: COLLAPSED, HALF or EXPANDED. */
const TableSheetLayout = ({
  route,
  topBar,
  chips,
  renderMap,
  position,
  onPositionChange,
  children,
}) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [screenHeight, handleScreenLayout] = useLayoutSize('height', useWindowDimensions().height);
  const [bannerHeight, handleBannerLayout] = useLayoutSize('height', sizes.topBar);
  const topBarBottom = top + spacing.sm + sizes.topBar;
  const heights = {
    COLLAPSED: bannerHeight + bottom,
    HALF: Math.round(screenHeight * HALF_HEIGHT_FRACTION),
    EXPANDED: screenHeight - topBarBottom - spacing.sm,
  };
  const { height, gesture } = useSheetDrag(heights, position, onPositionChange);
  const isExpanded = position === 'EXPANDED';

  return (
    <View style={styles.screen} onLayout={handleScreenLayout}>
      {renderMap({
        top: topBarBottom + sizes.touchTarget,
        bottom: Math.min(heights[position], heights.HALF),
      })}
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.controls}>
        {topBar}
        {!isExpanded && chips}
      </SafeAreaView>
      <Animated.View style={[styles.sheet, { height, paddingBottom: bottom }]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={handleBannerLayout}>
            <RouteBanner route={route}>
              <IconAction
                icon={isExpanded ? 'chevron-down' : 'chevron-up'}
                label={isExpanded ? 'Show the map' : 'Expand the stop table'}
                iconColor={useTheme().colors.onBanner}
                onPress={() => onPositionChange(position === 'HALF' ? 'EXPANDED' : 'HALF')}
              />
            </RouteBanner>
          </View>
        </GestureDetector>
        <View style={styles.body}>{children}</View>
      </Animated.View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  screen: { flex: 1, justifyContent: 'flex-end' },
  controls: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    overflow: 'hidden',
  },
  body: { flex: 1, overflow: 'hidden' },
}));

export default TableSheetLayout;
