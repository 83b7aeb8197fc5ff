import { useImperativeHandle, useLayoutEffect } from 'react';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { projectToScreen } from '../../../../core/map/camera.js';

/**
 * Implements the grid's `showCamera` without rendering. Returns the styles that move a scene drawn
 * for `camera` to the camera shown, which has the same zoom. Both offsets are measured from the fixed
 * point `origin`, so a render and a frame may reach the screen in either order.
 */
export function useGridOffset(ref, { camera, transition, isFlyingOver }, origin) {
  const { x, y } = isFlyingOver ? projectToScreen(camera, origin) : { x: 0, y: 0 };
  const shownOffset = useSharedValue({ x, y });
  const isPlaying = isFlyingOver && transition === 'NONE';

  useLayoutEffect(() => {
    if (!isPlaying) shownOffset.set({ x, y });
  }, [shownOffset, isPlaying, x, y]);

  useImperativeHandle(ref, () => ({
    showCamera: (frameCamera) => shownOffset.set(projectToScreen(frameCamera, origin)),
  }));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shownOffset.get().x }, { translateY: shownOffset.get().y }],
  }));
  return [{ left: -x, top: -y }, animatedStyle];
}
