import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import DraggableSheet from './DraggableSheet.js';
import MapFrame from './MapFrame.js';
import SideBySideLayout from './SideBySideLayout.js';
import { radii, sizes, spacing } from '../../styles/theme.js';
import IconAction from '../common/IconAction.js';
import MessageArea from '../common/MessageArea.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';

const HALF_HEIGHT_FRACTION = 0.52;

/**
 * A `map` under `topBar` and `chips`, with a sheet of `children` under a `banner`. On a phone the
 * banner drags the sheet to a `position`: COLLAPSED, HALF or EXPANDED. `footer` stays below it. Set
 * `isBare` for a list of cards, which needs the page's background and keeps its chips above it.
 * The expanded sheet leaves the chips in view, since they choose its content, unless it `coversChips`.
 */
const MapSheetLayout = ({
  topBar,
  chips,
  map,
  banner,
  footer,
  isBare,
  coversChips,
  expandLabel,
  position,
  onPositionChange,
  children,
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [areaHeight, handleAreaLayout] = useLayoutSize('height', useWindowDimensions().height);
  const [bannerHeight, handleBannerLayout] = useLayoutSize('height', sizes.topBar);
  const [messageHeight, setMessageHeight] = useState(0);
  if (useIsWideLayout()) {
    return (
      <SideBySideLayout
        topBar={topBar}
        chips={!isBare && chips}
        map={map}
        footer={footer}
        isBare={isBare}>
        {isBare && chips}
        <View style={[styles.banner, isBare && styles.bareBanner]}>{banner}</View>
        {children}
      </SideBySideLayout>
    );
  }

  const topBarBottom = insets.top + spacing.sm + sizes.topBar;
  const controlsBottom = topBarBottom + (chips ? sizes.chipRow : spacing.xs);
  const paddingBottom = footer ? 0 : insets.bottom;
  const heights = {
    COLLAPSED: bannerHeight + messageHeight + paddingBottom,
    HALF: Math.round(areaHeight * HALF_HEIGHT_FRACTION),
    EXPANDED: areaHeight - (coversChips ? topBarBottom + spacing.sm : controlsBottom),
  };
  const isExpanded = position === 'EXPANDED';
  return (
    <View style={styles.screen}>
      <View style={styles.area} onLayout={handleAreaLayout}>
        <MapFrame
          top={controlsBottom - spacing.sm}
          bottom={Math.min(heights[position], heights.HALF)}>
          {map}
        </MapFrame>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.controls}>
          {topBar}
          {!(isExpanded && coversChips) && chips}
        </SafeAreaView>
        <DraggableSheet
          heights={heights}
          position={position}
          onPositionChange={onPositionChange}
          style={[isBare && styles.bareSheet, { paddingBottom }]}
          handle={
            <View style={styles.banner} onLayout={handleBannerLayout}>
              {banner}
              <IconAction
                icon={isExpanded ? 'chevron-down' : 'chevron-up'}
                label={isExpanded ? 'Show the map' : expandLabel}
                iconColor={colors.onBanner}
                onPress={() => onPositionChange(position === 'HALF' ? 'EXPANDED' : 'HALF')}
              />
            </View>
          }
          footer={<MessageArea onHeightChange={setMessageHeight} />}>
          {children}
        </DraggableSheet>
      </View>
      {footer && <SafeAreaView edges={['bottom', 'left', 'right']}>{footer}</SafeAreaView>}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  area: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.banner,
  },
  bareBanner: { marginHorizontal: spacing.lg, borderRadius: radii.lg },
  bareSheet: { backgroundColor: colors.background },
}));

export default MapSheetLayout;
