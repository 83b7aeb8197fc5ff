import { useState } from 'react';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../../styles/theme.js';
import TextButton from '../../common/TextButton.js';
import Touchable from '../../common/Touchable.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useServices } from '../../hooks/useServices.js';
import { useMaxFigureScale } from '../useMaxFigureScale.js';
import { useStopSummary } from '../useStopSummary.js';

const EMPTY_SUMMARY = {
  title: 'No stops yet',
  description: 'Add one each time the bus reaches a stop.',
};

/** Confirms the latest stop, opens it in Stop Editor, and offers to undo it. */
const StopBanner = ({ route, onPressStop }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { recorder, snackbar } = useServices();
  const maxFigureScale = useMaxFigureScale();
  const summarizeStop = useStopSummary(route);
  // Undo is disabled for the stop that an undo reveals, so that a double tap removes only one.
  const [revealedStopId, setRevealedStopId] = useState(null);
  const stop = route.stops.at(-1);
  const { title, description } = stop ? summarizeStop(stop) : EMPTY_SUMMARY;

  function undoStop() {
    setRevealedStopId(route.stops.at(-2)?.id);
    snackbar.runWithRetry(() => recorder.undoStop(stop.id));
  }

  const summary = (
    <View aria-live="polite" testID="stop-banner" style={styles.summary}>
      <Text
        variant="titleMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyMedium" maxFontSizeMultiplier={maxFigureScale} style={styles.description}>
        {description}
      </Text>
    </View>
  );
  return (
    <View style={styles.banner}>
      {stop ? (
        <Touchable
          role="button"
          accessibilityHint="Edits this stop"
          onPress={() => onPressStop(stop.id)}
          style={styles.target}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {stop && (
        <TextButton
          label="Undo"
          color={colors.accent}
          disabled={stop.id === revealedStopId}
          onPress={undoStop}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: colors.banner,
  },
  target: { flex: 1 },
  summary: { flexShrink: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm + spacing.xxs },
  title: { color: colors.onBanner },
  description: { color: colors.onBannerVariant },
}));

export default StopBanner;
