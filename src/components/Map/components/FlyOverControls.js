import { Text } from 'react-native-paper';

import FlyOverSlider from './FlyOverSlider.js';
import MapSurface from './MapSurface.js';
import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';
import SecondaryText from '../../common/SecondaryText.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useFormatters } from '../../hooks/useFormatters.js';

export const FLY_OVER_CONTROLS_HEIGHT = sizes.touchTarget + 3 * spacing.md;

function getPlaybackAction({ isPlaying, progress }) {
  if (isPlaying) return { icon: 'pause', label: 'Pause fly-over' };
  if (progress === 1) return { icon: 'replay', label: 'Replay fly-over' };
  return { icon: 'play', label: 'Play fly-over' };
}

function describePosition({ frame, progress }, stops) {
  if (progress === 1) return 'End of route';
  const nextStop = stops.find(({ passingTime }) => passingTime >= frame.recordedAt);
  return nextStop ? `Next: ${nextStop.seq} · ${nextStop.name}` : 'Next: end of route';
}

const FlyOverControls = ({ flyOver, stops, onClose }) => {
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const distanceText = [flyOver.frame.offsetM, flyOver.lengthM].map(formatDistance).join(' of ');
  return (
    <MapSurface style={styles.card}>
      <IconAction
        {...getPlaybackAction(flyOver)}
        style={styles.playButton}
        onPress={flyOver.togglePlayback}
      />
      <FlyOverSlider progress={flyOver.progress} valueText={distanceText} onSeek={flyOver.seekTo}>
        <Text variant="titleSmall" numberOfLines={1} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {describePosition(flyOver, stops)}
        </Text>
        <SecondaryText variant="bodySmall" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {distanceText}
        </SecondaryText>
      </FlyOverSlider>
      <IconAction icon="close" label="Close fly-over" onPress={() => onClose()} />
    </MapSurface>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  playButton: { backgroundColor: colors.primaryContainer },
}));

export default FlyOverControls;
