import { minBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { radii } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

const TIMING = { duration: 220 };
const DRAG_THRESHOLD = 8;
// A released sheet settles at the position nearest to where it would be after this long.
const MOMENTUM_DURATION_S = 0.2;

/**
 * A bottom sheet that its `handle` drags to a `position`. `heights` maps each position, from
 * COLLAPSED to EXPANDED, to its visible height. It slides on the UI thread, and `children` are laid
 * out only when it starts and stops. They shrink to keep `footer` in view.
 */
const DraggableSheet = ({
  heights,
  position,
  onPositionChange,
  handle,
  footer,
  style,
  children,
}) => {
  const styles = useStyles();
  const { COLLAPSED: minHeight, EXPANDED: maxHeight, [position]: snapHeight } = heights;
  const visibleHeight = useSharedValue(snapHeight);
  const [isDragged, setIsDragged] = useState(false);
  const [settledHeight, setSettledHeight] = useState(snapHeight);

  useEffect(() => {
    if (isDragged) return;
    visibleHeight.set(
      withTiming(snapHeight, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setSettledHeight, snapHeight);
      })
    );
  }, [visibleHeight, snapHeight, isDragged]);

  function startDrag() {
    setIsDragged(true);
    setSettledHeight(maxHeight);
  }

  function endDrag(projectedHeight) {
    const getDistance = (key) => Math.abs(heights[key] - projectedHeight);
    setIsDragged(false);
    onPositionChange(minBy(Object.keys(heights), getDistance));
  }

  const gesture = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => scheduleOnRN(startDrag))
    .onChange(({ changeY }) =>
      visibleHeight.set(clamp(visibleHeight.get() - changeY, minHeight, maxHeight))
    )
    .onEnd(({ velocityY }) =>
      scheduleOnRN(endDrag, visibleHeight.get() - velocityY * MOMENTUM_DURATION_S)
    );
  // The sheet is laid out below its parent, so a change of its height does not move its top.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -visibleHeight.get() }],
  }));

  return (
    <Animated.View
      style={[styles.sheet, style, { height: Math.max(snapHeight, settledHeight) }, slideStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>{handle}</View>
      </GestureDetector>
      <View style={styles.body}>{children}</View>
      {footer}
    </Animated.View>
  );
};

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  sheet: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    overflow: 'hidden',
  },
  body: { flex: 1, overflow: 'hidden' },
}));

export default DraggableSheet;
