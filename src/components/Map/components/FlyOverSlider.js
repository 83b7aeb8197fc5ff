import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radii, spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

const ACTION_STEPS = { increment: 0.05, decrement: -0.05 };
const ACTIONS = Object.keys(ACTION_STEPS).map((name) => ({ name }));

/** A progress track under `children`. A press or drag anywhere on either seeks. */
const FlyOverSlider = ({ progress, valueText, onSeek, children }) => {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const seekToTouch = ({ x }) => onSeek(x / width);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Fly-over progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(progress + ACTION_STEPS[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}>
        {children}
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${progress * 100}%` }]} />
          <View style={styles.thumb} />
        </View>
      </View>
    </GestureDetector>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  slider: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs, paddingTop: spacing.sm },
  track: {
    height: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineVariant,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  thumb: {
    width: spacing.md,
    height: spacing.md,
    marginLeft: -spacing.md / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

export default FlyOverSlider;
