import { clamp, minBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const ANIMATION_DURATION_MS = 200;
const DRAG_THRESHOLD = 8;
// A released sheet settles at the position nearest to where it would be after this long.
const MOMENTUM_DURATION_S = 0.2;

const animateHeight = (height, toValue) =>
  Animated.timing(height, {
    toValue,
    duration: ANIMATION_DURATION_MS,
    useNativeDriver: false,
  }).start();

/** Returns the animated `height` of a sheet and its drag `gesture`. `heights` maps each position. */
export function useSheetDrag(heights, position, onPositionChange) {
  const restingHeight = heights[position];
  const [height] = useState(() => new Animated.Value(restingHeight));
  useEffect(() => {
    animateHeight(height, restingHeight);
    return () => height.stopAnimation();
  }, [height, restingHeight]);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) =>
      height.setValue(clamp(restingHeight - translationY, heights.COLLAPSED, heights.EXPANDED))
    )
    .onEnd(({ translationY, velocityY }) => {
      const projectedHeight = restingHeight - translationY - velocityY * MOMENTUM_DURATION_S;
      const nearestPosition = minBy(Object.keys(heights), (key) =>
        Math.abs(heights[key] - projectedHeight)
      );
      animateHeight(height, heights[nearestPosition]);
      onPositionChange(nearestPosition);
    });

  return { height, gesture };
}
