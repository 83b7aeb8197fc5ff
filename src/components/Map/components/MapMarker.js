import { kebabCase } from 'es-toolkit';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { DISC_SIZE } from '../../../../core/map/markers.js';
import { radii, sizes, spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

const RING_WIDTH = 3;
const RAISED_DISC_SIZE = DISC_SIZE + spacing.sm;

function getAccessibilityProps({ kind, seq, isEstimated }) {
  const createProps = (role, label) => ({
    accessible: true,
    role,
    'aria-label': label,
    tabIndex: -1,
  });
  if (kind === 'VEHICLE') return createProps('img', 'Position of the bus');
  if (kind === 'SHARED_STOP') return createProps('img', 'Position of the stop');
  if (kind.endsWith('SUGGESTION')) return createProps('button', 'Map pin where the bus stood');
  if (!kind.endsWith('STOP')) return { 'aria-hidden': true };
  return createProps('button', `Map pin ${seq}${isEstimated ? ', estimated' : ''}`);
}

/** Draws one marker of core/map/markers.js, centred in a square of its `size`. */
const MapMarker = ({ color, ...marker }) => {
  const { kind, size, seq, isEstimated, headingDeg } = marker;
  const styles = useStyles();
  const { colors } = useTheme();
  const isSelected = kind === 'SELECTED_STOP';
  const hasHeading = Number.isFinite(headingDeg);
  const discStyles = {
    PATH_END: [styles.dot, { backgroundColor: color, borderColor: color }],
    STOP_DOT: [styles.dot, { borderColor: color }],
    VISIT: [styles.visit, { backgroundColor: color }],
    CHOSEN_VISIT: styles.suggestion,
    SHARED_STOP: [styles.sharedStop, { borderColor: color }],
    SUGGESTION_DOT: styles.suggestion,
    SUGGESTION: [styles.dashed, styles.suggestion],
    STOP: [{ borderColor: color }, isEstimated && styles.dashed],
    SELECTED_STOP: [styles.raised, { backgroundColor: color }],
    SELECTED_SUGGESTION: [styles.raised, styles.dashed, styles.suggestion],
    VEHICLE: [
      styles.raised,
      styles.vehicle,
      hasHeading && { transform: [{ rotate: `${headingDeg}deg` }] },
    ],
  };
  const label = { SUGGESTION: '?', SELECTED_SUGGESTION: '?', STOP: seq, SELECTED_STOP: seq }[kind];
  return (
    <View
      {...getAccessibilityProps(marker)}
      testID={`map-${kebabCase(kind)}`}
      collapsable={false}
      style={[
        styles.frame,
        { width: size, height: size },
        (kind === 'SHARED_STOP' || (kind === 'STOP' && isEstimated)) && styles.rim,
      ]}>
      {size > DISC_SIZE && <View style={[styles.halo, { backgroundColor: color }]} />}
      <View style={[styles.frame, styles.disc, discStyles[kind]]}>
        {label !== undefined && (
          <Text
            allowFontScaling={false}
            style={[
              styles.label,
              seq > 99 && styles.longLabel,
              isSelected && styles.selectedLabel,
            ]}>
            {label}
          </Text>
        )}
        {kind === 'VEHICLE' && (
          <Icon
            source={hasHeading ? 'navigation' : 'bus'}
            size={sizes.smallIcon}
            color={colors.stopDisc}
            allowFontScaling={false}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, fonts, floatingShadow }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.22 },
  disc: {
    width: '100%',
    height: '100%',
    borderRadius: radii.pill,
    borderWidth: RING_WIDTH,
    backgroundColor: colors.stopDisc,
  },
  dot: { borderWidth: RING_WIDTH - 1 },
  visit: { borderWidth: RING_WIDTH / 2, borderColor: colors.stopDisc },
  sharedStop: { borderWidth: 2 * RING_WIDTH + 1, backgroundColor: colors.onPrimary },
  dashed: { borderWidth: RING_WIDTH - 1, borderStyle: 'dashed' },
  rim: { padding: RING_WIDTH / 2, borderRadius: radii.pill, backgroundColor: colors.stopDisc },
  suggestion: {
    borderWidth: RING_WIDTH / 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  raised: {
    width: RAISED_DISC_SIZE,
    height: RAISED_DISC_SIZE,
    borderColor: colors.stopDisc,
    boxShadow: floatingShadow,
  },
  vehicle: { backgroundColor: colors.onStopDisc },
  label: { ...fonts.labelMedium, fontWeight: '700', color: colors.onStopDisc, userSelect: 'none' },
  longLabel: { ...fonts.labelSmall, letterSpacing: -0.5 },
  selectedLabel: { ...fonts.titleSmall, fontWeight: '700', color: colors.onRoute },
}));

export default memo(MapMarker);
