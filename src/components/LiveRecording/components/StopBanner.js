import { useAtomValue } from 'jotai';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import UndoButtons from './UndoButtons.js';
import { itineraryAtom } from '../../../state/recordingAtoms.js';
import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../../styles/theme.js';
import Touchable from '../../common/Touchable.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useLiveProgress } from '../useLiveProgress.js';
import { useMaxFigureScale } from '../useMaxFigureScale.js';
import { useStopSummary } from '../useStopSummary.js';

const FirstStopHint = ({ route }) => {
  const itinerary = useAtomValue(itineraryAtom);
  const { isGoingOpposite, isWaitingForGps } = useLiveProgress(route);
  return itinerary?.stops.length > 0 && !isGoingOpposite && !isWaitingForGps
    ? 'Each is noted as the bus leaves it.'
    : 'Add one each time the bus reaches a stop.';
};

/** Confirms the latest stop, opens it in Stop Editor, and offers to undo it. */
const StopBanner = ({ route, onPressStop }) => {
  const styles = useStyles();
  const maxFigureScale = useMaxFigureScale();
  const summarizeStop = useStopSummary(route);
  const stop = route.stops.at(-1);
  const { title, description } = stop
    ? summarizeStop(stop)
    : { title: 'No stops yet', description: <FirstStopHint route={route} /> };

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
      <UndoButtons />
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
