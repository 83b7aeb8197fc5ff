import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TapGuardContext } from '../hooks/useTapGuard.js';

const DOUBLE_TAP_TIMEOUT_MS = 500;
const OVERLAY_RADIUS = 32;

/**
 * Keeps the second tap of a double tap from whatever the first one put under the finger. On
 * `blockSecondTap()` it covers the latest touch with a transparent overlay, which also works for
 * native views and backdrops. Keyboards and screen readers do not touch, so they are never blocked.
 */
const TapGuard = ({ children }) => {
  const rootRef = useRef(null);
  const originRef = useRef({ pageX: 0, pageY: 0 });
  const touchPositionRef = useRef(null);
  const [overlayPosition, setOverlayPosition] = useState(null);

  const measureOrigin = () =>
    rootRef.current.measure((x, y, width, height, pageX, pageY) => {
      originRef.current = { pageX, pageY };
    });

  function recordTouch({ nativeEvent: { pageX, pageY } }) {
    const origin = originRef.current;
    touchPositionRef.current = { left: pageX - origin.pageX, top: pageY - origin.pageY };
    return false;
  }

  const blockSecondTap = useCallback(() => {
    if (touchPositionRef.current) setOverlayPosition(touchPositionRef.current);
    touchPositionRef.current = null;
  }, []);

  useEffect(() => {
    if (!overlayPosition) return;
    const timer = setTimeout(() => setOverlayPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [overlayPosition]);

  return (
    <View
      ref={rootRef}
      onLayout={measureOrigin}
      onStartShouldSetResponderCapture={recordTouch}
      style={styles.root}>
      <TapGuardContext value={blockSecondTap}>{children}</TapGuardContext>
      {overlayPosition && (
        <View collapsable={false} testID="tap-guard" style={[styles.overlay, overlayPosition]} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    width: 2 * OVERLAY_RADIUS,
    height: 2 * OVERLAY_RADIUS,
    margin: -OVERLAY_RADIUS,
    userSelect: 'none',
  },
});

export default TapGuard;
