import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { convertFromRegion, convertToNativeCamera } from './nativeGeometry.js';

const EASE_DURATION_MS = 300;

/** Returns the react-native-maps props that keep it at `camera` and report the user's gestures. */
export function useNativeCamera(viewProps) {
  const { ref, camera, transition, viewport, isFlyingOver, onCameraChange } = viewProps;
  const { lat, lon, zoom, headingDeg, pitchDeg } = camera;
  const { height, bottom } = viewport;
  const mapRef = useRef(null);
  const isUserMoveRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState(() => convertToNativeCamera(camera, viewport));

  useEffect(() => {
    if (!isReady || transition === 'NONE') return;
    isUserMoveRef.current = false;
    const newCamera = { lat, lon, zoom, headingDeg, pitchDeg };
    const nativeCamera = convertToNativeCamera(newCamera, { height, bottom });
    if (transition === 'JUMP') mapRef.current.setCamera(nativeCamera);
    else mapRef.current.animateCamera(nativeCamera, { duration: EASE_DURATION_MS });
  }, [isReady, transition, lat, lon, zoom, headingDeg, pitchDeg, height, bottom]);

  // iOS ignores an animation's duration, so a movement that must be timed is shown frame by frame.
  useImperativeHandle(ref, () => ({
    showCamera(frameCamera) {
      isUserMoveRef.current = false;
      if (isReady) mapRef.current.setCamera(convertToNativeCamera(frameCamera, viewport));
    },
  }));

  // A resized native view keeps its own centre, which would shift a camera that the user has set.
  const restoreHeldCamera = useEffectEvent(() => {
    if (!isReady || transition !== 'NONE') return;
    mapRef.current.setCamera(convertToNativeCamera(camera, viewport));
  });
  useEffect(() => restoreHeldCamera(), [height, bottom]);

  function handleGesture() {
    if (isUserMoveRef.current || isFlyingOver) return;
    isUserMoveRef.current = true;
    onCameraChange(camera);
  }

  function handleRegionChange(region, { isGesture }) {
    if (isGesture) handleGesture();
    if (isUserMoveRef.current) onCameraChange(convertFromRegion(region, viewport));
  }

  return {
    ref: mapRef,
    initialCamera,
    onMapReady: () => setIsReady(true),
    onRegionChange: handleRegionChange,
    onRegionChangeComplete: handleRegionChange,
    // Apple Maps never sets isGesture, so pans, double taps and pinches are detected as well.
    onPanDrag: handleGesture,
    onDoublePress: handleGesture,
    onTouchStart: ({ nativeEvent }) => nativeEvent.touches.length > 1 && handleGesture(),
  };
}
