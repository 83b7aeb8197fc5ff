import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPEED_UNIT_LABELS, convertSpeed } from '../../../../core/text/formatQuantity.js';
import { formatDuration } from '../../../../core/text/formatTime.js';
import { itineraryAtom } from '../../../state/recordingAtoms.js';
import SecondaryText from '../../common/SecondaryText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLiveProgress } from '../useLiveProgress.js';
import { useMaxFigureScale } from '../useMaxFigureScale.js';

/** The total is the pattern's stops plus all others, unless the bus has gone round again. */
function formatStopCount({ stops }, itinerary) {
  const knownCount = itinerary?.stops.length ?? 0;
  const totalCount =
    knownCount + stops.filter(({ knownIndex }) => !(knownIndex < knownCount)).length;
  return knownCount > 0 && stops.length <= totalCount
    ? `${stops.length} of ${totalCount}`
    : stops.length;
}

const LiveStatistics = ({ route }) => {
  const { units, formatDistance } = useFormatters();
  const { elapsedS, distanceM, currentFix } = useLiveProgress(route);
  const maxFigureScale = useMaxFigureScale();
  const itinerary = useAtomValue(itineraryAtom);
  const speedMps = currentFix?.speedMps ?? null;
  const statistics = [
    ['elapsed', 'Elapsed', formatDuration(elapsedS)],
    ['distance', 'Distance', formatDistance(distanceM)],
    ['speed', SPEED_UNIT_LABELS[units], speedMps === null ? '–' : convertSpeed(speedMps, units)],
    ['stop-count', 'Stops', formatStopCount(route, itinerary)],
  ];
  return (
    <View style={styles.row}>
      {statistics.map(([key, label, value]) => (
        <View key={key} accessible style={styles.statistic}>
          <Text variant="titleLarge" maxFontSizeMultiplier={maxFigureScale} testID={`live-${key}`}>
            {value}
          </Text>
          <SecondaryText variant="bodySmall" maxFontSizeMultiplier={maxFigureScale}>
            {label}
          </SecondaryText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  statistic: { flexGrow: 1, minWidth: '20%', alignItems: 'center' },
});

export default LiveStatistics;
